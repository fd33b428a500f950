import { createCodedError, createNativeError, reportUnexpectedError } from '../../utils/errors';

function createFirebaseError(code) {
  return Object.assign(new Error(code), { code });
}

test.each([
  ['a defect', 1, new TypeError('item is undefined')],
  ['a native module failure', 1, createNativeError('photo-unreadable', 'conversion failed')],
  ['a refusal', 0, createCodedError('item-not-found', 'item does not exist')],
  ['a network failure', 0, createFirebaseError('functions/unavailable')],
  ['a denied read', 0, createFirebaseError('permission-denied')],
])('%s gives a crash report count of %i', (_label, expectedCount, error) => {
  const captureException = jest.fn();

  reportUnexpectedError({ captureException }, error);

  expect(captureException).toHaveBeenCalledTimes(expectedCount);
});
