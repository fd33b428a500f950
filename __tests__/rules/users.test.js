import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { MAX_RADIUS_MI, MIN_RADIUS_MI } from '../../functions/src/domain/distance.js';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../functions/src/domain/notificationTypes.js';
import { buildUserDocument, createGuest, createThread, createUser } from './rulesEnvironment.js';

function updateProfile(client, changes, userId = client.id) {
  return updateDoc(doc(client.db, 'users', userId), changes);
}

function writeReadMarker(client, markerId, { userId = client.id, ...overrides } = {}) {
  const markerRef = doc(client.db, 'users', userId, 'readMarkers', markerId);
  return setDoc(markerRef, { readAt: serverTimestamp(), ...overrides });
}

describe('profile reads', () => {
  test.each(['active', 'suspended', 'deleting', 'deleted'])(
    'an owner with status %s can read the profile path',
    async (status) => {
      const user = await createUser({ status });

      await assertSucceeds(getDoc(doc(user.db, 'users', user.id)));
    },
  );

  test.each([
    ['guest', createGuest],
    ['member', createUser],
    ['moderator', () => createUser({ role: 'moderator' })],
  ])('a %s cannot get or list other profiles', async (_, createClient) => {
    const [owner, client] = await Promise.all([createUser(), createClient()]);

    await assertFails(getDoc(doc(client.db, 'users', owner.id)));
    await assertFails(getDocs(collection(client.db, 'users')));
  });
});

describe('profile writes', () => {
  test.each([MIN_RADIUS_MI, MAX_RADIUS_MI])(
    'the owner can set radiusMi to %p',
    async (radiusMi) => {
      await assertSucceeds(updateProfile(await createUser(), { radiusMi }));
    },
  );

  test.each([MIN_RADIUS_MI - 1, MAX_RADIUS_MI + 1, 2.5, '5', null, NaN])(
    'the owner cannot set radiusMi to %p',
    async (radiusMi) => {
      await assertFails(updateProfile(await createUser(), { radiusMi }));
    },
  );

  test.each(Object.keys(DEFAULT_NOTIFICATION_SETTINGS))(
    'the owner can disable the %s notification setting',
    async (settingName) => {
      const user = await createUser();

      await assertSucceeds(updateProfile(user, { [`notificationSettings.${settingName}`]: false }));
    },
  );

  test.each([
    ['an unknown key', { 'notificationSettings.newsletter': true }],
    ['a missing key', { 'notificationSettings.alerts': deleteField() }],
    ['a string value', { 'notificationSettings.alerts': 'false' }],
    ['a numeric value', { 'notificationSettings.alerts': 1 }],
    ['no map', { notificationSettings: true }],
  ])('notification settings with %s are denied', async (_, changes) => {
    await assertFails(updateProfile(await createUser(), changes));
  });

  test.each([
    ['role', 'moderator'],
    ['status', 'deleting'],
    ['givenItemCount', 99],
    ['savedWeightKg', 99],
    ['firstName', 'Jordan'],
    ['approxLat', 45.461234],
    ['email', 'jordan@example.com'],
    ['unknownField', true],
  ])('the owner cannot write %s together with a valid change', async (field, value) => {
    await assertFails(updateProfile(await createUser(), { radiusMi: 10, [field]: value }));
  });

  test('the owner cannot remove a server-written field', async () => {
    await assertFails(updateProfile(await createUser(), { status: deleteField() }));
  });

  test('the owner cannot delete the profile', async () => {
    const user = await createUser();

    await assertFails(deleteDoc(doc(user.db, 'users', user.id)));
  });

  test('a user without a profile cannot create one', async () => {
    const user = await createUser({ status: 'deleted' });

    await assertFails(setDoc(doc(user.db, 'users', user.id), buildUserDocument()));
  });

  test.each(['member', 'moderator'])('a %s cannot update another profile', async (role) => {
    const [owner, client] = await Promise.all([createUser(), createUser({ role })]);

    await assertFails(updateProfile(client, { radiusMi: 10 }, owner.id));
  });

  test.each([{ radiusMi: 10 }, { 'notificationSettings.alerts': false }])(
    'a suspended owner can write %j',
    async (changes) => {
      await assertSucceeds(updateProfile(await createUser({ status: 'suspended' }), changes));
    },
  );

  test.each([
    ['suspended', { status: 'active' }],
    ['suspended', { radiusMi: MAX_RADIUS_MI + 1 }],
    ['deleting', { status: 'active' }],
    ['deleting', { radiusMi: 10 }],
    ['deleting', { 'notificationSettings.alerts': false }],
  ])('an owner with status %s cannot write %j', async (status, changes) => {
    await assertFails(updateProfile(await createUser({ status }), changes));
  });
});

describe('read marker writes', () => {
  test.each(['active', 'suspended'])(
    'an owner with status %s can write thread and notification markers',
    async (giverStatus) => {
      const { giver, threadId } = await createThread({ giverStatus });

      await assertSucceeds(writeReadMarker(giver, threadId));
      await assertSucceeds(writeReadMarker(giver, 'notifications'));
    },
  );

  test.each(['deleting', 'deleted'])(
    'an owner with status %s cannot write a marker',
    async (giverStatus) => {
      const { giver, threadId } = await createThread({ giverStatus });

      await assertFails(writeReadMarker(giver, threadId));
      await assertFails(writeReadMarker(giver, 'notifications'));
    },
  );

  test('the owner can update the marker of a closed thread', async () => {
    const { giver, threadId } = await createThread({ closed: true });
    await writeReadMarker(giver, threadId);

    await assertSucceeds(writeReadMarker(giver, threadId));
  });

  test('a marker id must be a thread of the owner', async () => {
    const [{ threadId }, user] = await Promise.all([createThread(), createUser()]);

    await assertFails(writeReadMarker(user, threadId));
    await assertFails(writeReadMarker(user, 'unknown-thread'));
  });

  test("a participant cannot write the other participant's marker", async () => {
    const { giver, recipient, threadId } = await createThread();

    await assertFails(writeReadMarker(giver, threadId, { userId: recipient.id }));
  });

  test.each([
    ['a client timestamp', { readAt: new Date(1000) }],
    ['an extra field', { note: 'text' }],
  ])('a marker with %s is denied', async (_, overrides) => {
    await assertFails(writeReadMarker(await createUser(), 'notifications', overrides));
  });

  test('the owner cannot delete a marker', async () => {
    const user = await createUser();
    await writeReadMarker(user, 'notifications');

    await assertFails(deleteDoc(doc(user.db, `users/${user.id}/readMarkers/notifications`)));
  });
});
