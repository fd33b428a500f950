import { useMutation } from '@tanstack/react-query';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { useCallback, useRef, useSyncExternalStore } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { isLinkedToApple } from '../services/authentication';
import { useCallFunction } from './useCallable';
import { useDisablePush } from './usePushNotifications';

/** Returns the signed-in user's email, or null for a guest and until Auth has restored its user. */
export function useAccountEmail() {
  const { auth } = useAdapters().firebase;
  const subscribeToAuthState = useCallback(
    (listener) => onAuthStateChanged(auth, listener),
    [auth],
  );
  return useSyncExternalStore(subscribeToAuthState, () => auth.currentUser?.email ?? null);
}

/** Cached queries and drafts are removed by the listeners of `subscribeToSignOut`. */
function useEndSession() {
  const { auth } = useAdapters().firebase;
  const disablePush = useDisablePush();

  return async function endSession() {
    // Removing the device token requires the session.
    await disablePush();
    await signOut(auth);
  };
}

export function useSignOut() {
  return useMutation({ mutationFn: useEndSession() });
}

/** Returns a mutation that resolves to false, having deleted nothing, if Apple's sheet is cancelled. */
export function useDeleteAccount(options) {
  const { firebase, appleCredentialProvider } = useAdapters();
  const sendCall = useCallFunction();
  const endSession = useEndSession();
  // A retry must not revoke again: if only the response was lost, the Auth user no longer exists.
  const isRevokedRef = useRef(false);

  async function deleteAccount() {
    const canRevoke = appleCredentialProvider && !isRevokedRef.current;
    if (canRevoke && (await isLinkedToApple(firebase.auth))) {
      isRevokedRef.current = await appleCredentialProvider.revokeAccess();
      if (!isRevokedRef.current) return false;
    }
    await sendCall('deleteAccount', {});
    await endSession();
    return true;
  }

  return useMutation({ mutationFn: deleteAccount, meta: { hasInlineError: true }, ...options });
}
