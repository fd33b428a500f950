import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function SignInScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="SignIn" />
    </ScreenFrame>
  );
}
