import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function PostedScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Posted" />
    </ScreenFrame>
  );
}
