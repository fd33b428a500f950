import { CATEGORIES, CATEGORY_IDS } from '@porchling/functions/domain/categories';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, ChipScroller } from '../common/Chip';
import { FieldFrame } from '../forms/FieldFrame';

/** A line of category chips that scrolls to the selected one, which a suggestion may have set. */
export function CategoryField({ value, onChange, ...frameProps }) {
  const scrollerRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth } = useWindowDimensions();
  const [chipCenters, setChipCenters] = useState({});
  const selectedCenter = chipCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    const x = Math.max(0, selectedCenter - windowWidth / 2);
    scrollerRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedCenter, windowWidth]);

  function recordChipCenter(categoryId, { x, width }) {
    setChipCenters((centers) => ({ ...centers, [categoryId]: x + width / 2 }));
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
            onLayout={(event) => recordChipCenter(categoryId, event.nativeEvent.layout)}
            onPress={() => onChange(categoryId)}
          />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}
