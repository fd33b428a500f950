import { CATEGORIES, CATEGORY_IDS } from '@porchling/functions/domain/categories';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SIZES } from '../../constants/theme';
import { Chip, ChipScroller } from '../common/Chip';
import { FieldFrame } from '../forms/FieldFrame';

/** A line of category chips that scrolls to the selected one, which a suggestion may have set. */
export function CategoryField({ value, onChange, ...frameProps }) {
  const scrollerRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[value];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    const x = Math.max(0, selectedOffset - SIZES.touchTarget);
    scrollerRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedOffset]);

  function recordOffset(categoryId, { x }) {
    setChipOffsets((offsets) => ({ ...offsets, [categoryId]: x }));
  }

  return (
    <FieldFrame label="Category" {...frameProps}>
      <ChipScroller ref={scrollerRef} role="radiogroup" aria-label="Category">
        {CATEGORY_IDS.map((categoryId) => (
          <Chip
            key={categoryId}
            role="radio"
            label={CATEGORIES[categoryId].label}
            isSelected={categoryId === value}
            onLayout={(event) => recordOffset(categoryId, event.nativeEvent.layout)}
            onPress={() => onChange(categoryId)}
          />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}
