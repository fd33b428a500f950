import { ANDROID_CHANNEL_ID } from '../domain/notificationTypes.js';

const INVALID_TOKEN_ERROR_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

/**
 * Android displays `notification` itself when the app is not running. expo-notifications parses
 * the JSON in `data.body` into `content.data`, on receipt and on a tap that launches the app.
 */
function buildMessage({ token, title, body, data }, ttlMs) {
  return {
    token,
    notification: { title, body },
    data: { body: JSON.stringify(data) },
    android: { priority: 'high', ttl: ttlMs, notification: { channelId: ANDROID_CHANNEL_ID } },
  };
}

/** Returns a push sender for Android tokens. `messaging` is firebase-admin's Messaging service. */
export function createFcmSender({ messaging, ttlMs }) {
  return {
    async send(push) {
      try {
        await messaging.send(buildMessage(push, ttlMs));
        return { isTokenValid: true };
      } catch (error) {
        if (INVALID_TOKEN_ERROR_CODES.includes(error.code)) return { isTokenValid: false };
        throw error;
      }
    },
  };
}
