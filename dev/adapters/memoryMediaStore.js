/**
 * A MediaStore that keeps each uploaded URI in `files`, under the URL that `createUrl()` resolves
 * to. After `failNextUploads(count)`, that many uploads fail as a lost connection does.
 */
export function createMemoryMediaStore(createUrl) {
  let remainingFailureCount = 0;
  const mediaStore = {
    files: new Map(),
    attemptCount: 0,
    failNextUploads(count) {
      remainingFailureCount = count;
    },
    async upload(uri, { onProgress } = {}) {
      mediaStore.attemptCount += 1;
      if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error(`simulated network failure while uploading ${uri}`);
      }
      const url = await createUrl();
      mediaStore.files.set(url, uri);
      onProgress?.(1);
      return { url };
    },
    async remove(url) {
      mediaStore.files.delete(url);
    },
  };
  return mediaStore;
}
