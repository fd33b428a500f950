import * as logger from 'firebase-functions/logger';

import { DAY_MS } from '../domain/durations.js';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  describeNotification,
  NOTIFICATION_TTL_DAYS,
  NOTIFICATION_TYPES,
} from '../domain/notificationTypes.js';
import { readDocument } from '../runtime/documents.js';
import { buildDeviceTokensQuery } from './deviceTokens.js';

/** Awaits all of `promises` and logs each rejection, so that one failure cancels no other. */
async function settleAndLog(operationName, promises) {
  for (const { status, reason } of await Promise.allSettled(promises)) {
    if (status === 'rejected') logger.error(`${operationName} failed`, reason);
  }
}

async function storeRecord({ db, now }, notification) {
  const { userId, type, itemId, itemTitle, itemOwnerId, threadId, journeyId } = notification;
  if (NOTIFICATION_TYPES[type].isPushOnly) return;

  await db.collection(`users/${userId}/notifications`).add({
    type,
    itemId,
    itemTitle,
    itemOwnerId,
    threadId: threadId ?? null,
    journeyId: journeyId ?? null,
    createdAt: now,
    expiresAt: new Date(now.getTime() + NOTIFICATION_TTL_DAYS * DAY_MS),
  });
}

function buildPushData({ type, itemId, threadId, journeyId }) {
  return { type, itemId, ...(threadId && { threadId }), ...(journeyId && { journeyId }) };
}

async function sendPushes({ db, pushSender }, user, notification) {
  const settings = { ...DEFAULT_NOTIFICATION_SETTINGS, ...user.notificationSettings };
  if (!settings[NOTIFICATION_TYPES[notification.type].settingName]) return;

  const content = { ...describeNotification(notification), data: buildPushData(notification) };
  const { docs } = await buildDeviceTokensQuery(db, user.id).get();
  await settleAndLog(
    `push "${notification.type}" to user ${user.id}`,
    docs.map(async (snapshot) => {
      const { token, platform } = snapshot.data();
      const { isTokenValid } = await pushSender.send({ token, platform, ...content });
      if (!isTokenValid) await snapshot.ref.delete();
    }),
  );
}

async function notifyUser(context, notification) {
  const user = await readDocument(context.db, context.db.doc(`users/${notification.userId}`));
  if (!user || user.status === 'deleting') return;

  await settleAndLog(`notification "${notification.type}" for user ${user.id}`, [
    storeRecord(context, notification),
    sendPushes(context, user, notification),
  ]);
}

/**
 * Stores an in-app record and sends pushes for each
 * `{ userId, type, itemId, itemTitle, itemOwnerId, threadId?, journeyId?, actorFirstName? }`.
 * It runs after a state change has committed, so it logs failures and never rejects.
 */
export async function notifyUsers(context, notifications) {
  await settleAndLog(
    'notifyUser',
    notifications.map((notification) => notifyUser(context, notification)),
  );
}
