import { screen, waitFor } from '@testing-library/react-native';

import { launchAtItem } from '../support/appLinks';
import {
  createItemWithRequests,
  createMember,
  createModerator,
  createReservation,
  fileReport,
  getTestPoint,
  requestItem,
  setDocumentTimes,
  setUserFields,
} from '../support/appScenarios';
import { dropResponses } from '../support/callableInterception';
import { renderApp } from '../support/renderApp';
import {
  expectText,
  expectTextRemoved,
  openTab,
  pressControl,
  typeText,
} from '../support/userActions';

/** Returns Maya as `giver`, her `item`, and Jordan as a `neighbor`. */
async function createNeighbors(listing) {
  const scenario = await createItemWithRequests({ requestCount: 0, listing });
  return { ...scenario, neighbor: await createMember({ firstName: 'Jordan' }) };
}

async function selectItemAction(member, actionLabel) {
  await renderApp({ member });
  await pressControl(/^Big cuddly bear/);
  await pressControl('More options');
  await pressControl(actionLabel);
}

/** Dismisses the open reports about `user`, so that the shared queue stays short, and returns them. */
async function dismissOpenReports(user) {
  const moderator = await createModerator();
  const reports = [];
  let cursor = null;
  do {
    const page = await moderator.callFunction('listReports', { status: 'open', cursor });
    reports.push(...page.reports.filter((report) => report.reportedUser?.id === user.id));
    cursor = page.nextCursor;
  } while (cursor);
  for (const { id: reportId } of reports) {
    await moderator.callFunction('moderateReport', { reportId, action: 'dismiss' });
  }
  return reports;
}

describe('acceptance check 10: blocking', () => {
  test('the items of a blocked user leave the blocker’s Browse', async () => {
    const { neighbor } = await createNeighbors();
    await selectItemAction(neighbor, 'Block Maya');

    await pressControl('Block');

    await expectText(/^Nothing nearby yet/);
    await expectTextRemoved('Big cuddly bear');
  });

  test('a blocked user is refused when requesting an item that was already open', async () => {
    const { giver, neighbor, item } = await createNeighbors();
    await launchAtItem(item, { member: neighbor });
    await pressControl('Request');
    await typeText('Your note', 'Our daughter would love this.');
    await giver.callFunction('blockUser', { userId: neighbor.id });

    await pressControl('Send');

    await expectText(/^This item is no longer here/);
    const { requests } = await giver.callFunction('listItemRequests', { itemId: item.id });
    expect(requests).toEqual([]);
  });

  test('Unblock returns the user’s items to Browse', async () => {
    const { giver, neighbor } = await createNeighbors();
    await neighbor.callFunction('blockUser', { userId: giver.id });
    await renderApp({ member: neighbor });
    await expectText(/^Nothing nearby yet/);
    await openTab('Profile');
    await pressControl('Blocked families');

    await pressControl('Unblock Maya');
    await expectText('Unblock Maya?');
    await pressControl('Unblock');

    await expectText('You haven’t blocked anyone');
    await pressControl('Back');
    await openTab('Browse');
    await expectText('Big cuddly bear');
  });
});

