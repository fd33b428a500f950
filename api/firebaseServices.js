import { FUNCTIONS_REGION } from '@porchling/functions/domain/region';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Initializes a Firebase app. By default, its session persists in AsyncStorage. */
export function createFirebaseServices(
  firebaseOptions,
  { appName, persistence = getReactNativePersistence(AsyncStorage) } = {},
) {
  const app = initializeApp(firebaseOptions, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
