import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `listener(isOnline)`. NetInfo reports null until it has checked, which is not offline. */
export function subscribeToConnectivity(listener) {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}

/** Calls `listener(isInForeground)` when the app state changes. */
export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
