import { FUNCTIONS_REGION } from '@porchling/functions/domain/region';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- getReactNativePersistence is exported only under the "react-native" condition.
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Initializes a Firebase app whose session persists in AsyncStorage. `appName` is optional. */
export function createFirebaseServices(firebaseOptions, appName) {
  const app = initializeApp(firebaseOptions, appName);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
