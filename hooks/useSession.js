import { useIsRestoring } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { hydrateStores } from '../stores/persistedStores';
import { setSessionUserId, useSessionStore } from '../stores/sessionStore';

/** Returns the signed-in user's id, or null for a guest. */
export function useUserId() {
  return useSessionStore((session) => session.userId);
}

/**
 * Returns true once the persisted stores and queries are loaded, and then mirrors Firebase Auth in
 * the session. An earlier sign-out would miss the queries that are still being restored.
 */
export function useSessionRestoration() {
  const { auth } = useAdapters().firebase;
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  const isRestored = !useIsRestoring() && areStoresHydrated;

  useEffect(() => {
    hydrateStores().then(() => setAreStoresHydrated(true));
  }, []);

  useEffect(() => {
    if (!isRestored) return undefined;
    return onAuthStateChanged(auth, (user) => setSessionUserId(user?.uid ?? null));
  }, [auth, isRestored]);

  return isRestored;
}
