import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function AlertsScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Alerts" />
    </ScreenFrame>
  );
}
