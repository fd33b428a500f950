/** Returns the data of `snapshot` with its `id`, or null if the document does not exist. */
export function readSnapshot(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
}
