import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { declaredParams } from 'firebase-functions/params';

import { CALLABLES } from '../../dev/emulators/callables.mjs';
import { SERVER_SETTINGS } from '../../dev/emulators/emulatorSettings.mjs';
import { CALLABLE_GROUPS } from '../../functions/src/callableGroups.js';
import { readConfiguration } from '../../functions/src/configuration.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import * as productionEntry from '../../functions/src/index.js';
import { FINGERPRINT, VALID_VARIABLES } from '../support/serverVariables.js';

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

function setVariables(overrides) {
  jest.replaceProperty(process, 'env', { ...VALID_VARIABLES, ...overrides });
}

describe('the entry module', () => {
  test('exports exactly the functions that createFunctions returns', () => {
    const expectedNames = Object.keys(createFunctions({ createAdapters: jest.fn() }));

    expect(Object.keys(productionEntry).sort()).toEqual(expectedNames.sort());
  });

  test('declares each credential as a secret', () => {
    const secrets = declaredParams.filter((parameter) => parameter.toSpec().type === 'secret');

    expect(secrets.map(({ name }) => name)).toEqual(['HASH_KEY', 'SMTP_URL', 'APNS_PRIVATE_KEY']);
  });

  test('declares no variable that .env.example omits', () => {
    const example = readFileSync(join(__dirname, '../../functions/.env.example'), 'utf8');

    expect(declaredParams.filter(({ name }) => !example.includes(name))).toEqual([]);
  });
});

test('CALLABLE_GROUPS loads the definition of every callable', async () => {
  const loadedCallables = {};
  for (const { names, loadDefinitions } of CALLABLE_GROUPS) {
    const definitions = await loadDefinitions();
    for (const name of names) loadedCallables[name] = definitions[name];
  }

  expect(loadedCallables).toStrictEqual(CALLABLES);
});

describe('readConfiguration', () => {
  test('returns settings of the shape that the emulators use', () => {
    setVariables();

    expect(readConfiguration().settings).toEqual({
      ...SERVER_SETTINGS,
      publicBaseUrl: 'https://porchling.example',
      hashKey: VALID_VARIABLES.HASH_KEY,
    });
  });

  test.each(Object.keys(VALID_VARIABLES))('names %s when it is missing', (name) => {
    setVariables({ [name]: undefined });

    expect(readConfiguration).toThrow(`${name} is not set`);
  });

  test('names an invalid variable and omits its value', () => {
    setVariables({ SMTP_URL: 'user:secret-password@mail.porchling.example' });

    expect(readConfiguration).toThrow('SMTP_URL is invalid (expected an smtp or smtps URL)');
    expect(readConfiguration).not.toThrow('secret-password');
  });

  test('removes the trailing slash of PUBLIC_BASE_URL', () => {
    setVariables({ PUBLIC_BASE_URL: 'https://porchling.example/' });

    expect(readConfiguration().settings.publicBaseUrl).toBe('https://porchling.example');
  });

  test('accepts a list of fingerprints with spaces and lowercase digits', () => {
    setVariables({
      ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    });

    expect(readConfiguration().settings.androidCertificateFingerprints).toEqual([
      FINGERPRINT,
      FINGERPRINT,
    ]);
  });

  test.each([
    ['production', true],
    ['sandbox', false],
  ])('selects the %s APNs server', (environment, isProduction) => {
    setVariables({ APNS_ENVIRONMENT: environment });

    expect(readConfiguration().apns.providerOptions.production).toBe(isProduction);
  });
});
