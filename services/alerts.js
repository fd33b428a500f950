import { collection, query, where } from 'firebase/firestore';

export function buildAlertsQuery({ db, userId }) {
  return query(collection(db, 'alerts'), where('userId', '==', userId));
}
