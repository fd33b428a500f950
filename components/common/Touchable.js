import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';

/** The base of every control: a role, the accessible name `label`, a 44-point target and a pressed state. */
export function Touchable({ label, role = 'button', disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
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
