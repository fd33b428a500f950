import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { FieldFrame } from './FieldFrame';

const WHEEL_HEIGHT = 3 * SIZES.touchTarget;

/** The native pickers need a string, so this stands for an option whose value is null. */
const NULL_OPTION_VALUE = '';

/** A labelled wheel on iOS and dropdown on Android. `options` is an array of `{ value, label }`. */
export function PickerField({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <FieldFrame label={label} style={style}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          dropdownIconColor={colors.accent}
          selectedValue={value ?? NULL_OPTION_VALUE}
          onValueChange={(optionValue) =>
            onChange(optionValue === NULL_OPTION_VALUE ? null : optionValue)
          }
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item
              key={option.label}
              label={option.label}
              value={option.value ?? NULL_OPTION_VALUE}
              color={colors.text}
              style={styles.dropdownOption}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => {
  const optionText = { color: colors.text, fontSize: TYPOGRAPHY.cardTitle.fontSize };
  return {
    frame: {
      overflow: 'hidden',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.field,
      borderWidth: SIZES.border,
      borderColor: colors.controlBorder,
      backgroundColor: colors.background,
    },
    picker: {
      ...optionText,
      minHeight: SIZES.button,
      borderWidth: 0,
      backgroundColor: colors.transparent,
    },
    wheel: { ...optionText, height: WHEEL_HEIGHT },
    dropdownOption: { ...optionText, backgroundColor: colors.background },
  };
});
