import { Query } from 'firebase-admin/firestore';

import { createMemberWithHistory } from '../support/accountHistory.js';
import { getLatestSignInCode } from '../support/callOutcomes.js';
import { findStoredOccurrences } from '../support/databaseScan.js';
import {
  createListedItem,
  getRequest,
  getStoredItem,
  getThread,
  getUser,
  setUserStatus,
} from '../support/giveawayState.js';
import {
  backend,
  buildListing,
  buildProfile,
  createAccount,
  createHandOver,
  createItemWithRequests,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  fileReport,
  getDocument,
  guest,
  passOnItem,
  requestItem,
} from '../support/serverBackend.js';
import { sendMessage } from '../support/threadActions.js';

jest.mock('firebase-functions/logger');

const INJECTED_ERROR = new Error('injected failure');

async function hasAuthUser({ id }) {
  return (await backend.auth.getUsers([{ uid: id }])).users.length === 1;
}

/** Calls deleteAccount with a failure in its query number `queryIndex`. Returns whether it failed. */
async function interruptDeletion(user, queryIndex) {
  const runQuery = Query.prototype.get;
  const querySpy = jest.spyOn(Query.prototype, 'get').mockImplementation(function getResults() {
    const shouldFail = querySpy.mock.calls.length > queryIndex;
    return shouldFail ? Promise.reject(INJECTED_ERROR) : runQuery.call(this);
  });
  try {
    await user.callFunction('deleteAccount');
    return false;
  } catch (error) {
    if (error !== INJECTED_ERROR) throw error;
    return true;
  } finally {
    querySpy.mockRestore();
  }
}

afterEach(() => jest.restoreAllMocks());

describe('a scan of every collection', () => {
  test('finds nothing of a deleted user but the uid in records that others own', async () => {
    const profile = {
      firstName: 'Zephyrine',
      neighborhoodName: 'Quillwood',
      lat: 41.37,
      lng: -99.53,
    };
    const { user, personalValues } = await createMemberWithHistory(profile);
    const storedValues = (await findStoredOccurrences(personalValues)).map(({ value }) => value);
    expect(new Set(storedValues)).toEqual(new Set(personalValues));

    await user.callFunction('deleteAccount');

    const sharedRecordPath =
      /(^|\/)(threads|requests|receivedItems|notifications|items|reports|moderationLog)\/[^/]+$/;
    const isExpected = ({ source, value }) =>
      value === user.id && sharedRecordPath.test(source) && !source.includes(user.id);
    const occurrences = await findStoredOccurrences([...personalValues, user.id]);
    expect(occurrences.filter((occurrence) => !isExpected(occurrence))).toEqual([]);
    expect(await hasAuthUser(user)).toBe(false);
  });

  test('finds no personal data after a deletion that failed at each successive query', async () => {
    const profile = {
      firstName: 'Thessaly',
      neighborhoodName: 'Marrowdale',
      lat: 42.83,
      lng: -98.19,
    };
    const { user, personalValues } = await createMemberWithHistory(profile);

    let failureCount = 0;
    while (await interruptDeletion(user, failureCount)) {
      failureCount += 1;
      expect(await hasAuthUser(user)).toBe(true);
    }

    expect(failureCount).toBeGreaterThan(10);
    expect(await findStoredOccurrences(personalValues)).toEqual([]);
    expect(await hasAuthUser(user)).toBe(false);
  });
});

