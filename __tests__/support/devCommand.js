import { spawn } from 'node:child_process';
import { once } from 'node:events';

const METRO_READY_MESSAGE = 'Waiting on http';

/** Spawns `npm run dev`. `readyPromise` resolves once Metro listens, and `stopCommand()` ends the command. */
export function spawnDevCommand() {
  const devProcess = spawn('npm', ['run', 'dev'], { stdio: ['ignore', 'pipe', 'pipe'] });
  const exitPromise = once(devProcess, 'exit');
  let output = '';

  const readyPromise = new Promise((resolve, reject) => {
    for (const stream of [devProcess.stdout, devProcess.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes(METRO_READY_MESSAGE)) resolve();
      });
    }
    exitPromise.then(([exitCode]) =>
      reject(new Error(`"npm run dev" exited with code ${exitCode}:\n${output}`)),
    );
  });

  async function stopCommand() {
    devProcess.kill('SIGTERM');
    await exitPromise;
  }

  return { readyPromise, stopCommand };
}
