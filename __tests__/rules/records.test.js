import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  documentId,
  getCountFromServer,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createGuest, createUser, seedDocument } from './rulesEnvironment.js';

/** Asserts that `client` can neither change the existing `documentPath` nor create a sibling. */
async function assertWritesFail(client, documentPath, data) {
  await assertFails(setDoc(doc(client.db, `${documentPath}-new`), data));
  await assertFails(updateDoc(doc(client.db, documentPath), data));
  await assertFails(deleteDoc(doc(client.db, documentPath)));
}

describe.each([
  ['requests', 'requesterId', 'updatedAt'],
  ['blocks', 'blockerId', 'createdAt'],
  ['alerts', 'userId', 'createdAt'],
])('%s', (collectionId, ownerField, sortField) => {
  async function createRecord() {
    const owner = await createUser();
    const documentPath = `${collectionId}/${owner.id}`;
    const data = { [ownerField]: owner.id, [sortField]: new Date(1000) };
    await seedDocument(documentPath, data);
    return { owner, documentPath, data };
  }

  function listRecords(client, ownerId) {
    const constraints = [where(ownerField, '==', ownerId), orderBy(sortField, 'desc')];
    return getDocs(query(collection(client.db, collectionId), ...constraints));
  }

  test(`the user in ${ownerField} can get and list the document`, async () => {
    const { owner, documentPath } = await createRecord();

    await assertSucceeds(getDoc(doc(owner.db, documentPath)));
    expect((await listRecords(owner, owner.id)).size).toBe(1);
  });

  test.each([
    ['a guest', createGuest],
    ['another member', createUser],
  ])('%s cannot get or list the document', async (_, createClient) => {
    const [{ owner, documentPath }, client] = await Promise.all([createRecord(), createClient()]);

    await assertFails(getDoc(doc(client.db, documentPath)));
    await assertFails(listRecords(client, owner.id));
  });

  test(`a query without the ${ownerField} filter is denied`, async () => {
    const { owner } = await createRecord();

    await assertFails(getDocs(collection(owner.db, collectionId)));
  });

  test(`the user in ${ownerField} cannot write`, async () => {
    const { owner, documentPath, data } = await createRecord();

    await assertWritesFail(owner, documentPath, data);
  });
});

test("an item's owner cannot get or list its requests", async () => {
  const owner = await createUser();
  await seedDocument('requests/item_requester', { requesterId: 'requester', ownerId: owner.id });

  await assertFails(getDoc(doc(owner.db, 'requests/item_requester')));
  await assertFails(
    getDocs(query(collection(owner.db, 'requests'), where('ownerId', '==', owner.id))),
  );
});

describe('incoming blocks', () => {
  const getBlockId = (user) => `blocker_${user.id}`;
  const queryBlocks = (user, ...filter) => query(collection(user.db, 'blocks'), where(...filter));

  test.each([
    ['a get of the block', (user) => getDoc(doc(user.db, 'blocks', getBlockId(user)))],
    ['a get of the own block list', (user) => getDoc(doc(user.db, 'blockLists', user.id))],
    ['a query by blockedId', (user) => getDocs(queryBlocks(user, 'blockedId', '==', user.id))],
    [
      'a count by blockedId',
      (user) => getCountFromServer(queryBlocks(user, 'blockedId', '==', user.id)),
    ],
    ['a query by id', (user) => getDocs(queryBlocks(user, documentId(), '==', getBlockId(user)))],
    [
      'a query by id list',
      (user) => getDocs(queryBlocks(user, documentId(), 'in', [getBlockId(user)])),
    ],
  ])('%s is denied whether or not the block exists', async (_, readBlock) => {
    const user = await createUser();
    await assertFails(readBlock(user));

    await seedDocument(`blocks/${getBlockId(user)}`, { blockerId: 'blocker', blockedId: user.id });
    await seedDocument(`blockLists/${user.id}`, { userIds: ['blocker'] });

    await assertFails(readBlock(user));
  });

  test('a query by id and own blockerId has one outcome whether or not the block exists', async () => {
    const user = await createUser();
    const blockQuery = query(
      queryBlocks(user, documentId(), '==', getBlockId(user)),
      where('blockerId', '==', user.id),
    );
    const getOutcome = () =>
      getDocs(blockQuery).then(
        ({ size }) => size,
        ({ code }) => code,
      );
    const outcomeWithoutBlock = await getOutcome();

    await seedDocument(`blocks/${getBlockId(user)}`, { blockerId: 'blocker', blockedId: user.id });

    expect(await getOutcome()).toBe(outcomeWithoutBlock);
  });
});

describe('user subcollections', () => {
  const COLLECTION_IDS = ['readMarkers', 'notifications', 'receivedItems'];

  async function createRecord(collectionId) {
    const owner = await createUser();
    const collectionPath = `users/${owner.id}/${collectionId}`;
    const documentPath = `${collectionPath}/record`;
    await seedDocument(documentPath, { itemId: 'item' });
    return { owner, collectionPath, documentPath };
  }

  test.each(COLLECTION_IDS)('the owner can get and list %s', async (collectionId) => {
    const { owner, collectionPath, documentPath } = await createRecord(collectionId);

    await assertSucceeds(getDoc(doc(owner.db, documentPath)));
    expect((await getDocs(collection(owner.db, collectionPath))).size).toBe(1);
  });

  test.each(COLLECTION_IDS)('other users cannot get or list %s', async (collectionId) => {
    const { collectionPath, documentPath } = await createRecord(collectionId);

    for (const client of [createGuest(), await createUser()]) {
      await assertFails(getDoc(doc(client.db, documentPath)));
      await assertFails(getDocs(collection(client.db, collectionPath)));
      await assertFails(getDocs(collectionGroup(client.db, collectionId)));
    }
  });

  test.each(['notifications', 'receivedItems', 'unknownCollection'])(
    'the owner cannot write %s',
    async (collectionId) => {
      const { owner, documentPath } = await createRecord(collectionId);

      await assertWritesFail(owner, documentPath, { itemId: 'other-item' });
    },
  );
});

describe.each([
  'items',
  'journeys',
  'reports',
  'moderationLog',
  'shareLinks',
  'deviceTokens',
  'blockLists',
  'media',
  'signInCodes',
  'rateLimits',
  'suspendedEmails',
  'unknownCollection',
])('server-only collection %s', (collectionPath) => {
  test('denies every operation to a guest and to a moderator who owns the document', async () => {
    const owner = await createUser({ role: 'moderator' });
    const documentPath = `${collectionPath}/${owner.id}`;
    const data = { ownerId: owner.id, userId: owner.id, reporterId: owner.id };
    await seedDocument(documentPath, data);

    for (const client of [createGuest(), owner]) {
      await assertFails(getDoc(doc(client.db, documentPath)));
      await assertFails(getDocs(collection(client.db, collectionPath)));
      await assertWritesFail(client, documentPath, data);
    }
  });
});
