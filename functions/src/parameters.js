// functions/.env.example describes each variable, and configuration.js validates it.
import { defineSecret, defineString } from 'firebase-functions/params';

export const PARAMETERS = [
  defineString('PUBLIC_BASE_URL'),
  defineString('SUPPORT_EMAIL'),
  defineString('MAIL_FROM_ADDRESS'),
  defineString('APPLE_TEAM_ID'),
  defineString('IOS_BUNDLE_ID'),
  defineString('APP_STORE_URL'),
  defineString('APNS_KEY_ID'),
  defineString('APNS_ENVIRONMENT'),
  defineString('ANDROID_PACKAGE_NAME'),
  defineString('ANDROID_CERTIFICATE_FINGERPRINTS'),
];

export const SECRETS = [
  defineSecret('HASH_KEY'),
  defineSecret('SMTP_URL'),
  defineSecret('APNS_PRIVATE_KEY'),
];
