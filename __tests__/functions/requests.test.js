import { DAILY_QUOTAS } from '../../functions/src/domain/limits.js';
import {
  createListedItem,
  getRequest,
  getStoredItem,
  getThread,
  listNotifications,
  setUserStatus,
  storeBlockLists,
} from '../support/giveawayState.js';
import {
  createItemWithRequests,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  guest,
  postItem,
  requestItem,
} from '../support/serverBackend.js';

const INELIGIBLE_USER_CASES = [
  ['blocked', storeBlockLists],
  ['suspended', (user) => setUserStatus(user, 'suspended')],
  ['deleting', (user) => setUserStatus(user, 'deleting')],
];

describe('createRequest', () => {
  test('stores a pending request and counts it on the item', async () => {
    const { item } = await createListedItem();

    const request = await requestItem(await createMember(), item, { availability: ['weekend'] });

    expect(await getRequest(request)).toMatchObject({
      status: 'pending',
      availability: ['weekend'],
      itemTitle: item.title,
    });
    expect((await getStoredItem(item)).pendingRequestCount).toBe(1);
  });

  test('notifies the giver', async () => {
    const { giver, item } = await createItemWithRequests();

    expect(await listNotifications(giver, 'requestReceived')).toMatchObject([{ itemId: item.id }]);
  });

  test('refuses a guest', async () => {
    await expectErrorCode(requestItem(guest, { id: 'any' }), 'sign-in-required');
  });

  test('refuses the owner', async () => {
    const { giver, item } = await createListedItem();

    await expectErrorCode(requestItem(giver, item), 'own-item');
  });

  test('refuses a reserved item', async () => {
    const { item } = await createReservation();

    await expectErrorCode(requestItem(await createMember(), item), 'item-unavailable');
  });

  test.each(INELIGIBLE_USER_CASES)(
    'conceals the item of a %s owner',
    async (_state, makeIneligible) => {
      const { giver, item } = await createListedItem();
      const requester = await createMember();
      await makeIneligible(giver, requester);

      await expectErrorCode(requestItem(requester, item), 'item-not-found');
    },
  );

  test('refuses a suspended requester', async () => {
    const { item } = await createListedItem();
    const requester = await createMember();
    await setUserStatus(requester, 'suspended');

    await expectErrorCode(requestItem(requester, item), 'account-suspended');
  });

  test('refuses a request past the daily quota', async () => {
    const { giver, requests } = await createItemWithRequests();
    const { requester } = requests[0];
    await db.doc(`rateLimits/requests_${requester.id}`).update({ count: DAILY_QUOTAS.requests });

    await expectErrorCode(requestItem(requester, await postItem(giver)), 'quota-exceeded');
  });
});

describe('cancelRequest', () => {
  function cancelRequest(request, caller = request.requester) {
    return caller.callFunction('cancelRequest', { requestId: request.id });
  }

  test('cancels the request and lowers the count', async () => {
    const { item, requests } = await createItemWithRequests();

    await cancelRequest(requests[0]);

    expect(await getRequest(requests[0])).toMatchObject({
      status: 'cancelled',
      closeReason: 'cancelledByRequester',
    });
    expect((await getStoredItem(item)).pendingRequestCount).toBe(0);
  });

  test('allows a new request afterwards', async () => {
    const { item, requests } = await createItemWithRequests();
    await cancelRequest(requests[0]);

    await requestItem(requests[0].requester, item, { note: 'We changed our minds!' });

    expect(await getRequest(requests[0])).toMatchObject({
      status: 'pending',
      closeReason: null,
      note: 'We changed our minds!',
    });
  });

  test('refuses a chosen request', async () => {
    const { requests } = await createReservation();

    await expectErrorCode(cancelRequest(requests[0]), 'request-not-pending');
  });

  test('refuses a user who is not the requester', async () => {
    const { giver, requests } = await createItemWithRequests();

    await expectErrorCode(cancelRequest(requests[0], giver), 'request-not-found');
  });
});

describe('listItemRequests', () => {
  test('returns the allowlisted fields, oldest first', async () => {
    const { giver, item, requests } = await createItemWithRequests({ requestCount: 2 });

    const page = await giver.callFunction('listItemRequests', item);

    expect(page.requests).toEqual(
      requests.map(({ id, requester }) => ({
        id,
        requesterId: requester.id,
        firstName: requester.firstName,
        neighborhoodName: 'Woodstock',
        distanceLabel: '<1 mi',
        note: 'Our daughter would love this.',
        availability: [],
        status: 'pending',
        createdAt: expect.any(Number),
      })),
    );
  });

  test('omits a blocked requester', async () => {
    const { giver, item, requests } = await createItemWithRequests();
    await storeBlockLists(giver, requests[0].requester);

    expect((await giver.callFunction('listItemRequests', item)).requests).toEqual([]);
  });
});

