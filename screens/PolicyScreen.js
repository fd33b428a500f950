import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function PolicyScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Policy" />
    </ScreenFrame>
  );
}
