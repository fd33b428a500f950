import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from './FieldFrame';

/** A labelled field that shows `value` and calls `onPress` to open the sheet that changes it. */
export function SelectField({
  label,
  icon,
  value,
  placeholder,
  errorMessage,
  onPress,
  ...frameProps
}) {
  const styles = useStyles();
  return (
    <FieldFrame label={label} errorMessage={errorMessage} {...frameProps}>
      <Touchable
        label={`${label}, ${value || 'not chosen'}`}
        onPress={onPress}
        style={[styles.field, errorMessage && styles.invalidField]}
      >
        {icon && <Icon name={icon} color="accent" />}
        <ThemedText color={value ? 'text' : 'secondaryText'} style={styles.value}>
          {value || placeholder}
        </ThemedText>
        <Icon name="chevron-down" size="sm" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.danger },
  value: { flex: 1 },
}));
