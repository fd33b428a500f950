import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function WelcomeScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Welcome" />
    </ScreenFrame>
  );
}
