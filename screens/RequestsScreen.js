import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function RequestsScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Requests" />
    </ScreenFrame>
  );
}
