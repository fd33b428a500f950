import { DAY_MS } from '@porchling/functions/domain/durations';
import {
  DAILY_QUOTAS,
  EVIDENCE_PHOTO_TTL_DAYS,
  PAGE_SIZE,
} from '@porchling/functions/domain/limits';

import { readVariant } from '../../functions/src/media/photoDocuments.js';
import {
  createListedItem,
  getQuotaUseCount,
  getThread,
  setUserStatus,
} from '../support/giveawayState.js';
import { createModerator, moderateTarget } from '../support/moderationActions.js';
import {
  backend,
  createMember,
  createReservation,
  db,
  expectErrorCode,
  fileReport,
  getDocument,
  requestItem,
} from '../support/serverBackend.js';
import { createReservationWithSpot, PICKUP_SPOT, sendMessage } from '../support/threadActions.js';

const getReport = (reportId) => getDocument(`reports/${reportId}`);
const readPhoto = (photoUrl, overrides) =>
  readVariant(backend.createContext(overrides), photoUrl, 'large');

beforeEach(() => db.recursiveDelete(db.collection('reports')));

describe('createReport', () => {
  test.each([
    [
      'an edit',
      async (giver, item) =>
        giver.callFunction('updateItem', {
          ...item,
          title: 'Toy drum',
          photoUrls: [await giver.uploadPhoto()],
        }),
    ],
    ['account deletion', (giver) => giver.callFunction('deleteAccount')],
  ])("an item's text and photo outlast %s", async (_name, removeContent) => {
    const { giver, item } = await createListedItem();
    const { bytes } = await readPhoto(item.photoUrls[0]);
    const reportId = await fileReport(await createMember(), 'item', item);

    await removeContent(giver, item);

    const { content } = await getReport(reportId);
    expect(await readPhoto(item.photoUrls[0])).toBeNull();
    expect(content).toMatchObject({ title: item.title, firstName: giver.firstName });
    expect(await readPhoto(content.photoUrls[0])).toMatchObject({
      bytes,
      isHidden: true,
      expiresAt: null,
    });
  });

  test('a message and a comment are stored without the pickup spot', async () => {
    const { giver, recipient, threadId } = await createReservationWithSpot();
    const message = await sendMessage(giver, threadId, `Bring $20 to ${PICKUP_SPOT.address}`);
    const comment = `She waited ${PICKUP_SPOT.note.toLowerCase()}`;

    const reportId = await fileReport(recipient, 'message', message, {
      threadId,
      comment,
      shouldBlock: true,
    });

    expect(await getReport(reportId)).toMatchObject({
      reportedUserId: giver.id,
      comment: 'She waited [pickup spot removed]',
      content: { text: 'Bring $20 to [pickup spot removed]' },
    });
  });

  test("a user report holds that user's request note only if the reporter received it", async () => {
    const { giver, item } = await createListedItem();
    const requester = await createMember();
    await requestItem(requester, item, { note: 'Deliver it to me tonight.' });

    const giverReport = await getReport(await fileReport(giver, 'user', requester));
    const unrelatedMemberReport = await getReport(
      await fileReport(await createMember(), 'user', requester),
    );

    expect(giverReport.content.requestNote).toBe('Deliver it to me tonight.');
    expect(unrelatedMemberReport.content.requestNote).toBeNull();
  });

  test('only a participant can report a message', async () => {
    const { giver, threadId } = await createReservation();
    const message = await sendMessage(giver, threadId, 'Hello');

    await expectErrorCode(
      fileReport(await createModerator(), 'message', message, { threadId }),
      'thread-not-found',
    );
  });

  test.each([true, false])('shouldBlock %s decides whether the chat ends', async (shouldBlock) => {
    const { item, recipient, threadId } = await createReservation();

    await fileReport(recipient, 'item', item, { shouldBlock });

    expect((await getThread(threadId)).closed).toBe(shouldBlock);
  });

  test('a repeated call keeps the first report and uses the quota once', async () => {
    const { item } = await createListedItem();
    const reporter = await createMember();
    const reportId = await fileReport(reporter, 'item', item);
    const expectedReport = await getReport(reportId);

    await fileReport(reporter, 'item', item, { reportId });

    expect(await getReport(reportId)).toEqual(expectedReport);
    expect(await getQuotaUseCount(reporter, 'reports')).toBe(1);
  });

  test("another user's reportId is refused", async () => {
    const { item } = await createListedItem();
    const reportId = await fileReport(await createMember(), 'item', item);

    await expectErrorCode(
      fileReport(await createMember(), 'item', item, { reportId }),
      'report-id-taken',
    );
  });

  test.each(['item', 'user', 'message'])('an unknown %s is refused', async (targetType) => {
    await expectErrorCode(
      fileReport(await createMember(), targetType, { id: 'unknown' }),
      `${targetType}-not-found`,
    );
  });

  test("the caller's own content is refused", async () => {
    const { giver, item } = await createListedItem();

    await expectErrorCode(fileReport(giver, 'item', item), 'own-account');
  });

  test('a suspended user can report', async () => {
    const [reporter, user] = await Promise.all([createMember(), createMember()]);
    await setUserStatus(reporter, 'suspended');

    expect((await getReport(await fileReport(reporter, 'user', user))).status).toBe('open');
  });

  test('a report past the daily quota is refused', async () => {
    const [reporter, user] = await Promise.all([createMember(), createMember()]);
    for (let index = 0; index < DAILY_QUOTAS.reports; index += 1) {
      await fileReport(reporter, 'user', user);
    }

    await expectErrorCode(fileReport(reporter, 'user', user), 'quota-exceeded');
  });
});

