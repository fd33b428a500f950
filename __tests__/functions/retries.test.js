import { SECOND_MS } from '../../functions/src/domain/durations.js';
import { createListedItem, getStoredItem, listNotifications } from '../support/giveawayState.js';
import {
  backend,
  createItemWithRequests,
  db,
  expectErrorCode,
  handOverItem,
} from '../support/serverBackend.js';
import { MUTATION_BUILDERS } from '../support/validCalls.js';

jest.mock('firebase-functions/logger');

const SUBCOLLECTION_IDS = ['messages', 'notifications', 'readMarkers', 'receivedItems'];

/** A retry of these mutations differs from the first call, and has its own test. */
const NON_IDEMPOTENT_NAMES = ['sendSignInCode', 'verifySignInCode', 'registerDeviceToken'];

/** Returns each document's update time by path. A write of equal data does not change it. */
async function readUpdateTimes() {
  const collectionIds = [...(await db.listCollections()).map(({ id }) => id), ...SUBCOLLECTION_IDS];
  const results = await Promise.all(
    collectionIds.map((id) => db.collectionGroup(id).select().get()),
  );
  return Object.fromEntries(
    results.flatMap(({ docs }) =>
      docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
    ),
  );
}

/** Makes a valid call of `name`. `retryCall(changedFields?)` repeats it one second later. */
async function makeFirstCall(name) {
  const { caller, payload, now = new Date() } = await MUTATION_BUILDERS[name]();
  const result = await caller.callFunction(name, payload, { now });
  const retryContext = { now: new Date(now.getTime() + SECOND_MS) };
  const retryCall = (changedFields) =>
    caller.callFunction(name, { ...payload, ...changedFields }, retryContext);
  return { caller, payload, result, retryCall };
}

describe('after a lost response, a retry', () => {
  test.each(Object.keys(MUTATION_BUILDERS).filter((name) => !NON_IDEMPOTENT_NAMES.includes(name)))(
    'of %s returns the same result and changes no document',
    async (name) => {
      const { result: expectedResult, retryCall } = await makeFirstCall(name);
      const expectedUpdateTimes = await readUpdateTimes();

      expect(await retryCall()).toEqual(expectedResult);
      expect(await readUpdateTimes()).toEqual(expectedUpdateTimes);
    },
  );

  test('of sendSignInCode keeps the code and sends no second email', async () => {
    const { payload, retryCall } = await makeFirstCall('sendSignInCode');
    const expectedUpdateTimes = await readUpdateTimes();

    await expectErrorCode(retryCall(), 'sign-in-code-too-soon');

    expect(await readUpdateTimes()).toEqual(expectedUpdateTimes);
    expect(backend.sentEmails.filter(({ to }) => to === payload.email)).toHaveLength(1);
  });

  test('of verifySignInCode is refused, because a code is single use', async () => {
    const { retryCall } = await makeFirstCall('verifySignInCode');

    await expectErrorCode(retryCall(), 'sign-in-code-expired');
  });

  test('of registerDeviceToken adds no document', async () => {
    const { retryCall } = await makeFirstCall('registerDeviceToken');
    const expectedPaths = Object.keys(await readUpdateTimes());

    await retryCall();

    expect(Object.keys(await readUpdateTimes())).toEqual(expectedPaths);
  });

  test('of passOnItem is refused if it names another received item', async () => {
    const { caller: recipient, retryCall } = await makeFirstCall('passOnItem');
    const { giver, item } = await createListedItem();
    await handOverItem({ giver, item, recipient });

    await expectErrorCode(retryCall({ previousItemId: item.id }), 'item-already-posted');
  });
});

test('a choice succeeds and stores its notification while the push transport fails', async () => {
  const { giver, item, requests } = await createItemWithRequests();
  const [{ id: requestId, requester }] = requests;
  await requester.callFunction('registerDeviceToken', { token: 'token', platform: 'ios' });
  const pushSender = { send: jest.fn().mockRejectedValue(new Error('APNs is unreachable')) };

  const { threadId } = await giver.callFunction('chooseRecipient', { requestId }, { pushSender });

  expect(pushSender.send).toHaveBeenCalledTimes(1);
  expect(await getStoredItem(item)).toMatchObject({ status: 'reserved', threadId });
  expect(await listNotifications(requester, 'requestChosen')).toMatchObject([{ threadId }]);
});
