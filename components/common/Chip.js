import { ScrollView, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** `role` is "button" for an action, and "radio" or "checkbox" for an option. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  icon,
  trailingIcon,
  isSelected = false,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  function selectChip() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={selectChip}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <ThemedText variant="label" color={color} style={styles.label}>
          {label}
        </ThemedText>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips. It extends into the page gutter on both sides. */
export function ChipScroller({ children, style, ...scrollProps }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollerContent}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup(viewProps) {
  return <View style={useStyles().group} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xxs },
}));
