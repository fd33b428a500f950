import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import {
  DEFAULT_NOTIFICATION_SETTINGS,
  describeNotification,
  NOTIFICATION_TYPES,
} from '../../functions/src/domain/notificationTypes.js';
import { MAX_DEVICE_TOKEN_COUNT } from '../../functions/src/notifications/deviceTokens.js';
import { notifyUsers } from '../../functions/src/notifications/notifyUsers.js';
import { listNotifications, setUserStatus } from '../support/giveawayState.js';
import { backend, createMember, db, expectErrorCode } from '../support/serverBackend.js';

jest.mock('firebase-functions/logger');

afterEach(() => jest.clearAllMocks());

async function registerToken(
  member,
  { token = randomUUID(), platform = 'ios', now = new Date() } = {},
) {
  await member.callFunction('registerDeviceToken', { token, platform }, { now });
  return token;
}

async function createMemberWithToken() {
  const member = await createMember();
  return { member, token: await registerToken(member) };
}

async function listTokens(member) {
  const { docs } = await db.collection('deviceTokens').where('userId', '==', member.id).get();
  return docs.map((snapshot) => snapshot.get('token'));
}

function listPushes(token) {
  return backend.sentPushes.filter((push) => push.token === token);
}

function notifyMember(member, overrides, contextOverrides) {
  return notifyUsers(backend.createContext(contextOverrides), [
    {
      userId: member.id,
      type: 'requestReceived',
      itemId: 'item-1',
      itemTitle: 'Toy drum',
      itemOwnerId: 'owner-1',
      actorFirstName: 'Jordan',
      ...overrides,
    },
  ]);
}

describe('notification types', () => {
  test('the types use exactly the toggles of a profile', () => {
    const settingNames = Object.values(NOTIFICATION_TYPES).map(({ settingName }) => settingName);

    expect(new Set(settingNames)).toEqual(new Set(Object.keys(DEFAULT_NOTIFICATION_SETTINGS)));
  });

  test.each(Object.keys(NOTIFICATION_TYPES))('the body of %s names the item', (type) => {
    expect(describeNotification({ type, itemTitle: 'Toy drum' }).body).toContain('“Toy drum”');
  });

  test('a missing actor name becomes "A neighbor"', () => {
    const { body } = describeNotification({ type: 'itemReceived', itemTitle: 'Toy drum' });

    expect(body).toBe('A neighbor picked up “Toy drum”.');
  });
});

describe('device tokens', () => {
  test('a token that is registered twice is stored once', async () => {
    const { member, token } = await createMemberWithToken();

    await registerToken(member, { token });

    expect(await listTokens(member)).toEqual([token]);
  });

  test('a token moves to the account that registers it last', async () => {
    const { member: firstMember, token } = await createMemberWithToken();
    const secondMember = await createMember();

    await registerToken(secondMember, { token });

    expect(await listTokens(firstMember)).toEqual([]);
    expect(await listTokens(secondMember)).toEqual([token]);
  });

  test('a token past the limit evicts the least recently registered one', async () => {
    const member = await createMember();
    const tokens = [];
    for (let index = 0; index <= MAX_DEVICE_TOKEN_COUNT; index += 1) {
      tokens.push(await registerToken(member, { now: new Date(2027, 0, 1 + index) }));
    }

    expect(new Set(await listTokens(member))).toEqual(new Set(tokens.slice(1)));
  });

  test('a token with a path separator is refused', async () => {
    await expectErrorCode(registerToken(await createMember(), { token: 'a/b' }), 'invalid-payload');
  });

  test('an account that is being deleted cannot register a token', async () => {
    const member = await createMember();
    await setUserStatus(member, 'deleting');

    await expectErrorCode(registerToken(member), 'account-deleting');
  });

  test("unregisterDeviceToken removes the caller's token", async () => {
    const { member, token } = await createMemberWithToken();

    await member.callFunction('unregisterDeviceToken', { token });

    expect(await listTokens(member)).toEqual([]);
  });

  test("unregisterDeviceToken keeps another user's token", async () => {
    const { member, token } = await createMemberWithToken();
    const otherMember = await createMember();

    await otherMember.callFunction('unregisterDeviceToken', { token });

    expect(await listTokens(member)).toEqual([token]);
  });
});

