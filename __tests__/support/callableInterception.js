const originalFetch = globalThis.fetch;

function restoreFetch() {
  globalThis.fetch = originalFetch;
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
