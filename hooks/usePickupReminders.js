import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { buildPickupReminders } from '../utils/pickupSchedule';
import { useProfile } from './useProfile';
import { usePushPermission } from './usePushNotifications';
import { useUserId } from './useSession';
import { useUpcomingPickups } from './useThreads';

/** Keeps the device's local reminders equal to the user's agreed pickups. A guest has none. */
export function usePickupReminders() {
  const { reminderScheduler, crashReporter } = useAdapters();
  const userId = useUserId();
  const { data: profile } = useProfile();
  const { data: threads } = useUpcomingPickups();
  const permissionStatus = usePushPermission();
  const isLoading = Boolean(userId) && [profile, threads, permissionStatus].includes(undefined);
  const isEnabled =
    permissionStatus === 'granted' && Boolean(profile?.notificationSettings.pickups);

  useEffect(() => {
    // An offline launch keeps the reminders that are already scheduled.
    if (isLoading) return;
    const reminders = isEnabled ? buildPickupReminders(threads, new Date()) : [];
    reminderScheduler.replaceReminders(reminders).catch(crashReporter.captureException);
  }, [crashReporter, isEnabled, isLoading, reminderScheduler, threads]);
}
