import { notifyUsers } from '../notifications/notifyUsers.js';
import { readSnapshot } from '../runtime/documents.js';
import { buildThreadNotification } from './threadDocuments.js';

/** Compares by `sentAt` and then by id, as a Firestore query ordered by `sentAt` does. */
function isNewerMessage(message, lastMessage) {
  if (!lastMessage) return true;
  return message.sentAt.isEqual(lastMessage.sentAt)
    ? message.id > lastMessage.id
    : message.sentAt > lastMessage.sentAt;
}

/**
 * Copies a new message to its thread's preview and notifies the other participant. Trigger events
 * arrive at least once and in any order, so only a message newer than the preview has an effect.
 * It reads and writes no item state, so it does not lock the item.
 */
export async function recordMessage(context, { threadId, messageId }) {
  const threadRef = context.db.doc(`threads/${threadId}`);
  const messageRef = threadRef.collection('messages').doc(messageId);

  const notification = await context.db.runTransaction(async (transaction) => {
    const [thread, message] = (await transaction.getAll(threadRef, messageRef)).map(readSnapshot);
    if (!thread || !message || !isNewerMessage(message, thread.lastMessage)) return null;

    const { id, text, senderId, sentAt } = message;
    transaction.update(threadRef, {
      lastMessage: { id, text, senderId, sentAt },
      ...(sentAt >= thread.updatedAt && { updatedAt: sentAt, updatedBy: senderId }),
    });
    if (thread.closed) return null;
    return buildThreadNotification(thread, { type: 'message', actorId: senderId });
  });
  if (notification) await notifyUsers(context, [notification]);
}
