import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function ThreadScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Thread" />
    </ScreenFrame>
  );
}
