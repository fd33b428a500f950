import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function MyLoopScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="MyLoop" />
    </ScreenFrame>
  );
}
