import { createHash } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import { getActiveCaller, getCaller } from '../accounts/users.js';
import { MAX_ALERT_COUNT } from '../domain/limits.js';
import { parseSearchCriteria } from '../domain/search.js';
import { buildAlertQueryFields } from './alertQuery.js';

/** Hashes the parsed criteria, so that different spellings of one search share an id. */
function deriveAlertId(userId, { origin, radiusMi, criteria }) {
  const { terms, category, minAgeMonths, maxAgeMonths } = criteria;
  const keys = [
    userId,
    origin.lat,
    origin.lng,
    radiusMi,
    terms,
    category,
    minAgeMonths,
    maxAgeMonths,
  ];
  return createHash('sha256').update(JSON.stringify(keys)).digest('hex');
}

/** Saves a search as an alert, or returns the id of the caller's equivalent alert. */
export async function createAlert(context, { lat, lng, radiusMi, locationName, ...filters }) {
  const { db, userId, now } = context;
  const search = { origin: { lat, lng }, radiusMi, criteria: parseSearchCriteria(filters) };
  const alertId = deriveAlertId(userId, search);

  await db.runTransaction(async (transaction) => {
    await getActiveCaller(transaction, context);
    const { docs: ownAlerts } = await transaction.get(
      db.collection('alerts').where('userId', '==', userId).select().limit(MAX_ALERT_COUNT),
    );
    if (ownAlerts.some((alert) => alert.id === alertId)) return;
    if (ownAlerts.length >= MAX_ALERT_COUNT) {
      throw new HttpsError('resource-exhausted', `user ${userId} has ${MAX_ALERT_COUNT} alerts`, {
        errorCode: 'alert-limit-reached',
        limit: MAX_ALERT_COUNT,
      });
    }

    transaction.set(db.doc(`alerts/${alertId}`), {
      userId,
      ...filters,
      lat,
      lng,
      radiusMi,
      locationName,
      ...buildAlertQueryFields(search),
      createdAt: now,
      lastMatchedAt: null,
    });
  });
  return { alertId };
}

/** Deletes the caller's alert. An unknown `alertId`, or another user's, has no effect. */
export async function deleteAlert(context, { alertId }) {
  const { db, userId } = context;
  await db.runTransaction(async (transaction) => {
    await getCaller(transaction, context);
    const snapshot = await transaction.get(db.doc(`alerts/${alertId}`));
    if (snapshot.get('userId') === userId) transaction.delete(snapshot.ref);
  });
}
