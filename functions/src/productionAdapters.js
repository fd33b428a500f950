import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';

import { createSmtpMailSender } from './accounts/smtpMailSender.js';
import { readConfiguration } from './configuration.js';
import { createPushSender } from './notifications/pushSender.js';

/** Returns `{ db, auth, settings, mailSender, pushSender }` for the firebase-admin `app`. */
export function createProductionAdapters(app) {
  const { settings, smtp, apns } = readConfiguration();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    settings,
    mailSender: createSmtpMailSender(smtp),
    pushSender: createPushSender({ messaging: getMessaging(app), apns }),
  };
}
