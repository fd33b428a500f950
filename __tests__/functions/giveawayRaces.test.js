import {
  getQuotaUseCount,
  getStoredItem,
  getStoredJourney,
  getThread,
  getUser,
  listNotifications,
  passOnItem,
} from '../support/giveawayState.js';
import {
  buildListing,
  createHandOver,
  createItemWithRequests,
  createMember,
  createReservation,
  db,
} from '../support/serverBackend.js';

/** Awaits the concurrent `calls`, and returns the errorCode or the error of each rejected one. */
async function collectErrorCodes(calls) {
  return (await Promise.allSettled(calls))
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason.details?.errorCode ?? reason);
}

async function countReservationDocuments(item) {
  const buildQuery = (collectionId) => db.collection(collectionId).where('itemId', '==', item.id);
  return {
    openThreadCount: (await buildQuery('threads').where('closed', '==', false).get()).size,
    chosenRequestCount: (await buildQuery('requests').where('status', '==', 'chosen').get()).size,
  };
}

test('two concurrent choices reserve the item for one family', async () => {
  const { giver, item, requests } = await createItemWithRequests({ requestCount: 2 });

  const errorCodes = await collectErrorCodes(
    requests.map(({ id }) => giver.callFunction('chooseRecipient', { requestId: id })),
  );

  expect(errorCodes).toEqual(['item-status-mismatch']);
  expect(await countReservationDocuments(item)).toEqual({
    openThreadCount: 1,
    chosenRequestCount: 1,
  });
});

test('a choice concurrent with a withdrawal leaves no reservation', async () => {
  const { giver, item, requests } = await createItemWithRequests();

  await Promise.allSettled([
    giver.callFunction('chooseRecipient', { requestId: requests[0].id }),
    giver.callFunction('withdrawItem', item),
  ]);

  expect((await getStoredItem(item)).status).toBe('withdrawn');
  expect(await countReservationDocuments(item)).toEqual({
    openThreadCount: 0,
    chosenRequestCount: 0,
  });
});

test('of a concurrent hand-over and cancellation, exactly one takes effect', async () => {
  const { giver, item, recipient, threadId } = await createReservation();

  const errorCodes = await collectErrorCodes([
    giver.callFunction('markItemHandedOver', { threadId }),
    recipient.callFunction('cancelReservation', { threadId }),
  ]);

  const { status } = await getStoredItem(item);
  const { closed } = await getThread(threadId);
  const { givenItemCount } = await getUser(giver);
  expect([
    { errorCodes: ['pickup-completed'], status: 'given', closed: false, givenItemCount: 1 },
    { errorCodes: ['thread-closed'], status: 'available', closed: true, givenItemCount: 0 },
  ]).toContainEqual({ errorCodes, status, closed, givenItemCount });
});

test('two concurrent hand-overs take effect once', async () => {
  const { giver, recipient, threadId } = await createReservation();

  await Promise.all([
    giver.callFunction('markItemHandedOver', { threadId }),
    giver.callFunction('markItemHandedOver', { threadId }),
  ]);

  expect(await getUser(giver)).toMatchObject({ givenItemCount: 1, savedWeightKg: 1 });
  expect(await listNotifications(recipient, 'itemHandedOver')).toHaveLength(1);
});

test('two concurrent passOnItem calls do not fork the journey', async () => {
  const { item, recipient } = await createHandOver();
  const photoUrls = [await recipient.uploadPhoto(), await recipient.uploadPhoto()];

  const errorCodes = await collectErrorCodes(
    photoUrls.map((photoUrl) => passOnItem(recipient, item, { photoUrls: [photoUrl] })),
  );

  expect(errorCodes).toEqual(['item-already-passed-on']);
  expect((await getStoredJourney(item)).steps).toHaveLength(2);
});

test('two concurrent createItem calls with one id use the quota once', async () => {
  const giver = await createMember();
  const listing = await buildListing(giver);

  await Promise.all([
    giver.callFunction('createItem', listing),
    giver.callFunction('createItem', listing),
  ]);

  expect(await getQuotaUseCount(giver, 'listings')).toBe(1);
});

test('a transaction that the emulator closes after a lock timeout is retried', async () => {
  const message = '3 INVALID_ARGUMENT: Transaction is invalid or closed.';
  const updateFunction = jest
    .fn()
    .mockRejectedValueOnce(Object.assign(new Error(message), { code: 3 }))
    .mockResolvedValue('committed');

  expect(await db.runTransaction(updateFunction)).toBe('committed');
});
