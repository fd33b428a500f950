import { Text } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

/** `variant` is a key of `TYPOGRAPHY`, and `color` is the name of a theme color. */
export function ThemedText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
