import { StyleSheet, View } from 'react-native';

import { FIXED_HEIGHT_FONT_SCALE, SPACING } from '../../constants/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

/** Says why a large photo is absent. With `onRetry` it is a button. */
export function PhotoPlaceholder({ icon, message, onRetry, style }) {
  const buttonProps = onRetry && { label: `${message}. Try again`, onPress: onRetry };
  return (
    <View style={[styles.frame, style]}>
      <Card style={styles.card} {...buttonProps}>
        <Icon name={icon} size="lg" color="secondaryText" />
        <ThemedText variant="label" align="center" maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}>
          {message}
        </ThemedText>
        {onRetry && (
          <ThemedText
            variant="label"
            color="accent"
            maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}
          >
            Try again
          </ThemedText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // The width leaves room for the buttons in the gallery's top corners.
  card: { maxWidth: '56%', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
