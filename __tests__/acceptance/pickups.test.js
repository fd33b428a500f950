import { DAY_MS, HOUR_MS, MINUTE_MS } from '@porchling/functions/domain/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import * as currentTime from '../../hooks/useCurrentTime';
import { formatDay } from '../../utils/dateFormatting';
import { createHandOver, createReservation } from '../support/appScenarios';
import { renderChat } from '../support/chatActions';
import { renderApp, setOnline } from '../support/renderApp';
import { signOutFromProfile } from '../support/signInActions';
import { expectText, openTab, pressControl, typeText } from '../support/userActions';

const ADDRESS = '12 Elm St #4 & Oak';

let currentTimeSpy;

afterEach(() => currentTimeSpy?.mockRestore());

function mockCurrentTime(now) {
  currentTimeSpy = jest.spyOn(currentTime, 'useCurrentTime').mockReturnValue(now);
}

async function createSharedSpot(options) {
  const scenario = await createReservation(options);
  const { giver, threadId } = scenario;
  await giver.callFunction('sharePickupSpot', { threadId, address: ADDRESS });
  return scenario;
}

async function createAgreedPickup(options) {
  const scenario = await createReservation(options);
  const payload = { threadId: scenario.threadId, startsAt: Date.now() + DAY_MS };
  await scenario.giver.callFunction('proposePickupTime', payload);
  await scenario.recipient.callFunction('acceptPickupTime', payload);
  return { ...scenario, ...payload };
}

async function markHandedOver() {
  await pressControl('Mark handed over');
  await pressControl('Yes, it’s handed over');
  await screen.findByText('Handed over!');
}

function expectReminderCount({ reminderScheduler }, expectedCount) {
  return waitFor(() => expect(reminderScheduler.scheduledReminders).toHaveLength(expectedCount));
}

