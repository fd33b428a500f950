import jestConfig from '../../jest.config.js';
import { runWithBackend } from './localBackend.mjs';
import { assertChromiumInstalled } from './preconditions.mjs';
import { runProcessGroup } from './processGroup.mjs';
import { CommandError, runCommand } from './runCommand.mjs';

const USER_ARGUMENTS = process.argv.slice(2);

/** The browser project starts `npm run dev` itself, so it runs after the backend has stopped. */
const BROWSER_PROJECTS = ['browser'];
const BACKEND_PROJECTS = jestConfig.projects
  .map((project) => project.displayName)
  .filter((projectName) => !BROWSER_PROJECTS.includes(projectName));

/** Jest's default on two cores is one worker, which idles while the emulators respond. */
const DEFAULT_WORKER_OPTION = '--maxWorkers=2';
const WORKER_OPTION_PATTERN = /^(-i|-w|--runInBand|--maxWorkers)/;

/** In watch mode, `--listTests` never exits. */
const LIST_ARGUMENTS = ['--listTests', '--no-watch', '--no-watchAll'];

/** Runs all functions in one process, one call at a time, instead of starting a process for each. */
const EMULATOR_ARGUMENTS = ['--inspect-functions'];

/** Uses `--ignoreProjects`, because Jest would merge a `--selectProjects` with the user's. */
function spawnJest(ignoredProjects, extraArguments, options) {
  // Jest does not pass a signal on to its workers.
  return runProcessGroup(
    'jest',
    [...USER_ARGUMENTS, ...extraArguments, '--ignoreProjects', ...ignoredProjects],
    {
      env: { METADATA_SERVER_DETECTION: 'none' },
      preferLocal: true,
      reject: false,
      ...options,
    },
  );
}

async function hasTests({ ignoredProjects, cancelSignal }) {
  const { failed, shortMessage, stdout } = await spawnJest(ignoredProjects, LIST_ARGUMENTS, {
    stderr: 'inherit',
    cancelSignal,
  });
  if (failed) throw new CommandError(shortMessage);
  return stdout.includes('.test.js');
}

async function runJest({ ignoredProjects, workerOption, cancelSignal }) {
  const hasWorkerOption = USER_ARGUMENTS.some((argument) => WORKER_OPTION_PATTERN.test(argument));
  const workerArguments = hasWorkerOption ? [] : [workerOption];
  const { failed } = await spawnJest(ignoredProjects, workerArguments, {
    stdio: 'inherit',
    cancelSignal,
  });
  if (failed) process.exitCode = 1;
}

async function runTests(shutdownSignal) {
  const [hasBackendTests, hasBrowserTests] = await Promise.all([
    hasTests({ ignoredProjects: BROWSER_PROJECTS, cancelSignal: shutdownSignal }),
    hasTests({ ignoredProjects: BACKEND_PROJECTS, cancelSignal: shutdownSignal }),
  ]);
  if (!hasBackendTests && !hasBrowserTests) {
    throw new CommandError(`No test file matches "${USER_ARGUMENTS.join(' ')}".`);
  }
  if (hasBrowserTests) assertChromiumInstalled();

  if (hasBackendTests) {
    await runWithBackend({ shutdownSignal, emulatorArguments: EMULATOR_ARGUMENTS }, (abortSignal) =>
      runJest({
        ignoredProjects: BROWSER_PROJECTS,
        workerOption: DEFAULT_WORKER_OPTION,
        cancelSignal: abortSignal,
      }),
    );
  }
  if (hasBrowserTests) {
    await runJest({
      ignoredProjects: BACKEND_PROJECTS,
      workerOption: '--runInBand',
      cancelSignal: shutdownSignal,
    });
  }
}

await runCommand(runTests);
