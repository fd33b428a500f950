import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { PROJECT_ID } from '../emulators/emulatorSettings.mjs';
import { CommandError } from './runCommand.mjs';

export const EMULATOR_LOG_PATH = 'emulators-debug.log';

const READY_MESSAGE = 'All emulators ready';

const EMULATOR_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Without a network, the CLI's check for a newer firebase-functions takes 10 s to time out.
  npm_config_offline: 'true',
  // Keeps Java's compiler and collector threads from competing with Jest and Metro for cores.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};

function spawnEmulators(emulatorArguments, cancelSignal) {
  return execa({
    env: EMULATOR_VARIABLES,
    all: true,
    buffer: false,
    reject: false,
    cancelSignal,
    // The CLI leaves Java running after a second signal, so it gets neither the terminal's
    // SIGINT nor a SIGKILL.
    detached: true,
    forceKillAfterDelay: false,
  })`firebase emulators:start --config firebase.dev.json --project ${PROJECT_ID} --only auth,firestore,functions ${emulatorArguments}`;
}

function waitForReadyMessage(outputStream) {
  return new Promise((resolve) => {
    createInterface({ input: outputStream }).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
    });
  });
}

/**
 * Starts the Firebase emulators, returns the result of `task(abortSignal)`, and stops them.
 * `abortSignal` aborts with `shutdownSignal`, and when the emulators exit first.
 */
export async function runWithEmulators({ shutdownSignal, emulatorArguments = [] }, task) {
  const controller = new AbortController();
  const abortSignal = AbortSignal.any([shutdownSignal, controller.signal]);
  const emulators = spawnEmulators(emulatorArguments, abortSignal);
  emulators.all.pipe(createWriteStream(EMULATOR_LOG_PATH));
  const emulatorExit = emulators.then(() => {
    controller.abort(new CommandError(`The Firebase emulators exited: see ${EMULATOR_LOG_PATH}.`));
  });

  try {
    await Promise.race([waitForReadyMessage(emulators.all), emulatorExit]);
    abortSignal.throwIfAborted();
    return await task(abortSignal);
  } catch (error) {
    throw abortSignal.reason ?? error;
  } finally {
    controller.abort();
    await emulatorExit;
  }
}
