import { SECOND_MS } from '../domain/durations.js';

const INVALID_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

/** Returns a push sender for iOS tokens. `providerOptions` configures node-apn's `Provider`. */
export function createApnsSender({ providerOptions, bundleId, ttlMs }) {
  // One provider per instance: APNs throttles clients that reconnect or sign new tokens often.
  let provider;

  return {
    async send({ token, title, body, data }) {
      const { Notification, Provider } = await import('@parse/node-apn');
      provider ??= new Provider(providerOptions);

      const notification = new Notification({
        topic: bundleId,
        pushType: 'alert',
        expiry: Math.floor((Date.now() + ttlMs) / SECOND_MS),
        alert: { title, body },
        sound: 'default',
        threadId: data.itemId,
        // expo-notifications reads `content.data` of a remote notification from the `body` key.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return { isTokenValid: true };

      const reason = failure.response?.reason ?? failure.error?.message;
      if (INVALID_TOKEN_REASONS.includes(reason)) return { isTokenValid: false };
      throw new Error(`APNs request failed with reason "${reason}"`, { cause: failure.error });
    },
  };
}
