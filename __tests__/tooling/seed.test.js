import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { CATEGORY_IDS } from '@porchling/functions/domain/categories';
import { DEFAULT_RADIUS_MI } from '@porchling/functions/domain/distance';
import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { PAGE_SIZE } from '@porchling/functions/domain/limits';

import { MODERATOR_EMAIL, SEED_ACCOUNTS, SEED_CENTER } from '../../dev/seed/families.mjs';
import { SAMPLE_LABEL_PATH } from '../../dev/seed/sampleLabel.mjs';
import { terminateOcrWorker } from '../../functions/src/suggestions/recognizeText.js';
import { backend, db, getDocument, guest } from '../support/serverBackend.js';

const SEED_TIMEOUT_MS = 5 * MINUTE_MS;

let maya;

async function readDocuments(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

async function getThread(itemId) {
  const [thread] = await readDocuments(db.collection('threads').where('itemId', '==', itemId));
  return thread;
}

function browseItems(filters) {
  return guest.callFunction('browseItems', {
    ...SEED_CENTER,
    radiusMi: DEFAULT_RADIUS_MI,
    ...filters,
  });
}

beforeAll(async () => {
  await promisify(execFile)(process.execPath, ['dev/scripts/seedEmulators.mjs', db.projectId]);
  const { uid } = await backend.auth.getUserByEmail(SEED_ACCOUNTS[0].email);
  maya = backend.createClient(uid);
}, SEED_TIMEOUT_MS);

afterAll(terminateOcrWorker);

test('a guest gets a full first page within the default radius', async () => {
  expect((await browseItems()).items).toHaveLength(PAGE_SIZE);
});

test.each(CATEGORY_IDS)('category %s has an item within the default radius', async (category) => {
  expect((await browseItems({ category })).items).not.toHaveLength(0);
});

test.each([
  ['2t coats', 'Winter coat'],
  ['coats', 'Winter coat'],
  ['jacket', 'Winter coat'],
  ['3t girls dress', 'Summer dresses'],
  ['toddler boots', 'Yellow rain boots'],
])('the query "%s" finds "%s" within the default radius', async (query, expectedTitle) => {
  const { items } = await browseItems({ query });

  expect(items.map(({ title }) => title)).toContain(expectedTitle);
});

test('the sample label yields a title, a category and a size', async () => {
  const photoUrl = await maya.uploadPhoto(await readFile(SAMPLE_LABEL_PATH));

  expect(await maya.callFunction('suggestListingDetails', { photoUrl })).toMatchObject({
    title: 'OshKosh overalls',
    category: 'clothes',
    ageRange: '3T',
  });
});

test('the newest item has a journey of three steps', async () => {
  const { items } = await browseItems();

  expect(items[0].journeyStepCount).toBe(3);
});

test('the moderator account has the moderator role', async () => {
  const { uid } = await backend.auth.getUserByEmail(MODERATOR_EMAIL);

  expect(await getDocument(`users/${uid}`)).toMatchObject({ role: 'moderator' });
});

test('Maya owns an item in each status that an owner can cause', async () => {
  const items = await readDocuments(db.collection('items').where('ownerId', '==', maya.id));

  expect(items.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['available', 'reserved', 'given', 'withdrawn']),
  );
});

test('Maya has one listing that needs renewal', async () => {
  const { items } = await maya.callFunction('listOwnItems', { group: 'active' });

  expect(items.filter((item) => item.needsRenewal)).toHaveLength(1);
});

test('Maya has a received item that she has not passed on', async () => {
  const receivedItems = await readDocuments(db.collection(`users/${maya.id}/receivedItems`));

  expect(receivedItems).toContainEqual(expect.objectContaining({ successorStatus: null }));
});

test.each(['requestReceived', 'requestDeclined', 'alertMatched', 'journeyContinued'])(
  'Maya has a notification of type %s',
  async (type) => {
    const notifications = await readDocuments(db.collection(`users/${maya.id}/notifications`));

    expect(notifications).toContainEqual(expect.objectContaining({ type }));
  },
);

test.each([
  ['agreed', 'city-stroller', { isAccepted: true, isUpcoming: true }],
  ['proposed', 'snow-boots', { isAccepted: false, isUpcoming: true }],
  ['overdue', 'toy-drum', { isAccepted: true, isUpcoming: false }],
])('one pickup time is %s', async (_state, itemId, expectedState) => {
  const { isAccepted, startsAt } = (await getThread(itemId)).pickupTime;

  expect({ isAccepted, isUpcoming: startsAt.toMillis() > Date.now() }).toEqual(expectedState);
});

test('one pickup is cancelled', async () => {
  expect(await getThread('high-chair')).toMatchObject({ closed: true, handedOverAt: null });
});

test('the queue has an open report of each target type', async () => {
  const reports = await readDocuments(db.collection('reports').where('status', '==', 'open'));

  expect(reports.map(({ targetType }) => targetType).sort()).toEqual(['item', 'message', 'user']);
});

test('one reported item is hidden', async () => {
  expect(await getDocument('items/mystery-box')).toMatchObject({ status: 'hidden' });
});

test('Maya has blocked one member', async () => {
  const blocks = await readDocuments(db.collection('blocks').where('blockerId', '==', maya.id));

  expect(blocks).toHaveLength(1);
});
