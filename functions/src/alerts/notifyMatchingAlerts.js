import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { isSearchMatch } from '../browse/isSearchMatch.js';
import { buildItemNotification } from '../items/itemTransaction.js';
import { getBlockedUserIds } from '../moderation/blockLists.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { readSnapshot } from '../runtime/documents.js';
import { scanPages } from '../runtime/pagination.js';
import { buildAlertQuery } from './alertQuery.js';

export const ALERT_PAGE_SIZE = 200;

/** Sets `lastMatchedAt`, unless the alert was deleted after it was read. */
async function recordMatch({ db, now }, alert) {
  try {
    await db.doc(`alerts/${alert.id}`).update({ lastMatchedAt: now });
  } catch (error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

async function sendAlertNotifications(context, item) {
  const blockedUserIds = await getBlockedUserIds(context.db, context, item.ownerId);
  const notifiedUserIds = new Set();
  const notification = buildItemNotification(item, { type: 'alertMatched' });

  for await (const snapshots of scanPages(buildAlertQuery(context.db, item), ALERT_PAGE_SIZE)) {
    const alerts = snapshots.map(readSnapshot);
    const matchingAlerts = alerts.filter(
      ({ userId, lat, lng, radiusMi, criteria }) =>
        userId !== item.ownerId &&
        !blockedUserIds.has(userId) &&
        isSearchMatch(item, { origin: { lat, lng }, radiusMi, criteria }),
    );

    const notifications = [];
    for (const { userId } of matchingAlerts) {
      if (!notifiedUserIds.has(userId)) notifications.push({ ...notification, userId });
      notifiedUserIds.add(userId);
    }
    await notifyUsers(context, notifications);
    await Promise.all(matchingAlerts.map((alert) => recordMatch(context, alert)));
  }
}

/**
 * Sends one notification to each user with an alert that matches `item`, a stored item with its
 * browse fields. The listing is already committed, so a failure is logged and not thrown.
 */
export async function notifyMatchingAlerts(context, item) {
  try {
    await sendAlertNotifications(context, item);
  } catch (error) {
    logger.error(`alert matching failed for item ${item.id}`, error);
  }
}
