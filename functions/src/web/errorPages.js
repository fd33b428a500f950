import * as logger from 'firebase-functions/logger';

import { buildAppUrl } from '../domain/links.js';
import { renderPage } from './renderPage.js';

export const SERVER_ERROR_PAGE = {
  status: 500,
  title: 'Something went wrong',
  text: 'The trouble is on our side. Please try again in a moment.',
  canRetry: true,
};

export function renderErrorPage(settings, { title, text, canRetry }) {
  return renderPage(settings, '@error', { title, text, canRetry, appUrl: buildAppUrl('/') });
}

export function sendErrorPage(response, page) {
  response.status(page.status).send(renderErrorPage(response.locals.context.settings, page));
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
  return sendErrorPage(response, SERVER_ERROR_PAGE);
}
