import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function UpdatesScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Updates" />
    </ScreenFrame>
  );
}
