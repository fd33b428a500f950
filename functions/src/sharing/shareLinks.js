import { randomInt } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import { getBlockedUserIds } from '../moderation/blockLists.js';
import { readSnapshot } from '../runtime/documents.js';
import { buildPublicUrl, buildSharePath } from '../web/links.js';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_LENGTH = 8;
const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);
const PUBLIC_STATUSES = ['available', 'reserved', 'given', 'withdrawn'];

function generateSlug() {
  return Array.from(
    { length: SLUG_LENGTH },
    () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)],
  ).join('');
}

/**
 * Returns the item if a guest may see it, or null. It reads the owner's profile, because
 * `isOwnerActive` is kept current only on active listings.
 */
async function findPublicItem(reader, { db }, itemId) {
  const [itemSnapshot] = await reader.getAll(db.doc(`items/${itemId}`));
  const item = readSnapshot(itemSnapshot);
  if (!item || item.hiddenAt || !PUBLIC_STATUSES.includes(item.status)) return null;

  const [ownerSnapshot] = await reader.getAll(db.doc(`users/${item.ownerId}`));
  return ownerSnapshot.get('status') === 'active' ? item : null;
}

/** Returns the item of `slug` if a guest may see it, or null. `slug` may be any string. */
export async function findSharedItem(context, slug) {
  if (!SLUG_PATTERN.test(slug)) return null;
  const shareLink = readSnapshot(await context.db.doc(`shareLinks/${slug}`).get());
  return shareLink && findPublicItem(context.db, context, shareLink.itemId);
}

/** Returns the item's `{ slug, url }`. The first call creates the slug, and it never changes. */
export async function createShareLink(context, { itemId }) {
  const { db, settings, userId } = context;

  const slug = await db.runTransaction(async (transaction) => {
    const item = await findPublicItem(transaction, context, itemId);
    const blockedUserIds = await getBlockedUserIds(transaction, context, userId);
    if (!item || blockedUserIds.has(item.ownerId)) {
      throw new HttpsError('not-found', `item ${itemId} does not exist or is not visible`, {
        errorCode: 'item-not-found',
      });
    }
    if (item.shareSlug) return item.shareSlug;

    const shareSlug = generateSlug();
    transaction.create(db.doc(`shareLinks/${shareSlug}`), { itemId, ownerId: item.ownerId });
    transaction.update(db.doc(`items/${itemId}`), { shareSlug });
    return shareSlug;
  });

  return { slug, url: buildPublicUrl(settings, buildSharePath(slug)) };
}
