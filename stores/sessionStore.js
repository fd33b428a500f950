import { createPersistedStore } from './persistedStores';

/**
 * `userId` is persisted so that a launch can show the account's cached data at once: Firebase Auth
 * reports its restored user only after a network request.
 * `signInTarget` is the `{ routeName, params, prompt }` to open once the user has a profile.
 */
export const useSessionStore = createPersistedStore('session', {
  userId: null,
  signInTarget: null,
  hasSeenWelcome: false,
});

export function setSessionUserId(userId) {
  useSessionStore.setState({ userId });
}

export function setSignInTarget(signInTarget) {
  useSessionStore.setState({ signInTarget });
}

export function markWelcomeSeen() {
  useSessionStore.setState({ hasSeenWelcome: true });
}

/** Calls `listener(previousUserId)` when an account's session ends. Returns the unsubscribe function. */
export function subscribeToSignOut(listener) {
  return useSessionStore.subscribe(({ userId }, { userId: previousUserId }) => {
    if (previousUserId && userId !== previousUserId) listener(previousUserId);
  });
}

/** Creates a persisted store that returns to `initialState` at sign-out. */
export function createAccountStore(name, initialState) {
  const store = createPersistedStore(name, initialState);
  subscribeToSignOut(() => store.setState(initialState, true));
  return store;
}
