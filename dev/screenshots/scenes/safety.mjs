import { setUserFields } from '../../emulators/httpBackend.mjs';
import { fileReport, postItem } from '../../emulators/scenarios.mjs';
import { pressControl } from '../../preview/previewBrowser.mjs';
import { waitForText, waitForToastToHide } from '../sceneActions.mjs';
import { createSceneArea, LONGEST_TEXTS, NON_LATIN_TEXTS, selectNames } from '../sceneData.mjs';

export async function captureReportingAndBlocking({ openApp, captureScreen }) {
  const area = createSceneArea();
  const member = await area.createMember();
  await postItem(await area.createMember(selectNames(LONGEST_TEXTS)));
  const page = await openApp({ email: member.email, ...area.appOptions });
  await pressControl(page, 'Blocked families');
  await waitForText(page, 'You haven’t blocked anyone');
  await captureScreen(page, 'blocked-empty');
  await pressControl(page, 'Back');

  await pressControl(page, 'Browse', 'tab');
  await pressControl(page, /^Big cuddly bear/);
  await pressControl(page, 'More options');
  await pressControl(page, /^Block /);
  await captureScreen(page, 'block-dialog');
  await pressControl(page, 'Not now');
  await pressControl(page, 'More options');
  await pressControl(page, 'Report this item');
  await captureScreen(page, 'report-sheet');
  await pressControl(page, 'Send report');
  await captureScreen(page, 'report-without-reason');

  await page.route('**/createReport', (route) => route.abort());
  await pressControl(page, 'Selling or asking for money', 'radio');
  await page.getByLabel('Comment').fill('They asked me to pay a deposit first.');
  await pressControl(page, /^Also block/, 'checkbox');
  await pressControl(page, 'Send report');
  await captureScreen(page, 'report-failed', { anchorText: 'Send report' });
  await pressControl(page, 'Close');

  await pressControl(page, 'More options');
  await pressControl(page, /^Block /);
  await pressControl(page, 'Block');
  for (const texts of [NON_LATIN_TEXTS, { firstName: 'Tom', neighborhoodName: 'Woodstock' }]) {
    await member.callFunction('blockUser', {
      userId: (await area.createMember(selectNames(texts))).id,
    });
  }
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Blocked families');
  await page.getByRole('button', { name: 'Unblock Tom' }).click();
  await captureScreen(page, 'unblock-dialog');
  await pressControl(page, 'Not now');
  await captureScreen(page, 'blocked-families');
}

/** Files a report about an item with six photos, a message and a user. Returns the report ids. */
async function createReports(area) {
  const { giver, recipient, threadId } = await area.createReservation();
  const owner = await area.createMember(selectNames(LONGEST_TEXTS));
  const photoUrls = await Promise.all(Array.from({ length: 6 }, () => owner.uploadPhoto()));
  const item = await postItem(owner, { title: LONGEST_TEXTS.title, photoUrls });
  const messageId = await recipient.sendMessage(threadId, 'Send me the code that I texted you.');
  return [
    await fileReport(giver, 'item', item, { reason: 'unsafe_item', comment: 'It was recalled.' }),
    await fileReport(giver, 'message', { id: messageId }, { threadId, reason: 'spam' }),
    await fileReport(giver, 'user', recipient, { comment: '三回も来ませんでした。' }),
  ];
}

/** Limits the queue, which the seed and all scenes share, to `reportIds`. */
function filterQueue(page, reportIds) {
  return page.route('**/listReports', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    const reports = result.reports.filter(({ id }) => reportIds.includes(id));
    await route.fulfill({ response, json: { result: { reports, nextCursor: null } } });
  });
}

export async function captureModeration({ openApp, captureScreen }) {
  const area = createSceneArea();
  const moderator = await area.createMember({ firstName: 'Robin' });
  await setUserFields(moderator, { role: 'moderator' });
  const reportIds = await createReports(area);
  const page = await openApp({ email: moderator.email, ...area.appOptions });
  await filterQueue(page, reportIds);
  await pressControl(page, 'Reports');
  await waitForText(page, 'It was recalled.');
  await captureScreen(page, 'reports-open');
  await pressControl(page, 'Photo 1 of 6');
  await captureScreen(page, 'reports-enlarged-photo', { anchorText: /^Freshly washed/ });
  await pressControl(page, 'Photo 1 of 6');
  await pressControl(page, /^Hide,/);
  await captureScreen(page, 'hide-dialog');
  await pressControl(page, 'Hide listing');
  await page.getByText('It was recalled.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'reports-message-and-user');
  await pressControl(page, /^Dismiss,/);
  await captureScreen(page, 'dismiss-dialog');
  await pressControl(page, 'Not now');

  await moderator.callFunction('moderateReport', { reportId: reportIds[1], action: 'dismiss' });
  await moderator.callFunction('moderateReport', { reportId: reportIds[2], action: 'dismiss' });
  await pressControl(page, /^Suspend,/);
  await captureScreen(page, 'suspend-dialog');
  await pressControl(page, 'Suspend account');
  await waitForToastToHide(page, 'Jordan is suspended');
  await captureScreen(page, 'reports-empty');
  await pressControl(page, 'Resolved', 'radio');
  await waitForText(page, 'Report dismissed');
  await captureScreen(page, 'reports-resolved');
  await pressControl(page, /^Unsuspend,/);
  await captureScreen(page, 'unsuspend-dialog');
  await pressControl(page, 'Not now');
  await pressControl(page, /^Unhide,/);
  await captureScreen(page, 'unhide-dialog');
}
