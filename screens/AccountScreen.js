import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function AccountScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Profile" />
    </ScreenFrame>
  );
}
