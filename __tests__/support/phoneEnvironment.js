// Keeps Node's fetch: Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// The emulators close idle sockets, and a test that blocks the event loop would reuse a closed one.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (resource, options) => {
  const request = new Request(resource, options);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};
