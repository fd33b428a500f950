import { HOUR_MS } from '@porchling/functions/domain/durations';
import { hasPickupTimePassed } from '@porchling/functions/domain/pickupTime';

const OFFERED_DAY_COUNT = 14;
const SLOT_MINUTES = 30;
const SLOTS_PER_PERIOD = 10;
const DAY_PERIODS = [
  { label: 'Morning', startHour: 7 },
  { label: 'Afternoon', startHour: 12 },
  { label: 'Evening', startHour: 17 },
];

/** Uses calendar fields, because a day has 23 or 25 hours at a daylight saving change. */
function getLocalTime(now, { dayOffset, hours, minutes = 0 }) {
  const dayOfMonth = now.getDate() + dayOffset;
  return new Date(now.getFullYear(), now.getMonth(), dayOfMonth, hours, minutes).getTime();
}

function buildPeriods(now, dayOffset) {
  return DAY_PERIODS.map(({ label, startHour }) => ({
    label,
    times: Array.from({ length: SLOTS_PER_PERIOD }, (_, slotIndex) =>
      getLocalTime(now, { dayOffset, hours: startHour, minutes: slotIndex * SLOT_MINUTES }),
    ).filter((time) => !hasPickupTimePassed(time, now)),
  })).filter(({ times }) => times.length > 0);
}

/**
 * Returns the pickup times on offer after the Date `now`, in the device's time zone:
 * `[{ date, periods: [{ label, times }] }]`, with `date` and `times` in epoch milliseconds.
 */
export function buildPickupDays(now) {
  return Array.from({ length: OFFERED_DAY_COUNT }, (_, dayOffset) => ({
    date: getLocalTime(now, { dayOffset, hours: 12 }),
    periods: buildPeriods(now, dayOffset),
  })).filter(({ periods }) => periods.length > 0);
}

// After a hand-over the item may still be on the porch, so the recipient keeps the reminder.
function needsReminder({ isPickupPending, pickupTime, isGiver, handedOverAt }) {
  return isPickupPending && pickupTime?.isAccepted && !(isGiver && handedOverAt);
}

// The text has no clock time, which would be wrong after a change of time zone.
function buildReminder({ id, itemId, itemTitle, isGiver, otherFamily, pickupTime }) {
  return {
    id: `pickup-${id}`,
    title: 'Pickup in an hour',
    body: isGiver
      ? `${otherFamily.firstName} is coming for “${itemTitle}”.`
      : `You’re picking up “${itemTitle}” from ${otherFamily.firstName}.`,
    triggerAt: new Date(pickupTime.startsAt - HOUR_MS),
    data: { type: 'pickupTimeAccepted', itemId, threadId: id },
  };
}

/** Returns the reminders of the projected `threads` that are due after the Date `now`. */
export function buildPickupReminders(threads, now) {
  return threads
    .filter(needsReminder)
    .map(buildReminder)
    .filter(({ triggerAt }) => triggerAt > now);
}
