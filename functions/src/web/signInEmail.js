import { Eta } from 'eta';

import { buildPublicUrl, buildSignInPath } from '../domain/links.js';
import { SIGN_IN_CODE_TTL_MINUTES } from '../domain/signInSchema.js';
import { SIGN_IN_EMAIL_TEMPLATE } from './templates/signInEmailTemplate.js';

export const SIGN_IN_EXPIRY_NOTICE = `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Keep it to yourself: no neighbor ever needs it.`;

/** Returns the `{ subject, text, html }` of the email that carries `code` and its link. */
export function renderSignInEmail({ settings, email, code }) {
  const signInUrl = buildPublicUrl(settings, buildSignInPath({ email, code }));
  const footerText = `Didn’t ask to sign in? You can ignore this email. For help, write to ${settings.supportEmail}.`;

  return {
    subject: `${code} is your Porchling sign-in code`,
    text: [
      `Your Porchling sign-in code is ${code}`,
      `Type it in the app, or open this link on your phone:\n${signInUrl}`,
      SIGN_IN_EXPIRY_NOTICE,
      footerText,
    ].join('\n\n'),
    html: new Eta().renderString(SIGN_IN_EMAIL_TEMPLATE, {
      code,
      signInUrl,
      footerText,
      expiryNotice: SIGN_IN_EXPIRY_NOTICE,
    }),
  };
}
