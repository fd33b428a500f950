import { HttpsError } from 'firebase-functions/https';

import { getCaller, getOtherMember } from '../accounts/users.js';
import { redactPrivateDetails } from '../domain/redaction.js';
import { readDocument } from '../runtime/documents.js';
import { consumeDailyQuota } from '../runtime/quotas.js';
import { assertParticipant } from '../threads/threadTransaction.js';
import { blockUser } from './blocks.js';
import { copyEvidencePhotos } from './evidencePhotos.js';
import { readReportTarget } from './reportTargets.js';

async function readOwnThread(transaction, { db, userId }, threadId) {
  const thread = await readDocument(transaction, db.doc(`threads/${threadId}`));
  assertParticipant(thread, { userId });
  return thread;
}

/** Stores the report unless the caller already has, and returns the reported user's id. */
async function storeReport(transaction, context, payload) {
  const { reportId, targetType, targetId, threadId, reason, comment } = payload;
  const reportRef = context.db.doc(`reports/${reportId}`);
  const reporter = await getCaller(transaction, context);
  const existingReport = await readDocument(transaction, reportRef);
  if (existingReport?.reporterId === reporter.id) return existingReport.reportedUserId;
  if (existingReport) {
    throw new HttpsError('already-exists', `report ${reportId} belongs to another user`, {
      errorCode: 'report-id-taken',
    });
  }

  const thread = threadId ? await readOwnThread(transaction, context, threadId) : null;
  const target = await readReportTarget(transaction, context, { targetType, targetId, thread });
  const reportedUser = await getOtherMember(transaction, context, target.authorId);
  await consumeDailyQuota(transaction, context, 'reports');

  transaction.create(reportRef, {
    reporterId: reporter.id,
    reportedUserId: reportedUser.id,
    targetType,
    targetId,
    threadId: thread?.id ?? null,
    reason,
    comment: redactPrivateDetails(comment, thread),
    content: {
      ...target.content,
      firstName: reportedUser.firstName,
      neighborhoodName: reportedUser.neighborhoodName,
      photoUrls: await copyEvidencePhotos(transaction, context, target.photoUrls),
    },
    status: 'open',
    lastAction: null,
    createdAt: context.now,
    resolvedAt: null,
  });
  return reportedUser.id;
}

/** Files a report with a copy of the reported content. A suspended user may report too. */
export async function createReport(context, payload) {
  const userId = await context.db.runTransaction((transaction) =>
    storeReport(transaction, context, payload),
  );
  // The block comes second, because it erases the pickup spot that the redaction searches for.
  if (payload.shouldBlock) await blockUser(context, { userId });
  return { reportId: payload.reportId };
}
