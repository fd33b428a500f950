import { DAY_MS } from '../../functions/src/domain/durations.js';
import { PAGE_SIZE } from '../../functions/src/domain/limits.js';
import { syncOwnerListings } from '../../functions/src/items/syncOwnerListings.js';
import { SCAN_PAGE_SIZE } from '../../functions/src/runtime/pagination.js';
import {
  createListedItem,
  getRequest,
  getStoredItem,
  getStoredJourney,
  setItemHidden,
  setUserStatus,
  storeBlockLists,
} from '../support/giveawayState.js';
import { createModerator } from '../support/moderationActions.js';
import {
  backend,
  buildProfile,
  createHandOver,
  createItemWithRequests,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  guest,
  postItem,
} from '../support/serverBackend.js';

/** Stores `pageSize` copies of `item` with the same listing time, so that two pages exist. */
async function storePageOfCopies(item, pageSize) {
  const { id, ...fields } = await getStoredItem(item);
  const batch = db.batch();
  for (let index = 0; index < pageSize; index += 1) {
    batch.set(db.doc(`items/${id}-${index}`), fields);
  }
  await batch.commit();
}

describe('getItem', () => {
  test('returns the distance and the journey to a guest', async () => {
    const { item } = await createListedItem();

    const result = await guest.callFunction('getItem', {
      itemId: item.id,
      lat: 45.5,
      lng: -122.65,
    });

    expect(result.item).toMatchObject({ id: item.id, distanceLabel: '3 mi', isOwn: false });
    expect(result.journey.steps).toEqual([
      {
        firstName: 'Maya',
        neighborhoodName: 'Sellwood',
        month: expect.stringMatching(/^\d{4}-\d\d$/),
      },
    ]);
  });

  test('measures from the profile of a member who sends no point', async () => {
    const { item } = await createListedItem();
    const viewer = await createMember({ lat: 45.5 });

    expect((await viewer.callFunction('getItem', item)).item.distanceLabel).toBe('3 mi');
  });

  test('shows a third user no coordinates, recipient, thread or pickup spot', async () => {
    const { giver, item, recipient, requests, threadId } = await createReservation({
      requestCount: 2,
    });
    await giver.callFunction('sharePickupSpot', { threadId, address: '12 Elm St' });

    const json = JSON.stringify(await requests[1].requester.callFunction('getItem', item));

    for (const privateValue of ['12 Elm St', '45.46', '122.65', recipient.id, threadId]) {
      expect(json).not.toContain(privateValue);
    }
  });

  test('returns the request of the caller', async () => {
    const { item, recipient, requests, threadId } = await createReservation();

    const { ownRequest } = await recipient.callFunction('getItem', item);

    expect(ownRequest).toEqual({
      id: requests[0].id,
      status: 'chosen',
      closeReason: null,
      threadId,
      note: 'Our daughter would love this.',
    });
  });

  test('resolves a share slug', async () => {
    const { giver, item } = await createListedItem();
    await db.doc('shareLinks/abcd2345').set({ itemId: item.id, ownerId: giver.id });

    expect((await guest.callFunction('getItem', { slug: 'abcd2345' })).item.id).toBe(item.id);
  });

  test.each([
    [{ itemId: 'unknown' }, 'item-not-found'],
    [{ slug: 'unknown1' }, 'item-not-found'],
    [{}, 'invalid-payload'],
  ])('refuses %j with %s', async (payload, errorCode) => {
    await expectErrorCode(guest.callFunction('getItem', payload), errorCode);
  });

  test.each([
    ['is hidden', ({ item }) => setItemHidden(item)],
    ['has a suspended owner', ({ giver }) => setUserStatus(giver, 'suspended')],
    ['has a blocked owner', ({ giver }, viewer) => storeBlockLists(giver, viewer)],
  ])('conceals an item that %s', async (_description, concealItem) => {
    const scenario = await createListedItem();
    const viewer = await createMember();
    await concealItem(scenario, viewer);

    await expectErrorCode(viewer.callFunction('getItem', scenario.item), 'item-not-found');
  });

  test('returns a hidden item to its owner', async () => {
    const { giver, item } = await createListedItem();
    await setItemHidden(item);

    expect((await giver.callFunction('getItem', item)).item.isHidden).toBe(true);
  });

  test('returns a hidden item to a moderator', async () => {
    const { item } = await createListedItem();
    const moderator = await createModerator();
    await setItemHidden(item);

    expect((await moderator.callFunction('getItem', item)).item.status).toBe('hidden');
  });
});

