import { z } from 'zod';

import { normalizeUserText } from './textNormalization.js';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const SIGN_IN_RESEND_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;
/** Checked before `String.normalize`, which takes quadratic time on a run of combining marks. */
const MAX_PASTED_CODE_LENGTH = 100;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from your email.`;

/** Also removes the invisible characters that mail and contacts apps add to copied text. */
function normalizePastedText(text) {
  return normalizeUserText(text.normalize('NFKC'));
}

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .transform((text) => normalizePastedText(text).toLowerCase())
  .pipe(z.email(EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .max(MAX_PASTED_CODE_LENGTH, CODE_MESSAGE)
  .transform((text) => normalizePastedText(text).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE));
