import { isActiveStatus } from '../domain/itemStatus.js';
import { readJourney } from '../journeys/journeyLinks.js';
import { buildItemRequestsQuery } from '../requests/requestDocuments.js';
import { readDocument } from '../runtime/documents.js';
import { visitDocumentsConcurrently } from '../runtime/pagination.js';
import { buildOwnerFields, writeItem } from './itemDocuments.js';
import { runItemTransaction } from './itemTransaction.js';
import { buildOwnItemsQuery } from './listOwnItems.js';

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
    const owner = await readDocument(transaction, context.db.doc(`users/${item.ownerId}`));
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
  const owner = await readDocument(context.db, context.db.doc(`users/${userId}`));
  if (!owner) return;

  const query = buildOwnItemsQuery(context, { ownerId: userId, group: 'active' });
  await visitDocumentsConcurrently(query, async (snapshot) => {
    if (hasStaleOwnerFields(snapshot.data(), owner)) await syncListing(context, snapshot.id);
  });
}