describe('chooseRecipient', () => {
  test('reserves the item and removes it from Browse', async () => {
    const { item, recipient, threadId } = await createReservation();

    expect(await getStoredItem(item)).toMatchObject({
      status: 'reserved',
      recipientId: recipient.id,
      threadId,
      pendingRequestCount: 0,
      tileId: null,
    });
  });

  test('opens a thread for the two families', async () => {
    const { giver, recipient, threadId } = await createReservation();

    expect(await getThread(threadId)).toMatchObject({
      participantIds: [giver.id, recipient.id],
      recipient: { firstName: 'Jordan', neighborhoodName: 'Woodstock' },
      closed: false,
    });
  });

  test('notifies the recipient', async () => {
    const { recipient, threadId } = await createReservation();

    expect(await listNotifications(recipient, 'requestChosen')).toMatchObject([{ threadId }]);
  });

  test('declines the other pending request with a notification', async () => {
    const { requests } = await createReservation({ requestCount: 2 });

    expect(await getRequest(requests[1])).toMatchObject({
      status: 'declined',
      closeReason: 'otherFamilyChosen',
      threadId: null,
    });
    expect(await listNotifications(requests[1].requester, 'requestDeclined')).toHaveLength(1);
  });

  test('refuses a user who is not the owner', async () => {
    const { requests } = await createItemWithRequests();
    const { id: requestId, requester } = requests[0];

    await expectErrorCode(
      requester.callFunction('chooseRecipient', { requestId }),
      'request-not-found',
    );
  });

  test('refuses a cancelled request', async () => {
    const { giver, requests } = await createItemWithRequests();
    const { id: requestId, requester } = requests[0];
    await requester.callFunction('cancelRequest', { requestId });

    await expectErrorCode(
      giver.callFunction('chooseRecipient', { requestId }),
      'request-not-pending',
    );
  });

  test.each(INELIGIBLE_USER_CASES)('refuses a %s requester', async (_state, makeIneligible) => {
    const { giver, requests } = await createItemWithRequests();
    const { id: requestId, requester } = requests[0];
    await makeIneligible(requester, giver);

    await expectErrorCode(
      giver.callFunction('chooseRecipient', { requestId }),
      'request-not-pending',
    );
  });
});

describe('reopening after a cancelled reservation', () => {
  test('makes a declined request pending with a notification', async () => {
    const { giver, item, requests, threadId } = await createReservation({ requestCount: 2 });

    await giver.callFunction('cancelReservation', { threadId });

    expect(await getRequest(requests[1])).toMatchObject({ status: 'pending', closeReason: null });
    expect((await getStoredItem(item)).pendingRequestCount).toBe(1);
    expect(await listNotifications(requests[1].requester, 'requestReopened')).toHaveLength(1);
  });

  test.each(INELIGIBLE_USER_CASES)('skips a %s requester', async (_state, makeIneligible) => {
    const { giver, requests, threadId } = await createReservation({ requestCount: 2 });
    await makeIneligible(requests[1].requester, giver);

    await giver.callFunction('cancelReservation', { threadId });

    expect((await getRequest(requests[1])).status).toBe('declined');
  });

  test('does not happen while the giver is suspended', async () => {
    const { giver, item, recipient, requests, threadId } = await createReservation({
      requestCount: 2,
    });
    await setUserStatus(giver, 'suspended');

    await recipient.callFunction('cancelReservation', { threadId });

    expect((await getStoredItem(item)).tileId).toBeNull();
    expect((await getRequest(requests[1])).status).toBe('declined');
  });

  test('skips a request that an earlier reservation declined', async () => {
    const { giver, item, recipient, requests } = await createReservation({ requestCount: 2 });
    await giver.callFunction('withdrawItem', item);
    await giver.callFunction('relistItem', item);
    const { id: requestId } = await requestItem(recipient, item);
    const { threadId } = await giver.callFunction('chooseRecipient', { requestId });

    await giver.callFunction('cancelReservation', { threadId });

    expect((await getRequest(requests[1])).status).toBe('declined');
  });
});
