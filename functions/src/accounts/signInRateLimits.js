import { HttpsError } from 'firebase-functions/https';

import { SECOND_MS } from '../domain/durations.js';
import { SIGN_IN_RESEND_SECONDS } from '../domain/signInSchema.js';
import { consumeDailyQuota, refundDailyQuota } from '../runtime/quotas.js';
import { computeKeyedHash, hashEmail } from './emailHash.js';

function getCooldownRef(db, emailHash) {
  return db.doc(`rateLimits/signInCooldown_${emailHash}`);
}

/** Counts one sign-in request against the daily quota of `context.clientAddress`, if it is known. */
export async function consumeClientQuota(context) {
  const { db, settings, clientAddress } = context;
  if (!clientAddress) return;
  const clientHash = computeKeyedHash(settings, 'clientAddress', clientAddress);
  await db.runTransaction((transaction) =>
    consumeDailyQuota(transaction, context, 'signInEmailsPerClient', clientHash),
  );
}

/** Starts the resend cooldown of `email` and counts one message against its daily quota. */
export async function consumeEmailQuota(context, email) {
  const { db, settings, now } = context;
  const emailHash = hashEmail(settings, email);
  const cooldownRef = getCooldownRef(db, emailHash);

  await db.runTransaction(async (transaction) => {
    const cooldown = (await transaction.get(cooldownRef)).data();
    if (cooldown && cooldown.expiresAt.toDate() > now) {
      const retryAfterSeconds = Math.ceil((cooldown.expiresAt.toDate() - now) / SECOND_MS);
      throw new HttpsError('resource-exhausted', `resend cooldown ends in ${retryAfterSeconds} s`, {
        errorCode: 'sign-in-code-too-soon',
        retryAfterSeconds,
      });
    }
    await consumeDailyQuota(transaction, context, 'signInEmails', emailHash);
    transaction.set(cooldownRef, {
      expiresAt: new Date(now.getTime() + SIGN_IN_RESEND_SECONDS * SECOND_MS),
    });
  });
}

/** Reverses `consumeEmailQuota` for a message that was not sent. */
export async function refundEmailQuota(context, email) {
  const { db, settings } = context;
  const emailHash = hashEmail(settings, email);
  const batch = db.batch().delete(getCooldownRef(db, emailHash));
  refundDailyQuota(batch, context, 'signInEmails', emailHash);
  await batch.commit();
}
