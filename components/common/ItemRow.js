import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { PhotoThumbnail } from './Photo';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Below this width times the font scale, `action` moves to its own line. */
const MIN_SUMMARY_WIDTH = 170;

/**
 * A card with an item's thumbnail and title. `children` go under the title, `action` is a button
 * beside it, and `footer` spans the card. `details` is the accessible text of `children`.
 */
export function ItemRow({
  title,
  details,
  photoUrl,
  blurhash,
  photoSize,
  onPress,
  action,
  footer,
  children,
}) {
  const isLargeText = useIsLargeText();
  const flexBasis = MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={styles.card}>
      <Row wraps gap="sm" style={styles.row}>
        <Touchable
          label={details ? `${title}, ${details}` : title}
          onPress={onPress}
          style={[styles.summary, { flexBasis }]}
        >
          <PhotoThumbnail photoUrl={photoUrl} blurhash={blurhash} size={photoSize} />
          <Column fills gap="xs">
            <ThemedText variant="cardTitle" numberOfLines={isLargeText ? undefined : 3}>
              {title}
            </ThemedText>
            {children}
          </Column>
          {!action && <Icon name="chevron-forward" color="secondaryText" />}
        </Touchable>
        {action}
      </Row>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { justifyContent: 'flex-end' },
  summary: {
    // Outweighs an `action` with `flexGrow`, which then widens only on a line of its own.
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
