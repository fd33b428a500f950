import { setUserRole } from '../../functions/src/moderation/moderatorRole.js';
import { backend, createMember, fileReport } from './serverBackend.js';

export async function createModerator(profileOverrides) {
  const moderator = await createMember({ firstName: 'Robin', ...profileOverrides });
  await setUserRole(backend, { email: moderator.email, role: 'moderator' });
  return moderator;
}

/** Reports `target` as a new moderator, and applies each of `actions` to that report. */
export async function moderateTarget(targetType, target, ...actions) {
  const moderator = await createModerator();
  const reportId = await fileReport(moderator, targetType, target);
  for (const action of actions) {
    await moderator.callFunction('moderateReport', { reportId, action });
  }
  return { moderator, reportId };
}
