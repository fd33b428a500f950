// Keeps Node's fetch: Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
