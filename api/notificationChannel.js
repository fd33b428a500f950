import { ANDROID_CHANNEL_ID } from '@porchling/functions/domain/notificationTypes';
import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';

/** Creates the Android channel of pushes and reminders. The library ignores the call on iOS. */
export async function ensureNotificationChannel() {
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Requests, chats and pickups',
    importance: AndroidImportance.HIGH,
  });
}
