import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function CreateProfileScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="ProfileSetup" />
    </ScreenFrame>
  );
}
