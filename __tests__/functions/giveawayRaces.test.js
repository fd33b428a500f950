import { Transaction } from 'firebase-admin/firestore';

import {
  createListedItem,
  getQuotaUseCount,
  getRequest,
  getStoredItem,
  getStoredJourney,
  getThread,
  getUser,
  listNotifications,
} from '../support/giveawayState.js';
import {
  buildListing,
  createHandOver,
  createItemWithRequests,
  createMember,
  createReservation,
  db,
  passOnItem,
  requestItem,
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

afterEach(() => jest.restoreAllMocks());

test('concurrent requests for one item each commit on the first attempt', async () => {
  const { item } = await createListedItem();
  const requesters = await Promise.all(Array.from({ length: 8 }, () => createMember()));
  const commitSpy = jest.spyOn(Transaction.prototype, 'commit');

  await Promise.all(requesters.map((requester) => requestItem(requester, item)));

  expect((await getStoredItem(item)).pendingRequestCount).toBe(requesters.length);
  expect(commitSpy).toHaveBeenCalledTimes(requesters.length);
});

test("one user's concurrent requests each commit on the first attempt", async () => {
  const requester = await createMember();
  const scenarios = await Promise.all([createListedItem(), createListedItem()]);
  const commitSpy = jest.spyOn(Transaction.prototype, 'commit');

  await Promise.all(scenarios.map(({ item }) => requestItem(requester, item)));

  expect(await getQuotaUseCount(requester, 'requests')).toBe(scenarios.length);
  expect(commitSpy).toHaveBeenCalledTimes(scenarios.length);
});

test("a request completes while an earlier request's push is pending", async () => {
  const { giver, item } = await createListedItem();
  await giver.callFunction('registerDeviceToken', { token: 'token', platform: 'ios' });
  const [firstRequester, secondRequester] = await Promise.all([createMember(), createMember()]);
  const pushSender = {
    send: () => requestItem(secondRequester, item).then(() => ({ isTokenValid: true })),
  };

  const payload = { itemId: item.id, note: 'We would love it.' };
  await firstRequester.callFunction('createRequest', payload, { pushSender });

  expect((await getStoredItem(item)).pendingRequestCount).toBe(2);
});

test('a request concurrent with a choice is not left pending', async () => {
  const { giver, item, requests } = await createItemWithRequests();
  const requester = await createMember();

  const errorCodes = await collectErrorCodes([
    giver.callFunction('chooseRecipient', { requestId: requests[0].id }),
    requestItem(requester, item),
  ]);

  const request = await getRequest({ id: `${item.id}_${requester.id}` });
  expect([
    { errorCodes: [], status: 'declined' },
    { errorCodes: ['item-unavailable'], status: undefined },
  ]).toContainEqual({ errorCodes, status: request?.status });
});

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
