import { GuestPrompt } from '../feedback/GuestPrompt';

export function ChatGuestPrompt() {
  return (
    <GuestPrompt
      illustration="loveLetter"
      title="Arrange pickups in private"
      message="Once a family is chosen, the two of you agree on a porch and a time here."
    />
  );
}
