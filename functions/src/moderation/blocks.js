import { FieldValue } from 'firebase-admin/firestore';

import { getCaller, getOtherMember } from '../accounts/users.js';
import { getBlockListRef } from './blockLists.js';
import { endPairInteractions } from './endInteractions.js';

function getBlockRef({ db }, blockerId, blockedId) {
  return db.doc(`blocks/${blockerId}_${blockedId}`);
}

/** Applies `buildChange(otherUserId)`, an array transform, to the block list of both users. */
function updateBlockLists(transaction, context, { blockerId, blockedId }, buildChange) {
  const options = { merge: true };
  transaction
    .set(getBlockListRef(context, blockerId), { userIds: buildChange(blockedId) }, options)
    .set(getBlockListRef(context, blockedId), { userIds: buildChange(blockerId) }, options);
}

/** Blocks `userId`, and ends the pair's requests and threads as ordinary cancellations. */
export async function blockUser(context, { userId: blockedId }) {
  const { db, now, userId: blockerId } = context;
  const blockRef = getBlockRef(context, blockerId, blockedId);

  await db.runTransaction(async (transaction) => {
    await getCaller(transaction, context);
    const blockedUser = await getOtherMember(transaction, context, blockedId);
    if ((await transaction.get(blockRef)).exists) return;

    // No neighborhood is stored: a blocked user could otherwise read it by blocking in return.
    transaction.create(blockRef, {
      blockerId,
      blockedId,
      blockedFirstName: blockedUser.firstName,
      createdAt: now,
    });
    updateBlockLists(transaction, context, { blockerId, blockedId }, FieldValue.arrayUnion);
  });
  await endPairInteractions(context, blockedId);
}

/** Deletes one block. The block lists keep the pair while the opposite block exists. */
export function removeBlock(context, { blockerId, blockedId }) {
  return context.db.runTransaction(async (transaction) => {
    const [blockSnapshot, oppositeSnapshot] = await transaction.getAll(
      getBlockRef(context, blockerId, blockedId),
      getBlockRef(context, blockedId, blockerId),
    );
    if (!blockSnapshot.exists) return;

    transaction.delete(blockSnapshot.ref);
    if (oppositeSnapshot.exists) return;
    updateBlockLists(transaction, context, { blockerId, blockedId }, FieldValue.arrayRemove);
  });
}

/** Removes the caller's block of `userId`. No request or thread is restored. */
export async function unblockUser(context, { userId: blockedId }) {
  const { id: blockerId } = await getCaller(context.db, context);
  await removeBlock(context, { blockerId, blockedId });
}
