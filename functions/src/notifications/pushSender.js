import { DAY_MS, SECOND_MS } from '../domain/durations.js';
import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';

/** How long a transport retains a push for an offline device. */
const PUSH_TTL_MS = DAY_MS;

/**
 * A callable responds only after its pushes settle, and firebase-admin retries an unresponsive FCM
 * for over a minute. Without this limit, the app would time out on a change that was committed.
 */
export const PUSH_TIMEOUT_MS = 5 * SECOND_MS;

function sendWithTimeout(sender, push) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const message = `${push.platform} push has no response after ${PUSH_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new Error(message)), PUSH_TIMEOUT_MS);
  });
  return Promise.race([sender.send(push), timeout]).finally(() => clearTimeout(timer));
}

/**
 * Returns a sender whose `send({ token, platform, title, body, data })` resolves to
 * `{ isTokenValid }`, and rejects on any failure other than an invalid token.
 */
export function createPushSender({ messaging, apns }) {
  const sendersByPlatform = {
    android: createFcmSender({ messaging, ttlMs: PUSH_TTL_MS }),
    ios: createApnsSender({ ...apns, ttlMs: PUSH_TTL_MS }),
  };
  return { send: (push) => sendWithTimeout(sendersByPlatform[push.platform], push) };
}
