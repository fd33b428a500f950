import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/emulatorSettings.mjs';

/** Applies firestore.rules to the emulator project `projectId`, and returns its test environment. */
export function initializeRulesProject(projectId) {
  // The SDK logs a warning for each denied operation.
  setLogLevel('error');
  const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
  return initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
}
