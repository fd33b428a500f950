import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { ThemedText } from '../common/ThemedText';
import { IsInSheetContext } from '../overlays/Sheet';
import { FieldFrame } from './FieldFrame';

/**
 * A labelled text input. `characterLimit` shows a counter and does not truncate, so pasted text is
 * never lost; the form's schema refuses a value that is too long.
 */
export function TextField({
  label,
  isOptional,
  accessory,
  hint,
  errorMessage,
  characterLimit,
  value,
  multiline = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInSheet = useContext(IsInSheetContext);
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  const counter = characterLimit && (
    <ThemedText
      variant="caption"
      color={value.length > characterLimit ? 'danger' : 'secondaryText'}
      style={styles.counter}
    >
      {value.length} / {characterLimit}
    </ThemedText>
  );

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      accessory={accessory || counter}
      hint={hint}
      errorMessage={errorMessage}
      style={style}
    >
      <Input
        aria-label={label}
        value={value}
        multiline={multiline}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isInSheet && styles.sheetInput,
          multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          errorMessage && styles.invalidInput,
          inputStyle,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  counter: { lineHeight: TYPOGRAPHY.label.lineHeight },
  sheetInput: { backgroundColor: colors.background },
  multilineInput: {
    minHeight: 2 * SIZES.field,
    maxHeight: 4 * SIZES.field,
    textAlignVertical: 'top',
  },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.danger },
}));
