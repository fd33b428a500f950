import { DEFAULT_RADIUS_MI } from '@porchling/functions/domain/distance';

import { setUserRole } from '../../functions/src/moderation/moderatorRole.js';
import { MODERATOR_EMAIL, SEED_ACCOUNTS, SEED_CENTER } from './families.mjs';
import { SEED_LISTINGS } from './listings/index.mjs';
import { renderPhoto } from './renderPhoto.mjs';
import { writeSampleLabel } from './sampleLabel.mjs';
import { JOURNEY_SCENARIOS } from './scenarios/journeys.mjs';
import { PICKUP_SCENARIOS } from './scenarios/pickups.mjs';
import { REPORT_SCENARIOS } from './scenarios/reports.mjs';
import { REQUEST_SCENARIOS } from './scenarios/requests.mjs';
import { createSeedSession } from './seedSession.mjs';

async function createMembers(backend) {
  const members = await Promise.all(
    SEED_ACCOUNTS.map(({ summary, ...account }) => backend.createMember(account)),
  );
  await setUserRole(backend, { email: MODERATOR_EMAIL, role: 'moderator' });
  return members;
}

/** Posts one listing at a time, because an owner's transactions contend for the same quota. */
async function postOwnerListings(session, ownerName) {
  const owner = session[ownerName.toLowerCase()];
  const listings = SEED_LISTINGS.filter((listing) => listing.ownerName === ownerName);

  for (const { listedAgo, background, photos, ...listing } of listings) {
    session.setTimeAgo(listedAgo);
    const photoUrls = [];
    for (const photo of photos) {
      photoUrls.push(await owner.uploadPhoto(await renderPhoto({ background, ...photo })));
    }
    await owner.callFunction('createItem', { ...listing, photoUrls });
  }
}

async function seedAlert({ setTimeAgo, maya }) {
  setTimeAgo({ days: 10 });
  await maya.callFunction('createAlert', {
    query: 'rain boots',
    radiusMi: DEFAULT_RADIUS_MI,
    locationName: 'Sellwood',
    ...SEED_CENTER,
  });
}

async function seedWithdrawnListing({ setTimeAgo, maya }) {
  setTimeAgo({ days: 21 });
  await maya.callFunction('withdrawItem', { itemId: 'paint-set' });
}

async function seedReadNotifications({ setTimeAgo, maya }) {
  setTimeAgo({ hours: 12 });
  await maya.writeReadMarker('notifications');
}

/** These run in order after the listings are posted. The requests need the journeys' items. */
const SCENARIOS = [
  ...JOURNEY_SCENARIOS,
  ...REQUEST_SCENARIOS,
  ...PICKUP_SCENARIOS,
  ...REPORT_SCENARIOS,
  seedWithdrawnListing,
  seedReadNotifications,
];

/**
 * Fills the empty project of `backend` with sample data whose history ends at `now`, and writes
 * the sample label.
 */
export async function seedProject(backend, now) {
  const members = await createMembers(backend);
  const createSession = () => createSeedSession({ backend, members, now });

  // An alert matches only the listings that are posted after it.
  await seedAlert(createSession());
  await Promise.all(members.map(({ firstName }) => postOwnerListings(createSession(), firstName)));
  for (const seedScenario of SCENARIOS) {
    await seedScenario(createSession());
  }
  await writeSampleLabel();
}
