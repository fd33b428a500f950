import { parseArgs } from 'node:util';

import { findAuthUser } from '../functions/src/accounts/authUsers.js';
import { deleteAccount } from '../functions/src/deletion/deleteAccount.js';
import { createProductionAdapters } from '../functions/src/productionAdapters.js';
import {
  initializeOperatorApp,
  parseEmailArgument,
  runOperatorCommand,
} from './operatorCommand.mjs';

const USAGE = 'usage: npm run delete-account -- <email> [--confirm]';

await runOperatorCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { confirm: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const email = parseEmailArgument(positionals[0], USAGE);

  const app = initializeOperatorApp();
  const adapters = createProductionAdapters(app);
  const authUser = await findAuthUser(adapters.auth, { email });
  if (!authUser) throw new Error(`${email} has no account in ${app.options.projectId}`);

  const accountLabel = `${email} (uid ${authUser.uid}) in ${app.options.projectId}`;
  if (!values.confirm) return `found ${accountLabel}; add --confirm to delete it permanently`;
  await deleteAccount({ ...adapters, now: new Date(), userId: authUser.uid });
  return `deleted ${accountLabel}`;
});
