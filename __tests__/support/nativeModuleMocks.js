import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Like NetInfo, this starts with null reachability and reports the state to each new listener.
jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let currentState = { isConnected: true, isInternetReachable: null };
  return {
    addEventListener(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => listeners.delete(listener);
    },
    emitState(state) {
      currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Views have no native tag under Jest, and the sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// FlashList renders only the rows that fit its measured size, and Jest has no layout engine.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 100 }),
  };
});
