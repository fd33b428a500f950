import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getActiveCaller, getCaller } from '../accounts/users.js';
import { isRenewalDue, RENEWAL_AGE_DAYS } from '../domain/renewal.js';
import { readJourneyLink } from '../journeys/journeyLinks.js';
import { consumeDailyQuota } from '../runtime/quotas.js';
import { activateItem, deactivateItem } from './itemActivation.js';
import { assertItemOwner, getNextStatus, writeItem } from './itemDocuments.js';
import { runItemTransaction } from './itemTransaction.js';

/** Withdraws an item that is not given. A suspended owner may do so too. */
export async function withdrawItem(context, { itemId }) {
  await runItemTransaction(context, itemId, async (transaction, item) => {
    const owner = await getCaller(transaction, context);
    assertItemOwner(item, owner.id);
    if (item.status === 'withdrawn') return;

    return deactivateItem(transaction, context, { item, transitionName: 'withdraw' });
  });
}

/** Lists a withdrawn item again. It counts against the listings quota and triggers no alert. */
export async function relistItem(context, { itemId }) {
  await runItemTransaction(context, itemId, async (transaction, item) => {
    const owner = await getActiveCaller(transaction, context);
    assertItemOwner(item, owner.id);
    if (item.status === 'available') return;
    if (item.hiddenAt) {
      throw new HttpsError('failed-precondition', `item ${itemId} was hidden by a moderator`, {
        errorCode: 'item-hidden',
      });
    }

    const journeyLink = await readJourneyLink(transaction, context, item);
    await consumeDailyQuota(transaction, context, 'listings');
    activateItem(transaction, context, { item, transitionName: 'relist', owner, journeyLink });
  });
}

/** Moves an available item that is due for renewal to the top of Browse. */
export async function renewItem(context, { itemId }) {
  const { now } = context;
  await runItemTransaction(context, itemId, async (transaction, item) => {
    const owner = await getActiveCaller(transaction, context);
    assertItemOwner(item, owner.id);
    const status = getNextStatus(item, 'renew');
    if (!isRenewalDue({ status, listedAt: item.listedAt.toMillis() }, now)) {
      if (item.isRenewed) return;
      throw new HttpsError(
        'failed-precondition',
        `item ${itemId} was listed less than ${RENEWAL_AGE_DAYS} days ago`,
        { errorCode: 'renewal-not-due' },
      );
    }

    const listedAt = Timestamp.fromDate(now);
    writeItem(transaction, context, { ...item, status, listedAt, isRenewed: true });
  });
}
