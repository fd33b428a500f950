import { DAY_MS } from '../../functions/src/domain/durations.js';
import {
  getRequest,
  getStoredItem,
  getThread,
  getUser,
  listNotifications,
  setUserStatus,
} from '../support/giveawayState.js';
import {
  createHandOver,
  createMember,
  createReservation,
  expectErrorCode,
  requestItem,
} from '../support/serverBackend.js';

const address = '12 Elm St';
const startsAt = Date.now() + DAY_MS;
const ERASED_PICKUP = { pickupSpot: null, pickupNote: null, pickupTime: null };

/** Creates a reservation whose giver has shared a spot and proposed `startsAt`. */
async function createPickup() {
  const scenario = await createReservation();
  const { giver, threadId } = scenario;
  await giver.callFunction('sharePickupSpot', { threadId, address, note: 'Blue door' });
  await giver.callFunction('proposePickupTime', { threadId, startsAt });
  return scenario;
}

describe('pickup spot', () => {
  test('sharePickupSpot stores the spot on the thread with a notification', async () => {
    const { recipient, threadId } = await createPickup();

    expect(await getThread(threadId)).toMatchObject({
      pickupSpot: address,
      pickupNote: 'Blue door',
    });
    expect(await listNotifications(recipient, 'pickupSpotShared')).toHaveLength(1);
  });

  test('removePickupSpot erases the spot after a hand-over', async () => {
    const { giver, threadId } = await createPickup();
    await giver.callFunction('markItemHandedOver', { threadId });

    await giver.callFunction('removePickupSpot', { threadId });

    expect(await getThread(threadId)).toMatchObject({ pickupSpot: null, pickupNote: null });
  });
});

describe('pickup time', () => {
  test.each(['acceptPickupTime', 'proposePickupTime'])(
    '%s with the time that the other family proposed accepts it',
    async (name) => {
      const { giver, recipient, threadId } = await createPickup();

      await recipient.callFunction(name, { threadId, startsAt });

      expect((await getThread(threadId)).pickupTime).toMatchObject({
        proposedBy: giver.id,
        isAccepted: true,
      });
      expect(await listNotifications(giver, 'pickupTimeAccepted')).toHaveLength(1);
    },
  );

  test('a new proposal replaces an accepted time', async () => {
    const { recipient, threadId } = await createPickup();
    await recipient.callFunction('acceptPickupTime', { threadId, startsAt });

    await recipient.callFunction('proposePickupTime', { threadId, startsAt: startsAt + DAY_MS });

    const { pickupTime } = await getThread(threadId);
    expect(pickupTime).toMatchObject({ proposedBy: recipient.id, isAccepted: false });
    expect(pickupTime.startsAt.toMillis()).toBe(startsAt + DAY_MS);
  });

  test.each([
    ['a replaced proposal', 'recipient', startsAt + DAY_MS],
    ['the proposer', 'giver', startsAt],
  ])('acceptPickupTime refuses %s', async (_description, role, acceptedTime) => {
    const { [role]: caller, threadId } = await createPickup();

    await expectErrorCode(
      caller.callFunction('acceptPickupTime', { threadId, startsAt: acceptedTime }),
      'pickup-time-changed',
    );
  });

  test.each([
    [-1, 'pickup-time-passed'],
    [31, 'pickup-time-too-far'],
  ])('proposePickupTime refuses an offset of %d days with %s', async (dayCount, errorCode) => {
    const { giver, threadId } = await createReservation();
    const payload = { threadId, startsAt: Date.now() + dayCount * DAY_MS };

    await expectErrorCode(giver.callFunction('proposePickupTime', payload), errorCode);
  });
});

describe('cancelReservation', () => {
  test.each(['giver', 'recipient'])('by the %s releases the item', async (role) => {
    const { [role]: caller, item, threadId } = await createReservation();

    await caller.callFunction('cancelReservation', { threadId });

    expect(await getStoredItem(item)).toMatchObject({
      status: 'available',
      recipientId: null,
      threadId: null,
      tileId: expect.anything(),
    });
  });

  test.each([
    ['giver', 'recipient'],
    ['recipient', 'giver'],
  ])('by the %s notifies the %s', async (role, otherRole) => {
    const { [role]: caller, [otherRole]: otherUser, threadId } = await createReservation();

    await caller.callFunction('cancelReservation', { threadId });

    expect(await listNotifications(otherUser, 'pickupCancelled')).toHaveLength(1);
  });

  test('closes the thread and erases the pickup details', async () => {
    const { recipient, threadId } = await createPickup();

    await recipient.callFunction('cancelReservation', { threadId });

    expect(await getThread(threadId)).toMatchObject({ closed: true, ...ERASED_PICKUP });
  });

  test('cancels the chosen request', async () => {
    const { giver, requests, threadId } = await createReservation();

    await giver.callFunction('cancelReservation', { threadId });

    expect(await getRequest(requests[0])).toMatchObject({
      status: 'cancelled',
      closeReason: 'pickupCancelled',
    });
  });

  test('with the id of an earlier thread leaves the next reservation open', async () => {
    const { giver, item, recipient, threadId } = await createReservation();
    await giver.callFunction('cancelReservation', { threadId });
    const request = await requestItem(recipient, item);
    await giver.callFunction('chooseRecipient', { requestId: request.id });

    await giver.callFunction('cancelReservation', { threadId });

    expect((await getStoredItem(item)).status).toBe('reserved');
  });

  test('refuses a handed-over item', async () => {
    const { recipient, threadId } = await createHandOver();

    await expectErrorCode(
      recipient.callFunction('cancelReservation', { threadId }),
      'pickup-completed',
    );
  });
});

