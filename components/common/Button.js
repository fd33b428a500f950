import { ActivityIndicator } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'accent',
  tinted: 'accent',
  surface: 'text',
  danger: 'danger',
  plain: 'accent',
};

/** A pill button. `accessibilityLabel` replaces `label` as its accessible name. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  isCompact = false,
  textVariant = isCompact ? 'label' : 'cardTitle',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={color} />}
      <ThemedText variant={textVariant} color={color} align="center" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.button / 2,
  },
  compact: { minHeight: SIZES.touchTarget, boxShadow: 'none' },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  outlined: { borderWidth: SIZES.border, borderColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.controlBorder,
  },
  danger: { backgroundColor: colors.dangerTint },
  plain: { minHeight: SIZES.touchTarget },
}));
