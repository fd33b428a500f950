import { Query } from 'firebase-admin/firestore';

import { hashEmail } from '../../functions/src/accounts/emailHash.js';
import {
  createListedItem,
  getStoredItem,
  getUser,
  setUserStatus,
} from '../support/giveawayState.js';
import {
  backend,
  buildProfile,
  createAccount,
  createMember,
  db,
  expectErrorCode,
  guest,
  postItem,
} from '../support/serverBackend.js';

test('saveProfile creates an active member with the Auth email and a rounded point', async () => {
  const account = await createAccount();
  const now = new Date('2026-05-01T12:00:00Z');
  const profile = buildProfile({ lat: 45.46321, lng: -122.65789 });

  await account.callFunction('saveProfile', profile, { now });

  const { createdAt, termsAcceptedAt, ...user } = await getUser(account);
  expect([createdAt.toDate(), termsAcceptedAt.toDate()]).toEqual([now, now]);
  expect(user).toEqual({
    id: account.id,
    email: account.email,
    firstName: 'Maya',
    neighborhoodName: 'Sellwood',
    approxLat: 45.46,
    approxLng: -122.66,
    radiusMi: 5,
    status: 'active',
    role: 'member',
    givenItemCount: 0,
    savedWeightKg: 0,
    notificationSettings: {
      requests: true,
      messages: true,
      pickups: true,
      alerts: true,
      journeys: true,
    },
  });
});

test('saveProfile returns the stored profile, with times in epoch milliseconds', async () => {
  const account = await createAccount();
  const now = new Date('2026-05-01T12:00:00Z');

  const { profile } = await account.callFunction('saveProfile', buildProfile(), { now });

  const expectedTimes = { createdAt: now.getTime(), termsAcceptedAt: now.getTime() };
  expect(profile).toEqual({ ...(await getUser(account)), ...expectedTimes });
});

test('saveProfile ignores server-owned fields in the payload', async () => {
  const account = await createAccount();
  const profile = buildProfile({ role: 'moderator', savedWeightKg: 9, email: 'other@example.com' });

  await account.callFunction('saveProfile', profile);

  expect(await getUser(account)).toMatchObject({
    role: 'member',
    savedWeightKg: 0,
    email: account.email,
  });
});

test('an edit keeps the role, status, totals, settings and dates', async () => {
  const member = await createMember();
  await db.doc(`users/${member.id}`).update({
    role: 'moderator',
    status: 'suspended',
    givenItemCount: 2,
    savedWeightKg: 10,
    'notificationSettings.messages': false,
  });
  const previousUser = await getUser(member);

  await member.callFunction('saveProfile', buildProfile({ firstName: 'May', radiusMi: 12 }));

  expect(await getUser(member)).toEqual({
    ...previousUser,
    firstName: 'May',
    radiusMi: 12,
  });
});

test('a suspended member can change radiusMi', async () => {
  const member = await createMember();
  await setUserStatus(member, 'suspended');

  await member.callFunction('saveProfile', buildProfile({ radiusMi: 12 }));

  expect((await getUser(member)).radiusMi).toBe(12);
});

test('an edit updates the active listings', async () => {
  const member = await createMember();
  const item = await postItem(member);
  const location = { neighborhoodName: 'Woodstock', lat: 45.48, lng: -122.61 };

  await member.callFunction('saveProfile', buildProfile({ firstName: 'May', ...location }));

  expect(await getStoredItem(item)).toMatchObject({
    ownerFirstName: 'May',
    ...location,
  });
});

describe('an edit of radiusMi alone', () => {
  afterEach(() => jest.restoreAllMocks());

  test('queries no listing', async () => {
    const { giver } = await createListedItem();
    await giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia' }));
    const querySpy = jest.spyOn(Query.prototype, 'get');

    await giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia', radiusMi: 9 }));

    expect(querySpy).not.toHaveBeenCalled();
  });

  test('completes an interrupted rename', async () => {
    const { giver, item } = await createListedItem();
    jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('injected failure'));
    const rename = giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia' }));
    await expect(rename).rejects.toThrow('injected failure');

    await giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia', radiusMi: 9 }));

    expect((await getStoredItem(item)).ownerFirstName).toBe('Mia');
  });
});

test('a new profile with a suspended email starts suspended', async () => {
  const email = 'returning@example.com';
  await db.doc(`suspendedEmails/${hashEmail(backend.settings, email)}`).set({});

  const member = await createMember({ email });

  expect((await getUser(member)).status).toBe('suspended');
});

test('saveProfile is rejected while the account is being deleted', async () => {
  const member = await createMember();
  await setUserStatus(member, 'deleting');

  await expectErrorCode(member.callFunction('saveProfile', buildProfile()), 'account-deleting');
});

test('the ID token of a deleted Auth user cannot create a profile', async () => {
  const account = await createAccount();
  await backend.auth.deleteUser(account.id);

  await expectErrorCode(account.callFunction('saveProfile', buildProfile()), 'sign-in-required');
});

test('saveProfile is rejected for a guest', async () => {
  await expectErrorCode(guest.callFunction('saveProfile', buildProfile()), 'sign-in-required');
});

test.each([
  ['firstName', '  '],
  ['neighborhoodName', '1420 Maple Street'],
  ['radiusMi', 0],
  ['radiusMi', 60],
  ['lat', 91],
])('saveProfile rejects %s = %j with a field error', async (fieldName, value) => {
  const account = await createAccount();

  await expect(
    account.callFunction('saveProfile', buildProfile({ [fieldName]: value })),
  ).rejects.toMatchObject({ details: { fieldErrors: { [fieldName]: expect.any(String) } } });
});
