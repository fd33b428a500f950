import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { ERROR_MESSAGES, OFFLINE_MESSAGE } from '../constants/errorMessages';
import { useProfile } from './useProfile';

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsSuspended() {
  return useProfile().data?.status === 'suspended';
}

/** Returns the user-facing reason why giving, requesting and chatting are disabled, or null. */
export function useDisabledReason() {
  const isOnline = useIsOnline();
  if (useIsSuspended()) return ERROR_MESSAGES['account-suspended'];
  return isOnline ? null : OFFLINE_MESSAGE;
}
