import { SECOND_MS } from '@porchling/functions/domain/durations';
import { ANDROID_CHANNEL_ID } from '@porchling/functions/domain/notificationTypes';
import {
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import pLimit from 'p-limit';

import { ensureNotificationChannel } from './notificationChannel';

// iOS truncates a trigger to whole seconds and throws unless the result is in the future.
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

function scheduleReminder({ id, title, body, triggerAt, data }) {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    // A DATE trigger is an absolute instant, so time zones and daylight saving do not move it.
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

async function applyReminders(reminders) {
  await cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  await ensureNotificationChannel();
  const futureReminders = reminders.filter(
    ({ triggerAt }) => triggerAt.getTime() - Date.now() >= MIN_TRIGGER_DELAY_MS,
  );
  await Promise.all(futureReminders.map(scheduleReminder));
}

/** Returns the reminder scheduler, which uses local notifications. */
export function createDeviceReminderScheduler() {
  const enqueueReplacement = pLimit(1);

  return {
    /** Schedules exactly the future entries of `reminders`. Overlapping calls run in order. */
    replaceReminders: (reminders) => enqueueReplacement(applyReminders, reminders),
  };
}
