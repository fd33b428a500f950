import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

export function getReadMarkerRef({ db, userId, id }) {
  return doc(db, 'users', userId, 'readMarkers', id);
}

export function writeReadMarker({ db, userId, id }) {
  return setDoc(getReadMarkerRef({ db, userId, id }), { readAt: serverTimestamp() });
}
