/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { formatClockTime, formatDay } from '../../utils/dateFormatting';
import { buildPickupDays, buildPickupReminders } from '../../utils/pickupSchedule';
import { buildThread } from '../support/threadFixtures';

const { setTimeZone } = globalThis;

const NOW = new Date('2027-01-08T12:00:00Z');
const AGREED_TIME = { startsAt: Date.parse('2027-01-09T17:30:00Z'), isAccepted: true };

function getFirstTime(day) {
  return day.periods[0].times[0];
}

beforeEach(() => setTimeZone('America/Los_Angeles'));

describe('buildPickupDays', () => {
  test.each([
    ['America/Los_Angeles', '2027-01-09T15:00:00.000Z'],
    ['America/Puerto_Rico', '2027-01-09T11:00:00.000Z'],
    ['Asia/Kathmandu', '2027-01-09T01:15:00.000Z'],
  ])('7 AM tomorrow in %s is %s', (timeZone, expectedInstant) => {
    setTimeZone(timeZone);

    const [, tomorrow] = buildPickupDays(NOW);

    expect(new Date(getFirstTime(tomorrow)).toISOString()).toBe(expectedInstant);
  });

  test.each([
    ['starts', '2027-03-13T06:00:00-08:00', '2027-03-14T07:00:00-07:00'],
    ['ends', '2027-11-06T06:00:00-07:00', '2027-11-07T07:00:00-08:00'],
  ])('the first time is 7 AM on the day that daylight saving %s', (_, now, expectedTime) => {
    const [, tomorrow] = buildPickupDays(new Date(now));

    expect(getFirstTime(tomorrow)).toBe(Date.parse(expectedTime));
  });

  test.each([
    ['2027-03-13T23:30:00-08:00', ['Tomorrow', 'Mon, Mar 15', 'Tue, Mar 16']],
    ['2027-11-07T00:30:00-07:00', ['Today', 'Tomorrow', 'Tue, Nov 9']],
  ])('no day is skipped or repeated after %s', (isoTime, expectedLabels) => {
    const now = new Date(isoTime);

    const labels = buildPickupDays(now).map(({ date }) => formatDay(date, now));

    expect(labels.slice(0, 3)).toEqual(expectedLabels);
  });

  test('today offers only future times', () => {
    const [today] = buildPickupDays(new Date('2027-01-08T17:00:00-08:00'));

    expect(formatClockTime(getFirstTime(today))).toBe('5:30 PM');
  });
});

describe('buildPickupReminders', () => {
  test.each(['America/New_York', 'Pacific/Honolulu', 'Pacific/Guam'])(
    'the trigger is the same instant in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      const [reminder] = buildPickupReminders([buildThread({ pickupTime: AGREED_TIME })], NOW);

      expect(reminder.triggerAt.toISOString()).toBe('2027-01-09T16:30:00.000Z');
    },
  );

  test.each([
    ['2027-03-14T03:30:00-07:00', '2027-03-14T01:30:00-08:00'],
    ['2027-11-07T01:30:00-08:00', '2027-11-07T01:30:00-07:00'],
  ])('a pickup at %s, after a clock change, triggers at %s', (pickupAt, expectedTime) => {
    const thread = buildThread({ pickupTime: { ...AGREED_TIME, startsAt: Date.parse(pickupAt) } });

    const [reminder] = buildPickupReminders([thread], NOW);

    expect(reminder.triggerAt).toEqual(new Date(expectedTime));
  });

  test('a reminder holds no pickup spot', () => {
    const spot = { pickupSpot: '12 Alder Street', pickupNote: 'Under the Alder' };

    const [reminder] = buildPickupReminders(
      [buildThread({ pickupTime: AGREED_TIME, ...spot })],
      NOW,
    );

    expect(JSON.stringify(reminder)).not.toContain('Alder');
  });

  test.each([
    ['an unaccepted time', { pickupTime: { ...AGREED_TIME, isAccepted: false } }],
    ['a time within the hour', { pickupTime: { ...AGREED_TIME, startsAt: NOW.getTime() + 1 } }],
    ['the giver after the hand-over', { pickupTime: AGREED_TIME, handedOverAt: 1 }],
  ])('there is no reminder for %s', (_, fields) => {
    expect(buildPickupReminders([buildThread(fields)], NOW)).toEqual([]);
  });

  test('the recipient keeps the reminder after the hand-over', () => {
    const thread = buildThread({ pickupTime: AGREED_TIME, handedOverAt: 1 }, 'recipient');

    expect(buildPickupReminders([thread], NOW)).toHaveLength(1);
  });
});
