import { availableParallelism } from 'node:os';

import pMap from 'p-map';

import { CALLABLE_GROUPS } from '../../functions/src/callableGroups.js';
import { connectAdminServices } from '../emulators/adminServices.mjs';
import { getFunctionUrl } from '../emulators/emulatorSettings.mjs';
import { SEED_CENTER } from '../seed/families.mjs';
import { EMULATOR_LOG_PATH } from './emulatorProcess.mjs';
import { CommandError } from './runCommand.mjs';

/** The emulator starts one process per concurrent request, and Browse loads photos in parallel. */
const HTTP_INSTANCE_COUNT = 6;

const UNKNOWN_ID = '0'.repeat(32);

/** Read-only calls that also load Firestore or the location table. Other callables refuse `{}`. */
const PAYLOADS_BY_CALLABLE = {
  browseItems: { ...SEED_CENTER, radiusMi: 5 },
  getItem: { itemId: UNKNOWN_ID },
  findNearestLocation: SEED_CENTER,
  searchLocations: { query: 'Portland' },
};

/** A loaded function responds with JSON, also when it refuses the request. */
async function requestFunction(url, requestOptions) {
  const response = await fetch(url, requestOptions);
  await response.arrayBuffer();
  if (!response.headers.get('content-type')?.startsWith('application/json')) {
    throw new CommandError(
      `${url} did not load (HTTP ${response.status}): see ${EMULATOR_LOG_PATH}.`,
    );
  }
}

function warmCallable(name, signal) {
  return requestFunction(getFunctionUrl(name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: PAYLOADS_BY_CALLABLE[name] ?? {} }),
    signal,
  });
}

function warmHttpFunction(signal) {
  const photoUrl = `${getFunctionUrl('handleHttpRequest')}/media/${UNKNOWN_ID}`;
  return Promise.all(
    Array.from({ length: HTTP_INSTANCE_COUNT }, () => requestFunction(photoUrl, { signal })),
  );
}

async function warmMessageTrigger() {
  const { db } = connectAdminServices();
  const messageRef = db.doc(`threads/${UNKNOWN_ID}/messages/${UNKNOWN_ID}`);
  await messageRef.create({});
  await messageRef.delete();
  await db.terminate();
}

/** Invokes every function once, so that the app never waits for a cold start. */
export async function warmFunctions(signal) {
  await warmMessageTrigger();
  const names = CALLABLE_GROUPS.flatMap((group) => group.names);
  await pMap(names, (name) => warmCallable(name, signal), { concurrency: availableParallelism() });
  await warmHttpFunction(signal);
}
