import { randomInt } from 'node:crypto';

import { createItemNotFoundError } from '../items/itemDocuments.js';
import { isItemPublic } from '../items/itemVisibility.js';
import { getBlockedUserIds } from '../moderation/blockLists.js';
import { readSnapshot } from '../runtime/documents.js';
import { buildPublicUrl, buildSharePath } from '../domain/links.js';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_LENGTH = 8;
const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

function generateSlug() {
  return Array.from(
    { length: SLUG_LENGTH },
    () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)],
  ).join('');
}

/** Returns the item if a guest may see it, or null. */
async function findPublicItem(reader, context, itemId) {
  const [snapshot] = await reader.getAll(context.db.doc(`items/${itemId}`));
  const item = readSnapshot(snapshot);
  return item && (await isItemPublic(reader, context, item)) ? item : null;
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
    if (!item || blockedUserIds.has(item.ownerId)) throw createItemNotFoundError();
    if (item.shareSlug) return item.shareSlug;

    const shareSlug = generateSlug();
    transaction.create(db.doc(`shareLinks/${shareSlug}`), { itemId, ownerId: item.ownerId });
    transaction.update(db.doc(`items/${itemId}`), { shareSlug });
    return shareSlug;
  });

  return { slug, url: buildPublicUrl(settings, buildSharePath(slug)) };
}
