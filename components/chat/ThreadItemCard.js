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

/** The item and the viewer's main action. Unlike `ItemRow` it never wraps, since it does not scroll. */
export function ThreadItemCard({ thread, reservationActions }) {
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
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

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${thread.itemTitle}, ${STAGE_TAGS[thread.stage].label}`}
        onPress={() => navigation.navigate('ItemDetail', { itemId: thread.itemId })}
        style={styles.summary}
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
      {hasAction && <Button isCompact isBusy={isPending} style={styles.action} {...buttonProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  action: { maxWidth: '60%', paddingHorizontal: SPACING.md },
});
