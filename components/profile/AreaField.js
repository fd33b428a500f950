import { useState } from 'react';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from '../forms/FieldFrame';
import { LocationSheet } from '../location/LocationSheet';

/**
 * Opens the location sheet and calls `onSelect({ name, lat, lng })`. `initialAreaName` is null
 * without a point, and empty for a point that is far from any known place.
 */
export function AreaField({ initialAreaName, isMissing, onSelect }) {
  const styles = useStyles();
  const [areaName, setAreaName] = useState(initialAreaName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasArea = areaName !== null;
  const text = hasArea ? `Near ${areaName || 'your current location'}` : 'ZIP or neighborhood';

  function selectLocation(location) {
    setAreaName(location.name);
    onSelect(location);
  }

  return (
    <FieldFrame label="Where you live" errorMessage={isMissing && 'Choose where you live.'}>
      <Touchable
        label={`Where you live, ${text}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.field, isMissing && styles.invalidField]}
      >
        <Icon name="location-outline" color="accent" />
        <ThemedText color={hasArea ? 'text' : 'secondaryText'} style={styles.text}>
          {text}
        </ThemedText>
        <Icon name="chevron-down" size="sm" color="secondaryText" />
      </Touchable>
      {isSheetOpen && (
        <LocationSheet onSelect={selectLocation} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.danger },
  text: { flex: 1 },
}));
