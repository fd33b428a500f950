import { z } from 'zod';

import { buildAppUrl, buildSignInPath } from '../domain/links.js';
import { emailSchema, signInCodeSchema } from '../domain/signInSchema.js';
import { sendErrorPage } from './errorPages.js';
import { renderPage } from './renderPage.js';
import { SIGN_IN_EXPIRY_NOTICE } from './signInEmail.js';

const querySchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** Checks only the format of the link. Mail scanners open links, so the code is never read or used. */
export function sendSignInPage(request, response) {
  response.set('Cache-Control', 'no-store');

  const { success, data: credentials } = querySchema.safeParse(request.query);
  if (!success) {
    return sendErrorPage(response, {
      status: 400,
      title: 'This link is incomplete',
      text: 'Type the code from your email in the app, or ask for a new email there.',
    });
  }

  return response.send(
    renderPage(response.locals.context.settings, '@signIn', {
      ...credentials,
      title: 'Finish signing in',
      appUrl: buildAppUrl(buildSignInPath(credentials)),
      expiryNotice: SIGN_IN_EXPIRY_NOTICE,
    }),
  );
}
