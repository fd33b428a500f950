import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function BrowseScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="Browse" />
    </ScreenFrame>
  );
}
