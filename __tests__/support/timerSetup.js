const FRAME_DURATION_MS = 16;

const nodeSetTimeout = globalThis.setTimeout;
const timeouts = [];

// The query cache and the Firebase SDK leave timeouts that would keep the Jest process alive.
globalThis.setTimeout = (...parameters) => {
  const timeout = nodeSetTimeout(...parameters);
  timeouts.push(timeout);
  return timeout;
};

afterAll(() => timeouts.splice(0).forEach((timeout) => clearTimeout(timeout)));

// The preset runs animation frames without a delay, and records every call of `performance.now`.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(Date.now()), FRAME_DURATION_MS);
globalThis.performance.now = Date.now;
