import { Query } from 'firebase-admin/firestore';

import { CALLABLE_GROUPS } from '../../functions/src/callableGroups.js';
import { CALLABLES } from '../../dev/emulators/callables.mjs';
import { visitDocumentsConcurrently } from '../../functions/src/runtime/pagination.js';
import { createListedItem, getStoredItem } from '../support/giveawayState.js';
import { buildProfile, db } from '../support/serverBackend.js';

const INJECTED_ERROR = new Error('injected failure');

afterEach(() => jest.restoreAllMocks());

test('CALLABLE_GROUPS loads the definition of every callable', async () => {
  const loadedCallables = {};
  for (const { names, loadDefinitions } of CALLABLE_GROUPS) {
    const definitions = await loadDefinitions();
    for (const name of names) loadedCallables[name] = definitions[name];
  }

  expect(loadedCallables).toStrictEqual(CALLABLES);
});

describe('saveProfile', () => {
  test('queries no listing when only radiusMi changes', async () => {
    const { giver } = await createListedItem();
    await giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia' }));
    const querySpy = jest.spyOn(Query.prototype, 'get');

    await giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia', radiusMi: 9 }));

    expect(querySpy).not.toHaveBeenCalled();
  });

  test('completes an interrupted rename when only radiusMi changes', async () => {
    const { giver, item } = await createListedItem();
    jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(INJECTED_ERROR);
    const rename = giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia' }));
    await expect(rename).rejects.toBe(INJECTED_ERROR);

    await giver.callFunction('saveProfile', buildProfile({ firstName: 'Mia', radiusMi: 9 }));

    expect((await getStoredItem(item)).ownerFirstName).toBe('Mia');
  });
});

test('visitDocumentsConcurrently rejects after the other visits have settled', async () => {
  const collection = db.collection('visitedDocuments');
  await Promise.all(['first', 'second'].map((id) => collection.doc(id).set({})));
  const completedIds = [];

  const visit = visitDocumentsConcurrently(collection, async ({ id, ref }) => {
    if (id === 'first') throw INJECTED_ERROR;
    await ref.delete();
    completedIds.push(id);
  });

  await expect(visit).rejects.toBe(INJECTED_ERROR);
  expect(completedIds).toEqual(['second']);
});
