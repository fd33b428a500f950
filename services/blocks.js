import { collection, orderBy, query, where } from 'firebase/firestore';

export function buildBlocksQuery({ db, userId }) {
  return query(
    collection(db, 'blocks'),
    where('blockerId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
}
