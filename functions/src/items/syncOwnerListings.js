import { isActiveStatus } from '../domain/itemStatus.js';
import { readJourney } from '../journeys/journeyLinks.js';
import { buildItemRequestsQuery } from '../requests/requestDocuments.js';
import { readSnapshot } from '../runtime/documents.js';
import { readPage } from '../runtime/pagination.js';
import { buildOwnerFields, writeItem } from './itemDocuments.js';
import { runItemTransaction } from './itemTransaction.js';
import { buildOwnItemsQuery, OWN_ITEMS_ORDER } from './listOwnItems.js';

function hasStaleOwnerFields(item, owner) {
  return Object.entries(buildOwnerFields(owner)).some(([field, value]) => item[field] !== value);
}

/** Copies the owner's names to the item's requests and its own journey step. Reads, then writes. */
async function syncOwnerNames(transaction, context, { item, owner }) {
  const { firstName, neighborhoodName } = owner;
  const [journey, requestsSnapshot] = await Promise.all([
    readJourney(transaction, context, item.journeyId),
    transaction.get(buildItemRequestsQuery(context, item)),
  ]);
  transaction.update(context.db.doc(`journeys/${journey.id}`), {
    steps: journey.steps.map((step) =>
      step.itemId === item.id ? { ...step, firstName, neighborhoodName } : step,
    ),
  });
  for (const { ref } of requestsSnapshot.docs) {
    transaction.update(ref, { ownerFirstName: firstName });
  }
}

function syncListing(context, itemId) {
  return runItemTransaction(context, itemId, async (transaction, item) => {
    if (!isActiveStatus(item?.status)) return;
    const owner = readSnapshot(await transaction.get(context.db.doc(`users/${item.ownerId}`)));
    if (
      item.ownerFirstName !== owner.firstName ||
      item.neighborhoodName !== owner.neighborhoodName
    ) {
      await syncOwnerNames(transaction, context, { item, owner });
    }
    writeItem(transaction, context, { ...item, ...buildOwnerFields(owner) });
  });
}

/**
 * Copies the name, neighborhood, point and active status of `userId` to that user's active
 * listings. Each listing is one transaction, so a second run completes an interrupted one.
 */
export async function syncOwnerListings(context, userId) {
  const owner = readSnapshot(await context.db.doc(`users/${userId}`).get());
  if (!owner) return;

  const query = buildOwnItemsQuery(context, { ownerId: userId, group: 'active' });
  let cursor = null;
  do {
    const page = await readPage(query, { ...OWN_ITEMS_ORDER, cursor });
    const staleItems = page.documents.filter((item) => hasStaleOwnerFields(item, owner));
    await Promise.all(staleItems.map((item) => syncListing(context, item.id)));
    cursor = page.nextCursor;
  } while (cursor);
}
