import { ANY_AGE_LABEL } from '@porchling/functions/domain/ageRange';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { CATEGORY_OPTIONS } from '../../constants/filterOptions';
import { setBrowseFilters, useBrowseStore } from '../../stores/browseStore';
import { Chip, ChipScroller } from '../common/Chip';

export function FilterChips({ onOpenFilters }) {
  const { category, ageRange } = useBrowseStore();
  const scrollerRef = useRef(null);
  const [chipCenters, setChipCenters] = useState({});
  const { width: windowWidth } = useWindowDimensions();
  const selectedCenter = (category && chipCenters[category]) ?? 0;

  // The sheet or an alert can select a category whose chip is outside the viewport.
  useEffect(() => {
    scrollerRef.current.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  function recordChipCenter(value, { x, width }) {
    setChipCenters((centers) => ({ ...centers, [value]: x + width / 2 }));
  }

  return (
    <ChipScroller ref={scrollerRef}>
      <Chip
        label={ageRange ?? ANY_AGE_LABEL}
        accessibilityLabel={`Age filter: ${ageRange ?? ANY_AGE_LABEL}`}
        trailingIcon="chevron-down"
        isSelected={ageRange !== null}
        onPress={onOpenFilters}
      />
      {CATEGORY_OPTIONS.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          icon={CATEGORY_ICONS[value]}
          isSelected={value === category}
          onLayout={(event) => recordChipCenter(value, event.nativeEvent.layout)}
          onPress={() => setBrowseFilters({ category: value })}
        />
      ))}
    </ChipScroller>
  );
}
