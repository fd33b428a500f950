import { SECOND_MS } from '@porchling/functions/domain/durations';
import { SIGN_IN_RESEND_SECONDS } from '@porchling/functions/domain/signInSchema';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { signInWithEmailCode, signInWithProviderCredential } from '../services/authentication';
import { recordSentCode, setProviderFirstName, useSignInStore } from '../stores/signInStore';
import { showToast } from '../utils/toasts';
import { useCallableMutation } from './useCallable';

/** Returns a mutation whose variable is a credential provider. Cancelling its sheet is a success. */
export function useProviderSignIn() {
  const { auth } = useAdapters().firebase;

  async function signIn(credentialProvider) {
    const authorization = await credentialProvider.getCredential();
    if (!authorization) return;
    // Apple sends the name only once, so a retry must not overwrite it.
    if (authorization.firstName) setProviderFirstName(authorization.firstName);
    await signInWithProviderCredential(auth, authorization.credential);
  }

  return useMutation({ mutationFn: signIn, meta: { hasInlineError: true } });
}

export function useSendSignInCode() {
  return useCallableMutation('sendSignInCode', {
    onSuccess: (result, { email }) => recordSentCode(email),
    meta: { hasInlineError: true },
  });
}

/** Returns a mutation whose variables are `{ email, code }`. */
export function useCodeSignIn() {
  const { firebase } = useAdapters();
  return useMutation({
    mutationFn: (payload) => signInWithEmailCode(firebase, payload),
    // A link can carry any address, so the user is told which account it opened.
    onSuccess: (result, { email }) => showToast(`Signed in as ${email}`),
    meta: { hasInlineError: true },
  });
}

/** Returns the number of seconds until another code can be sent to `email`, counting down to 0. */
export function useResendDelay(email) {
  const sentAt = useSignInStore(({ sentCode }) =>
    sentCode?.email === email ? sentCode.sentAt : 0,
  );
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = Math.floor(Math.max(0, now - sentAt) / SECOND_MS);
  const remainingSeconds = Math.max(0, SIGN_IN_RESEND_SECONDS - elapsedSeconds);
  const isCounting = remainingSeconds > 0;

  useEffect(() => {
    if (!isCounting) return undefined;
    const intervalId = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isCounting]);

  return remainingSeconds;
}
