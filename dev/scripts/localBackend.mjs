import { PORTS } from '../emulators/emulatorSettings.mjs';
import { appendToOutbox, clearOutbox } from '../emulators/outbox.cjs';
import { startSmtpServer } from '../emulators/smtpServer.mjs';
import { EMULATOR_LOG_PATH, runWithEmulators } from './emulatorProcess.mjs';
import { assertPortsFree, assertPrerequisitesInstalled } from './preconditions.mjs';

/** Equals `emulators.hub.port` in firebase.dev.json. */
export const HUB_PORT = 4400;

/**
 * Runs `task(abortSignal)` while the emulators and the SMTP server are running, and returns its
 * result. Each email is written to the outbox and passed to the optional `onEmail`. The other
 * options are those of `runWithEmulators`.
 */
export async function runWithBackend({ onEmail, ...emulatorOptions }, task) {
  const { auth, firestore, functions, smtp } = PORTS;
  assertPrerequisitesInstalled();
  await assertPortsFree({ auth, firestore, functions, smtp, hub: HUB_PORT });

  clearOutbox();
  const smtpServer = await startSmtpServer({
    port: smtp,
    onEmail(email) {
      appendToOutbox('emails', email);
      onEmail?.(email);
    },
  });
  try {
    console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_PATH})`);
    return await runWithEmulators(emulatorOptions, task);
  } finally {
    await smtpServer.stopServer();
  }
}
