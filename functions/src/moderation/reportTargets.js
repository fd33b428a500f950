import { HttpsError } from 'firebase-functions/https';

import { redactPrivateDetails } from '../domain/redaction.js';
import { createItemNotFoundError } from '../items/itemDocuments.js';
import { readDocument } from '../runtime/documents.js';

async function readItemTarget(transaction, { db }, { targetId }) {
  const item = await readDocument(transaction, db.doc(`items/${targetId}`));
  if (!item) throw createItemNotFoundError();
  const { ownerId, title, description, category, ageRange, photoUrls } = item;
  return { authorId: ownerId, content: { title, description, category, ageRange }, photoUrls };
}

async function readMessageTarget(transaction, { db }, { targetId, thread }) {
  const messageRef = thread && db.doc(`threads/${thread.id}/messages/${targetId}`);
  const message = messageRef && (await readDocument(transaction, messageRef));
  if (!message) {
    throw new HttpsError('not-found', `threadId names no thread with message ${targetId}`, {
      errorCode: 'message-not-found',
    });
  }
  return {
    authorId: message.senderId,
    content: { text: redactPrivateDetails(message.text, thread), itemTitle: thread.itemTitle },
    photoUrls: [],
  };
}

/** A request is reported through its author, so the user's latest note to the caller is copied. */
async function readUserTarget(transaction, { db, userId }, { targetId }) {
  const { docs } = await transaction.get(
    db
      .collection('requests')
      .where('ownerId', '==', userId)
      .where('requesterId', '==', targetId)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  const requestNote = docs[0]?.get('note') ?? null;
  return { authorId: targetId, content: { requestNote }, photoUrls: [] };
}

const TARGET_READERS = { item: readItemTarget, message: readMessageTarget, user: readUserTarget };

/**
 * Returns `{ authorId, content, photoUrls }` for a report's target, or throws `not-found`.
 * `thread` is null, or a thread in which the caller is a participant.
 */
export function readReportTarget(transaction, context, { targetType, targetId, thread }) {
  return TARGET_READERS[targetType](transaction, context, { targetId, thread });
}

/** Returns whether `item` is the target of `report`. Another user can reuse a deleted item's id. */
export function isReportedItem(report, item) {
  return report.targetType === 'item' && item?.ownerId === report.reportedUserId;
}
