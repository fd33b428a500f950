import { execa } from 'execa';

/**
 * Like `execa`, but `cancelSignal` sends SIGTERM to the command's descendants too, and no SIGKILL
 * follows it.
 */
export async function runProcessGroup(executable, commandArguments, { cancelSignal, ...options }) {
  cancelSignal.throwIfAborted();
  const subprocess = execa(executable, commandArguments, { ...options, detached: true });
  const terminateGroup = () => process.kill(-subprocess.pid, 'SIGTERM');
  cancelSignal.addEventListener('abort', terminateGroup);
  subprocess.once('exit', () => cancelSignal.removeEventListener('abort', terminateGroup));

  const result = await subprocess;
  cancelSignal.throwIfAborted();
  return result;
}
