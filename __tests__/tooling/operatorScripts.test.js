import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { getThread, getUser } from '../support/giveawayState.js';
import { createModerator } from '../support/moderationActions.js';
import { registerOutputPaths } from '../support/outputPaths.js';
import { backend, createMember, createReservation, db } from '../support/serverBackend.js';
import { VALID_VARIABLES } from '../support/serverVariables.js';

const createOutputPath = registerOutputPaths();

/** `process.env` holds the emulator hosts, which importing serverBackend.js sets. */
function runScript(scriptName, ...scriptArguments) {
  return promisify(execFile)(process.execPath, [`scripts/${scriptName}.mjs`, ...scriptArguments], {
    env: { ...process.env, ...VALID_VARIABLES, GOOGLE_CLOUD_PROJECT: db.projectId },
  });
}

test('setModeratorRole grants the role to an email in uppercase', async () => {
  const member = await createMember();

  await runScript('setModeratorRole', 'grant', member.email.toUpperCase());

  expect((await getUser(member)).role).toBe('moderator');
});

test('setModeratorRole revokes the role', async () => {
  const moderator = await createModerator();

  await runScript('setModeratorRole', 'revoke', moderator.email);

  expect((await getUser(moderator)).role).toBe('member');
});

test('exportAccount writes account.json to the output directory', async () => {
  const member = await createMember();
  const outputDirectory = createOutputPath();

  await runScript('exportAccount', member.email, outputDirectory);

  const json = await readFile(path.join(outputDirectory, 'account.json'), 'utf8');
  expect(JSON.parse(json).account.uid).toBe(member.id);
});

test('exportAccount refuses an unverified email', async () => {
  const member = await createMember();
  await backend.auth.updateUser(member.id, { emailVerified: false });

  await expect(runScript('exportAccount', member.email, createOutputPath())).rejects.toMatchObject({
    stderr: expect.stringContaining('is not verified'),
  });
});

test('deleteAccount changes nothing without --confirm', async () => {
  const member = await createMember();

  const { stdout } = await runScript('deleteAccount', member.email);

  expect(stdout).toContain(member.id);
  expect((await getUser(member)).status).toBe('active');
});

test('deleteAccount with --confirm runs the same deletion as the callable', async () => {
  const { giver, threadId } = await createReservation();

  await runScript('deleteAccount', giver.email, '--confirm');

  expect(await getUser(giver)).toBeNull();
  expect((await getThread(threadId)).closed).toBe(true);
});

test.each([
  [['setModeratorRole', 'promote', 'robin@example.com'], 'usage:'],
  [['setModeratorRole', 'grant', 'unknown@example.com'], 'no verified account'],
  [['exportAccount', 'robin@example.com'], 'usage:'],
  [['deleteAccount', 'robin'], 'is not an email address'],
  [['deleteAccount', 'unknown@example.com', '--confirm'], 'has no account'],
])('%j exits with status 1 and prints %j', async (command, expectedText) => {
  await expect(runScript(...command)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedText),
  });
});