describe('Report sheet', () => {
  test('a guest who reports an item is sent to Sign in', async () => {
    await createItemWithRequests({ requestCount: 0 });

    await selectItemAction(undefined, 'Report this item');

    await expectText('Sign in to report or block');
  });

  test('a report without a reason is refused and keeps its comment', async () => {
    const { neighbor } = await createNeighbors();
    await selectItemAction(neighbor, 'Report this item');
    await typeText('Comment', 'The label says recalled.');

    await pressControl('Send report');

    await expectText('Please choose a reason.');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('The label says recalled.');
  });

  test('a retry after a lost response stores one report', async () => {
    const { giver, neighbor, item } = await createNeighbors();
    await selectItemAction(neighbor, 'Report this item');
    await pressControl('Unsafe or recalled item', 'radio');
    await typeText('Comment', 'The label says recalled.');
    const endInterception = dropResponses('createReport');
    await pressControl('Send report');
    await expectText(/^We couldn’t reach Porchling/);
    endInterception();

    await pressControl('Send report');

    await expectText(/^Report sent/);
    expect(await dismissOpenReports(giver)).toMatchObject([
      { targetId: item.id, reason: 'unsafe_item', comment: 'The label says recalled.' },
    ]);
  });

  test('"Also block" in a chat files the report and ends the pickup', async () => {
    const { giver, recipient } = await createReservation();
    await renderApp({ member: giver });
    await openTab('Chats');
    await pressControl(/^Jordan/);
    await expectText('Mark handed over');
    await pressControl('More options');
    await pressControl('Report Jordan');

    await pressControl('Unkind or threatening', 'radio');
    await pressControl('Also block Jordan', 'checkbox');
    await pressControl('Send report');

    await expectText('Report sent, and Jordan is blocked');
    await expectTextRemoved('Mark handed over');
    expect(await dismissOpenReports(recipient)).toMatchObject([
      { targetType: 'user', reason: 'unkind' },
    ]);
  });
});

describe('Admin reports', () => {
  /** Opens the queue on a reported item with a unique title, resolved by `previousAction` if given. */
  async function openReportedItem(previousAction) {
    const { lat, lng } = getTestPoint();
    // The test's point is unique. Encoded as consonants, it passes the text checks.
    const suffix = `${lat + 90}${lng + 180}`.replace(/\d/g, (digit) => 'bdfghjlmnp'[digit]);
    const scenario = await createNeighbors({ title: `Bear ${suffix}` });
    const moderator = await createModerator();
    const reportId = await fileReport(scenario.neighbor, 'item', scenario.item);
    // Tests share one queue, oldest first. A negated time sorts before every existing report.
    await setDocumentTimes(`reports/${reportId}`, { createdAt: new Date(-Date.now()) });
    if (previousAction) {
      await moderator.callFunction('moderateReport', { reportId, action: previousAction });
    }
    await renderApp({ member: moderator });
    await openTab('Profile');
    await pressControl('Reports');
    await pressControl(previousAction ? 'Resolved' : 'Open', 'radio');
    return { ...scenario, moderator };
  }

  test.each([
    ['Hide', 'Hide listing', 'Listing hidden'],
    ['Suspend', 'Suspend account', 'Maya is suspended'],
  ])('%s makes the reported item unavailable', async (label, confirmLabel, toastText) => {
    const { item, neighbor } = await openReportedItem();

    await pressControl(`${label}, report about ${item.title}`);
    await pressControl(confirmLabel);

    await expectText(toastText);
    await expect(requestItem(neighbor, item)).rejects.toThrow('item-not-found');
  });

  test.each([
    ['Unhide', 'hide', 'Unhide listing', 'Listing restored'],
    ['Unsuspend', 'suspend', 'Unsuspend account', 'Maya is no longer suspended'],
  ])('%s reverses %s', async (label, previousAction, confirmLabel, toastText) => {
    const { item, neighbor } = await openReportedItem(previousAction);

    await pressControl(`${label}, report about ${item.title}`);
    await pressControl(confirmLabel);

    await expectText(toastText);
    const result = await neighbor.callFunction('getItem', { itemId: item.id });
    expect(result.item.status).toBe('available');
  });

  test('Dismiss removes the report from the open queue', async () => {
    const { item } = await openReportedItem();

    await pressControl(`Dismiss, report about ${item.title}`);
    await pressControl('Dismiss report');

    await expectText('Report dismissed');
    await waitFor(() => expect(screen.queryByText(item.title)).not.toBeOnTheScreen());
  });

  test('revoking the role removes the queue from the open screen', async () => {
    const { item, moderator } = await openReportedItem('dismiss');
    await expectText(item.title);

    await setUserFields(moderator, { role: 'member' });

    await expectText('Only moderators can review reports');
  });
});
