import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { computeKeyedHash } from '../../functions/src/accounts/emailHash.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../functions/src/domain/durations.js';
import { DAILY_QUOTAS } from '../../functions/src/domain/limits.js';
import { getLatestSignInCode } from '../support/callOutcomes.js';
import { backend, createAccount, db, expectErrorCode, guest } from '../support/serverBackend.js';

jest.mock('firebase-functions/logger');

const START_TIME = new Date();

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function buildClock(elapsedMs) {
  return { now: new Date(START_TIME.getTime() + elapsedMs) };
}

function sendCode(email, contextOverrides) {
  return guest.callFunction('sendSignInCode', { email }, { now: START_TIME, ...contextOverrides });
}

/** Sends a code and returns it as read from the emailed link. */
async function receiveCode(email, contextOverrides) {
  await sendCode(email, contextOverrides);
  return getLatestSignInCode(backend, email);
}

/** Verifies `code` and returns the uid in the custom token. */
async function verifyCode(email, code, clock = buildClock(0)) {
  const { customToken } = await guest.callFunction('verifySignInCode', { email, code }, clock);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

function buildIncorrectCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}

const failingMailSender = {
  async send({ to }) {
    throw Object.assign(new Error(`451 <${to}>: try again later`), { responseCode: 451 });
  },
};

