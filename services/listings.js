import { getErrorCode } from '../utils/errors';
import { callFunction } from './callables';

/**
 * Posts `listing`, as a passed-on item if it has a `previousItemId`. If an earlier attempt was
 * stored but its response was lost, the changes made since then are saved as an edit.
 */
export async function postListing(functions, listing) {
  try {
    await callFunction(functions, listing.previousItemId ? 'passOnItem' : 'createItem', listing);
  } catch (postError) {
    if (getErrorCode(postError) !== 'item-already-posted') throw postError;
    await updateListing(functions, listing).catch((updateError) => {
      throw getErrorCode(updateError) === 'item-status-mismatch' ? postError : updateError;
    });
  }
}

export function updateListing(functions, listing) {
  return callFunction(functions, 'updateItem', listing);
}
