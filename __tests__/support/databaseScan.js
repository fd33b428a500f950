import { db } from './serverBackend.js';

/** Returns every document under `parent`, including those whose own parent is deleted. */
export async function readAllDocuments(parent = db) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map((ref) => ref.listDocuments()))).flat();
  if (refs.length === 0) return [];
  const snapshots = await db.getAll(...refs);
  const descendants = await Promise.all(refs.map((ref) => readAllDocuments(ref)));
  return [...snapshots.filter(({ exists }) => exists), ...descendants.flat()];
}

/** Returns `{ source, value }` for each of `values` in the JSON of each entry of `dataBySource`. */
export function findOccurrences(dataBySource, values) {
  return Object.entries(dataBySource).flatMap(([source, data]) => {
    const json = JSON.stringify([source, data]);
    return values.filter((value) => json.includes(value)).map((value) => ({ source, value }));
  });
}

/** Like `findOccurrences`, over the path and data of every document of the project. */
export async function findStoredOccurrences(values) {
  const entries = (await readAllDocuments()).map((snapshot) => [
    snapshot.ref.path,
    snapshot.data(),
  ]);
  return findOccurrences(Object.fromEntries(entries), values);
}
