import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Keeps the chip of `selectedValue` centered in a `ChipScroller`. Pass `scrollerRef` to the scroller,
 * and call `recordChipLayout(value, event)` from each chip's `onLayout`. Null scrolls to the start.
 */
export function useCenteredChip(selectedValue) {
  const scrollerRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth } = useWindowDimensions();
  const [chipCenters, setChipCenters] = useState({});
  const selectedCenter = (selectedValue && chipCenters[selectedValue]) ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedCenter - windowWidth / 2);
    scrollerRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedCenter, windowWidth]);

  function recordChipLayout(value, event) {
    const { x, width } = event.nativeEvent.layout;
    setChipCenters((centers) => ({ ...centers, [value]: x + width / 2 }));
  }

  return { scrollerRef, recordChipLayout };
}
