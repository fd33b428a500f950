/** Returns the data of `snapshot` with its `id`, or null if the document does not exist. */
export function readSnapshot(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
}

/** Reads `ref` as `readSnapshot` does. `reader` is a transaction, or the Firestore instance. */
export async function readDocument(reader, ref) {
  const [snapshot] = await reader.getAll(ref);
  return readSnapshot(snapshot);
}
