import { aborted, parseArgs } from 'node:util';

import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';
import { execa, execaNode } from 'execa';

import { LOOPBACK_HOST, PORTS } from '../emulators/emulatorSettings.mjs';
import { SEED_ACCOUNTS } from '../seed/families.mjs';
import { HUB_PORT, runWithBackend } from './localBackend.mjs';
import { assertPortsFree } from './preconditions.mjs';
import { CommandError, runCommand } from './runCommand.mjs';
import { warmFunctions } from './warmFunctions.mjs';

function printSignInCode({ to, code }) {
  console.log(`Sign-in code for ${to}: ${code}`);
}

function printAccounts() {
  const columnWidth = Math.max(...SEED_ACCOUNTS.map(({ email }) => email.length));
  console.log('\nThe backend is ready. Sign in with any address; its code is printed here.\n');
  for (const { email, summary } of SEED_ACCOUNTS) {
    console.log(`  ${email.padEnd(columnWidth)}  ${summary}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

/** The seed runs the message trigger's logic itself, with its own clock. */
async function seedBackend(cancelSignal) {
  const { failed, shortMessage } = await withFunctionTriggersDisabled(
    { host: LOOPBACK_HOST, port: HUB_PORT },
    () =>
      execaNode('dev/scripts/seedEmulators.mjs', {
        stdio: 'inherit',
        ipc: false,
        reject: false,
        cancelSignal,
      }),
  );
  if (failed) throw new CommandError(shortMessage);
}

async function runExpo(cancelSignal) {
  const { failed, shortMessage } = await execa({
    // Headless mode skips the download of React Native DevTools, whose process outlives Expo.
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: String(!process.stdout.isTTY) },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    cancelSignal,
  })`expo start dev --dev-client --port ${PORTS.metro}`;
  if (failed) throw new CommandError(shortMessage);
}

async function startDevelopment(shutdownSignal) {
  const { values } = parseArgs({ options: { 'backend-only': { type: 'boolean' } } });
  const isBackendOnly = values['backend-only'];
  if (!isBackendOnly) await assertPortsFree({ metro: PORTS.metro });

  await runWithBackend({ shutdownSignal, onEmail: printSignInCode }, async (abortSignal) => {
    console.log('Seeding sample data');
    await seedBackend(abortSignal);
    console.log('Warming the functions');
    await warmFunctions(abortSignal);
    printAccounts();
    await (isBackendOnly ? aborted(abortSignal, process) : runExpo(abortSignal));
  });
}

await runCommand(startDevelopment);
