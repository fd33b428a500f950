import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function DeleteAccountScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="DeleteAccount" />
    </ScreenFrame>
  );
}
