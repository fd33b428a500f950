import { generateKeyPairSync } from 'node:crypto';

import { Provider } from '@parse/node-apn';

import { createPushSender, PUSH_TIMEOUT_MS } from '../../functions/src/notifications/pushSender.js';

const PUSH = {
  token: 'device-token',
  title: 'New message',
  body: 'Jordan wrote to you.',
  data: { type: 'message', itemId: 'item-1', threadId: 'thread-1' },
};

afterEach(() => jest.restoreAllMocks().useRealTimers());

/** Returns the real sender with both libraries' `send` methods mocked. */
function createMockedSender() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const token = {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    keyId: 'KEY1234567',
    teamId: 'ABCDE12345',
  };
  const sendToFcm = jest.fn().mockResolvedValue('message-id');
  const sendToApns = jest.spyOn(Provider.prototype, 'send').mockResolvedValue({ failed: [] });
  const sender = createPushSender({
    messaging: { send: sendToFcm },
    apns: { bundleId: 'app.porchling', providerOptions: { token, address: '127.0.0.1' } },
  });
  return { sendToFcm, sendToApns, sendPush: (platform) => sender.send({ ...PUSH, platform }) };
}

test.each(['android', 'ios'])('an accepted %s push reports a valid token', async (platform) => {
  expect(await createMockedSender().sendPush(platform)).toEqual({ isTokenValid: true });
});

test('a push rejects when its transport does not respond', async () => {
  jest.useFakeTimers();
  const { sendPush, sendToFcm } = createMockedSender();
  sendToFcm.mockReturnValue(new Promise(() => {}));

  const delivery = sendPush('android');
  jest.advanceTimersByTime(PUSH_TIMEOUT_MS);

  await expect(delivery).rejects.toThrow('android push has no response');
});

describe('FCM', () => {
  test('the message carries the data as JSON in data.body', async () => {
    const { sendPush, sendToFcm } = createMockedSender();

    await sendPush('android');

    expect(sendToFcm).toHaveBeenCalledWith({
      token: 'device-token',
      notification: { title: 'New message', body: 'Jordan wrote to you.' },
      data: { body: '{"type":"message","itemId":"item-1","threadId":"thread-1"}' },
      android: { priority: 'high', ttl: 86_400_000, notification: { channelId: 'default' } },
    });
  });

  test('an unregistered token is reported as invalid', async () => {
    const { sendPush, sendToFcm } = createMockedSender();
    sendToFcm.mockRejectedValue({ code: 'messaging/registration-token-not-registered' });

    expect(await sendPush('android')).toEqual({ isTokenValid: false });
  });

  test('a credential error rejects', async () => {
    const { sendPush, sendToFcm } = createMockedSender();
    const credentialError = { code: 'messaging/mismatched-credential' };
    sendToFcm.mockRejectedValue(credentialError);

    await expect(sendPush('android')).rejects.toBe(credentialError);
  });
});

describe('APNs', () => {
  test('the payload carries the data in its body key', async () => {
    const { sendPush, sendToApns } = createMockedSender();

    await sendPush('ios');

    const [notification] = sendToApns.mock.lastCall;
    expect(JSON.parse(notification.compile())).toEqual({
      aps: {
        alert: { title: 'New message', body: 'Jordan wrote to you.' },
        sound: 'default',
        'thread-id': 'item-1',
      },
      body: PUSH.data,
    });
  });

  test('the request is an alert for the token and the bundle id', async () => {
    const { sendPush, sendToApns } = createMockedSender();

    await sendPush('ios');

    const [notification, token] = sendToApns.mock.lastCall;
    expect(token).toBe('device-token');
    expect(notification.headers()).toMatchObject({
      'apns-topic': 'app.porchling',
      'apns-push-type': 'alert',
    });
  });

  test('concurrent pushes share one provider', async () => {
    const { sendPush, sendToApns } = createMockedSender();

    await Promise.all([sendPush('ios'), sendPush('ios')]);

    expect(new Set(sendToApns.mock.contexts).size).toBe(1);
  });

  test.each(['Unregistered', 'BadDeviceToken'])('%s marks the token as invalid', async (reason) => {
    const { sendPush, sendToApns } = createMockedSender();
    sendToApns.mockResolvedValue({ failed: [{ response: { reason } }] });

    expect(await sendPush('ios')).toEqual({ isTokenValid: false });
  });

  test.each([
    ['InvalidProviderToken', { response: { reason: 'InvalidProviderToken' } }],
    ['apn write timeout', { error: new Error('apn write timeout') }],
  ])('the failure "%s" rejects with its reason', async (expectedReason, failure) => {
    const { sendPush, sendToApns } = createMockedSender();
    sendToApns.mockResolvedValue({ failed: [failure] });

    await expect(sendPush('ios')).rejects.toThrow(expectedReason);
  });
});
