import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { setUserRole } from '../functions/src/moderation/moderatorRole.js';
import {
  initializeOperatorApp,
  parseEmailArgument,
  runOperatorCommand,
} from './operatorCommand.mjs';

const USAGE = 'usage: npm run moderator -- grant|revoke <email>';
const ROLES_BY_ACTION = new Map([
  ['grant', 'moderator'],
  ['revoke', 'member'],
]);

await runOperatorCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const role = ROLES_BY_ACTION.get(commandArguments[0]);
  if (!role || commandArguments.length !== 2) throw new Error(USAGE);
  const email = parseEmailArgument(commandArguments[1], USAGE);

  const app = initializeOperatorApp();
  await setUserRole({ auth: getAuth(app), db: getFirestore(app) }, { email, role });
  return `${email} has role "${role}" in ${app.options.projectId}`;
});
