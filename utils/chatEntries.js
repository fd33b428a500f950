function convertMessage({ id, text, senderId, sentAt, hasPendingWrites }) {
  return {
    _id: id,
    type: 'message',
    text,
    createdAt: sentAt,
    user: { _id: senderId },
    pending: hasPendingWrites,
  };
}

// A message id cannot contain a colon, so these ids never collide with one.
function createSystemEntry(type, createdAt) {
  return { _id: `system:${type}`, type, createdAt, system: true };
}

/**
 * Returns the rows of a chat in gifted-chat's format, newest first like `messages`: the messages,
 * the pickup card at the time of its last change, and the start of the chat. An entry that is older
 * than the loaded pages is omitted.
 */
export function buildChatEntries(thread, messages, { hasNextPage }) {
  const entries = messages.map(convertMessage);
  const isNewChat =
    thread.stage === 'reserved' && messages.length === 0 && !thread.hasPickupDetails;
  if (!hasNextPage) entries.push({ ...createSystemEntry('start', thread.createdAt), isNewChat });
  if (!thread.hasPickupDetails) return entries;

  const pickupIndex = entries.findIndex((entry) => entry.createdAt <= thread.pickupUpdatedAt);
  if (pickupIndex >= 0) {
    entries.splice(pickupIndex, 0, createSystemEntry('pickup', thread.pickupUpdatedAt));
  }
  return entries;
}
