import { ACCOUNT_INVARIANTS } from './invariants/accountInvariants.mjs';
import { readDatabaseState } from './invariants/databaseState.mjs';
import { GIVEAWAY_INVARIANTS } from './invariants/giveawayInvariants.mjs';
import { JOURNEY_INVARIANTS } from './invariants/journeyInvariants.mjs';

/** Each table is `{ [collectionId]: { [invariant]: (document, state) => isSatisfied } }`. */
const INVARIANT_TABLES = [GIVEAWAY_INVARIANTS, JOURNEY_INVARIANTS, ACCOUNT_INVARIANTS];

/** Like `findInvariantViolations`, for a result of `readDatabaseState`. */
export function findStateViolations(state) {
  return INVARIANT_TABLES.flatMap(Object.entries).flatMap(([collectionId, invariants]) =>
    state[collectionId].documents.flatMap((document) =>
      Object.entries(invariants)
        .filter(([, isSatisfied]) => !isSatisfied(document, state))
        .map(([invariant]) => ({ path: document.path, invariant })),
    ),
  );
}

/**
 * Returns `{ path, invariant }` for each invariant that a document of `db` violates. It reads whole
 * collections outside of a transaction, so no mutation may be in progress.
 */
export async function findInvariantViolations(db) {
  return findStateViolations(await readDatabaseState(db));
}
