import { once } from 'node:events';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings.mjs';
import { createHttpApp } from '../../functions/src/web/createHttpApp.js';

/** Serves the HTTP app on a loopback port for one test file, and returns `fetchPage(path)`. */
export function startPageServer(createContext) {
  let server;
  beforeAll(async () => {
    server = createHttpApp(createContext).listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
  });
  afterAll(() => once(server.close(), 'close'));

  return async function fetchPage(path) {
    const response = await fetch(`http://${LOOPBACK_HOST}:${server.address().port}${path}`);
    return { status: response.status, headers: response.headers, body: await response.text() };
  };
}
