import { ANY_AGE_LABEL } from '@porchling/functions/domain/ageRange';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { CATEGORY_OPTIONS } from '../../constants/filterOptions';
import { useCenteredChip } from '../../hooks/useCenteredChip';
import { setBrowseFilters, useBrowseStore } from '../../stores/browseStore';
import { Chip, ChipScroller } from '../common/Chip';

export function FilterChips({ onOpenFilters }) {
  const { category, ageRange } = useBrowseStore();
  const { scrollerRef, recordChipLayout } = useCenteredChip(category);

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
          onLayout={(event) => recordChipLayout(value, event)}
          onPress={() => setBrowseFilters({ category: value })}
        />
      ))}
    </ChipScroller>
  );
}
