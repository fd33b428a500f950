import { browseItemIds } from '../support/browseQueries.js';
import {
  getRequest,
  getStoredItem,
  getThread,
  listNotifications,
} from '../support/giveawayState.js';
import { moderateTarget } from '../support/moderationActions.js';
import { createItemWithRequests, db, guest } from '../support/serverBackend.js';
import { allocateTestPoint } from '../support/testPoints.js';
import { createReservationWithSpot } from '../support/threadActions.js';

const CLOSED_THREAD = { closed: true, pickupSpot: null, pickupNote: null, pickupTime: null };

const EVENTS = {
  block: ({ actor, other }) => actor.callFunction('blockUser', { userId: other.id }),
  suspension: ({ actor }) => moderateTarget('user', actor, 'suspend'),
  deletion: ({ actor }) => actor.callFunction('deleteAccount'),
  hide: ({ item }) => moderateTarget('item', item, 'hide'),
  withdrawal: ({ actor, item }) => actor.callFunction('withdrawItem', item),
};

function assignRoles(actorRole, { giver, recipient }) {
  return actorRole === 'giver'
    ? { actor: giver, other: recipient }
    : { actor: recipient, other: giver };
}

describe.each([
  ['block', 'giver', { itemStatus: 'available', isBrowsable: true }],
  ['block', 'recipient', { itemStatus: 'available', isBrowsable: true }],
  ['suspension', 'giver', { itemStatus: 'available', isBrowsable: false }],
  ['suspension', 'recipient', { itemStatus: 'available', isBrowsable: true }],
  ['deletion', 'giver', { itemStatus: undefined, isBrowsable: false }],
  ['deletion', 'recipient', { itemStatus: 'available', isBrowsable: true }],
  ['hide', 'giver', { itemStatus: 'hidden', isBrowsable: false }],
  ['withdrawal', 'giver', { itemStatus: 'withdrawn', isBrowsable: false }],
])("a %s on the %s's side of a reservation", (eventName, actorRole, expected) => {
  async function interruptReservation(options) {
    const scenario = await createReservationWithSpot(options);
    const roles = assignRoles(actorRole, scenario);
    await EVENTS[eventName]({ ...roles, item: scenario.item });
    return { ...scenario, ...roles };
  }

  test('closes the thread and erases the spot as an ordinary cancellation', async () => {
    const { actor, other, threadId } = await interruptReservation();

    expect(await getThread(threadId)).toMatchObject({ ...CLOSED_THREAD, updatedBy: actor.id });
    expect(await listNotifications(other, 'pickupCancelled')).toMatchObject([{ threadId }]);
  });

  test('reopens the declined request only if the item is browsable again', async () => {
    const point = await allocateTestPoint();

    const { item, requests } = await interruptReservation({ requestCount: 2, point });

    expect({
      itemStatus: (await getStoredItem(item))?.status,
      isBrowsable: (await browseItemIds(guest, point)).includes(item.id),
    }).toEqual(expected);
    expect((await getRequest(requests[1])).status).toBe(
      expected.isBrowsable ? 'pending' : 'declined',
    );
  });
});

describe.each(['giver', 'recipient'])("on the %s's side", (actorRole) => {
  test.each(['block', 'suspension', 'deletion'])(
    'a %s after the hand-over closes the thread without a cancellation notice',
    async (eventName) => {
      const { giver, recipient, threadId } = await createReservationWithSpot();
      await giver.callFunction('markItemHandedOver', { threadId });
      const roles = assignRoles(actorRole, { giver, recipient });

      await EVENTS[eventName](roles);

      expect(await getThread(threadId)).toMatchObject(CLOSED_THREAD);
      expect(await listNotifications(roles.other, 'pickupCancelled')).toEqual([]);
    },
  );

  test.each(['block', 'deletion'])(
    'a %s concurrent with a choice leaves no reservation',
    async (eventName) => {
      const { giver, item, requests } = await createItemWithRequests();
      const [{ id: requestId, requester: recipient }] = requests;

      const [choice, event] = await Promise.allSettled([
        giver.callFunction('chooseRecipient', { requestId }),
        EVENTS[eventName](assignRoles(actorRole, { giver, recipient })),
      ]);

      const threads = await db.collection('threads').where('itemId', '==', item.id).get();
      expect(event).toMatchObject({ status: 'fulfilled' });
      expect(choice.value?.threadId ?? choice.reason.details.errorCode).toEqual(expect.any(String));
      expect(threads.docs.filter((thread) => !thread.get('closed'))).toHaveLength(0);
      expect(['available', undefined]).toContain((await getStoredItem(item))?.status);
      expect(['cancelled', undefined]).toContain((await getRequest(requests[0]))?.status);
    },
  );
});
