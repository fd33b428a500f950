import { readVariant } from '../../functions/src/media/photoDocuments.js';
import { setUserRole } from '../../functions/src/moderation/moderatorRole.js';
import { browseItemIds } from '../support/browseQueries.js';
import {
  createListedItem,
  getRequest,
  getStoredItem,
  getStoredJourney,
  getThread,
  getUser,
  setUserStatus,
} from '../support/giveawayState.js';
import { moderateTarget } from '../support/moderationActions.js';
import {
  backend,
  buildListing,
  createHandOver,
  createItemWithRequests,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  getDocument,
  guest,
  passOnItem,
  postItem,
  requestItem,
} from '../support/serverBackend.js';
import { allocateTestPoint } from '../support/testPoints.js';

async function isPhotoHidden(item) {
  return (await readVariant(backend.createContext(), item.photoUrls[0], 'large')).isHidden;
}

describe('authorization', () => {
  test.each([
    ['revoked', ({ email }) => setUserRole(backend, { email, role: 'member' })],
    ['suspended', (moderator) => setUserStatus(moderator, 'suspended')],
  ])('a %s moderator is refused on the next call', async (_state, removeAccess) => {
    const { moderator, reportId } = await moderateTarget('user', await createMember());

    await removeAccess(moderator);

    await expectErrorCode(
      moderator.callFunction('listReports', { status: 'open' }),
      'moderator-required',
    );
    await expectErrorCode(
      moderator.callFunction('moderateReport', { reportId, action: 'suspend' }),
      'moderator-required',
    );
  });

  test('the role is not granted to an unverified email', async () => {
    const { id, email } = await createMember();
    await backend.auth.updateUser(id, { emailVerified: false });

    await expect(setUserRole(backend, { email, role: 'moderator' })).rejects.toThrow('verified');
  });
});

describe('hiding', () => {
  test('hide conceals the item and its photos', async () => {
    const { item } = await createListedItem();

    await moderateTarget('item', item, 'hide');

    await expectErrorCode(guest.callFunction('getItem', item), 'item-not-found');
    expect(await isPhotoHidden(item)).toBe(true);
  });

  test('hide closes the pending requests', async () => {
    const { item, requests } = await createItemWithRequests();

    await moderateTarget('item', item, 'hide');

    expect((await getRequest(requests[0])).closeReason).toBe('itemUnavailable');
  });

  test('the owner cannot undo a hide by withdrawing and listing again', async () => {
    const { giver, item } = await createListedItem();
    await moderateTarget('item', item, 'hide');

    await giver.callFunction('withdrawItem', item);

    await expectErrorCode(giver.callFunction('relistItem', item), 'item-hidden');
  });

  test('a given item is concealed and stays given', async () => {
    const { item } = await createHandOver();

    await moderateTarget('item', item, 'hide');

    await expectErrorCode(guest.callFunction('getItem', item), 'item-not-found');
    expect((await getStoredItem(item)).status).toBe('given');
  });

  test('unhide returns the item and its photos to Browse', async () => {
    const point = await allocateTestPoint();
    const item = await postItem(await createMember(point));

    await moderateTarget('item', item, 'hide', 'unhide');

    expect(await browseItemIds(guest, point)).toEqual([item.id]);
    expect(await isPhotoHidden(item)).toBe(false);
  });

  test("unhide keeps a suspended owner's item out of Browse", async () => {
    const point = await allocateTestPoint();
    const item = await postItem(await createMember(point));

    await moderateTarget('item', item, 'hide', 'suspend', 'unhide');

    expect(await browseItemIds(guest, point)).toEqual([]);
  });

  test('unhide does not list an item that its owner had withdrawn', async () => {
    const { giver, item } = await createListedItem();
    await giver.callFunction('withdrawItem', item);

    await moderateTarget('item', item, 'hide', 'unhide');

    expect(await getStoredItem(item)).toMatchObject({ status: 'withdrawn', hiddenAt: null });
  });

  test('unhide does not fork a journey that has a new successor', async () => {
    const { item, recipient } = await createHandOver();
    const hiddenItem = await passOnItem(recipient, item);
    await moderateTarget('item', hiddenItem, 'hide');
    await passOnItem(recipient, item);

    await moderateTarget('item', hiddenItem, 'unhide');

    expect((await getStoredItem(hiddenItem)).status).toBe('withdrawn');
    expect((await getStoredJourney(item)).steps).toHaveLength(2);
  });

  test("hide refuses another user's item that reuses the reported id", async () => {
    const { giver, item } = await createListedItem();
    const { moderator, reportId } = await moderateTarget('item', item);
    await giver.callFunction('deleteAccount');
    await postItem(await createMember(), { itemId: item.id });

    await expectErrorCode(
      moderator.callFunction('moderateReport', { reportId, action: 'hide' }),
      'item-not-found',
    );
  });

  test('hide refuses a report about a user', async () => {
    await expectErrorCode(moderateTarget('user', await createMember(), 'hide'), 'item-not-found');
  });
});

