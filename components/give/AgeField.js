import { useState } from 'react';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from '../forms/FieldFrame';
import { AgeSheet } from './AgeSheet';

/** Shows the listing's age range, which is called a size for clothes, and opens `AgeSheet`. */
export function AgeField({ category, value, errorMessage, onChange, ...frameProps }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = category === 'clothes' ? 'Size' : 'Age';

  function selectAgeRange(ageRange) {
    setIsOpen(false);
    onChange(ageRange);
  }

  return (
    <FieldFrame label={label} errorMessage={errorMessage} {...frameProps}>
      <Touchable
        label={`${label}, ${value || 'not chosen'}`}
        onPress={() => setIsOpen(true)}
        style={[styles.select, errorMessage && styles.invalidSelect]}
      >
        <ThemedText color={value ? 'text' : 'secondaryText'} numberOfLines={1} style={styles.value}>
          {value || 'Choose'}
        </ThemedText>
        <Icon name="chevron-down" size="sm" />
      </Touchable>
      {isOpen && (
        <AgeSheet
          category={category}
          value={value}
          onSelect={selectAgeRange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  select: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidSelect: { borderColor: colors.danger },
  value: { flex: 1 },
}));
