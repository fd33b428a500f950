import { scanPages, visitDocumentsConcurrently } from '../../functions/src/runtime/pagination.js';
import { db } from '../support/serverBackend.js';

async function createCollection(documentIds) {
  const collection = db.collection(crypto.randomUUID());
  await Promise.all(documentIds.map((id) => collection.doc(id).set({})));
  return collection;
}

test.each([[[]], [[['a', 'b']]], [[['a', 'b'], ['c']]]])(
  'scanPages with a page size of 2 yields %j',
  async (expectedPages) => {
    const collection = await createCollection(expectedPages.flat());

    const pages = [];
    for await (const snapshots of scanPages(collection, 2))
      pages.push(snapshots.map(({ id }) => id));

    expect(pages).toEqual(expectedPages);
  },
);

test('visitDocumentsConcurrently rejects after the other visits have settled', async () => {
  const collection = await createCollection(['first', 'second']);
  const injectedError = new Error('injected failure');
  const completedIds = [];

  const visit = visitDocumentsConcurrently(collection, async ({ id, ref }) => {
    if (id === 'first') throw injectedError;
    await ref.delete();
    completedIds.push(id);
  });

  await expect(visit).rejects.toBe(injectedError);
  expect(completedIds).toEqual(['second']);
});
