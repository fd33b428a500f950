import { roundPoint } from '@porchling/functions/domain/distance';

import { createHttpMember, setUserFields } from '../../dev/emulators/httpBackend.mjs';
import { createScenarios } from '../../dev/emulators/scenarios.mjs';
import { allocateTestPoint } from './testPoints';

export {
  setDocumentTimes,
  setUserFields,
  signInOverHttp,
} from '../../dev/emulators/httpBackend.mjs';
export {
  buildListing,
  fileReport,
  passOnItem,
  postItem,
  requestItem,
  reserveItem,
} from '../../dev/emulators/scenarios.mjs';

const MILES_PER_LATITUDE_DEGREE = 69.09;

let testPoint;

// Screen tests share one emulator project. A point of its own gives each an empty Browse.
beforeEach(async () => {
  testPoint = await allocateTestPoint();
});

/** Returns the point `milesNorth` of the current test's device location. */
export function getTestPoint(milesNorth = 0) {
  return roundPoint({ ...testPoint, lat: testPoint.lat + milesNorth / MILES_PER_LATITUDE_DEGREE });
}

/** Creates a member at the current test's device location, unless `lat` and `lng` are given. */
export function createMember(profileOverrides) {
  return createHttpMember({ ...getTestPoint(), ...profileOverrides });
}

export async function createModerator() {
  const moderator = await createMember({ firstName: 'Robin' });
  await setUserFields(moderator, { role: 'moderator' });
  return moderator;
}

export const { createItemWithRequests, createReservation, createHandOver } =
  createScenarios(createMember);
