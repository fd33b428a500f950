import { CATEGORIES } from '@porchling/functions/domain/categories';
import { memo } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { joinLabelParts } from '../../utils/accessibility';
import { formatOrdinal, joinDetails } from '../../utils/labels';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Photo } from '../common/Photo';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { SkeletonBlock } from '../feedback/SkeletonBlock';

/** One item of the Browse grid. `onOpen(item)` must be stable for the memoization to apply. */
export const ItemCard = memo(function ItemCard({ item, onOpen }) {
  const styles = useStyles();
  const distanceText = item.isOwn ? 'Yours' : item.distanceLabel;
  const homeText = item.journeyStepCount > 1 && `${formatOrdinal(item.journeyStepCount)} home`;
  const categoryText = joinDetails(CATEGORIES[item.category].label, item.ageRange);
  const ownerText = joinDetails(item.ownerFirstName, item.neighborhoodName);

  return (
    <Card
      label={joinLabelParts(item.title, categoryText, ownerText, distanceText, homeText)}
      onPress={() => onOpen(item)}
      style={styles.card}
    >
      <View>
        <Photo
          photoUrl={item.photoUrls[0]}
          blurhash={item.photoBlurhashes[0]}
          style={styles.photo}
        />
        <Row wraps gap="xs" style={styles.tags}>
          <Tag label={distanceText} tone={item.isOwn ? 'accent' : 'surface'} style={styles.tag} />
          {homeText && <Tag label={homeText} icon="sync" tone="success" style={styles.tag} />}
        </Row>
      </View>
      <Column gap="xxs" style={styles.details}>
        <ThemedText variant="cardTitle" numberOfLines={2}>
          {item.title}
        </ThemedText>
        <ThemedText variant="captionStrong" color="accent" numberOfLines={2}>
          {categoryText}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText" numberOfLines={2}>
          {ownerText}
        </ThemedText>
      </Column>
    </Card>
  );
});

export function ItemCardSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.photo} />
      <Column gap="sm" style={styles.details}>
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="55%" height={SPACING.md} />
        <SkeletonBlock width="70%" height={SPACING.md} />
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  photo: {
    width: '100%',
    aspectRatio: 6 / 5,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  // On a narrow card the second tag wraps to the photo's bottom edge, clear of its subject.
  tags: {
    position: 'absolute',
    inset: SPACING.sm,
    alignContent: 'space-between',
    justifyContent: 'space-between',
  },
  tag: { gap: SPACING.xxs, paddingHorizontal: SPACING.sm, backgroundColor: colors.surface },
  details: { padding: SPACING.md },
}));