describe('listReports', () => {
  test('an entry holds the content, first names and current state', async () => {
    const { giver, item } = await createListedItem();
    const { moderator, reportId } = await moderateTarget('item', item, 'hide', 'suspend');

    const { reports } = await moderator.callFunction('listReports', { status: 'resolved' });

    expect(reports).toMatchObject([
      {
        id: reportId,
        lastAction: 'suspend',
        content: { title: item.title, description: item.description },
        reporterFirstName: 'Robin',
        reportedUser: { id: giver.id, firstName: 'Maya', isSuspended: true },
        item: { id: item.id, isHidden: true },
      },
    ]);
  });

  test('open reports are paged oldest first', async () => {
    const [moderator, user] = await Promise.all([createModerator(), createMember()]);
    const reportIds = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `report-${index}`);
    for (const [index, reportId] of reportIds.entries()) {
      const payload = { reportId, targetType: 'user', targetId: user.id, reason: 'spam' };
      await moderator.callFunction('createReport', payload, { now: new Date(index * DAY_MS) });
    }

    const firstPage = await moderator.callFunction('listReports', { status: 'open' });
    const secondPage = await moderator.callFunction('listReports', {
      status: 'open',
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.reports.map(({ id }) => id)).toEqual(reportIds.slice(0, PAGE_SIZE));
    expect(secondPage).toMatchObject({ reports: [{ id: reportIds.at(-1) }], nextCursor: null });
  });

  test('a moderator can neither list nor dismiss a report about themselves', async () => {
    const moderator = await createModerator();
    const reportId = await fileReport(await createMember(), 'user', moderator);

    expect((await moderator.callFunction('listReports', { status: 'open' })).reports).toEqual([]);
    await expectErrorCode(
      moderator.callFunction('moderateReport', { reportId, action: 'dismiss' }),
      'report-not-found',
    );
  });

  test("a resolved report's photos expire", async () => {
    const { item } = await createListedItem();
    const { moderator, reportId } = await moderateTarget('item', item, 'dismiss');
    const [photoUrl] = (await getReport(reportId)).content.photoUrls;
    const now = new Date(Date.now() + EVIDENCE_PHOTO_TTL_DAYS * DAY_MS);

    const { reports } = await moderator.callFunction(
      'listReports',
      { status: 'resolved' },
      { now },
    );

    expect(reports[0].content.photoUrls).toEqual([]);
    expect(await readPhoto(photoUrl, { now })).toBeNull();
  });

  test('resolving a report erases the evidence of accounts deleted meanwhile', async () => {
    const { giver, item } = await createListedItem();
    const [moderator, reporter] = await Promise.all([createModerator(), createMember()]);
    const reportId = await fileReport(reporter, 'item', item, { comment: 'It looks broken.' });
    const [photoUrl] = (await getReport(reportId)).content.photoUrls;
    await giver.callFunction('deleteAccount');
    await reporter.callFunction('deleteAccount');

    await moderator.callFunction('moderateReport', { reportId, action: 'dismiss' });

    const { reports } = await moderator.callFunction('listReports', { status: 'resolved' });
    expect(reports).toMatchObject([
      { comment: '', content: null, reporterFirstName: null, reportedUser: null, item: null },
    ]);
    expect(await readPhoto(photoUrl)).toBeNull();
  });
});
