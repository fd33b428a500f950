import { initializeApp } from 'firebase-admin/app';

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
