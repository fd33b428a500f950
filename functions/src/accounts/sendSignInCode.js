import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { generateSignInCode, storeSignInCode } from './signInCodes.js';
import { consumeClientQuota, consumeEmailQuota, refundEmailQuota } from './signInRateLimits.js';

/** Emails a new code. It never reads Auth, so no response or latency reveals an account. */
export async function sendSignInCode(context, { email }) {
  const { settings, mailSender } = context;
  const { renderSignInEmail } = await import('../web/signInEmail.js');
  const code = generateSignInCode();
  const message = { to: email, ...renderSignInEmail({ settings, email, code }) };

  await consumeClientQuota(context);
  await consumeEmailQuota(context, email);
  try {
    await mailSender.send(message);
  } catch (error) {
    // `error.message` is omitted because SMTP replies quote the recipient.
    logger.error('SMTP delivery failed', { code: error.code, responseCode: error.responseCode });
    await refundEmailQuota(context, email);
    throw new HttpsError('unavailable', 'SMTP delivery of the sign-in code failed', {
      errorCode: 'email-unavailable',
    });
  }
  // Stored last, so that a failed delivery neither voids the previous code nor grants new attempts.
  await storeSignInCode(context, { email, code });
}
