import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function AdminReportsScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="AdminReports" />
    </ScreenFrame>
  );
}
