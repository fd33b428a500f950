import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

/** A labelled checkbox, or a radio button with `role="radio"`. */
export function CheckRow({ label, role = 'checkbox', isChecked, onChange }) {
  function toggleValue() {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isChecked}
      onPress={toggleValue}
      style={styles.row}
    >
      <Icon
        scalesWithText
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accent' : 'secondaryText'}
      />
      <ThemedText style={styles.label}>{label}</ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  label: { flex: 1 },
});
