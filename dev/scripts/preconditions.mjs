import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { LOOPBACK_HOST } from '../emulators/emulatorSettings.mjs';
import { CommandError } from './runCommand.mjs';

const PREREQUISITES = [
  // macOS has a `java` on `PATH` even without a JDK.
  {
    checkCommand: 'java --version',
    message: 'Java is missing: install a JDK, version 21 or later.',
  },
  {
    checkCommand: 'command -v firebase',
    message: 'The Firebase CLI is missing: run "npm install --global firebase-tools".',
  },
];

export function assertPrerequisitesInstalled() {
  for (const { checkCommand, message } of PREREQUISITES) {
    if (spawnSync(checkCommand, { shell: true }).status !== 0) throw new CommandError(message);
  }
}

/** Returns the path of `CHROMIUM_PATH`, or else of `chromium`. Throws if it is no executable. */
export function getChromiumPath() {
  const executable = process.env.CHROMIUM_PATH || 'chromium';
  const { status, stdout } = spawnSync('which', [executable], { encoding: 'utf8' });
  if (status !== 0) {
    throw new CommandError(
      `Chromium is missing: found no executable "${executable}". Install it, or set CHROMIUM_PATH.`,
    );
  }
  return stdout.trim();
}

export function assertChromiumInstalled() {
  getChromiumPath();
}

export async function isPortInUse(port) {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    if (error.code === 'ECONNREFUSED') return false;
    throw error;
  } finally {
    socket.destroy();
  }
}

/** Throws unless every port in `portsByService`, such as `{ auth: 9099 }`, is free. */
export async function assertPortsFree(portsByService) {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) {
      throw new CommandError(
        `Port ${port} (${serviceName}) is in use: stop the process that listens on it.`,
      );
    }
  }
}
