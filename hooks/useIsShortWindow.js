import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 660;

/** Returns true on a small phone, or when large text leaves as little room as one has. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
