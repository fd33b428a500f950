import { CATEGORIES, CATEGORY_IDS } from '@porchling/functions/domain/categories';

import { useCenteredChip } from '../../hooks/useCenteredChip';
import { Chip, ChipScroller } from '../common/Chip';
import { FieldFrame } from '../forms/FieldFrame';

/** A line of category chips that scrolls to the selected one, which a suggestion may have set. */
export function CategoryField({ value, onChange, ...frameProps }) {
  const { scrollerRef, recordChipLayout } = useCenteredChip(value);

  return (
    <FieldFrame label="Category" {...frameProps}>
      <ChipScroller ref={scrollerRef} role="radiogroup" aria-label="Category">
        {CATEGORY_IDS.map((categoryId) => (
          <Chip
            key={categoryId}
            role="radio"
            label={CATEGORIES[categoryId].label}
            isSelected={categoryId === value}
            onLayout={(event) => recordChipLayout(categoryId, event)}
            onPress={() => onChange(categoryId)}
          />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}
