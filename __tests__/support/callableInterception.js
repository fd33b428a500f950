const originalFetch = globalThis.fetch;

function restoreFetch() {
  globalThis.fetch = originalFetch;
}

afterEach(restoreFetch);

/**
 * Answers requests to the callable `name` with `getResponse(sendRequest)`, where `sendRequest()`
 * forwards the request to the emulator. Returns the function that ends the interception.
 */
export function interceptCallable(name, getResponse) {
  globalThis.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    return String(url).endsWith(`/${name}`) ? getResponse(sendRequest) : sendRequest();
  };
  return restoreFetch;
}
