import { constants } from 'node:os';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** A failure that the developer can correct. It is printed as one line, without a stack trace. */
export class CommandError extends Error {}

function isUsageError(error) {
  return error instanceof CommandError || /^ERR_PARSE_ARGS_/.test(error.code);
}

/**
 * Runs `command(abortSignal)`. A shutdown signal aborts `abortSignal` instead of terminating the
 * process, so that `command` can stop its subprocesses first.
 */
export async function runCommand(command) {
  const shutdownController = new AbortController();
  for (const signalName of SHUTDOWN_SIGNALS) {
    process.on(signalName, () => {
      process.exitCode = 128 + constants.signals[signalName];
      shutdownController.abort();
    });
  }

  try {
    await command(shutdownController.signal);
  } catch (error) {
    if (shutdownController.signal.aborted) return;
    console.error(isUsageError(error) ? error.message : error);
    process.exitCode = 1;
  }
}
