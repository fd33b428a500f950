import { HOUR_MS } from '@porchling/functions/domain/durations';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePushService } from '../../../api/devicePushService';
import { createDeviceReminderScheduler } from '../../../api/deviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PUSH_DATA = { type: 'requestChosen', itemId: 'item-1', threadId: 'thread-1' };

function createNotification(data = PUSH_DATA) {
  return { request: { content: { data } } };
}

/** Implements the library's listeners and its stored last response. */
function mockNotificationEvents() {
  const deliveryListeners = new Set();
  const tapListeners = new Set();
  let lastResponse = null;
  const createSubscriber = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  Notifications.addNotificationReceivedListener.mockImplementation(
    createSubscriber(deliveryListeners),
  );
  Notifications.addNotificationResponseReceivedListener.mockImplementation(
    createSubscriber(tapListeners),
  );
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  return {
    emitDelivery: () => deliveryListeners.forEach((listener) => listener(createNotification())),
    emitTap() {
      const response = { notification: createNotification() };
      lastResponse = response;
      tapListeners.forEach((listener) => listener(response));
    },
  };
}

/** Implements the library's schedule, and returns its requests by identifier. */
function mockSchedule() {
  const requests = new Map();
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    requests.clear(),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    requests.set(request.identifier, request);
  });
  return requests;
}

function createReminder(id, triggerAt = new Date(Date.now() + HOUR_MS)) {
  return { id, title: 'Pickup in an hour', body: 'Rain boots', triggerAt, data: PUSH_DATA };
}

beforeEach(() => jest.resetAllMocks());

describe('push registration', () => {
  test('platform is the operating system', () => {
    expect(createDevicePushService().platform).toBe(Platform.OS);
  });

  test.each([
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', canAskAgain: false, expected: 'denied' },
  ])(
    'permission $status with canAskAgain $canAskAgain is $expected',
    async ({ expected, ...permission }) => {
      Notifications.getPermissionsAsync.mockResolvedValue(permission);

      expect(await createDevicePushService().getPermissionStatus()).toBe(expected);
    },
  );

  test('register returns the device token when permission is granted', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });

    expect(await createDevicePushService().register()).toBe('token-1');
  });

  test('register returns null when permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await createDevicePushService().register()).toBeNull();
  });

  test('register creates the default channel before it prompts', async () => {
    let channelIdsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { status: 'denied' };
    });

    await createDevicePushService().register();

    expect(channelIdsAtPrompt).toEqual(['default']);
  });

  test('unregister dismisses delivered notifications even if invalidating the token fails', async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

    await expect(createDevicePushService().unregister()).rejects.toThrow('offline');

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('push messages', () => {
  test.each([
    { emitterName: 'emitDelivery', wasTapped: false },
    { emitterName: 'emitTap', wasTapped: true },
  ])('onMessage reports the data with wasTapped $wasTapped', ({ emitterName, wasTapped }) => {
    const events = mockNotificationEvents();
    const handler = jest.fn();
    createDevicePushService().onMessage(handler);

    events[emitterName]();

    expect(handler.mock.calls).toEqual([[{ data: PUSH_DATA, wasTapped }]]);
  });

  test('onMessage reports the tap that launched the app', () => {
    mockNotificationEvents().emitTap();
    const handler = jest.fn();

    createDevicePushService().onMessage(handler);

    expect(handler.mock.calls).toEqual([[{ data: PUSH_DATA, wasTapped: true }]]);
  });

  test('a handled tap is not reported to a later subscriber', () => {
    mockNotificationEvents().emitTap();
    const pushService = createDevicePushService();
    pushService.onMessage(jest.fn());
    const laterHandler = jest.fn();

    pushService.onMessage(laterHandler);

    expect(laterHandler).not.toHaveBeenCalled();
  });

  test('unsubscribing stops deliveries and taps', () => {
    const events = mockNotificationEvents();
    const handler = jest.fn();
    const unsubscribe = createDevicePushService().onMessage(handler);

    unsubscribe();
    events.emitDelivery();
    events.emitTap();

    expect(handler).not.toHaveBeenCalled();
  });

  test.each([
    [{ type: 'requestReceived' }, true],
    [{ type: 'message' }, false],
    [null, true],
  ])('a foreground notification with data %j has shouldShowBanner %s', async (data, expected) => {
    createDevicePushService();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification(createNotification(data));

    expect(behavior.shouldShowBanner).toBe(expected);
  });
});

describe('replaceReminders', () => {
  test('schedules a reminder at its absolute instant', async () => {
    const requests = mockSchedule();
    const reminder = createReminder('thread-1');

    await createDeviceReminderScheduler().replaceReminders([reminder]);

    expect(requests.get('thread-1')).toMatchObject({
      content: { title: 'Pickup in an hour', body: 'Rain boots', data: PUSH_DATA },
      trigger: { type: 'date', date: reminder.triggerAt, channelId: 'default' },
    });
  });

  test('cancels a reminder that is no longer listed', async () => {
    const requests = mockSchedule();
    const scheduler = createDeviceReminderScheduler();
    await scheduler.replaceReminders([createReminder('cancelled'), createReminder('kept')]);

    await scheduler.replaceReminders([createReminder('kept')]);

    expect([...requests.keys()]).toEqual(['kept']);
  });

  test.each([-HOUR_MS, 500])('skips a reminder that is due in %d ms', async (delayMs) => {
    const requests = mockSchedule();
    const reminders = [
      createReminder('due', new Date(Date.now() + delayMs)),
      createReminder('future'),
    ];

    await createDeviceReminderScheduler().replaceReminders(reminders);

    expect([...requests.keys()]).toEqual(['future']);
  });

  test('the last of two overlapping calls determines the schedule', async () => {
    const requests = mockSchedule();
    const scheduler = createDeviceReminderScheduler();

    await Promise.all([
      scheduler.replaceReminders([createReminder('cancelled')]),
      scheduler.replaceReminders([]),
    ]);

    expect(requests.size).toBe(0);
  });

  test('a failed call does not block the next one', async () => {
    const requests = mockSchedule();
    const scheduler = createDeviceReminderScheduler();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('native failure'));
    await expect(scheduler.replaceReminders([createReminder('first')])).rejects.toThrow(
      'native failure',
    );

    await scheduler.replaceReminders([createReminder('second')]);

    expect([...requests.keys()]).toEqual(['second']);
  });
});
