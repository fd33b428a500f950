import { DAY_MS } from '../domain/durations.js';
import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';

/** How long a transport retains a push for an offline device. */
const PUSH_TTL_MS = DAY_MS;

/**
 * Returns a sender whose `send({ token, platform, title, body, data })` resolves to
 * `{ isTokenValid }`, and rejects on any failure other than an invalid token.
 */
export function createPushSender({ messaging, apns }) {
  const sendersByPlatform = {
    android: createFcmSender({ messaging, ttlMs: PUSH_TTL_MS }),
    ios: createApnsSender({ ...apns, ttlMs: PUSH_TTL_MS }),
  };
  return { send: (push) => sendersByPlatform[push.platform].send(push) };
}