describe('account resolution', () => {
  test('the first sign-in creates an Auth user with a verified email', async () => {
    const email = createEmail();

    const uid = await verifyCode(email, await receiveCode(email));

    expect(await backend.auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  test('an email with capitals and spaces signs in to the existing account', async () => {
    const account = await createAccount();
    await sendCode(` ${account.email.toUpperCase()} `);
    const code = getLatestSignInCode(backend, account.email);

    expect(await verifyCode(account.email, code)).toBe(account.id);
  });

  test('a code signs in to the account that Google sign-in created', async () => {
    const email = createEmail();
    const uid = randomUUID();
    const providerData = [{ providerId: 'google.com', uid: randomUUID(), email }];
    await backend.auth.importUsers([{ uid, email, emailVerified: true, providerData }]);

    expect(await verifyCode(email, await receiveCode(email))).toBe(uid);
  });

  test('an Auth user with the same email unverified is replaced by a new uid', async () => {
    const email = createEmail();
    const unverifiedUser = await backend.auth.createUser({ email, password: randomUUID() });

    const uid = await verifyCode(email, await receiveCode(email));

    expect(uid).not.toBe(unverifiedUser.uid);
    expect((await backend.auth.getUser(uid)).passwordHash).toBeUndefined();
    await expect(backend.auth.getUser(unverifiedUser.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('sendSignInCode responds identically for a member and an unknown email', async () => {
    const account = await createAccount();

    expect([await sendCode(account.email), await sendCode(createEmail())]).toEqual([{}, {}]);
  });
});

describe('codes', () => {
  test('a code that is redeemed twice concurrently succeeds once', async () => {
    const email = createEmail();
    const code = await receiveCode(email);

    const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)]);

    const outcomes = results.map(({ status, reason }) => reason?.details.errorCode ?? status);
    expect(outcomes.sort()).toEqual(['fulfilled', 'sign-in-code-expired']);
  });

  test('a code is valid for less than 10 minutes', async () => {
    const { id, email } = await createAccount();
    const code = await receiveCode(email);

    const lateAttempt = verifyCode(email, code, buildClock(10 * MINUTE_MS));

    await expectErrorCode(lateAttempt, 'sign-in-code-expired');
    expect(await verifyCode(email, code, buildClock(10 * MINUTE_MS - 1))).toBe(id);
  });

  test('a code is not valid for another email', async () => {
    const code = await receiveCode(createEmail());

    await expectErrorCode(verifyCode(createEmail(), code), 'sign-in-code-expired');
  });

  test('a new code replaces the previous one', async () => {
    const email = createEmail();
    const previousCode = await receiveCode(email);
    await sendCode(email, buildClock(MINUTE_MS));

    await expectErrorCode(verifyCode(email, previousCode), 'sign-in-code-incorrect');
  });

  async function failFourAttempts(email, code) {
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      await expect(verifyCode(email, buildIncorrectCode(code))).rejects.toMatchObject({
        details: { errorCode: 'sign-in-code-incorrect', remainingAttemptCount },
      });
    }
  }

  test('the correct code succeeds on the fifth attempt', async () => {
    const { id, email } = await createAccount();
    const code = await receiveCode(email);
    await failFourAttempts(email, code);

    expect(await verifyCode(email, code)).toBe(id);
  });

  test('the correct code is rejected after five failed attempts', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await failFourAttempts(email, code);

    await expectErrorCode(verifyCode(email, buildIncorrectCode(code)), 'sign-in-attempts-exceeded');
    await expectErrorCode(verifyCode(email, code), 'sign-in-attempts-exceeded');
  });

  test('no document holds the plain email, code or client address', async () => {
    const email = createEmail();
    const clientAddress = '192.0.2.1';
    const code = await receiveCode(email, { clientAddress });

    const pages = await Promise.all(
      ['signInCodes', 'rateLimits'].map((name) => db.collection(name).get()),
    );

    const storedText = JSON.stringify(
      pages.flatMap((page) => page.docs.map((snapshot) => [snapshot.id, snapshot.data()])),
    );
    expect(storedText).toContain('codeHash');
    expect([email, code, clientAddress].filter((text) => storedText.includes(text))).toEqual([]);
  });
});

describe('rate limits', () => {
  test('a second email within a minute is rejected with the remaining time', async () => {
    const email = createEmail();
    await sendCode(email);

    await expect(sendCode(email, buildClock(45 * SECOND_MS))).rejects.toMatchObject({
      details: { errorCode: 'sign-in-code-too-soon', retryAfterSeconds: 15 },
    });
  });

  test('concurrent requests send one email', async () => {
    const email = createEmail();

    await Promise.allSettled([sendCode(email), sendCode(email)]);

    expect(backend.sentEmails.filter(({ to }) => to === email)).toHaveLength(1);
  });

  test('an address receives 10 emails a day', async () => {
    const email = createEmail();
    for (let minute = 0; minute < 10; minute += 1) {
      await sendCode(email, buildClock(minute * MINUTE_MS));
    }

    await expectErrorCode(sendCode(email, buildClock(10 * MINUTE_MS)), 'quota-exceeded');
    await expect(sendCode(email, buildClock(DAY_MS))).resolves.toEqual({});
  });

  test('the client quota applies across emails and to that client alone', async () => {
    const clientAddress = '192.0.2.2';
    await sendCode(createEmail(), { clientAddress });
    const clientHash = computeKeyedHash(backend.settings, 'clientAddress', clientAddress);
    await db
      .doc(`rateLimits/signInEmailsPerClient_${clientHash}`)
      .update({ count: DAILY_QUOTAS.signInEmailsPerClient });

    await expectErrorCode(sendCode(createEmail(), { clientAddress }), 'quota-exceeded');
    await expect(sendCode(createEmail(), { clientAddress: '192.0.2.3' })).resolves.toEqual({});
  });
});

describe('SMTP failure', () => {
  function expectDeliveryFailure(email, clock) {
    return expect(
      sendCode(email, { mailSender: failingMailSender, ...clock }),
    ).rejects.toMatchObject({ code: 'unavailable', details: { errorCode: 'email-unavailable' } });
  }

  test('consumes neither the cooldown nor the daily quota of the address', async () => {
    const { id, email } = await createAccount();
    for (let attempt = 0; attempt <= DAILY_QUOTAS.signInEmails; attempt += 1) {
      await expectDeliveryFailure(email);
    }

    expect(await verifyCode(email, await receiveCode(email))).toBe(id);
  });

  test('keeps the previous code valid', async () => {
    const { id, email } = await createAccount();
    const code = await receiveCode(email);
    await expectDeliveryFailure(email, buildClock(MINUTE_MS));

    expect(await verifyCode(email, code)).toBe(id);
  });

  test('is logged without the recipient', async () => {
    await expectDeliveryFailure(createEmail());

    expect(logger.error).toHaveBeenLastCalledWith('SMTP delivery failed', { responseCode: 451 });
  });
});
