import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import { MenuRow } from '../common/MenuRow';
import { Touchable } from '../common/Touchable';

/** A `MenuRow` that acts as one switch, so that the whole row is the touch target. */
export function SwitchRow({ icon, label, description, isOn, disabled, onChange }) {
  const { colors } = useTheme();

  function toggleValue() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.primary, false: colors.secondaryText }}
        ios_backgroundColor={colors.secondaryText}
        thumbColor={colors.onPrimary}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={disabled}
      onPress={toggleValue}
    >
      <MenuRow icon={icon} label={label} description={description} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
