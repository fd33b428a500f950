import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function SignInCodeScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="SignInCode" />
    </ScreenFrame>
  );
}