describe('notifyUsers', () => {
  test('pushes to each device of the user', async () => {
    const { member, token } = await createMemberWithToken();
    const androidToken = await registerToken(member, { platform: 'android' });

    await notifyMember(member);

    expect(listPushes(token)).toMatchObject([{ platform: 'ios', title: 'New request' }]);
    expect(listPushes(androidToken)).toMatchObject([{ platform: 'android', title: 'New request' }]);
  });

  test('copies no message text or address into a push', async () => {
    const { member, token } = await createMemberWithToken();

    await notifyMember(member, {
      type: 'message',
      threadId: 'thread-1',
      journeyId: null,
      text: 'See you at five',
      pickupSpot: '123 Example Street',
    });

    expect(listPushes(token)).toEqual([
      {
        token,
        platform: 'ios',
        title: 'New message',
        body: 'Jordan wrote to you about “Toy drum”.',
        data: { type: 'message', itemId: 'item-1', threadId: 'thread-1' },
      },
    ]);
  });

  test("stores a record without the actor's name", async () => {
    const member = await createMember();

    await notifyMember(member);

    const [{ createdAt, expiresAt, ...fields }] = await listNotifications(member);
    expect(fields).toEqual({
      type: 'requestReceived',
      itemId: 'item-1',
      itemTitle: 'Toy drum',
      itemOwnerId: 'owner-1',
      threadId: null,
      journeyId: null,
    });
  });

  test('a record expires 30 days after its creation', async () => {
    const member = await createMember();

    await notifyMember(member, {}, { now: new Date('2027-03-01T00:00:00Z') });

    const [{ createdAt, expiresAt }] = await listNotifications(member);
    expect(createdAt.toDate()).toEqual(new Date('2027-03-01T00:00:00Z'));
    expect(expiresAt.toDate()).toEqual(new Date('2027-03-31T00:00:00Z'));
  });

  test('stores no record of a message', async () => {
    const member = await createMember();

    await notifyMember(member, { type: 'message' });

    expect(await listNotifications(member)).toEqual([]);
  });

  test.each([
    ['requests', 'requestChosen'],
    ['messages', 'message'],
    ['pickups', 'pickupCancelled'],
    ['alerts', 'alertMatched'],
    ['journeys', 'journeyContinued'],
  ])('the %s toggle suppresses the %s push', async (settingName, type) => {
    const { member, token } = await createMemberWithToken();
    await db.doc(`users/${member.id}`).update({ [`notificationSettings.${settingName}`]: false });

    await notifyMember(member, { type });

    expect(listPushes(token)).toEqual([]);
  });

  test('stores the record when its toggle is off', async () => {
    const member = await createMember();
    await db.doc(`users/${member.id}`).update({ 'notificationSettings.requests': false });

    await notifyMember(member);

    expect(await listNotifications(member)).toHaveLength(1);
  });

  test.each([
    ['missing', (userRef) => userRef.delete()],
    ['being deleted', (userRef) => userRef.update({ status: 'deleting' })],
  ])('has no effect for a user who is %s', async (_state, changeUser) => {
    const { member, token } = await createMemberWithToken();
    await changeUser(db.doc(`users/${member.id}`));

    await notifyMember(member);

    expect(await listNotifications(member)).toEqual([]);
    expect(listPushes(token)).toEqual([]);
  });

  test('removes only the token that the transport reports as invalid', async () => {
    const { member, token } = await createMemberWithToken();
    await registerToken(member);
    const pushSender = { send: async (push) => ({ isTokenValid: push.token === token }) };

    await notifyMember(member, {}, { pushSender });

    expect(await listTokens(member)).toEqual([token]);
  });

  test('a transport failure has no effect but a log entry', async () => {
    const { member, token } = await createMemberWithToken();
    const transportError = new Error('transport unavailable');

    await notifyMember(member, {}, { pushSender: { send: () => Promise.reject(transportError) } });

    expect(logger.error).toHaveBeenCalledWith(expect.any(String), transportError);
    expect(await listTokens(member)).toEqual([token]);
    expect(await listNotifications(member)).toHaveLength(1);
  });
});
