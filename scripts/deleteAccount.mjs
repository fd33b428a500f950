import { parseArgs } from 'node:util';

import { deleteAccount } from '../functions/src/deletion/deleteAccount.js';
import { createProductionAdapters } from '../functions/src/productionAdapters.js';
import {
  getAccount,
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
  const { authUser, accountLabel } = await getAccount(app, email);
  if (!values.confirm) return `found ${accountLabel}; add --confirm to delete it permanently`;
  await deleteAccount({ ...adapters, now: new Date(), userId: authUser.uid });
  return `deleted ${accountLabel}`;
});
