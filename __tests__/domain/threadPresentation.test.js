import { buildChatEntries } from '../../utils/chatEntries';
import { formatDay } from '../../utils/dateFormatting';
import { describeLatestActivity, getPickupTimeStatus, isPickupOverdue } from '../../utils/threads';
import { buildThread } from '../support/threadFixtures';

const NOW = new Date(2027, 0, 8, 12);
const FUTURE_TIME = new Date(2027, 0, 9, 17, 30).getTime();
const PAST_TIME = NOW.getTime() - 1;
const PROPOSAL = { startsAt: FUTURE_TIME, proposedBy: 'giver', isAccepted: false };
const AGREEMENT = { ...PROPOSAL, isAccepted: true };

test.each([
  ['Sat, Jan 2', new Date(2027, 0, 2)],
  ['Sep 3, 2026', new Date(2026, 8, 3)],
])('formatDay includes the year only for an earlier year: "%s"', (expectedText, time) => {
  expect(formatDay(time, NOW)).toBe(expectedText);
});

describe('describeLatestActivity', () => {
  test.each([
    ['You chose Jordan', { lastMessage: null }],
    ['Hello', {}],
    ['You: Hi', { lastMessage: { senderId: 'giver', text: 'Hi' } }],
    ['Suggested: Tomorrow, 5:30 PM', { pickupUpdatedAt: 200, pickupTime: PROPOSAL }],
    [
      'Agreed: Tomorrow, 5:30 PM',
      { pickupUpdatedAt: 200, pickupTime: AGREEMENT, pickupSpot: 'Elm St', updatedBy: 'recipient' },
    ],
    ['Pickup spot shared', { pickupUpdatedAt: 200, pickupTime: AGREEMENT, pickupSpot: 'Elm St' }],
    ['You handed it over', { handedOverAt: 200 }],
    ['Jordan picked it up', { handedOverAt: 150, receivedAt: 200 }],
    ['The pickup was cancelled', { closed: true }],
    ['This chat has ended', { closed: true, handedOverAt: 150 }],
  ])('returns "%s"', (expectedText, fields) => {
    const lastMessage = { senderId: 'recipient', text: 'Hello' };

    const thread = buildThread({ updatedAt: 200, lastMessage, ...fields });

    expect(describeLatestActivity(thread, NOW)).toBe(expectedText);
  });
});

test.each([
  ['awaitingOther', PROPOSAL, 'giver'],
  ['awaitingViewer', PROPOSAL, 'recipient'],
  ['expired', { ...PROPOSAL, startsAt: PAST_TIME }, 'recipient'],
  ['agreed', AGREEMENT, 'recipient'],
])('getPickupTimeStatus returns "%s"', (expectedStatus, pickupTime, viewerId) => {
  expect(getPickupTimeStatus(buildThread({ pickupTime }, viewerId), NOW)).toBe(expectedStatus);
});

test.each([
  ['a future time', { pickupTime: AGREEMENT }],
  ['an unaccepted time', { pickupTime: { ...PROPOSAL, startsAt: PAST_TIME } }],
  ['a given item', { pickupTime: { ...AGREEMENT, startsAt: PAST_TIME }, handedOverAt: 200 }],
])('isPickupOverdue is false for %s', (_, fields) => {
  expect(isPickupOverdue(buildThread(fields), NOW)).toBe(false);
});

describe('buildChatEntries', () => {
  function getEntryTypes({ pickupUpdatedAt, hasNextPage }) {
    const thread = buildThread({ pickupSpot: 'Elm St', pickupUpdatedAt });
    const messages = [400, 200].map((sentAt) => ({ id: `message${sentAt}`, sentAt }));
    return buildChatEntries(thread, messages, { hasNextPage }).map(({ type }) => type);
  }

  test('orders the pickup card among the messages by time', () => {
    const types = getEntryTypes({ pickupUpdatedAt: 300, hasNextPage: false });

    expect(types).toEqual(['message', 'pickup', 'message', 'start']);
  });

  test('omits entries that are older than the loaded pages', () => {
    const types = getEntryTypes({ pickupUpdatedAt: 150, hasNextPage: true });

    expect(types).toEqual(['message', 'message']);
  });
});
