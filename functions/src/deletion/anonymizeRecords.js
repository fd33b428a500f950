import { removeJourneyUser } from '../domain/journey.js';
import { eraseDeletedPartyData, readReportParties } from '../moderation/reportDocuments.js';
import { readDocument } from '../runtime/documents.js';
import { deleteDocuments, visitDocumentsConcurrently } from '../runtime/pagination.js';
import { buildUserThreadsQuery } from '../threads/threadDocuments.js';

const ANONYMOUS_PARTICIPANT = { firstName: null, neighborhoodName: null };

/**
 * Runs `applyChange(transaction, ref, document)` in one transaction per result of `query`. The
 * document is read again, because the other family can change or delete it meanwhile.
 */
function changeDocuments({ db }, query, applyChange) {
  return visitDocumentsConcurrently(query.select(), ({ ref }) =>
    db.runTransaction(async (transaction) => {
      const document = await readDocument(transaction, ref);
      if (document) await applyChange(transaction, ref, document);
    }),
  );
}

/** Removes the name and photo of `userId` from other families' requests for that user's items. */
export function anonymizeRequests(context, userId) {
  const query = context.db.collection('requests').where('ownerId', '==', userId);
  return changeDocuments(context, query, (transaction, ref) => {
    transaction.update(ref, { ownerFirstName: null, itemPhotoUrl: null });
  });
}

/**
 * Removes the messages, name and photo of `userId` from that user's threads, which must be closed.
 * A thread whose other participant is already anonymous is deleted.
 */
export async function anonymizeThreads(context, userId) {
  const query = buildUserThreadsQuery(context, userId);
  // Messages go first, so that a late `recordMessage` cannot restore the preview.
  await visitDocumentsConcurrently(query.select(), ({ ref }) =>
    deleteDocuments(ref.collection('messages').where('senderId', '==', userId)),
  );
  await changeDocuments(context, query, (transaction, ref, thread) => {
    const [role, otherRole] =
      thread.giverId === userId ? ['giver', 'recipient'] : ['recipient', 'giver'];
    if (thread[otherRole].firstName === null) {
      transaction.delete(ref);
      return;
    }
    transaction.update(ref, {
      [role]: ANONYMOUS_PARTICIPANT,
      distanceLabel: null,
      ...(role === 'giver' && { itemPhotoUrl: null }),
      ...(thread.lastMessage?.senderId === userId && { lastMessage: null }),
    });
  });
}

/** Anonymizes the journey steps of `userId`, and deletes each journey that no other family has. */
export function anonymizeJourneys(context, userId) {
  const query = context.db.collection('journeys').where('userIds', 'array-contains', userId);
  return changeDocuments(context, query, (transaction, ref, journey) => {
    const changes = removeJourneyUser(journey, userId);
    if (changes.userIds.length === 0) {
      transaction.delete(ref);
    } else {
      transaction.update(ref, changes);
    }
  });
}

/** Erases the data of `userId` from resolved reports. An open report loses it when resolved. */
export async function anonymizeResolvedReports(context, userId) {
  const resolvedReports = context.db.collection('reports').where('status', '==', 'resolved');
  for (const partyField of ['reporterId', 'reportedUserId']) {
    const query = resolvedReports.where(partyField, '==', userId);
    await changeDocuments(context, query, async (transaction, _ref, report) => {
      const parties = await readReportParties(transaction, context, report);
      eraseDeletedPartyData(transaction, context, { report, parties });
    });
  }
}