describe('acceptance check 5: pickup spot privacy', () => {
  test('the giver shares a pickup spot in the chat', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);

    await pressControl('Share pickup spot');
    await typeText('Address', ` ${ADDRESS} `);
    await typeText('How to find it', 'In the blue bin');
    await pressControl('Share with Jordan');

    const name = `Open in Maps, ${ADDRESS}, In the blue bin`;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('the recipient sees the spot and opens it, encoded, in the maps app', async () => {
    const { giver, recipient } = await createSharedSpot();
    await renderChat(recipient, giver);

    await pressControl(`Open in Maps, ${ADDRESS}`);

    const baseUrl = { ios: 'https://maps.apple.com/', android: 'geo:0,0' }[Platform.OS];
    expect(Linking.openURL).toHaveBeenCalledWith(`${baseUrl}?q=12%20Elm%20St%20%234%20%26%20Oak`);
  });

  test('the recipient sees the spot in a chat that is first opened offline', async () => {
    const { recipient } = await createSharedSpot();
    await renderApp({ member: recipient });
    await openTab('Chats');
    await expectText('Pickup spot shared');
    await setOnline(false);

    await pressControl(/^Maya,/);

    await expectText(ADDRESS);
  });

  test('a third user sees only the neighborhood and distance', async () => {
    const { requests } = await createSharedSpot({ requestCount: 2 });
    await renderApp({ member: requests[1].requester });

    await openTab('My loop');
    await pressControl(/^Requests/, 'radio');
    await pressControl(/^Big cuddly bear/);

    await expectText(/Sellwood · <1 mi/);
    expect(screen.queryByText(/Elm St/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('acceptance check 6: hand-over', () => {
  test('the item becomes given and leaves Browse', async () => {
    const { giver, recipient, item } = await createReservation();
    await renderChat(giver, recipient);

    await markHandedOver();
    await pressControl('Done');
    await pressControl('Back');
    await openTab('Browse');

    await expectText(/Nothing nearby yet/);
    const response = await giver.callFunction('getItem', { itemId: item.id });
    expect(response.item.status).toBe('given');
  });

  test('the landfill total rises by the category weight', async () => {
    const listing = { title: 'Red balance bike', category: 'bike' };
    const { giver, recipient } = await createReservation({ listing });
    await renderChat(giver, recipient);

    await markHandedOver();
    await expectText('+6 kg kept out of landfill');
    await pressControl('See your total');

    expect(await screen.findByLabelText('6 kg kept out of landfill, 1 item')).toBeOnTheScreen();
  });
});

describe('pickup arrangements', () => {
  test('the giver removes the pickup spot', async () => {
    const { giver, recipient } = await createSharedSpot();
    await renderChat(giver, recipient);

    await pressControl('Change pickup spot');
    await pressControl('Remove pickup spot');
    await pressControl('Yes, remove it');

    await expectText('Share pickup spot');
    expect(screen.queryByText(ADDRESS)).not.toBeOnTheScreen();
  });

  test('a time is proposed with the day and time chips', async () => {
    mockCurrentTime(new Date());
    const { giver, recipient } = await createReservation();
    await renderChat(recipient, giver);

    await pressControl('Suggest a time');
    await pressControl('Tomorrow', 'radio');
    await pressControl('5:30 PM', 'radio');
    await pressControl('Suggest Tomorrow, 5:30 PM');

    await expectText('Waiting for a reply');
    await expectText('Tomorrow, 5:30 PM');
  });

  test('confirming receipt leads to "Pass it on"', async () => {
    const { giver, recipient } = await createHandOver();
    await renderChat(recipient, giver);

    await pressControl('Confirm received');
    await pressControl('Yes, I have it');
    await pressControl('See it in My loop');

    expect(await screen.findByRole('button', { name: /^Pass it on/ })).toBeOnTheScreen();
  });

  test('a receipt before the hand-over prompts the giver', async () => {
    const { giver, recipient, threadId } = await createReservation();
    await renderChat(giver, recipient);

    await recipient.callFunction('confirmItemReceived', { threadId });

    await expectText('Mark it handed over to count it as kept out of landfill.');
  });
});

describe('after the agreed time', () => {
  beforeEach(() => mockCurrentTime(new Date(Date.now() + DAY_MS + 10 * MINUTE_MS)));

  test('the giver’s row in Chats asks about the pickup and keeps the last message', async () => {
    const { giver, recipient, threadId } = await createAgreedPickup();
    await recipient.sendMessage(threadId, 'Running late');
    await renderApp({ member: giver });

    await openTab('Chats');

    const row = await screen.findByRole('button', { name: /^Jordan,.*How did the pickup go\?$/ });
    expect(row).toHaveTextContent(/How did the pickup go\?/);
    await expectText('Running late');
  });

  test('the recipient’s row in Chats does not ask about the pickup', async () => {
    const { recipient } = await createAgreedPickup();
    await renderApp({ member: recipient });

    await openTab('Chats');

    await expectText(/^Agreed:/);
    expect(screen.queryByText('How did the pickup go?')).not.toBeOnTheScreen();
  });

  test('"Pick a new time" sends a proposal that replaces the prompt', async () => {
    const { giver, recipient } = await createAgreedPickup();
    await renderChat(giver, recipient);

    await pressControl('Pick a new time');
    await pressControl(formatDay(Date.now() + 3 * DAY_MS), 'radio');
    await pressControl('5:30 PM', 'radio');
    await pressControl(/^Suggest .*5:30 PM$/);

    await expectText('Waiting for a reply');
    expect(
      screen.queryByText('How did the pickup go?', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('the giver can choose another family from the earlier requests', async () => {
    const { giver, recipient } = await createAgreedPickup({ requestCount: 2 });
    await renderChat(giver, recipient);

    await expectText('How did the pickup go?');
    await pressControl('Choose another family');
    await pressControl('Yes, cancel pickup');

    expect(await screen.findByRole('button', { name: 'Choose Ana' })).toBeOnTheScreen();
  });
});

describe('pickup reminders', () => {
  async function renderWithReminder(member) {
    const adapters = await renderApp({ member, push: { permissionStatus: 'granted' } });
    await expectReminderCount(adapters, 1);
    return adapters;
  }

  test('accepting a time schedules a reminder an hour before it', async () => {
    const { giver, recipient, threadId } = await createReservation();
    const startsAt = Date.now() + DAY_MS;
    await giver.callFunction('proposePickupTime', { threadId, startsAt });
    const adapters = await renderChat(recipient, giver);

    await pressControl('Accept this time');

    await expectReminderCount(adapters, 1);
    expect(adapters.reminderScheduler.scheduledReminders[0]).toMatchObject({
      triggerAt: new Date(startsAt - HOUR_MS),
      data: { threadId },
    });
  });

  test('a cancellation by the other family removes the reminder', async () => {
    const { giver, recipient, threadId } = await createAgreedPickup();
    const adapters = await renderWithReminder(giver);

    await recipient.callFunction('cancelReservation', { threadId });

    await expectReminderCount(adapters, 0);
  });

  test('a new proposal removes the reminder', async () => {
    const { giver, recipient, threadId, startsAt } = await createAgreedPickup();
    const adapters = await renderWithReminder(giver);

    await recipient.callFunction('proposePickupTime', { threadId, startsAt: startsAt + HOUR_MS });

    await expectReminderCount(adapters, 0);
  });

  test('signing out removes the reminder', async () => {
    const { giver } = await createAgreedPickup();
    const adapters = await renderWithReminder(giver);

    await signOutFromProfile();

    await expectReminderCount(adapters, 0);
  });
});
