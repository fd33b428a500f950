import { createInProcessBackend } from '../../dev/emulators/inProcessBackend.mjs';
import { createScenarios } from '../../dev/emulators/scenarios.mjs';
import { enforceIndexes } from './indexCoverage.js';

export {
  buildListing,
  buildProfile,
  fileReport,
  handOverItem,
  passOnItem,
  postItem,
  requestItem,
  reserveItem,
} from '../../dev/emulators/scenarios.mjs';

/** One empty emulator project per test file. */
export const backend = createInProcessBackend();

export const { db, guest, createAccount, createMember, getDocument } = backend;

export const { createItemWithRequests, createReservation, createHandOver } =
  createScenarios(createMember);

/** Asserts that `promise` rejects with an `HttpsError` whose details hold `errorCode`. */
export async function expectErrorCode(promise, errorCode) {
  await expect(promise).rejects.toMatchObject({ details: { errorCode } });
}

enforceIndexes();

afterAll(() => backend.closeConnections());
