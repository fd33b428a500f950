import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function ChatsScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Chats" />
    </ScreenFrame>
  );
}
