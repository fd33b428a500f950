import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { OFFLINE_MESSAGE, SUSPENDED_MESSAGE } from '../constants/errorMessages';
import { useProfile } from './useProfile';

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsSuspended() {
  return useProfile().data?.status === 'suspended';
}

/** Returns the user-facing reason why an action that needs the server is disabled, or null. */
export function useOfflineReason() {
  return useIsOnline() ? null : OFFLINE_MESSAGE;
}

/** Like `useOfflineReason`, for giving, requesting and chatting, which a suspension also disables. */
export function useDisabledReason() {
  const offlineReason = useOfflineReason();
  return useIsSuspended() ? SUSPENDED_MESSAGE : offlineReason;
}
