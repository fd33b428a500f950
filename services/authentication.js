import { signInWithCredential, signInWithCustomToken } from 'firebase/auth';

import { createCodedError } from '../utils/errors';
import { callFunction } from './callables';

/** The `errorCode` of each Firebase Auth refusal that a retry cannot resolve. */
const REFUSAL_ERROR_CODES = {
  'auth/account-exists-with-different-credential': 'sign-in-provider-mismatch',
  'auth/user-disabled': 'account-disabled',
};

function throwCodedRefusal(error) {
  const errorCode = REFUSAL_ERROR_CODES[error.code];
  throw errorCode ? createCodedError(errorCode, error.message) : error;
}

export async function signInWithProviderCredential(auth, credential) {
  await signInWithCredential(auth, credential).catch(throwCodedRefusal);
}

export async function signInWithEmailCode({ auth, functions }, { email, code }) {
  const { customToken } = await callFunction(functions, 'verifySignInCode', { email, code });
  await signInWithCustomToken(auth, customToken).catch(throwCodedRefusal);
}

/** Returns true if the signed-in user has an Apple sign-in, even if this session did not use it. */
export async function isLinkedToApple(auth) {
  await auth.authStateReady();
  return auth.currentUser.providerData.some(({ providerId }) => providerId === 'apple.com');
}
