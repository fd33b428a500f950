import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { DAY_MS } from '../domain/durations.js';
import { DAILY_QUOTAS } from '../domain/limits.js';

export function getQuotaRef({ db }, quotaName, subjectId) {
  return db.doc(`rateLimits/${quotaName}_${subjectId}`);
}

/**
 * Counts one use of `quotaName` by `subjectId`, or throws `resource-exhausted` at the limit.
 * It reads and then writes, so call it after the last other read of `transaction`.
 */
export async function consumeDailyQuota(
  transaction,
  context,
  quotaName,
  subjectId = context.userId,
) {
  const { now } = context;
  const limit = DAILY_QUOTAS[quotaName];
  const usageRef = getQuotaRef(context, quotaName, subjectId);
  const usage = (await transaction.get(usageRef)).data();

  if (!usage || usage.expiresAt.toDate() <= now) {
    transaction.set(usageRef, { count: 1, expiresAt: new Date(now.getTime() + DAY_MS) });
    return;
  }
  if (usage.count >= limit) {
    throw new HttpsError('resource-exhausted', `quota "${quotaName}" of ${limit} a day is used`, {
      errorCode: 'quota-exceeded',
      quotaName,
      limit,
    });
  }
  transaction.update(usageRef, { count: usage.count + 1 });
}

/** Reverses one `consumeDailyQuota`. `writer` is a transaction or a batch. */
export function refundDailyQuota(writer, context, quotaName, subjectId) {
  writer.update(getQuotaRef(context, quotaName, subjectId), { count: FieldValue.increment(-1) });
}
