import { browseItemIds } from '../support/browseQueries.js';
import { getRequest, getStoredItem, getThread, setUserStatus } from '../support/giveawayState.js';
import {
  createItemWithRequests,
  createMember,
  createReservation,
  expectErrorCode,
  getDocument,
  postItem,
  requestItem,
} from '../support/serverBackend.js';
import { allocateTestPoint } from '../support/testPoints.js';

const blockUser = (blocker, user) => blocker.callFunction('blockUser', { userId: user.id });
const unblockUser = (blocker, user) => blocker.callFunction('unblockUser', { userId: user.id });

async function createNeighbors() {
  const point = await allocateTestPoint();
  const owner = await createMember(point);
  const viewer = await createMember({ firstName: 'Jordan', ...point });
  return { point, owner, viewer, item: await postItem(owner) };
}

describe.each([
  ['viewer', 'owner'],
  ['owner', 'viewer'],
])('when the %s blocks the %s', (blockerRole, blockedRole) => {
  test("the viewer cannot browse, open or request the owner's item", async () => {
    const neighbors = await createNeighbors();
    const { point, viewer, item } = neighbors;

    await blockUser(neighbors[blockerRole], neighbors[blockedRole]);

    expect(await browseItemIds(viewer, point)).toEqual([]);
    await expectErrorCode(viewer.callFunction('getItem', item), 'item-not-found');
    await expectErrorCode(requestItem(viewer, item), 'item-not-found');
  });

  test("only the viewer's pending request is cancelled", async () => {
    const { giver, item, requests } = await createItemWithRequests({ requestCount: 2 });
    const members = { owner: giver, viewer: requests[0].requester };

    await blockUser(members[blockerRole], members[blockedRole]);

    expect(await getRequest(requests[0])).toMatchObject({
      status: 'cancelled',
      closeReason: blockerRole === 'viewer' ? 'cancelledByRequester' : 'itemUnavailable',
    });
    expect((await getRequest(requests[1])).status).toBe('pending');
    expect((await getStoredItem(item)).pendingRequestCount).toBe(1);
  });
});

test('a block stores the first name of the blocked user and no other profile field', async () => {
  const { owner, viewer } = await createNeighbors();

  await blockUser(owner, viewer);

  expect(await getDocument(`blocks/${owner.id}_${viewer.id}`)).toEqual({
    id: `${owner.id}_${viewer.id}`,
    blockerId: owner.id,
    blockedId: viewer.id,
    blockedFirstName: 'Jordan',
    createdAt: expect.anything(),
  });
});

test('a repeated block changes neither the block nor the thread', async () => {
  const { giver, recipient, threadId } = await createReservation();
  const readState = () =>
    Promise.all([getDocument(`blocks/${giver.id}_${recipient.id}`), getThread(threadId)]);
  await blockUser(giver, recipient);
  const expectedState = await readState();

  await blockUser(giver, recipient);

  expect(await readState()).toEqual(expectedState);
});

test('unblocking shows the items again', async () => {
  const { point, owner, viewer, item } = await createNeighbors();
  await blockUser(viewer, owner);

  await unblockUser(viewer, owner);

  expect(await browseItemIds(viewer, point)).toEqual([item.id]);
});

test('unblocking reopens no thread', async () => {
  const { giver, recipient, threadId } = await createReservation();
  await blockUser(recipient, giver);

  await unblockUser(recipient, giver);

  expect((await getThread(threadId)).closed).toBe(true);
});

test('a mutual block lasts until both users unblock', async () => {
  const { point, owner, viewer, item } = await createNeighbors();
  await blockUser(owner, viewer);
  await blockUser(viewer, owner);

  await unblockUser(viewer, owner);
  expect(await browseItemIds(viewer, point)).toEqual([]);

  await unblockUser(owner, viewer);
  expect(await browseItemIds(viewer, point)).toEqual([item.id]);
});

test('the blocked user cannot remove the block', async () => {
  const { point, owner, viewer } = await createNeighbors();
  await blockUser(owner, viewer);

  await unblockUser(viewer, owner);

  expect(await browseItemIds(viewer, point)).toEqual([]);
});

test('a suspended user can block', async () => {
  const { point, owner, viewer } = await createNeighbors();
  await setUserStatus(viewer, 'suspended');

  await blockUser(viewer, owner);

  expect(await browseItemIds(viewer, point)).toEqual([]);
});

test("blockUser refuses the caller's own id", async () => {
  const member = await createMember();

  await expectErrorCode(blockUser(member, member), 'own-account');
});

test('blockUser refuses an unknown user', async () => {
  await expectErrorCode(blockUser(await createMember(), { id: 'unknown' }), 'user-not-found');
});
