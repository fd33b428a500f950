import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertPortsFree } from '../../dev/scripts/preconditions.mjs';

/** Jest's own timeout cannot interrupt `spawnSync`. */
const PROCESS_TIMEOUT_MS = 50_000;

let temporaryDirectory;

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'porchling-'));
});

afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

function runNode(nodeArguments, env = process.env) {
  return spawnSync(process.execPath, nodeArguments, {
    encoding: 'utf8',
    env,
    timeout: PROCESS_TIMEOUT_MS,
  });
}

/** Runs `runCommand(commandSource)` in a new process. */
function spawnCommand(commandSource, env) {
  const script = `
    import { setTimeout } from 'node:timers/promises';
    import { parseArgs } from 'node:util';
    import { assertPrerequisitesInstalled } from './dev/scripts/preconditions.mjs';
    import { runProcessGroup } from './dev/scripts/processGroup.mjs';
    import { runCommand } from './dev/scripts/runCommand.mjs';
    await runCommand(${commandSource});`;
  return runNode(['--input-type=module', '--eval', script], env);
}

describe('assertPrerequisitesInstalled', () => {
  test.each([
    ['Java', 'firebase', /^Java is missing.*\n$/],
    ['the Firebase CLI', 'java', /^The Firebase CLI is missing.*\n$/],
  ])('fails with one line when %s is missing', (_name, installedExecutable, expectedOutput) => {
    writeFileSync(path.join(temporaryDirectory, installedExecutable), '#!/bin/sh\n', {
      mode: 0o755,
    });

    const result = spawnCommand('assertPrerequisitesInstalled', { PATH: temporaryDirectory });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(expectedOutput) });
  });
});

describe('runTests', () => {
  test('fails with one line when no file matches, also in watch mode', () => {
    const result = runNode(['dev/scripts/runTests.mjs', '--watch', 'unknownName']);

    expect(result).toMatchObject({
      status: 1,
      stderr: 'No test file matches "--watch unknownName".\n',
    });
  });

  test('reports a missing Chromium before it starts the backend', () => {
    const result = runNode(['dev/scripts/runTests.mjs', '--selectProjects', 'domain', 'browser'], {
      ...process.env,
      CHROMIUM_PATH: path.join(temporaryDirectory, 'chromium'),
    });

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^Chromium is missing.*\n$/),
    });
  });
});

describe('assertPortsFree', () => {
  async function startListener() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { port: server.address().port, stopServer: () => once(server.close(), 'close') };
  }

  test('names a port that is in use and its service', async () => {
    const { port, stopServer } = await startListener();

    await expect(assertPortsFree({ auth: port }).finally(stopServer)).rejects.toThrow(
      `Port ${port} (auth) is in use`,
    );
  });

  test('accepts a port whose listener has stopped', async () => {
    const { port, stopServer } = await startListener();
    await stopServer();

    await expect(assertPortsFree({ auth: port })).resolves.toBeUndefined();
  });
});

describe('runCommand', () => {
  test.each([
    ['SIGINT', 130],
    ['SIGTERM', 143],
  ])('completes cleanup after %s and exits with status %d', (signalName, status) => {
    const result = spawnCommand(`async (signal) => {
      process.kill(process.pid, '${signalName}');
      await setTimeout(30_000, null, { signal }).finally(() => console.log('cleanup'));
    }`);

    expect(result).toMatchObject({ status, stdout: 'cleanup\n', stderr: '' });
  });

  test('fails with one line for an unknown option', () => {
    const result = spawnCommand(`() => parseArgs({ args: ['--backend'] })`);

    expect(result).toMatchObject({ status: 1, stderr: "Unknown option '--backend'\n" });
  });
});

test('a shutdown signal ends the descendants of a process group', () => {
  const shellScript = '(sleep 5; echo still running) & kill -TERM $PPID; wait';

  const result = spawnCommand(`(cancelSignal) =>
    runProcessGroup('sh', ['-c', '${shellScript}'], { stdio: 'inherit', cancelSignal })`);

  expect(result).toMatchObject({ status: 143, stdout: '' });
});

describe('checkBundles', () => {
  function checkBundles(sourcesByPlatform, byteCount = 1) {
    const fileMetadata = {};
    for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
      const bundle = `${platform}.hbc`;
      fileMetadata[platform] = { bundle };
      writeFileSync(path.join(temporaryDirectory, bundle), Buffer.alloc(byteCount));
      writeFileSync(path.join(temporaryDirectory, `${bundle}.map`), JSON.stringify({ sources }));
    }
    writeFileSync(path.join(temporaryDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
    return runNode(['scripts/checkBundles.mjs', temporaryDirectory]);
  }

  test('accepts a dev directory inside a dependency', () => {
    const sources = ['/index.js', '/node_modules/library/dev/index.js'];

    expect(checkBundles({ ios: sources, android: sources }).status).toBe(0);
  });

  test('names the platform and the module when a bundle imports from dev/', () => {
    const result = checkBundles({ ios: ['/index.js'], android: ['/index.js', '/dev/fake.js'] });

    expect(result).toMatchObject({ status: 1, stderr: 'android: bundle contains /dev/fake.js\n' });
  });

  test.each([
    [7_000_000, 0],
    [7_000_001, 1],
  ])('for a bundle of %i bytes, exits with status %i', (byteCount, expectedStatus) => {
    const result = checkBundles({ ios: ['/index.js'], android: ['/index.js'] }, byteCount);

    expect(result.status).toBe(expectedStatus);
  });

  test('fails when the source paths have an unexpected format', () => {
    const sources = ['../index.js', '../dev/fake.js'];

    expect(checkBundles({ ios: sources, android: sources }).status).toBe(1);
  });
});
