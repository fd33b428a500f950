import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function EditProfileScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="EditProfile" />
    </ScreenFrame>
  );
}
