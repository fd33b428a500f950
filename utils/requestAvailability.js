import { AVAILABILITY_LABELS } from '@porchling/functions/domain/requestSchema';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';

import { formatDay } from './dateFormatting';

const DAY_OFFSETS = { today: 0, tomorrow: 1 };

function getAvailabilityLabel(availabilityId, createdAt, now) {
  if (availabilityId === 'weekend') {
    return isSameISOWeek(createdAt, now) ? AVAILABILITY_LABELS.weekend : null;
  }
  const day = addDays(createdAt, DAY_OFFSETS[availabilityId]);
  return differenceInCalendarDays(day, now) < 0 ? null : formatDay(day, now);
}

/**
 * Returns the labels of a request's `availability`, which is relative to `createdAt`, as they read
 * at `now`: yesterday's "tomorrow" is "Today", and past days are omitted.
 */
export function getAvailabilityLabels({ availability, createdAt }, now = Date.now()) {
  return availability.map((id) => getAvailabilityLabel(id, createdAt, now)).filter(Boolean);
}
