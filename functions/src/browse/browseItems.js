import { PAGE_SIZE } from '../domain/limits.js';
import { parseSearchCriteria } from '../domain/search.js';
import { projectItemCard } from '../items/itemCard.js';
import { getBlockedUserIds } from '../moderation/blockLists.js';
import { readSnapshot } from '../runtime/documents.js';
import { buildBrowseQuery } from './browseQuery.js';
import { isSearchMatch } from './isSearchMatch.js';

/** The limit of each successive read in one call. Their sum is the read budget. */
export const READ_LIMITS = [32, 64, 128, 256];

/**
 * Reads `query` after `cursor` until `PAGE_SIZE` items satisfy `isMatch`, the results end or the
 * read budget is spent. `nextCursor` is null only when the results ended.
 */
async function readMatchingPage(query, cursor, isMatch) {
  const matches = [];
  let scanCursor = cursor;
  for (const limit of READ_LIMITS) {
    const snapshot = await (scanCursor ? query.startAfter(scanCursor) : query).limit(limit).get();
    const candidates = snapshot.docs.map(readSnapshot);
    matches.push(...candidates.filter(isMatch));
    scanCursor = candidates.length < limit ? null : candidates.at(-1).sortKey;
    if (!scanCursor || matches.length >= PAGE_SIZE) break;
  }

  const items = matches.slice(0, PAGE_SIZE);
  return { items, nextCursor: matches.length > PAGE_SIZE ? items.at(-1).sortKey : scanCursor };
}

/** Returns one page of the available items within `radiusMi` of `lat` and `lng`, newest first. */
export async function browseItems(context, { lat, lng, radiusMi, cursor, ...filters }) {
  const { db, userId } = context;
  const origin = { lat, lng };
  const search = { origin, radiusMi, criteria: parseSearchCriteria(filters) };
  const blockedUserIds = await getBlockedUserIds(db, context, userId);

  const { items, nextCursor } = await readMatchingPage(
    buildBrowseQuery(db, search),
    cursor,
    (item) => !blockedUserIds.has(item.ownerId) && isSearchMatch(item, search),
  );
  return {
    items: items.map((item) => projectItemCard(item, { viewerId: userId, origin })),
    nextCursor,
  };
}
