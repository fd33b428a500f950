const originalFetch = globalThis.fetch;

function restoreFetch() {
  globalThis.fetch = originalFetch;
}

function rejectWithNetworkError() {
  return Promise.reject(new TypeError('Network request failed'));
}

afterEach(restoreFetch);

/**
 * Answers requests to the callable `name` with `getResponse(sendRequest, payload)`, where
 * `sendRequest()` forwards the request to the emulator. Returns the function that ends the interception.
 */
export function interceptCallable(name, getResponse) {
  globalThis.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    if (!String(url).endsWith(`/${name}`)) return sendRequest();
    return getResponse(sendRequest, JSON.parse(options.body).data);
  };
  return restoreFetch;
}

/**
 * Returns a mock function that records the payload of each call to the callable `name`. Calls reach
 * the emulator, unless `getResult(payload)` is given; a rejection by it is a network failure.
 */
export function spyOnCallable(name, getResult) {
  const callableMock = jest.fn(getResult);
  interceptCallable(name, async (sendRequest, payload) => {
    const result = await callableMock(payload);
    return getResult ? Response.json({ result }) : sendRequest();
  });
  return callableMock;
}

/** Fails each request to the callable `name` unsent. Returns the function that ends this. */
export function dropRequests(name) {
  return interceptCallable(name, rejectWithNetworkError);
}

/** Like `dropRequests`, but each request fails after the emulator has handled it. */
export function dropResponses(name) {
  return interceptCallable(name, (sendRequest) => sendRequest().then(rejectWithNetworkError));
}
