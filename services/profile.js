import { doc, updateDoc } from 'firebase/firestore';

export function getProfileRef({ db, userId }) {
  return doc(db, 'users', userId);
}

/** Writes `fields`, which the rules limit to `radiusMi` and `notificationSettings`. */
export function updatePreferences({ db, userId }, fields) {
  return updateDoc(getProfileRef({ db, userId }), fields);
}
