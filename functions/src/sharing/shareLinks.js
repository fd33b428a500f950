import { randomInt } from 'node:crypto';

import { buildPublicUrl, buildSharePath } from '../domain/links.js';
import { createItemNotFoundError } from '../items/itemDocuments.js';
import { isItemPublic, isItemVisible } from '../items/itemVisibility.js';
import { readDocument } from '../runtime/documents.js';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_LENGTH = 8;
const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

function generateSlug() {
  return Array.from(
    { length: SLUG_LENGTH },
    () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)],
  ).join('');
}

/** Returns the item of `slug` if a guest may see it, or null. `slug` may be any string. */
export async function findSharedItem(context, slug) {
  const { db } = context;
  if (!SLUG_PATTERN.test(slug)) return null;
  const shareLink = await readDocument(db, db.doc(`shareLinks/${slug}`));
  const item = shareLink && (await readDocument(db, db.doc(`items/${shareLink.itemId}`)));
  return item && (await isItemPublic(db, context, item)) ? item : null;
}

/** Returns the item's `{ slug, url }`. The first call creates the slug, and it never changes. */
export async function createShareLink(context, { itemId }) {
  const { db, settings } = context;
  const itemRef = db.doc(`items/${itemId}`);

  const slug = await db.runTransaction(async (transaction) => {
    const item = await readDocument(transaction, itemRef);
    if (!(await isItemVisible(transaction, context, item))) throw createItemNotFoundError();
    if (item.shareSlug) return item.shareSlug;

    const shareSlug = generateSlug();
    transaction.create(db.doc(`shareLinks/${shareSlug}`), { itemId, ownerId: item.ownerId });
    transaction.update(itemRef, { shareSlug });
    return shareSlug;
  });

  return { slug, url: buildPublicUrl(settings, buildSharePath(slug)) };
}
