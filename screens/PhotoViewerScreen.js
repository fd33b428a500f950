import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function PhotoViewerScreen() {
  return (
    <ScreenFrame>
      <GradientHeader title="PhotoViewer" />
    </ScreenFrame>
  );
}
