import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { playSelectionHaptic } from '../../utils/haptics';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

/** A radio group in one line, or stacked with large text. `options` is an array of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, textVariant = 'label' }) {
  const styles = useStyles();
  const isStacked = useIsLargeText();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isStacked && styles.stackedTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <ThemedText
                variant={textVariant}
                color={isSelected ? 'onSelectedSegment' : 'text'}
                align="center"
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xxs,
    borderRadius: RADII.field,
    backgroundColor: colors.accentTint,
  },
  stackedTrack: { flexDirection: 'column' },
  target: { flexGrow: 1, flexShrink: 1, padding: SPACING.xxs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.field - SPACING.xs,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
