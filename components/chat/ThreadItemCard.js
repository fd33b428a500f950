import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '../../constants/theme';
import { useDisabledReason, useIsOnline } from '../../hooks/useAvailability';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { Icon } from '../common/Icon';
import { PhotoThumbnail } from '../common/Photo';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { STAGE_TAGS, StageTag } from './StageTag';

const MIN_WINDOW_WIDTH_FOR_PHOTO = 360;
const MAX_INLINE_FONT_SCALE = 1.2;

/** The item and the viewer's main action. It is lower than `ItemRow`, since it does not scroll. */
export function ThreadItemCard({ thread, reservationActions }) {
  const navigation = useNavigation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const disabledReason = useDisabledReason();
  // On a small phone, the card would leave no room for messages above the keyboard.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;

  const { markHandedOver, confirmReceived, isPending } = reservationActions;
  const hasConfirmed = Boolean(thread.isGiver ? thread.handedOverAt : thread.receivedAt);
  const hasAction = !thread.closed && !hasConfirmed;
  const buttonProps = thread.isGiver
    ? { label: 'Mark handed over', onPress: markHandedOver, disabled: Boolean(disabledReason) }
    : { label: 'Confirm received', onPress: confirmReceived, disabled: !isOnline };
  const isStacked = hasAction && fontScale > MAX_INLINE_FONT_SCALE;

  return (
    <Card style={[styles.card, !isStacked && styles.inlineCard]}>
      <Touchable
        label={`${thread.itemTitle}, ${STAGE_TAGS[thread.stage].label}`}
        onPress={() => navigation.navigate('ItemDetail', { itemId: thread.itemId })}
        style={[styles.summary, !isStacked && styles.inlineSummary]}
      >
        {(!hasAction || windowWidth >= MIN_WINDOW_WIDTH_FOR_PHOTO) && (
          <PhotoThumbnail photoUrl={thread.itemPhotoUrl} size={SIZES.touchTarget} />
        )}
        <Column fills gap="xxs">
          <ThemedText variant="label" numberOfLines={1}>
            {thread.itemTitle}
          </ThemedText>
          <StageTag stage={thread.stage} />
        </Column>
        {!hasAction && <Icon name="chevron-forward" color="secondaryText" />}
      </Touchable>
      {hasAction && (
        <Button
          isCompact
          isBusy={isPending}
          style={!isStacked && styles.inlineAction}
          {...buttonProps}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inlineSummary: { flex: 1 },
  inlineAction: { maxWidth: '60%', paddingHorizontal: SPACING.md },
});
