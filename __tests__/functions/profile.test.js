import { hashEmail } from '../../functions/src/accounts/emailHash.js';
import {
  backend,
  buildProfile,
  createAccount,
  createMember,
  db,
  expectErrorCode,
  getDocument,
  guest,
  postItem,
} from '../support/serverBackend.js';

test('saveProfile creates an active member with the Auth email and a rounded point', async () => {
  const account = await createAccount();
  const now = new Date('2026-05-01T12:00:00Z');
  const profile = buildProfile({ lat: 45.46321, lng: -122.65789 });

  await account.callFunction('saveProfile', profile, { now });

  const { createdAt, termsAcceptedAt, ...user } = await getDocument(`users/${account.id}`);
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
  expect(profile).toEqual({ ...(await getDocument(`users/${account.id}`)), ...expectedTimes });
});

test('saveProfile ignores server-owned fields in the payload', async () => {
  const account = await createAccount();
  const profile = buildProfile({ role: 'moderator', savedWeightKg: 9, email: 'other@example.com' });

  await account.callFunction('saveProfile', profile);

  expect(await getDocument(`users/${account.id}`)).toMatchObject({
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
  const previousUser = await getDocument(`users/${member.id}`);

  await member.callFunction('saveProfile', buildProfile({ firstName: 'May', radiusMi: 12 }));

  expect(await getDocument(`users/${member.id}`)).toEqual({
    ...previousUser,
    firstName: 'May',
    radiusMi: 12,
  });
});

test('an edit updates the active listings', async () => {
  const member = await createMember();
  const item = await postItem(member);
  const location = { neighborhoodName: 'Woodstock', lat: 45.48, lng: -122.61 };

  await member.callFunction('saveProfile', buildProfile({ firstName: 'May', ...location }));

  expect(await getDocument(`items/${item.id}`)).toMatchObject({
    ownerFirstName: 'May',
    ...location,
  });
});

test('a new profile with a suspended email starts suspended', async () => {
  const email = 'returning@example.com';
  await db.doc(`suspendedEmails/${hashEmail(backend.settings, email)}`).set({});

  const member = await createMember({ email });

  expect((await getDocument(`users/${member.id}`)).status).toBe('suspended');
});

test('saveProfile is rejected while the account is being deleted', async () => {
  const member = await createMember();
  await db.doc(`users/${member.id}`).update({ status: 'deleting' });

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
