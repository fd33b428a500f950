import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function ItemDetailScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="ItemDetail" />
    </ScreenFrame>
  );
}
