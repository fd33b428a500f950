import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function GiveScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Give" />
    </ScreenFrame>
  );
}