describe('suspension', () => {
  test('a suspended user can browse', async () => {
    const point = await allocateTestPoint();
    const item = await postItem(await createMember(point));
    const user = await createMember();

    await moderateTarget('user', user, 'suspend');

    expect(await browseItemIds(user, point)).toEqual([item.id]);
  });

  test('a suspended user cannot post or request', async () => {
    const { item } = await createListedItem();
    const user = await createMember();
    const listing = await buildListing(user);

    await moderateTarget('user', user, 'suspend');

    await expectErrorCode(user.callFunction('createItem', listing), 'account-suspended');
    await expectErrorCode(requestItem(user, item), 'account-suspended');
  });

  test('listings leave Browse until the user is unsuspended', async () => {
    const point = await allocateTestPoint();
    const item = await postItem(await createMember(point));

    await moderateTarget('item', item, 'suspend');
    expect(await browseItemIds(guest, point)).toEqual([]);

    await moderateTarget('item', item, 'unsuspend');
    expect(await browseItemIds(guest, point)).toEqual([item.id]);
  });

  test.each(['giver', 'requester'])('suspending the %s closes a pending request', async (role) => {
    const { giver, item, requests } = await createItemWithRequests();

    await moderateTarget('user', role === 'giver' ? giver : requests[0].requester, 'suspend');

    expect((await getRequest(requests[0])).closeReason).toBe('itemUnavailable');
    expect((await getStoredItem(item)).pendingRequestCount).toBe(0);
  });

  test("a moderator's own request to the suspended user is closed like any other", async () => {
    const { item } = await createListedItem();
    const { moderator, reportId } = await moderateTarget('item', item);
    const request = await requestItem(moderator, item);

    await moderator.callFunction('moderateReport', { reportId, action: 'suspend' });

    expect((await getRequest(request)).closeReason).toBe('itemUnavailable');
  });

  test('repeating suspend completes an interrupted suspension', async () => {
    const { giver, threadId } = await createReservation();
    await setUserStatus(giver, 'suspended');

    await moderateTarget('user', giver, 'suspend');

    expect((await getThread(threadId)).closed).toBe(true);
  });

  test('unsuspend also lifts a suspension inherited from a deleted account', async () => {
    const firstAccount = await createMember();
    const { email } = firstAccount;
    await moderateTarget('user', firstAccount, 'suspend');
    await firstAccount.callFunction('deleteAccount');
    const secondAccount = await createMember({ email });

    await moderateTarget('user', secondAccount, 'unsuspend');
    await secondAccount.callFunction('deleteAccount');

    expect((await getUser(await createMember({ email }))).status).toBe('active');
  });
});

describe('resolution', () => {
  test('dismiss resolves the report', async () => {
    const { item } = await createListedItem();

    const { reportId } = await moderateTarget('item', item, 'dismiss');

    expect((await getDocument(`reports/${reportId}`)).status).toBe('resolved');
  });

  test('dismiss leaves the item unchanged', async () => {
    const { item } = await createListedItem();
    const expectedItem = await getStoredItem(item);

    await moderateTarget('item', item, 'dismiss');

    expect(await getStoredItem(item)).toEqual(expectedItem);
  });

  test('each action is logged once, even when it is repeated', async () => {
    const { item } = await createListedItem();
    const actions = ['dismiss', 'hide', 'suspend', 'unhide', 'unsuspend'];
    const repeatedActions = actions.flatMap((action) => [action, action]);

    const { moderator, reportId } = await moderateTarget('item', item, ...repeatedActions);

    const { docs } = await db.collection('moderationLog').where('reportId', '==', reportId).get();
    const entries = docs.map((entry) => entry.data());
    expect(entries.sort((left, right) => left.action.localeCompare(right.action))).toMatchObject(
      actions.map((action) => ({ action, moderatorId: moderator.id, targetId: item.id })),
    );
  });
});
