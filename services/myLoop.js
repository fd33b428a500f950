import { collection, orderBy, query, where } from 'firebase/firestore';

export function buildOwnRequestsQuery({ db, userId }) {
  return query(
    collection(db, 'requests'),
    where('requesterId', '==', userId),
    orderBy('updatedAt', 'desc'),
  );
}

export function buildReceivedItemsQuery({ db, userId }) {
  return query(collection(db, 'users', userId, 'receivedItems'), orderBy('receivedAt', 'desc'));
}
