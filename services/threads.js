import { collection, doc, orderBy, query, where } from 'firebase/firestore';

function buildParticipantQuery({ db, userId }) {
  return query(collection(db, 'threads'), where('participantIds', 'array-contains', userId));
}

export function getThreadRef({ db, id }) {
  return doc(db, 'threads', id);
}

export function buildThreadsQuery(source) {
  return query(buildParticipantQuery(source), orderBy('updatedAt', 'desc'));
}

/** Returns the query of the user's threads that have a future pickup time, soonest first. */
export function buildUpcomingPickupsQuery(source) {
  return query(
    buildParticipantQuery(source),
    where('pickupTime.startsAt', '>', new Date()),
    orderBy('pickupTime.startsAt'),
  );
}
