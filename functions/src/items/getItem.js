import { getUserPoint } from '../domain/distance.js';
import { projectJourney } from '../domain/journey.js';
import { readJourney } from '../journeys/journeyLinks.js';
import { getBlockedUserIds } from '../moderation/blockLists.js';
import { isActiveModerator } from '../moderation/moderatorRole.js';
import { getRequestRef } from '../requests/requestDocuments.js';
import { readDocument, readSnapshot } from '../runtime/documents.js';
import { projectItemCard } from './itemCard.js';
import { createItemNotFoundError, projectOwnerOnlyFields } from './itemDocuments.js';
import { isItemPublic } from './itemVisibility.js';

async function findItem({ db }, { itemId, slug }) {
  const resolvedId = itemId ?? (await db.doc(`shareLinks/${slug}`).get()).get('itemId');
  return resolvedId ? readDocument(db, db.doc(`items/${resolvedId}`)) : null;
}

/** Returns the caller's `[profile, request]`, each null if absent. */
async function readViewerDocuments(context, itemId) {
  const { db, userId } = context;
  if (!userId) return [null, null];
  const refs = [db.doc(`users/${userId}`), getRequestRef(context, itemId, userId)];
  return (await db.getAll(...refs)).map(readSnapshot);
}

function selectOrigin({ lat, lng }, viewer) {
  if (Number.isFinite(lat) && Number.isFinite(lng)) return { lat, lng };
  return viewer && getUserPoint(viewer);
}

function projectOwnRequest({ id, status, closeReason, threadId, note }) {
  return { id, status, closeReason, threadId, note };
}

/** Returns an item by id or share slug. The distance is from `lat, lng`, or else from the profile. */
export async function getItem(context, payload) {
  const { db, userId } = context;
  const item = await findItem(context, payload);
  if (!item) throw createItemNotFoundError();

  const [isPublic, blockedUserIds, journey, [viewer, request]] = await Promise.all([
    isItemPublic(db, context, item),
    getBlockedUserIds(db, context, userId),
    readJourney(db, context, item.journeyId),
    readViewerDocuments(context, item.id),
  ]);
  const isOwner = item.ownerId === userId;
  if (blockedUserIds.has(item.ownerId) || !(isPublic || isOwner || isActiveModerator(viewer))) {
    throw createItemNotFoundError();
  }

  return {
    item: {
      ...projectItemCard(item, { viewerId: userId, origin: selectOrigin(payload, viewer) }),
      safetyAck: item.safetyAck,
      journeyId: item.journeyId,
      ...(isOwner && projectOwnerOnlyFields(item)),
    },
    journey: projectJourney(journey),
    ownRequest: request && projectOwnRequest(request),
  };
}
