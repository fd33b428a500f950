import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function JourneyScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Journey" />
    </ScreenFrame>
  );
}
