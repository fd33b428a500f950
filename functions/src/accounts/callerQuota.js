import { consumeDailyQuota } from '../runtime/quotas.js';
import { getActiveCaller } from './users.js';

/** Counts one use of `quotaName` in its own transaction. Throws unless the caller is active. */
export function consumeCallerQuota(context, quotaName) {
  return context.db.runTransaction(async (transaction) => {
    await getActiveCaller(transaction, context);
    await consumeDailyQuota(transaction, context, quotaName);
  });
}
