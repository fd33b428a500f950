import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function BlockedUsersScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="BlockedUsers" />
    </ScreenFrame>
  );
}
