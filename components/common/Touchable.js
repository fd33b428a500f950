import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';

/**
 * The base of every control: a role, the accessible name `label`, a 44-point target and a pressed
 * state. A `disabledReason` disables the control, and a screen reader reads it as the hint.
 */
export function Touchable({
  label,
  role = 'button',
  accessibilityHint,
  disabled = false,
  disabledReason,
  style,
  ...pressableProps
}) {
  const isDisabled = disabled || Boolean(disabledReason);
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={disabledReason ?? accessibilityHint}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
