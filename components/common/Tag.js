import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export function Tag({ label, icon, tone = 'accent', maxFontSizeMultiplier, style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <ThemedText
        variant="tag"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        color={foreground}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
