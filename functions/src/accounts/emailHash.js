import { createHmac } from 'node:crypto';

/** Returns the hex HMAC of `parts`. Without `settings.hashKey`, a guessed input cannot be checked. */
export function computeKeyedHash(settings, ...parts) {
  return createHmac('sha256', settings.hashKey).update(JSON.stringify(parts)).digest('hex');
}

/** Returns the identifier that replaces `email` in sign-in, rate-limit and suspension records. */
export function hashEmail(settings, email) {
  return computeKeyedHash(settings, 'email', email.trim().toLowerCase());
}
