import { HttpsError } from 'firebase-functions/https';

import { createUserNotFoundError } from '../accounts/users.js';
import { createItemNotFoundError } from '../items/itemDocuments.js';
import { runItemTransaction } from '../items/itemTransaction.js';
import { syncOwnerListings } from '../items/syncOwnerListings.js';
import { readDocument } from '../runtime/documents.js';
import { expireEvidencePhotos } from './evidencePhotos.js';
import { hideItem, unhideItem } from './itemHiding.js';
import { assertModerator } from './moderatorRole.js';
import { canReviewReport, eraseDeletedPartyData, readReportParties } from './reportDocuments.js';
import { isReportedItem } from './reportTargets.js';
import { enforceSuspension, suspendUser, unsuspendUser } from './suspension.js';

/**
 * `subject` is the document that must still exist. `applyChange(transaction, context, { item,
 * user })` returns `{ isChanged, notifications? }`. `propagateChange(context, userId)` runs after
 * every commit, so that repeating an action completes an interrupted one.
 */
export const MODERATION_ACTIONS = {
  hide: { subject: 'item', applyChange: hideItem },
  unhide: { subject: 'item', applyChange: unhideItem },
  suspend: { subject: 'user', applyChange: suspendUser, propagateChange: enforceSuspension },
  unsuspend: { subject: 'user', applyChange: unsuspendUser, propagateChange: syncOwnerListings },
  dismiss: { subject: 'report', applyChange: () => ({ isChanged: false }) },
};

async function readReport(reader, { db, userId }, reportId) {
  const report = await readDocument(reader, db.doc(`reports/${reportId}`));
  if (!report || !canReviewReport(report, userId)) {
    throw new HttpsError('not-found', `report ${reportId} is not visible to the caller`, {
      errorCode: 'report-not-found',
    });
  }
  return report;
}

/** Logs `action`, and resolves `report` if it is open. Writes only. */
function recordAction(transaction, context, { report, parties, action }) {
  const { db, now, userId } = context;
  const reportRef = db.doc(`reports/${report.id}`);
  transaction.create(db.collection('moderationLog').doc(), {
    action,
    moderatorId: userId,
    reportId: report.id,
    reportedUserId: report.reportedUserId,
    targetType: report.targetType,
    targetId: report.targetId,
    createdAt: now,
  });
  const resolvedAt = report.resolvedAt ?? now;
  transaction.update(reportRef, { status: 'resolved', resolvedAt, lastAction: action });
  if (report.status === 'open') {
    expireEvidencePhotos(transaction, context, report);
    eraseDeletedPartyData(transaction, context, { report, parties });
  }
}

async function applyAction(transaction, context, { reportId, action, item }) {
  const { subject, applyChange } = MODERATION_ACTIONS[action];
  const report = await readReport(transaction, context, reportId);
  const parties = await readReportParties(transaction, context, report);
  const user = parties.reportedUser;
  if (subject === 'item' && !(user && isReportedItem(report, item))) {
    throw createItemNotFoundError();
  }
  if (subject === 'user' && !user) throw createUserNotFoundError(report.reportedUserId);

  const { isChanged, notifications } = await applyChange(transaction, context, { item, user });
  if (isChanged || report.status === 'open') {
    recordAction(transaction, context, { report, parties, action });
  }
  return { notifications };
}

/** Applies a moderator's `action`, resolves the report and logs both in one transaction. */
export async function moderateReport(context, { reportId, action }) {
  const { db } = context;
  const { subject, propagateChange } = MODERATION_ACTIONS[action];
  await assertModerator(context);
  // These fields are immutable, so they can be read before the item is locked.
  const { targetId, reportedUserId } = await readReport(db, context, reportId);

  const runAction = (transaction, item) =>
    applyAction(transaction, context, { reportId, action, item });
  if (subject === 'item') {
    await runItemTransaction(context, targetId, runAction);
  } else {
    await db.runTransaction(runAction);
  }
  await propagateChange?.(context, reportedUserId);
}
