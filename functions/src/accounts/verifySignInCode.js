import { deleteAccount } from '../deletion/deleteAccount.js';
import { findAuthUser } from './authUsers.js';
import { redeemSignInCode } from './signInCodes.js';

/**
 * Returns the Auth user whose verified email is `email`, creating it if necessary.
 *
 * Anyone can register an address without verifying it. Such a user is replaced and not reused,
 * because its creator's credentials and ID tokens would remain valid for the same uid.
 */
async function resolveVerifiedUser(context, email) {
  const { auth } = context;
  const existingUser = await findAuthUser(auth, { email });
  if (existingUser?.emailVerified) return existingUser;
  if (existingUser) await deleteAccount({ ...context, userId: existingUser.uid });
  return auth.createUser({ email, emailVerified: true });
}

/** Exchanges an emailed code for `{ customToken }`. */
export async function verifySignInCode(context, { email, code }) {
  await redeemSignInCode(context, { email, code });
  const { uid } = await resolveVerifiedUser(context, email);
  return { customToken: await context.auth.createCustomToken(uid) };
}
