import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { getProfileRef, updatePreferences } from '../services/profile';
import { useCallableMutation } from './useCallable';
import { useLiveDocument } from './useLiveData';
import { useUserId } from './useSession';

/** `data` is the user's document, null before Profile setup, and undefined for a guest or while loading. */
export function useProfile() {
  return useLiveDocument('profile', getProfileRef, { isPersisted: true });
}

export function useSaveProfile() {
  return useCallableMutation('saveProfile', {
    invalidatedQueries: ['browseItems', 'getItem', 'listOwnItems'],
    meta: { hasInlineError: true },
  });
}

/** `useProfile` shows the written fields at once. Offline, the write waits for a connection. */
export function useUpdatePreferences() {
  const { db } = useAdapters().firebase;
  const userId = useUserId();
  return useMutation({ mutationFn: (fields) => updatePreferences({ db, userId }, fields) });
}
