import { createHash } from 'node:crypto';

import express from 'express';
import helmet from 'helmet';

import { buildSharePath, FAVICON_PATH, SIGN_IN_PATH } from '../domain/links.js';
import { getPolicy, POLICY_IDS } from '../domain/policies.js';
import { createMediaRouter } from '../media/mediaRouter.js';
import { sendAndroidAssociation, sendAppleAssociation } from './appAssociations.js';
import { handlePageError, sendNotFoundPage } from './errorPages.js';
import { renderPage } from './renderPage.js';
import { sendSharePage } from './sharePage.js';
import { sendSignInPage } from './signInPage.js';
import { FAVICON_SVG } from './templates/pageTemplates.js';
import { STYLESHEET } from './templates/stylesheet.js';

/** Allows the inline stylesheet and this server's images. Pages run no script. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`],
    imgSrc: [(request, response) => new URL(response.locals.context.settings.publicBaseUrl).origin],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Returns the express app of `handleHttpRequest`. Page handlers read `response.locals.context`. */
export function createHttpApp(createContext) {
  const app = express();
  app.disable('x-powered-by');
  app.use(createMediaRouter(createContext));

  app.use((request, response, next) => {
    response.locals.context = createContext();
    // Revalidation makes a change of an item's status visible on the next load.
    response.set('Cache-Control', 'no-cache');
    next();
  });
  app.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));

  app.get(buildSharePath(':slug'), sendSharePage);
  app.get(SIGN_IN_PATH, sendSignInPage);
  for (const policyId of POLICY_IDS) {
    app.get(`/${policyId}`, (request, response) => {
      const { settings } = response.locals.context;
      const policy = getPolicy(policyId, settings);
      response.send(renderPage(settings, '@policy', { ...policy, isIndexable: true }));
    });
  }
  app.get('/.well-known/apple-app-site-association', sendAppleAssociation);
  app.get('/.well-known/assetlinks.json', sendAndroidAssociation);
  app.get(FAVICON_PATH, (request, response) => response.type('svg').send(FAVICON_SVG));

  app.use(sendNotFoundPage);
  app.use(handlePageError);
  return app;
}
