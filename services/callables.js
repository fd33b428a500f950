import { SECOND_MS } from '@porchling/functions/domain/durations';
import { httpsCallable } from 'firebase/functions';

const CALLABLE_TIMEOUT_MS = 20 * SECOND_MS;

/** Calls the Cloud Function `name`. A refusal rejects with `error.details.errorCode`. */
export async function callFunction(functions, name, payload) {
  const { data } = await httpsCallable(functions, name, { timeout: CALLABLE_TIMEOUT_MS })(payload);
  return data;
}