describe('other families', () => {
  test("a recipient can pass the item on, after the giver's anonymous step", async () => {
    const { giver, item, recipient } = await createHandOver();
    await giver.callFunction('deleteAccount');

    const { listing } = await recipient.callFunction('preparePassOn', { previousItemId: item.id });
    const { journey } = await guest.callFunction('getItem', await passOnItem(recipient, item));

    expect(listing).toMatchObject({ title: item.title, photoUrls: [] });
    expect(journey.steps).toMatchObject([
      { firstName: null, neighborhoodName: null, month: expect.stringMatching(/^\d{4}-\d\d$/) },
      { firstName: 'Jordan' },
    ]);
  });

  test("a recipient's listing keeps the photos that it copied", async () => {
    const { giver, item, recipient } = await createHandOver();
    const { listing } = await recipient.callFunction('preparePassOn', { previousItemId: item.id });
    const successor = await passOnItem(recipient, item, listing);

    await giver.callFunction('deleteAccount');

    expect((await db.collection('media').where('itemId', '==', successor.id).get()).size).toBe(2);
  });

  test("only the other family's messages remain in a thread of several pages", async () => {
    const { giver, recipient, threadId } = await createReservation();
    const messages = db.collection(`threads/${threadId}/messages`);
    const batch = db.batch();
    for (let index = 0; index < 120; index += 1) {
      batch.create(messages.doc(), { senderId: giver.id, text: 'Hello' });
    }
    await batch.commit();
    await sendMessage(recipient, threadId, 'Thank you');

    await giver.callFunction('deleteAccount');

    expect((await messages.get()).docs.map((message) => message.get('text'))).toEqual([
      'Thank you',
    ]);
    expect((await getThread(threadId)).lastMessage.text).toBe('Thank you');
  });

  test("a pending request stays with its author, closed and without the giver's name", async () => {
    const { giver, requests } = await createItemWithRequests();

    await giver.callFunction('deleteAccount');

    expect(await getRequest(requests[0])).toMatchObject({
      closeReason: 'itemUnavailable',
      ownerFirstName: null,
      itemPhotoUrl: null,
    });
  });

  test('a thread and a journey are deleted with their last family', async () => {
    const { giver, item, recipient, threadId } = await createHandOver();
    const { journeyId } = await getStoredItem(item);

    await recipient.callFunction('deleteAccount');
    await giver.callFunction('deleteAccount');

    expect(await getThread(threadId)).toBeNull();
    expect(await getDocument(`journeys/${journeyId}`)).toBeNull();
  });
});

describe('the account', () => {
  test('an account without a profile is deleted', async () => {
    const account = await createAccount();

    await account.callFunction('deleteAccount');

    expect(await hasAuthUser(account)).toBe(false);
  });

  test('a second call deletes the Auth user after an Auth failure', async () => {
    const user = await createMember();
    jest.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(INJECTED_ERROR);
    await expect(user.callFunction('deleteAccount')).rejects.toBe(INJECTED_ERROR);

    await user.callFunction('deleteAccount');

    expect(await hasAuthUser(user)).toBe(false);
  });

  test('a profile saved just before the Auth user is deleted is removed too', async () => {
    const user = await createMember();
    jest.spyOn(backend.auth, 'deleteUser').mockImplementationOnce(async (uid) => {
      await user.callFunction('saveProfile', buildProfile());
      await backend.auth.deleteUser(uid);
    });

    await user.callFunction('deleteAccount');

    expect(await getUser(user)).toBeNull();
  });

  test.each([
    ['complete', Infinity, 'profile-required', 'sign-in-required'],
    ['interrupted', 0, 'account-deleting', 'account-deleting'],
  ])(
    'a valid token creates nothing once deletion is %s',
    async (_state, queryIndex, errorCode, profileErrorCode) => {
      const { giver, item } = await createListedItem();
      const user = await createMember();
      const listing = await buildListing(user);
      const profile = buildProfile();

      await interruptDeletion(user, queryIndex);

      await expectErrorCode(user.callFunction('saveProfile', profile), profileErrorCode);
      for (const createRecord of [
        () => user.uploadPhoto(),
        () => user.callFunction('createItem', listing),
        () => user.callFunction('createAlert', { ...profile, locationName: 'Sellwood' }),
        () => user.callFunction('registerDeviceToken', { token: 'token', platform: 'ios' }),
        () => user.callFunction('blockUser', { userId: giver.id }),
        () => requestItem(user, item),
        () => fileReport(user, 'item', item),
      ]) {
        await expectErrorCode(createRecord(), errorCode);
      }
    },
  );

  test.each([
    { status: 'active', emailVerified: true, expectedStatus: 'active' },
    { status: 'suspended', emailVerified: true, expectedStatus: 'suspended' },
    { status: 'suspended', emailVerified: false, expectedStatus: 'active' },
  ])(
    'after an interrupted deletion with status $status and emailVerified $emailVerified, a new sign-up is $expectedStatus',
    async ({ status, emailVerified, expectedStatus }) => {
      const user = await createMember();
      await setUserStatus(user, status);
      await backend.auth.updateUser(user.id, { emailVerified });

      await interruptDeletion(user, 0);
      await user.callFunction('deleteAccount');

      expect((await getUser(await createMember({ email: user.email }))).status).toBe(
        expectedStatus,
      );
    },
  );

  test('signing in deletes the data of an account that held the email unverified', async () => {
    const { giver, item } = await createListedItem();
    const { email } = giver;
    await backend.auth.updateUser(giver.id, { emailVerified: false });
    await guest.callFunction('sendSignInCode', { email });
    const code = getLatestSignInCode(backend, email);

    await guest.callFunction('verifySignInCode', { email, code });

    expect(await getUser(giver)).toBeNull();
    expect(await getStoredItem(item)).toBeNull();
  });
});
