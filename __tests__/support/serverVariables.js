export const FINGERPRINT = Array(32).fill('AB').join(':');

/** A complete, valid configuration of the production server. */
export const VALID_VARIABLES = {
  PUBLIC_BASE_URL: 'https://porchling.example',
  SUPPORT_EMAIL: 'help@porchling.example',
  MAIL_FROM_ADDRESS: 'Porchling <hello@porchling.example>',
  APPLE_TEAM_ID: 'ABCDE12345',
  IOS_BUNDLE_ID: 'app.porchling',
  APP_STORE_URL: 'https://apps.apple.com/app/id0000000000',
  APNS_KEY_ID: 'KEY1234567',
  APNS_ENVIRONMENT: 'production',
  ANDROID_PACKAGE_NAME: 'app.porchling',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  HASH_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.porchling.example:465',
  APNS_PRIVATE_KEY: 'BEGIN PRIVATE KEY',
};
