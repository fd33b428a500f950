import { Image } from 'expo-image';

import { ILLUSTRATIONS } from '../../constants/illustrations';
import { FIXED_HEIGHT_FONT_SCALE, RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { formatCount, joinDetails } from '../../utils/labels';
import { Column, Row } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';

export function LandfillTotals({ profile: { savedWeightKg, givenItemCount }, isInHeader = false }) {
  const styles = useStyles();
  const itemCountText = formatCount(givenItemCount, 'item');

  return (
    <Row
      accessible
      aria-label={`${savedWeightKg} kg kept out of landfill, ${itemCountText}`}
      style={[styles.card, isInHeader && styles.headerCard]}
    >
      <Column fills gap="xxs">
        <ThemedText
          variant="statistic"
          color="onPrimary"
          maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}
        >
          {savedWeightKg}
          <ThemedText variant="section" color="onPrimary">
            {' kg'}
          </ThemedText>
        </ThemedText>
        <ThemedText variant="captionStrong" color="onPrimary">
          {joinDetails('kept out of landfill', itemCountText)}
        </ThemedText>
      </Column>
      <Image source={ILLUSTRATIONS.seedling} accessibilityLabel="" style={styles.image} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.headerEnd,
  },
  headerCard: { backgroundColor: colors.headerInset },
  image: { width: SIZES.thumbnail, height: SIZES.thumbnail },
}));
