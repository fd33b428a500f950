import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { findAuthUser } from '../functions/src/accounts/authUsers.js';
import { emailSchema } from '../functions/src/domain/signInSchema.js';

/** Returns `argument` as a normalized email, or throws an error that ends with `usage`. */
export function parseEmailArgument(argument, usage) {
  const result = emailSchema.safeParse(argument);
  if (!result.success) throw new Error(`"${argument}" is not an email address\n${usage}`);
  return result.data;
}

/** Returns the firebase-admin app of GOOGLE_CLOUD_PROJECT, with application default credentials. */
export function initializeOperatorApp() {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('GOOGLE_CLOUD_PROJECT is not set');
  return initializeApp({ projectId });
}

/** Returns the Auth user of `email` with a label for messages, or throws if there is none. */
export async function getAccount(app, email) {
  const { projectId } = app.options;
  const authUser = await findAuthUser(getAuth(app), { email });
  if (!authUser) throw new Error(`${email} has no account in ${projectId}`);
  return { authUser, accountLabel: `${email} (uid ${authUser.uid}) in ${projectId}` };
}

/** Prints the result or the error of `runCommand()`, and exits despite open connections. */
export async function runOperatorCommand(runCommand) {
  try {
    console.log(await runCommand());
    process.exit(0);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
