import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithCredential } from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  setLogLevel,
} from 'firebase/firestore';

import App from '../../App';
import { createDeviceFakes } from '../../dev/adapters/createDeviceFakes';
import { connectToEmulators } from '../../dev/adapters/emulatorFirebase';
import { createMemoryMediaStore } from '../../dev/adapters/memoryMediaStore';
import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings.mjs';
import { createHttpClient } from '../../dev/emulators/httpBackend.mjs';
import { useSessionStore } from '../../stores/sessionStore';
import { getTestPoint } from './appScenarios';
import { resetMemoryStores } from './storeRegistry';

let runningApp = null;

// A call can queue behind another worker's calls in the Functions emulator.
configure({ asyncUtilTimeout: 25_000 });

// The Firestore SDK logs each denied write, and a connection that a busy machine delays by 10 s.
setLogLevel('silent');

// Emulator responses and listener events arrive at any time, so they cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

function createAdapters({ member, account = member, location, push, adapters }) {
  const { firebase, settings } = connectToEmulators(LOOPBACK_HOST);

  // The server accepts only photos that it stores, so each fake upload stores a sample there.
  async function storeSamplePhoto() {
    return createHttpClient({
      idToken: await firebase.auth.currentUser.getIdToken(),
    }).uploadPhoto();
  }

  return {
    firebase,
    settings,
    mediaStore: createMemoryMediaStore(storeSamplePhoto),
    crashReporter: { captureException: jest.fn() },
    ...createDeviceFakes({
      selectAccount: () => account,
      location: { point: getTestPoint(), ...location },
      push,
    }),
    ...adapters,
  };
}

async function mountApp(options, adapters) {
  runningApp = { options, adapters };
  if (options.isOnline === false) await setOnline(false);
  render(<App adapters={adapters} />);
  return adapters;
}

/**
 * The emulator keeps running the listeners of a closed channel at every commit. A refused read on
 * the same channel settles only after the unmounted app's unsubscriptions have arrived.
 */
function flushUnsubscriptions(db) {
  return Promise.allSettled([getDocFromServer(doc(db, 'unreadable/document'))]);
}

async function stopApp() {
  if (!runningApp) return;
  const { firebase } = runningApp.adapters;
  runningApp = null;
  await firebase.auth.authStateReady();
  await flushUnsubscriptions(firebase.db);
  await deleteApp(firebase.auth.app);
  resetMemoryStores();
  NetInfo.emitState({ isConnected: true, isInternetReachable: null });
}

/**
 * Renders the whole app against the emulators and returns its adapters. Options:
 * - `member`: the signed-in user. Without it, the user is a guest.
 * - `account`: the `{ email }` that the Apple and Google fakes sign in as. Without it, they cancel.
 * - `location`, `push`: options of the location and push fakes.
 * - `adapters`: replacements for single adapters.
 * - `hasSeenWelcome`, `isOnline`: both true by default.
 */
export async function renderApp(options = {}) {
  const { member, hasSeenWelcome = true } = options;
  const adapters = createAdapters(options);
  if (member) {
    const { credential } = await adapters.googleCredentialProvider.getCredential();
    await signInWithCredential(adapters.firebase.auth, credential);
  }
  useSessionStore.setState({ userId: member?.id ?? null, signInTarget: null, hasSeenWelcome });
  return mountApp(options, adapters);
}

/** Ends the app and starts it again with only what it saved in AsyncStorage. */
export async function restartApp(optionOverrides) {
  const options = { ...runningApp.options, ...optionOverrides };
  screen.unmount();
  await stopApp();
  return mountApp(options, createAdapters(options));
}

/** Switches airplane mode: NetInfo reports it, and Firestore loses or regains its connection. */
export async function setOnline(isOnline) {
  const { db } = runningApp.adapters.firebase;
  await (isOnline ? enableNetwork(db) : disableNetwork(db));
  act(() => NetInfo.emitState({ isConnected: isOnline, isInternetReachable: isOnline }));
}

afterEach(async () => {
  await stopApp();
  await AsyncStorage.clear();
});
