import { POLICY_IDS } from '@porchling/functions/domain/policies';
import { doc, getDoc } from 'firebase/firestore';

import { CALLABLES } from '../../dev/emulators/callables.mjs';
import { findOccurrences, readAllDocuments } from '../support/databaseScan.js';
import { getStoredItem } from '../support/giveawayState.js';
import { createModerator } from '../support/moderationActions.js';
import { startPageServer } from '../support/pageServer.js';
import { initializeRulesProject } from '../support/rulesProject.js';
import {
  backend,
  createMember,
  db,
  fileReport,
  guest,
  postItem,
  requestItem,
} from '../support/serverBackend.js';
import { PICKUP_SPOT, sendMessage } from '../support/threadActions.js';

const SEARCH = { lat: 44.3, lng: -121.5, radiusMi: 50 };
const MEMBER_ROLES = [
  'giver',
  'recipient',
  'formerRecipient',
  'declinedRequester',
  'unrelatedMember',
  'moderator',
];
const PICKUP_WORDS = ['Quillwort', 'zinnia'];
const READ_CALLABLE_NAME = /^(browse|find|get|list|prepare|search|suggest)/;

const fetchPage = startPageServer(backend.createContext);
const members = {};
let giveaway;
let documentPaths;
let rulesEnvironment;

async function createMembers() {
  for (const [index, role] of MEMBER_ROLES.entries()) {
    const point = { lat: (4431 + index) / 100, lng: -(12151 + index) / 100 };
    const member = await (role === 'moderator' ? createModerator(point) : createMember(point));
    await member.callFunction('registerDeviceToken', { token: role, platform: 'ios' });
    await member.callFunction('createAlert', { ...SEARCH, locationName: 'Sisters' });
    members[role] = member;
  }
}

/** Reserves the item for `request`, shares the spot and repeats it in a reported message. */
async function arrangePickup(request) {
  const { giver } = members;
  const text = `${PICKUP_SPOT.address}. ${PICKUP_SPOT.note}. Or write to ${giver.email}`;
  const { threadId } = await giver.callFunction('chooseRecipient', { requestId: request.id });
  await giver.callFunction('sharePickupSpot', { threadId, ...PICKUP_SPOT });
  const message = await sendMessage(giver, threadId, text);
  await fileReport(request.requester, 'message', message, { threadId, comment: text });
  return threadId;
}

/** Creates a hand-over whose thread still holds the spot, after one cancelled reservation. */
async function createGiveaway() {
  const { giver, recipient, formerRecipient, declinedRequester, unrelatedMember } = members;
  const item = await postItem(giver);
  const availableItem = await postItem(giver);
  const formerRequest = await requestItem(formerRecipient, item);
  const request = await requestItem(recipient, item);
  await requestItem(declinedRequester, item);

  const formerThread = await giver.callFunction('chooseRecipient', { requestId: formerRequest.id });
  await giver.callFunction('sharePickupSpot', { ...formerThread, ...PICKUP_SPOT });
  await giver.callFunction('cancelReservation', formerThread);
  const threadId = await arrangePickup(request);
  await giver.callFunction('markItemHandedOver', { threadId });
  await fileReport(unrelatedMember, 'item', item);
  await fileReport(unrelatedMember, 'user', giver);

  const links = await Promise.all(
    [item, availableItem].map((listing) => guest.callFunction('createShareLink', listing)),
  );
  const { journeyId } = await getStoredItem(item);
  return { item, journeyId, slugs: links.map(({ slug }) => slug) };
}

function buildReadPayloads() {
  const { item, journeyId } = giveaway;
  return {
    browseItems: SEARCH,
    createShareLink: { itemId: item.id },
    findNearestLocation: { lat: 40.71, lng: -74 },
    getItem: { itemId: item.id },
    getJourney: { journeyId },
    listItemRequests: { itemId: item.id },
    listOwnItems: { group: 'past' },
    listReports: { status: 'open' },
    preparePassOn: { previousItemId: item.id },
    searchLocations: { query: '10001' },
    suggestListingDetails: { photoUrl: `/media/${'0'.repeat(32)}` },
  };
}

