import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '../../constants/theme';
import { useDisabledReason, useIsOnline } from '../../hooks/useAvailability';
import { Button } from '../common/Button';
import { ItemRow } from '../common/ItemRow';
import { STAGE_TAGS, StageTag } from './StageTag';

/** The item above the messages, with the viewer's confirmation of the pickup. */
export function ThreadItemCard({ thread, reservationActions }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const disabledReason = useDisabledReason();
  // On a small phone, the card would leave no room for messages above the keyboard.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;

  const { markHandedOver, confirmReceived, isPending } = reservationActions;
  const hasConfirmed = Boolean(thread.isGiver ? thread.handedOverAt : thread.receivedAt);
  const buttonProps = thread.isGiver
    ? { label: 'Mark handed over', onPress: markHandedOver, disabled: Boolean(disabledReason) }
    : { label: 'Confirm received', onPress: confirmReceived, disabled: !isOnline };
  const action = !thread.closed && !hasConfirmed && (
    <Button isCompact isBusy={isPending} style={styles.action} {...buttonProps} />
  );

  return (
    <View style={styles.frame}>
      <ItemRow
        title={thread.itemTitle}
        details={STAGE_TAGS[thread.stage].label}
        photoUrl={thread.itemPhotoUrl}
        photoSize={SIZES.touchTarget}
        action={action}
        onPress={() => navigation.navigate('ItemDetail', { itemId: thread.itemId })}
      >
        <StageTag stage={thread.stage} />
      </ItemRow>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  action: { paddingHorizontal: SPACING.md },
});
