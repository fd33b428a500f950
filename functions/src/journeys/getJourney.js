import { HttpsError } from 'firebase-functions/https';

import { projectJourney } from '../domain/journey.js';
import { readJourney } from './journeyLinks.js';

/** Returns a journey to a family that has listed or received its item. */
export async function getJourney(context, { journeyId }) {
  const journey = await readJourney(context.db, context, journeyId);
  if (!journey?.userIds.includes(context.userId)) {
    throw new HttpsError('not-found', `user ${context.userId} has no journey ${journeyId}`, {
      errorCode: 'journey-not-found',
    });
  }
  return { journey: projectJourney(journey) };
}
