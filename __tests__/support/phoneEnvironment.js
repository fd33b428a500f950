// Keeps Node's fetch: Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// The emulators close an idle socket after 5 s. Loading a test file blocks the event loop for
// longer than that, so a kept-alive socket would be reused after it was closed.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, Connection: 'close' } });
