import { readDocument } from '../runtime/documents.js';
import { readPage } from '../runtime/pagination.js';
import { haveEvidencePhotosExpired } from './evidencePhotos.js';
import { assertModerator } from './moderatorRole.js';
import { canReviewReport, readReportParties } from './reportDocuments.js';
import { isReportedItem } from './reportTargets.js';

export const REPORT_ORDERS = {
  open: { timeField: 'createdAt', direction: 'asc' },
  resolved: { timeField: 'resolvedAt', direction: 'desc' },
};

async function readItemState({ db }, report) {
  if (report.targetType !== 'item') return null;
  const item = await readDocument(db, db.doc(`items/${report.targetId}`));
  if (!isReportedItem(report, item)) return null;
  return { id: item.id, status: item.status, isHidden: Boolean(item.hiddenAt) };
}

function projectContent(report, now) {
  const { content } = report;
  return content && haveEvidencePhotosExpired(report, now)
    ? { ...content, photoUrls: [] }
    : content;
}

async function readQueueEntry(context, report) {
  const { id, targetType, targetId, reason, comment, status, lastAction } = report;
  const [{ reporter, reportedUser }, item] = await Promise.all([
    readReportParties(context.db, context, report),
    readItemState(context, report),
  ]);
  return {
    id,
    targetType,
    targetId,
    reason,
    comment,
    status,
    lastAction,
    createdAt: report.createdAt.toMillis(),
    resolvedAt: report.resolvedAt?.toMillis() ?? null,
    content: projectContent(report, context.now),
    reporterFirstName: reporter?.firstName ?? null,
    reportedUser: reportedUser && {
      id: reportedUser.id,
      firstName: reportedUser.firstName,
      isSuspended: reportedUser.status === 'suspended',
    },
    item,
  };
}

/** Returns one page of reports, each with the current state of its item and its reported user. */
export async function listReports(context, { status, cursor }) {
  await assertModerator(context);
  const query = context.db.collection('reports').where('status', '==', status);
  const { documents, nextCursor } = await readPage(query, { ...REPORT_ORDERS[status], cursor });
  const reports = documents.filter((report) => canReviewReport(report, context.userId));
  return {
    reports: await Promise.all(reports.map((report) => readQueueEntry(context, report))),
    nextCursor,
  };
}
