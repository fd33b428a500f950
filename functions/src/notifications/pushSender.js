import pTimeout from 'p-timeout';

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
  const message = `${push.platform} push has no response after ${PUSH_TIMEOUT_MS} ms`;
  return pTimeout(sender.send(push), { milliseconds: PUSH_TIMEOUT_MS, message });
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
