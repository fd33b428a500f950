import { findMember } from '../accounts/users.js';
import { deletePhotos } from '../media/listingPhotos.js';

/** Returns `{ reporter, reportedUser }`. Each is null once that account's deletion has begun. */
export async function readReportParties(reader, context, { reporterId, reportedUserId }) {
  const [reporter, reportedUser] = await Promise.all([
    findMember(reader, context, reporterId),
    findMember(reader, context, reportedUserId),
  ]);
  return { reporter, reportedUser };
}

/**
 * Erases from a resolved `report` what a deleted party contributed: the reporter's comment, or the
 * copy of the reported user's content. `parties` comes from `readReportParties`. Writes only.
 */
export function eraseDeletedPartyData(transaction, context, { report, parties }) {
  const reportRef = context.db.doc(`reports/${report.id}`);
  if (!parties.reporter) transaction.update(reportRef, { comment: '' });
  if (!parties.reportedUser && report.content) {
    deletePhotos(transaction, context, report.content.photoUrls);
    transaction.update(reportRef, { content: null });
  }
}

/** A moderator can neither see nor decide a report about themselves, which names its reporter. */
export function canReviewReport(report, moderatorId) {
  return report.reportedUserId !== moderatorId;
}
