import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getThread, getUser } from '../support/giveawayState.js';
import { createMember, createReservation, db } from '../support/serverBackend.js';
import { VALID_VARIABLES } from '../support/serverVariables.js';

/** `process.env` holds the emulator hosts, which importing serverBackend.js sets. */
function runScript(scriptName, ...scriptArguments) {
  return promisify(execFile)(process.execPath, [`scripts/${scriptName}.mjs`, ...scriptArguments], {
    env: { ...process.env, ...VALID_VARIABLES, GOOGLE_CLOUD_PROJECT: db.projectId },
  });
}

test('setModeratorRole grants and revokes the role, whatever the case of the email', async () => {
  const member = await createMember();

  await runScript('setModeratorRole', 'grant', member.email.toUpperCase());
  expect((await getUser(member)).role).toBe('moderator');

  await runScript('setModeratorRole', 'revoke', member.email);
  expect((await getUser(member)).role).toBe('member');
});

test('deleteAccount changes nothing without --confirm', async () => {
  const member = await createMember();

  const { stdout } = await runScript('deleteAccount', member.email);

  expect(stdout).toContain(member.id);
  expect((await getUser(member)).status).toBe('active');
});

test('deleteAccount with --confirm deletes the account and ends its reservation', async () => {
  const { giver, threadId } = await createReservation();

  await runScript('deleteAccount', giver.email, '--confirm');

  expect(await getUser(giver)).toBeNull();
  expect((await getThread(threadId)).closed).toBe(true);
});

test.each([
  [['setModeratorRole', 'promote', 'robin@example.com'], 'usage:'],
  [['setModeratorRole', 'grant', 'unknown@example.com'], 'no verified account'],
  [['deleteAccount', 'robin'], 'is not an email address'],
  [['deleteAccount', 'unknown@example.com', '--confirm'], 'has no account'],
])('%j exits with status 1 and prints %j', async (command, expectedText) => {
  await expect(runScript(...command)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedText),
  });
});
