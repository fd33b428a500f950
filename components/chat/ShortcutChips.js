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
function QuickReplyChip({ reply, disabledReason, onSend }) {
  const sendReply = useDebouncedCallback(() => onSend(reply), SECOND_MS, {
    leading: true,
    trailing: false,
  });
  return (
    <Chip
      label={reply}
      accessibilityHint="Sends this reply"
      disabledReason={disabledReason}
      onPress={sendReply}
    />
  );
}

/** The pickup actions and quick replies above the composer. */
export function ShortcutChips({ thread, disabledReason, onOpenSheet, onSend }) {
  const { isGiver, isPickupPending, hasPickupDetails, pickupSpot, pickupTime } = thread;

  return (
    <ChipScroller>
      {isPickupPending && isGiver && !pickupSpot && (
        <Chip
          icon="location-outline"
          label="Share pickup spot"
          disabledReason={disabledReason}
          onPress={() => onOpenSheet('spot')}
        />
      )}
      {isPickupPending && !pickupTime && (
        <Chip
          icon="time-outline"
          label="Suggest a time"
          disabledReason={disabledReason}
          onPress={() => onOpenSheet('time')}
        />
      )}
      {hasPickupDetails && (
        <Chip icon="home-outline" label="Pickup details" onPress={() => onOpenSheet('details')} />
      )}
      {getQuickReplies(thread).map((reply) => (
        <QuickReplyChip key={reply} reply={reply} disabledReason={disabledReason} onSend={onSend} />
      ))}
    </ChipScroller>
  );
}
