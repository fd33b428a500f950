import { randomUUID } from 'node:crypto';

import { setUserRole } from '../../functions/src/moderation/moderatorRole.js';
import { recordMessage } from '../../functions/src/threads/recordMessage.js';
import { backend, createMember, createReservation, db } from './serverBackend.js';

export const PICKUP_SPOT = { address: '9182 Quillwort Lane', note: 'Behind the zinnia planter' };

let pointCount = 0;

/** Returns a point 7 miles from the previous one, so that a 1 mile search finds one test's items. */
export function createIsolatedPoint() {
  pointCount += 1;
  return { lat: 30 + pointCount / 10, lng: -100 };
}

export async function browseItemIds(viewer, point) {
  const { items } = await viewer.callFunction('browseItems', { ...point, radiusMi: 1 });
  return items.map(({ id }) => id);
}

export async function createModerator(profileOverrides) {
  const moderator = await createMember({ firstName: 'Robin', ...profileOverrides });
  await setUserRole(backend, { email: moderator.email, role: 'moderator' });
  return moderator;
}

export async function createReservationWithSpot(options) {
  const scenario = await createReservation(options);
  const { giver, threadId } = scenario;
  await giver.callFunction('sharePickupSpot', { threadId, ...PICKUP_SPOT });
  return scenario;
}

/** Stores a message, runs its trigger's logic and returns `{ id }`. */
export async function sendMessage(sender, threadId, text) {
  const { id } = await db
    .collection(`threads/${threadId}/messages`)
    .add({ threadId, senderId: sender.id, text, sentAt: new Date() });
  await recordMessage(backend.createContext(), { threadId, messageId: id });
  return { id };
}

/** Reports `target`, an item, user or message, and returns the report's id. */
export async function fileReport(reporter, targetType, target, overrides) {
  const { reportId } = await reporter.callFunction('createReport', {
    reportId: randomUUID(),
    targetType,
    targetId: target.id,
    reason: 'other',
    ...overrides,
  });
  return reportId;
}

/** Reports `target` as a new moderator, and applies each of `actions` to that report. */
export async function moderateTarget(targetType, target, ...actions) {
  const moderator = await createModerator();
  const reportId = await fileReport(moderator, targetType, target);
  for (const action of actions) {
    await moderator.callFunction('moderateReport', { reportId, action });
  }
  return { moderator, reportId };
}