describe('hand-over', () => {
  test('markItemHandedOver sets the status "given"', async () => {
    const { giver, item, threadId } = await createReservation();

    await giver.callFunction('markItemHandedOver', { threadId });

    expect(await getStoredItem(item)).toMatchObject({ status: 'given', tileId: null });
  });

  test('markItemHandedOver credits the category weight to the giver', async () => {
    const { giver, threadId } = await createReservation({ listing: { category: 'stroller' } });

    const result = await giver.callFunction('markItemHandedOver', { threadId });

    expect(result).toEqual({ addedWeightKg: 9 });
    expect(await getUser(giver)).toMatchObject({ givenItemCount: 1, savedWeightKg: 9 });
  });

  test('markItemHandedOver keeps the chat and the pickup spot', async () => {
    const { giver, threadId } = await createPickup();

    await giver.callFunction('markItemHandedOver', { threadId });

    expect(await getThread(threadId)).toMatchObject({ closed: false, pickupSpot: address });
  });

  test('markItemHandedOver refuses a recipient whose deletion has started', async () => {
    const { giver, recipient, threadId } = await createReservation();
    await setUserStatus(recipient, 'deleting');

    await expectErrorCode(giver.callFunction('markItemHandedOver', { threadId }), 'thread-closed');
  });

  test('an early confirmItemReceived keeps the item reserved', async () => {
    const { item, recipient, threadId } = await createReservation();

    await recipient.callFunction('confirmItemReceived', { threadId });

    expect((await getStoredItem(item)).status).toBe('reserved');
  });

  test('an early confirmItemReceived notifies the giver', async () => {
    const { giver, recipient, threadId } = await createReservation();

    await recipient.callFunction('confirmItemReceived', { threadId });

    expect(await listNotifications(giver, 'itemReceived')).toHaveLength(1);
  });

  test.each([
    ['giver', 'recipient'],
    ['recipient', 'giver'],
  ])('confirmation by the %s and then the %s erases the pickup details', async (...roles) => {
    const { threadId, ...scenario } = await createPickup();
    const callableNames = { giver: 'markItemHandedOver', recipient: 'confirmItemReceived' };

    for (const role of roles) await scenario[role].callFunction(callableNames[role], { threadId });

    expect(await getThread(threadId)).toMatchObject({ closed: false, ...ERASED_PICKUP });
  });

  test('sharePickupSpot refuses a pickup that both families confirmed', async () => {
    const { giver, recipient, threadId } = await createHandOver();
    await recipient.callFunction('confirmItemReceived', { threadId });

    await expectErrorCode(
      giver.callFunction('sharePickupSpot', { threadId, address }),
      'pickup-completed',
    );
  });
});

describe('authorization', () => {
  test('a user outside the thread is refused', async () => {
    const { threadId } = await createReservation();
    const unrelatedMember = await createMember();

    await expectErrorCode(
      unrelatedMember.callFunction('cancelReservation', { threadId }),
      'thread-not-found',
    );
  });

  test.each([
    ['sharePickupSpot', 'recipient'],
    ['removePickupSpot', 'recipient'],
    ['markItemHandedOver', 'recipient'],
    ['confirmItemReceived', 'giver'],
  ])('%s refuses the %s', async (name, role) => {
    const { [role]: caller, threadId } = await createReservation();

    await expectErrorCode(caller.callFunction(name, { threadId, address }), 'thread-role-mismatch');
  });

  test.each([
    ['sharePickupSpot', 'giver'],
    ['proposePickupTime', 'giver'],
    ['acceptPickupTime', 'recipient'],
    ['markItemHandedOver', 'giver'],
    ['confirmItemReceived', 'recipient'],
  ])('%s refuses a closed thread', async (name, role) => {
    const { [role]: caller, threadId } = await createReservation();
    await caller.callFunction('cancelReservation', { threadId });

    await expectErrorCode(
      caller.callFunction(name, { threadId, address, startsAt }),
      'thread-closed',
    );
  });
});
