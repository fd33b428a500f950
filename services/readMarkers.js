import {
  collection,
  doc,
  documentId,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

function getReadMarkerCollection({ db, userId }) {
  return collection(db, 'users', userId, 'readMarkers');
}

/** `id` is a comma-separated list of 1 to 30 marker ids, which is the limit of an `in` filter. */
export function buildReadMarkersQuery({ db, userId, id }) {
  return query(getReadMarkerCollection({ db, userId }), where(documentId(), 'in', id.split(',')));
}

export function writeReadMarker({ db, userId, id }) {
  return setDoc(doc(getReadMarkerCollection({ db, userId }), id), { readAt: serverTimestamp() });
}
