import * as logger from 'firebase-functions/logger';

import { buildAppUrl } from '../domain/links.js';
import { renderPage } from './renderPage.js';

export function sendErrorPage(response, { status, title, text }) {
  const { settings } = response.locals.context;
  const html = renderPage(settings, '@error', { title, text, appUrl: buildAppUrl('/') });
  response.status(status).send(html);
}

/** The page is the same for every URL, so that it does not reveal why an item is unavailable. */
export function sendNotFoundPage(request, response) {
  sendErrorPage(response, {
    status: 404,
    title: 'Nothing on this porch',
    text: 'The link may be incomplete, or the listing may be gone. See what else is nearby in the app.',
  });
}

/** Express error middleware. The router throws `URIError` for a path that it cannot decode. */
export function handlePageError(error, request, response, next) {
  if (response.headersSent) return next(error);
  if (error instanceof URIError) return sendNotFoundPage(request, response);

  logger.error(`${request.method} ${request.path} failed`, error);
  return sendErrorPage(response, {
    status: 500,
    title: 'Something went wrong',
    text: 'The trouble is on our side. Please reload this page in a moment.',
  });
}
