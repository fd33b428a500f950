import { DAY_MS } from './durations.js';
import { isTransitionAllowed } from './itemStatus.js';

export const RENEWAL_AGE_DAYS = 14;

/** Returns whether the owner may renew a listing. `listedAt` is in epoch milliseconds. */
export function isRenewalDue({ status, listedAt }, now) {
  return (
    isTransitionAllowed(status, 'renew') && now.getTime() - listedAt >= RENEWAL_AGE_DAYS * DAY_MS
  );
}
