const { z } = require('zod');

const requiredString = z.string('is not set').trim().min(1, { error: 'is empty', abort: true });

const googleClientId = requiredString.endsWith(
  '.apps.googleusercontent.com',
  'must end with .apps.googleusercontent.com',
);

// Both platforms verify a link domain through /.well-known/ at the root of its host.
const httpsOrigin = requiredString
  .toLowerCase()
  .regex(/^https:\/\/[a-z0-9.-]+\/?$/, 'must be an https origin with no port or path')
  .transform((url) => new URL(url).origin);

const environmentSchema = z.object({
  PUBLIC_BASE_URL: httpsOrigin,
  SUPPORT_EMAIL: requiredString.pipe(z.email('must be an email address')),
  IOS_BUNDLE_ID: requiredString,
  ANDROID_PACKAGE_NAME: requiredString,
  FIREBASE_PROJECT_ID: requiredString,
  FIREBASE_API_KEY: requiredString,
  FIREBASE_APP_ID: requiredString,
  GOOGLE_SERVICES_JSON: requiredString,
  GOOGLE_WEB_CLIENT_ID: googleClientId,
  GOOGLE_IOS_CLIENT_ID: googleClientId,
  SENTRY_DSN: requiredString.pipe(z.url('must be a URL')),
  SENTRY_ORG: requiredString,
  SENTRY_PROJECT: requiredString,
  EAS_PROJECT_ID: requiredString.optional(),
});

/** Returns the release variables of `environment`, or throws naming each missing or invalid one. */
function parseEnvironment(environment) {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
  throw new Error(['Invalid environment variables (see .env.example):', ...problems].join('\n'));
}

module.exports = { parseEnvironment };
