import './preview/obscenityInterop';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createHttpMediaStore } from '../api/httpMediaStore';
import App from '../App';
import { createDeviceFakes } from './adapters/createDeviceFakes';
import { connectToEmulators } from './adapters/emulatorFirebase';
import { prepareBrowserPreview } from './preview/browserSupport';
import { DEVICE_POINT } from './seed/families.mjs';
import { selectTestAccount, TestAccountPicker } from './TestAccountPicker';

/** The emulators run on the computer that serves the bundle. */
function getPhoneEnvironment() {
  return { host: new URL(`http://${Constants.expoConfig.hostUri}`).hostname };
}

const { host, persistence, overrides } =
  Platform.OS === 'web' ? prepareBrowserPreview() : getPhoneEnvironment();
const { firebase, settings } = connectToEmulators(host, { persistence });

const adapters = {
  firebase,
  settings,
  mediaStore: createHttpMediaStore({ auth: firebase.auth, publicBaseUrl: settings.publicBaseUrl }),
  crashReporter: { captureException: (error) => console.error(error) },
  ...createDeviceFakes({
    selectAccount: () => overrides?.account ?? selectTestAccount(),
    location: { point: DEVICE_POINT, ...overrides?.location },
    push: overrides?.push,
  }),
};

function DevelopmentApp() {
  return (
    <SafeAreaProvider>
      <App adapters={adapters} />
      <TestAccountPicker />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevelopmentApp);
