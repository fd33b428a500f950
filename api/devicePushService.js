import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ensureNotificationChannel } from './notificationChannel';

function getNotificationData(notification) {
  return notification.request.content.data ?? {};
}

/** A chat message gets no banner in the foreground, where the thread and its badge update live. */
async function getForegroundBehavior(notification) {
  const isVisible = getNotificationData(notification).type !== 'message';
  return {
    shouldShowBanner: isVisible,
    shouldShowList: isVisible,
    shouldPlaySound: false,
    shouldSetBadge: false,
  };
}

async function getPermissionStatus() {
  const { status, canAskAgain } = await getPermissionsAsync();
  // Android 13 and later report "denied" before the first prompt.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

/** Returns the APNs or FCM token, or null without permission. Prompts only if the system allows. */
async function registerDevice() {
  // Android shows the permission prompt only after a channel exists.
  await ensureNotificationChannel();
  const { status } = await requestPermissionsAsync();
  if (status !== 'granted') return null;
  const { data: token } = await getDevicePushTokenAsync();
  return token;
}

/** Invalidates the token and removes the account's delivered notifications. */
async function unregisterDevice() {
  await Promise.all([dismissAllNotificationsAsync(), unregisterForNotificationsAsync()]);
}

/** Calls `handler({ data, wasTapped })` for each foreground delivery and each tap. */
function subscribeToPushes(handler) {
  function reportDelivery(notification) {
    handler({ data: getNotificationData(notification), wasTapped: false });
  }

  function reportTap({ notification }) {
    // The library stores the last tap, which the next subscriber would otherwise receive again.
    clearLastNotificationResponse();
    handler({ data: getNotificationData(notification), wasTapped: true });
  }

  const subscriptions = [
    addNotificationReceivedListener(reportDelivery),
    addNotificationResponseReceivedListener(reportTap),
  ];
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Returns the PushService for the device's own APNs or FCM token. */
export function createDevicePushService() {
  setNotificationHandler({ handleNotification: getForegroundBehavior });
  return {
    platform: Platform.OS,
    getPermissionStatus,
    register: registerDevice,
    unregister: unregisterDevice,
    onMessage: subscribeToPushes,
  };
}
