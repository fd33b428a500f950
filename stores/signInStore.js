import { createAccountStore, setSignInTarget } from './sessionStore';

const INITIAL_STATE = { sentCode: null, providerFirstName: null };

/**
 * The progress of an unfinished sign-in, persisted because the system may end the app while the
 * mail app is open. `sentCode` is the `{ email, sentAt }` of the latest sign-in email.
 */
export const useSignInStore = createAccountStore('signIn', INITIAL_STATE);

export function recordSentCode(email) {
  useSignInStore.setState({ sentCode: { email, sentAt: Date.now() } });
}

export function setProviderFirstName(providerFirstName) {
  useSignInStore.setState({ providerFirstName });
}

export function clearSignInProgress() {
  useSignInStore.setState(INITIAL_STATE);
  setSignInTarget(null);
}
