import { Eta } from 'eta';

import { buildPlayStoreUrl, buildPublicUrl, FAVICON_PATH } from '../domain/links.js';
import { getPolicy, POLICY_IDS } from '../domain/policies.js';
import { PAGE_TEMPLATES } from './templates/pageTemplates.js';
import { STYLESHEET } from './templates/stylesheet.js';

const eta = new Eta();
for (const [name, template] of Object.entries(PAGE_TEMPLATES)) eta.loadTemplate(name, template);

/** Returns the HTML of `templateName`. A page is `noindex` unless `pageData.isIndexable`. */
export function renderPage(settings, templateName, pageData) {
  return eta.render(templateName, {
    stylesheet: STYLESHEET,
    faviconUrl: buildPublicUrl(settings, FAVICON_PATH),
    supportEmail: settings.supportEmail,
    appStoreUrl: settings.appStoreUrl,
    playStoreUrl: buildPlayStoreUrl(settings),
    policyLinks: POLICY_IDS.map((policyId) => ({
      title: getPolicy(policyId, settings).title,
      url: buildPublicUrl(settings, `/${policyId}`),
    })),
    ...pageData,
  });
}
