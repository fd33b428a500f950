import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { getProfileRef, updatePreferences } from '../services/profile';
import { useCallableMutation } from './useCallable';
import { useLiveDocument, useLiveQueryKey } from './useLiveData';
import { useUserId } from './useSession';

/** `data` is the user's document, null before Profile setup, and undefined for a guest or while loading. */
export function useProfile() {
  return useLiveDocument('profile', getProfileRef, { isPersisted: true });
}

/** A new profile is cached from the response, so that Profile setup does not wait for the listener. */
export function useSaveProfile() {
  const queryClient = useQueryClient();
  const queryKey = useLiveQueryKey('profile');
  return useCallableMutation('saveProfile', {
    invalidatedQueries: ['browseItems', 'getItem', 'listOwnItems'],
    meta: { hasInlineError: true },
    onSuccess({ profile }) {
      queryClient.setQueryData(queryKey, (cachedProfile) => cachedProfile ?? profile);
    },
  });
}

/** `useProfile` shows the written fields at once. Offline, the write waits for a connection. */
export function useUpdatePreferences() {
  const { db } = useAdapters().firebase;
  const userId = useUserId();
  return useMutation({ mutationFn: (fields) => updatePreferences({ db, userId }, fields) });
}
