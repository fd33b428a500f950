import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '../../constants/theme';
import { useDisabledReason, useOfflineReason } from '../../hooks/useAvailability';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { isPickupArranged, isPickupOverdue } from '../../utils/threads';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Column } from '../common/Flex';
import { Icon } from '../common/Icon';
import { PhotoThumbnail } from '../common/Photo';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { STAGE_TAGS, StageTag } from './StageTag';

/** In a narrower window, the title beside an action needs the photo's width. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** The item and the viewer's main action. It is lower than `ItemRow`, since it does not scroll. */
export function ThreadItemCard({ thread, reservationActions }) {
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const now = useCurrentTime();
  const offlineReason = useOfflineReason();
  const disabledReason = useDisabledReason();
  // On a small phone, the card would leave no room for messages above the keyboard.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;

  const { markHandedOver, confirmReceived, isPending } = reservationActions;
  const hasConfirmed = Boolean(thread.isGiver ? thread.handedOverAt : thread.receivedAt);
  // `NextStepCard` holds the action while it prompts for the hand-over.
  const isPrompted =
    thread.isGiver && (thread.stage === 'pickedUp' || isPickupOverdue(thread, now));
  const hasAction = !thread.closed && !hasConfirmed && !isPrompted;
  const buttonProps = thread.isGiver
    ? { label: 'Mark handed over', onPress: markHandedOver, disabledReason }
    : { label: 'Confirm received', onPress: confirmReceived, disabledReason: offlineReason };
  const isStacked = hasAction && isLargeText;
  const isNarrow = hasAction && !isStacked && windowWidth < MIN_REGULAR_WINDOW_WIDTH;

  return (
    <>
      <Card style={[styles.card, !isStacked && styles.inlineCard]}>
        <Touchable
          label={`${thread.itemTitle}, ${STAGE_TAGS[thread.stage].label}`}
          onPress={() => navigation.navigate('ItemDetail', { itemId: thread.itemId })}
          style={[styles.summary, !isStacked && styles.inlineSummary]}
        >
          {!isNarrow && <PhotoThumbnail photoUrl={thread.itemPhotoUrl} size={SIZES.touchTarget} />}
          <Column fills gap="xxs">
            <ThemedText variant="label" numberOfLines={isStacked ? 1 : 2}>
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
            textVariant="captionStrong"
            variant={isPickupArranged(thread) ? 'filled' : 'tinted'}
            style={!isStacked && styles.inlineAction}
            {...buttonProps}
          />
        )}
      </Card>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.md,
    padding: SPACING.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineSummary: { flex: 1 },
  inlineAction: { maxWidth: '60%', paddingHorizontal: SPACING.md },
});
