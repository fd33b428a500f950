import { DAY_MS } from './durations.js';

export const MAX_PICKUP_LEAD_DAYS = 30;

/** `startsAt` is in epoch milliseconds, so it names the same instant in every time zone. */
export function hasPickupTimePassed(startsAt, now) {
  return startsAt <= now.getTime();
}

export function exceedsPickupLeadTime(startsAt, now) {
  return startsAt - now.getTime() > MAX_PICKUP_LEAD_DAYS * DAY_MS;
}
