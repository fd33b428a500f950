import { SECOND_MS } from '@porchling/functions/domain/durations';
import { useDebouncedCallback } from 'use-debounce';

import { Chip, ChipScroller } from '../common/Chip';

function getQuickReplies({ isGiver, isPickupPending }) {
  if (!isPickupPending) return isGiver ? ['You’re welcome!', 'Enjoy!'] : ['Thank you so much!'];
  return isGiver
    ? ['It’s on the porch', 'When can you come by?', 'Running late']
    : ['Thank you so much!', 'On my way', 'Running late'];
}

/** A double tap sends `reply` once. */
function QuickReplyChip({ reply, onSend }) {
  const sendReply = useDebouncedCallback(() => onSend(reply), SECOND_MS, {
    leading: true,
    trailing: false,
  });
  return <Chip label={reply} accessibilityHint="Sends this reply" onPress={sendReply} />;
}

/** The pickup actions and quick replies above the composer. Without `canSend`, only details are offered. */
export function ShortcutChips({ thread, canSend, onOpenSheet, onSend }) {
  const { isGiver, isPickupPending, hasPickupDetails, pickupSpot, pickupTime } = thread;
  const canArrangePickup = canSend && isPickupPending;
  if (!canSend && !hasPickupDetails) return null;

  return (
    <ChipScroller>
      {canArrangePickup && isGiver && !pickupSpot && (
        <Chip
          icon="location-outline"
          label="Share pickup spot"
          onPress={() => onOpenSheet('spot')}
        />
      )}
      {canArrangePickup && !pickupTime && (
        <Chip icon="time-outline" label="Suggest a time" onPress={() => onOpenSheet('time')} />
      )}
      {hasPickupDetails && (
        <Chip icon="home-outline" label="Pickup details" onPress={() => onOpenSheet('details')} />
      )}
      {canSend &&
        getQuickReplies(thread).map((reply) => (
          <QuickReplyChip key={reply} reply={reply} onSend={onSend} />
        ))}
    </ChipScroller>
  );
}
