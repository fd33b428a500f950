import { SIGN_IN_CODE_LENGTH } from '../../functions/src/domain/signInSchema.js';

const SIGN_IN_CODE_PATTERN = new RegExp(`code=(\\d{${SIGN_IN_CODE_LENGTH}})`);

/** Awaits `call`. It rethrows an error without an errorCode, which a client receives as `internal`. */
export async function ignoreRefusal(call) {
  try {
    await call;
  } catch (error) {
    if (!error.details?.errorCode) throw error;
  }
}

/** Returns the code in the last message that the in-process `backend` sent to `email`. */
export function getLatestSignInCode(backend, email) {
  const { text } = backend.sentEmails.findLast(({ to }) => to === email);
  return SIGN_IN_CODE_PATTERN.exec(text)[1];
}
