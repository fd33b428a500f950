import { randomInt, timingSafeEqual } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import { MINUTE_MS } from '../domain/durations.js';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '../domain/signInSchema.js';
import { computeKeyedHash, hashEmail } from './emailHash.js';

const MAX_ATTEMPT_COUNT = 5;

function getCodeRef({ db, settings }, email) {
  return db.doc(`signInCodes/${hashEmail(settings, email)}`);
}

function hashCode({ settings }, { email, code }) {
  return computeKeyedHash(settings, 'signInCode', email, code);
}

function createAttemptError(remainingAttemptCount) {
  if (remainingAttemptCount === 0) {
    return new HttpsError('resource-exhausted', `all ${MAX_ATTEMPT_COUNT} attempts have failed`, {
      errorCode: 'sign-in-attempts-exceeded',
    });
  }
  return new HttpsError('invalid-argument', 'code does not match the latest code for the email', {
    errorCode: 'sign-in-code-incorrect',
    remainingAttemptCount,
  });
}

export function generateSignInCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Stores the keyed hash of `code`, replacing any earlier code for `email`. */
export async function storeSignInCode(context, { email, code }) {
  await getCodeRef(context, email).set({
    codeHash: hashCode(context, { email, code }),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
    expiresAt: new Date(context.now.getTime() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  });
}

/** Consumes the stored code for `email` if it equals `code`. Otherwise counts an attempt and throws. */
export async function redeemSignInCode(context, { email, code }) {
  const codeRef = getCodeRef(context, email);
  const submittedHash = Buffer.from(hashCode(context, { email, code }));

  const attemptError = await context.db.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (!storedCode || storedCode.expiresAt.toDate() <= context.now) {
      throw new HttpsError('failed-precondition', 'email has no unexpired, unused code', {
        errorCode: 'sign-in-code-expired',
      });
    }
    if (storedCode.remainingAttemptCount === 0) throw createAttemptError(0);

    if (timingSafeEqual(submittedHash, Buffer.from(storedCode.codeHash))) {
      transaction.delete(codeRef);
      return null;
    }
    const remainingAttemptCount = storedCode.remainingAttemptCount - 1;
    transaction.update(codeRef, { remainingAttemptCount });
    // Returned, because a throw would roll back the update.
    return createAttemptError(remainingAttemptCount);
  });
  if (attemptError) throw attemptError;
}
