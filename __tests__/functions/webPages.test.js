import { createHash } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { SERVER_SETTINGS } from '../../dev/emulators/emulatorSettings.mjs';
import { getPolicy, POLICY_IDS } from '../../functions/src/domain/policies.js';
import { renderSignInEmail } from '../../functions/src/web/signInEmail.js';
import { startPageServer } from '../support/pageServer.js';

jest.mock('firebase-functions/logger');

const SIGN_IN_QUERY = 'email=maya%2Bkids%40example.com&code=01234567';
const ESCAPED_SIGN_IN_QUERY = SIGN_IN_QUERY.replace('&', '&amp;');

const settings = { ...SERVER_SETTINGS, publicBaseUrl: 'https://porchling.example/prefix' };
const databaseError = new Error('database unavailable');
const failingDb = {
  doc() {
    throw databaseError;
  },
};
const fetchPage = startPageServer(() => ({ settings, db: failingDb }));

describe('the sign-in email', () => {
  const emailOptions = { settings, email: 'maya+kids@example.com', code: '01234567' };

  test('shows the code in its subject and in both bodies', () => {
    expect(renderSignInEmail(emailOptions)).toEqual({
      subject: '01234567 is your Porchling sign-in code',
      text: expect.stringContaining('code is 01234567'),
      html: expect.stringContaining('>01234567<'),
    });
  });

  test('links to the landing page with an encoded address', () => {
    const { text, html } = renderSignInEmail(emailOptions);

    expect(text).toContain(`https://porchling.example/prefix/sign-in?${SIGN_IN_QUERY}`);
    expect(html).toContain(`"https://porchling.example/prefix/sign-in?${ESCAPED_SIGN_IN_QUERY}"`);
  });
});

describe('the sign-in landing page', () => {
  test('shows the code and the app link without database access', async () => {
    const { status, body } = await fetchPage(`/sign-in?${SIGN_IN_QUERY}`);

    expect(status).toBe(200);
    expect(body).toContain('>01234567<');
    expect(body).toContain(`href="porchling://sign-in?${ESCAPED_SIGN_IN_QUERY}"`);
  });

  test('keeps its URL out of caches and referrers', async () => {
    const { headers } = await fetchPage(`/sign-in?${SIGN_IN_QUERY}`);

    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });

  test.each([
    ['no parameters', ''],
    ['a truncated code', 'email=maya%40example.com&code=0123'],
    ['a repeated parameter', `${SIGN_IN_QUERY}&code=76543210`],
    ['markup as the address', 'email=%22%3E%3Cscript%3E&code=01234567'],
  ])('explains a link with %s', async (_description, query) => {
    const { status, body } = await fetchPage(`/sign-in?${query}`);

    expect(status).toBe(400);
    expect(body).toContain('This link is incomplete');
  });
});

describe.each(POLICY_IDS)('the %s page', (policyId) => {
  test('shows every paragraph that the app shows', async () => {
    const paragraphs = getPolicy(policyId, settings).sections.flatMap(
      (section) => section.paragraphs,
    );

    const pageText = (await fetchPage(`/${policyId}`)).body.replace(/<[^>]+>/g, '');

    expect(paragraphs.filter((paragraph) => !pageText.includes(paragraph))).toEqual([]);
  });

  test('links to the support address', async () => {
    expect((await fetchPage(`/${policyId}`)).body).toContain('"mailto:help@porchling.example"');
  });
});

describe('link verification files', () => {
  test('apple-app-site-association claims the share and sign-in paths', async () => {
    const { headers, body } = await fetchPage('/.well-known/apple-app-site-association');

    expect(headers.get('content-type')).toContain('application/json');
    expect(JSON.parse(body).applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.porchling'],
        components: [{ '/': '/prefix/s/*' }, { '/': '/prefix/sign-in' }],
      },
    ]);
  });

  test('assetlinks.json names the package and its certificates', async () => {
    const { body } = await fetchPage('/.well-known/assetlinks.json');

    expect(JSON.parse(body)).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.porchling',
          sha256_cert_fingerprints: settings.androidCertificateFingerprints,
        },
      },
    ]);
  });
});

test("the Content-Security-Policy allows only the page's stylesheet and own images", async () => {
  const { headers, body } = await fetchPage('/terms');

  const [, stylesheet] = /<style>(.*)<\/style>/s.exec(body);
  expect(headers.get('content-security-policy').split(';')).toEqual([
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
    'img-src https://porchling.example',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

test.each(['/unknown', '/s/', '/s/short', '/s/abc%2Fdefg', '/s/%E0'])(
  '%s gets the 404 page',
  async (path) => {
    const { status, body } = await fetchPage(path);

    expect(status).toBe(404);
    expect(body).toContain('Nothing on this porch');
  },
);

test('the page of a server error omits its details', async () => {
  const { status, body } = await fetchPage('/s/Abcd1234');

  expect(status).toBe(500);
  expect(body).toContain('Something went wrong');
  expect(body).not.toContain(databaseError.message);
});

test('a server error is logged', async () => {
  await fetchPage('/s/Efgh5678');

  expect(logger.error).toHaveBeenCalledWith('GET /s/Efgh5678 failed', databaseError);
});
