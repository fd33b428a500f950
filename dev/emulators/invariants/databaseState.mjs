const COLLECTION_IDS = [
  'alerts',
  'blockLists',
  'blocks',
  'deviceTokens',
  'items',
  'journeys',
  'media',
  'messages',
  'receivedItems',
  'reports',
  'requests',
  'shareLinks',
  'threads',
  'users',
];

const MEDIA_METADATA_FIELDS = ['ownerId', 'itemId', 'isHidden', 'expiresAt'];

async function readCollectionGroup(db, collectionId) {
  const group = db.collectionGroup(collectionId);
  const query = collectionId === 'media' ? group.select(...MEDIA_METADATA_FIELDS) : group;
  const documents = (await query.get()).docs.map((snapshot) => ({
    ...snapshot.data(),
    id: snapshot.id,
    path: snapshot.ref.path,
    parentId: snapshot.ref.parent.parent?.id,
  }));
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  return {
    documents,
    getById: (id) => documentsById.get(id),
    findAll: (fields) =>
      documents.filter((document) =>
        Object.entries(fields).every(([name, value]) => document[name] === value),
      ),
  };
}

/**
 * Returns `{ documents, getById(id), findAll(fields) }` by collection id. A document is its data
 * with `id`, `path` and, in a subcollection, `parentId`.
 */
export async function readDatabaseState(db) {
  const entries = COLLECTION_IDS.map(async (id) => [id, await readCollectionGroup(db, id)]);
  return Object.fromEntries(await Promise.all(entries));
}
