import { parseArgs } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';

import { exportAccount } from '../functions/src/accountExport/exportAccount.js';
import {
  getAccount,
  initializeOperatorApp,
  parseEmailArgument,
  runOperatorCommand,
} from './operatorCommand.mjs';

const USAGE = 'usage: npm run export-account -- <email> <new output directory>';

await runOperatorCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 2) throw new Error(USAGE);
  const email = parseEmailArgument(positionals[0], USAGE);
  const outputDirectory = positionals[1];

  const app = initializeOperatorApp();
  const { authUser, accountLabel } = await getAccount(app, email);
  // The export is sent to `email`, and an unverified email may be someone else's.
  if (!authUser.emailVerified) throw new Error(`${accountLabel} is not verified`);
  await exportAccount({ db: getFirestore(app), now: new Date() }, { authUser, outputDirectory });
  return `exported ${accountLabel} to ${outputDirectory}`;
});
