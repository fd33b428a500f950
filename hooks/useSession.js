import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { hydrateStores } from '../stores/persistedStores';
import { setSessionUserId, useSessionStore } from '../stores/sessionStore';

/** Returns the signed-in user's id, or null for a guest. */
export function useUserId() {
  return useSessionStore((session) => session.userId);
}

/** Loads the persisted stores, then mirrors Firebase Auth in the session. Returns true once loaded. */
export function useSessionRestoration() {
  const { auth } = useAdapters().firebase;
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    hydrateStores().then(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (!isRestored) return undefined;
    return onAuthStateChanged(auth, (user) => setSessionUserId(user?.uid ?? null));
  }, [auth, isRestored]);

  return isRestored;
}
