import { z } from 'zod';

import { PARAMETERS, SECRETS } from './parameters.js';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'expected an https URL' });
const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/, 'expected 10 capital letters or digits');
const applicationIdSchema = z.string().regex(/^[\w-]+(\.[\w-]+)+$/, 'expected a reverse-DNS id');
const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected colon-separated SHA-256 fingerprints');

const PARAMETER_SCHEMAS = {
  PUBLIC_BASE_URL: httpsUrlSchema.transform((url) => url.replace(/\/$/, '')),
  SUPPORT_EMAIL: z.email(),
  MAIL_FROM_ADDRESS: z.string().includes('@'),
  APPLE_TEAM_ID: appleIdSchema,
  IOS_BUNDLE_ID: applicationIdSchema,
  APP_STORE_URL: httpsUrlSchema,
  APNS_KEY_ID: appleIdSchema,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']),
  ANDROID_PACKAGE_NAME: applicationIdSchema,
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema)),
};

const SECRET_SCHEMAS = {
  HASH_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp or smtps URL' }),
  APNS_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY', 'expected the contents of a .p8 file'),
};

/** Returns each variable by name. The error names every missing or invalid one, without values. */
function readVariables() {
  const values = Object.fromEntries(
    [...PARAMETERS, ...SECRETS].map((parameter) => [parameter.name, parameter.value().trim()]),
  );
  const result = z.object({ ...PARAMETER_SCHEMAS, ...SECRET_SCHEMAS }).safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], message }) =>
    values[name] ? `${name} is invalid (${message})` : `${name} is not set`,
  );
  throw new Error(`invalid configuration: ${problems.join('; ')}. See functions/.env.example`);
}

/** Returns `context.settings` and the options of the mail and push senders. Call it at run time. */
export function readConfiguration() {
  const variables = readVariables();
  return {
    settings: {
      publicBaseUrl: variables.PUBLIC_BASE_URL,
      supportEmail: variables.SUPPORT_EMAIL,
      hashKey: variables.HASH_KEY,
      appleTeamId: variables.APPLE_TEAM_ID,
      iosBundleId: variables.IOS_BUNDLE_ID,
      androidPackageName: variables.ANDROID_PACKAGE_NAME,
      androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
      appStoreUrl: variables.APP_STORE_URL,
    },
    smtp: { smtpUrl: variables.SMTP_URL, fromAddress: variables.MAIL_FROM_ADDRESS },
    apns: {
      bundleId: variables.IOS_BUNDLE_ID,
      providerOptions: {
        production: variables.APNS_ENVIRONMENT === 'production',
        token: {
          key: variables.APNS_PRIVATE_KEY,
          keyId: variables.APNS_KEY_ID,
          teamId: variables.APPLE_TEAM_ID,
        },
      },
    },
  };
}
