import { SECOND_MS } from '@porchling/functions/domain/durations';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useCallback, useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { reportUnexpectedError } from '../utils/errors';
import { useCallFunction } from './useCallable';
import { useProfile } from './useProfile';
import { useUserId } from './useSession';
import { useOpenUpdate } from './useUpdates';

const PERMISSION_QUERY_KEY = ['pushPermission'];
const UNREGISTER_TIMEOUT_MS = 2 * SECOND_MS;

function getTokenQueryKey(userId) {
  return ['deviceToken', userId];
}

/** Returns "granted", "denied", "undetermined", or undefined while loading. */
export function usePushPermission() {
  const { pushService } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushService.getPermissionStatus(),
    networkMode: 'always',
    // The user may have changed the permission in the system settings.
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Saves the token once per launch and account. A failure is retried on reconnect or foreground. */
function useTokenRegistration() {
  const { pushService } = useAdapters();
  const sendCall = useCallFunction();
  const hasProfile = Boolean(useProfile().data);
  const isPermitted = usePushPermission() === 'granted';

  async function registerToken() {
    const token = await pushService.register();
    if (token) await sendCall('registerDeviceToken', { token, platform: pushService.platform });
    return token;
  }

  useQuery({
    queryKey: getTokenQueryKey(useUserId()),
    queryFn: registerToken,
    enabled: hasProfile && isPermitted,
    staleTime: Infinity,
  });
}

/** Keeps a permitted device registered, and opens the screen of each tapped notification. */
export function usePushNotifications() {
  const { pushService } = useAdapters();
  const openUpdate = useOpenUpdate();
  const userId = useUserId();
  useTokenRegistration();

  useEffect(
    () =>
      pushService.onMessage(({ data, wasTapped }) => {
        if (wasTapped && userId) openUpdate(data);
      }),
    [openUpdate, pushService, userId],
  );
}

/** Returns a stable `enablePush()`, which asks for permission if the system allows. It never rejects. */
export function useEnablePush() {
  const { pushService, crashReporter } = useAdapters();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    await pushService.register().catch(crashReporter.captureException);
    // `useTokenRegistration` saves the token once it sees the granted permission.
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  }, [crashReporter, pushService, queryClient]);
}

/**
 * Returns `disablePush()`, which removes the token from the server and the device. It resolves
 * within `UNREGISTER_TIMEOUT_MS` and never rejects, because either removal alone stops the pushes.
 */
export function useDisablePush() {
  const { pushService, crashReporter } = useAdapters();
  const sendCall = useCallFunction();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const reportFailure = (error) => reportUnexpectedError(crashReporter, error);

  return async function disablePush() {
    const token = queryClient.getQueryData(getTokenQueryKey(userId));
    const removals = Promise.all([
      token && sendCall('unregisterDeviceToken', { token }).catch(reportFailure),
      pushService.unregister().catch(reportFailure),
    ]);
    await pTimeout(removals, { milliseconds: UNREGISTER_TIMEOUT_MS, fallback: () => null });
  };
}