async function readCallable(viewer, name, payload) {
  try {
    return await viewer.callFunction(name, payload);
  } catch (error) {
    if (!['not-found', 'permission-denied', 'unauthenticated'].includes(error.code)) throw error;
    return { message: error.message, details: error.details };
  }
}

async function readClientDocument(clientDb, documentPath) {
  try {
    return (await getDoc(doc(clientDb, documentPath))).data();
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return null;
  }
}

/** Returns all that `role` gets from callables, pages, pushes and direct reads, by source. */
async function readVisibleData(role) {
  const viewer = members[role] ?? guest;
  const clientDb = (
    viewer.id
      ? rulesEnvironment.authenticatedContext(viewer.id)
      : rulesEnvironment.unauthenticatedContext()
  ).firestore();
  const pagePaths = [
    ...giveaway.slugs.map((slug) => `/s/${slug}`),
    ...POLICY_IDS.map((id) => `/${id}`),
    ...giveaway.item.photoUrls,
  ];
  const entries = await Promise.all([
    ...Object.entries(buildReadPayloads()).map(async ([name, payload]) => [
      name,
      await readCallable(viewer, name, payload),
    ]),
    ...pagePaths.map(async (pagePath) => [pagePath, (await fetchPage(pagePath)).body]),
    ...documentPaths.map(async (documentPath) => [
      documentPath,
      await readClientDocument(clientDb, documentPath),
    ]),
  ]);
  const pushes = backend.sentPushes.filter(({ token }) => token === role);
  return { ...Object.fromEntries(entries), pushes };
}

function listOtherMembersValues(viewerRole) {
  return MEMBER_ROLES.filter((role) => role !== viewerRole)
    .map((role) => members[role])
    .flatMap(({ email, lat, lng }) => [email, String(lat), String(lng)]);
}

beforeAll(async () => {
  await createMembers();
  giveaway = await createGiveaway();
  documentPaths = (await readAllDocuments()).map(({ ref }) => ref.path);
  rulesEnvironment = await initializeRulesProject(db.projectId);
});

afterAll(() => rulesEnvironment.cleanup());

test.each(['guest', 'unrelatedMember', 'declinedRequester', 'formerRecipient', 'moderator'])(
  "the %s gets no other user's coordinates, email or pickup spot",
  async (role) => {
    const visibleData = await readVisibleData(role);

    expect(visibleData.browseItems.items).toHaveLength(1);
    expect(visibleData.listReports.reports ?? []).toHaveLength(role === 'moderator' ? 3 : 0);
    expect(
      findOccurrences(visibleData, [...listOtherMembersValues(role), ...PICKUP_WORDS]),
    ).toEqual([]);
  },
);

test.each(['giver', 'recipient'])(
  'the %s gets private details only from the thread',
  async (role) => {
    const visibleData = await readVisibleData(role);

    const occurrences = findOccurrences(visibleData, [
      ...listOtherMembersValues(role),
      ...PICKUP_WORDS,
    ]);
    const expectedValues = role === 'giver' ? PICKUP_WORDS : [...PICKUP_WORDS, members.giver.email];
    expect(visibleData.pushes).not.toHaveLength(0);
    expect(new Set(occurrences.map(({ value }) => value))).toEqual(new Set(expectedValues));
    expect(occurrences.filter(({ source }) => !source.startsWith('threads/'))).toEqual([]);
  },
);

test('the scan calls every callable whose name denotes a read', () => {
  const readNames = Object.keys(CALLABLES).filter((name) => READ_CALLABLE_NAME.test(name));

  expect(Object.keys(buildReadPayloads())).toEqual(expect.arrayContaining(readNames));
});
