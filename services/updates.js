import { collection, orderBy, query } from 'firebase/firestore';

export function buildUpdatesQuery({ db, userId }) {
  return query(collection(db, 'users', userId, 'notifications'), orderBy('createdAt', 'desc'));
}