describe('listOwnItems', () => {
  test('separates active from past items', async () => {
    const { giver, item: givenItem } = await createHandOver();
    const activeItem = await postItem(giver);

    const activePage = await giver.callFunction('listOwnItems', { group: 'active' });
    const pastPage = await giver.callFunction('listOwnItems', { group: 'past' });

    expect(activePage.items).toMatchObject([{ id: activeItem.id, givenAt: null }]);
    expect(pastPage.items).toMatchObject([{ id: givenItem.id, givenAt: expect.any(Number) }]);
  });

  test.each([
    [13, false],
    [14, true],
  ])('after %d days returns needsRenewal %s', async (dayCount, expected) => {
    const { giver } = await createListedItem();
    const now = new Date(Date.now() + dayCount * DAY_MS);

    const { items } = await giver.callFunction('listOwnItems', { group: 'active' }, { now });

    expect(items[0].needsRenewal).toBe(expected);
  });

  test('pages items of equal listing time without a gap or duplicate', async () => {
    const { giver, item } = await createListedItem();
    await storePageOfCopies(item, PAGE_SIZE);

    const firstPage = await giver.callFunction('listOwnItems', { group: 'active' });
    const lastPage = await giver.callFunction('listOwnItems', {
      group: 'active',
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toHaveLength(PAGE_SIZE);
    expect(firstPage.items.map(({ id }) => id)).not.toContain(item.id);
    expect(lastPage).toMatchObject({
      items: [{ id: item.id }],
      nextCursor: null,
      totalCount: PAGE_SIZE + 1,
    });
  });

  test('refuses a malformed cursor', async () => {
    const member = await createMember();

    await expectErrorCode(
      member.callFunction('listOwnItems', { group: 'past', cursor: '1:a/b' }),
      'invalid-payload',
    );
  });
});

describe('syncOwnerListings', () => {
  const changedProfile = buildProfile({ firstName: 'Mae', neighborhoodName: 'Kenton', lat: 45.58 });

  test('updates an active listing, its journey step and its requests', async () => {
    const { giver, item, requests } = await createItemWithRequests();

    await giver.callFunction('saveProfile', changedProfile);

    expect(await getStoredItem(item)).toMatchObject({
      ownerFirstName: 'Mae',
      neighborhoodName: 'Kenton',
      lat: 45.58,
    });
    expect((await getStoredJourney(item)).steps).toMatchObject([{ neighborhoodName: 'Kenton' }]);
    expect((await getRequest(requests[0])).ownerFirstName).toBe('Mae');
  });

  test('leaves a past journey step unchanged', async () => {
    const { giver, item } = await createHandOver();

    await giver.callFunction('saveProfile', changedProfile);

    expect((await getStoredJourney(item)).steps).toMatchObject([{ neighborhoodName: 'Sellwood' }]);
  });

  test('removes every page of listings of a suspended owner from Browse', async () => {
    const { giver, item } = await createListedItem();
    await storePageOfCopies(item, SCAN_PAGE_SIZE);
    await setUserStatus(giver, 'suspended');

    await syncOwnerListings(backend.createContext(), giver.id);

    const { docs } = await db.collection('items').where('ownerId', '==', giver.id).get();
    expect(docs.map((snapshot) => snapshot.get('tileId'))).toEqual(
      Array(SCAN_PAGE_SIZE + 1).fill(null),
    );
  });
});
