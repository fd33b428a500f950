import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';

import { createSmtpMailSender } from './accounts/smtpMailSender.js';
import { readConfiguration, SECRETS } from './configuration.js';
import { createFunctions } from './createFunctions.js';
import { createPushSender } from './notifications/pushSender.js';

const app = initializeApp();

function createAdapters() {
  const { settings, smtp, apns } = readConfiguration();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    settings,
    mailSender: createSmtpMailSender(smtp),
    pushSender: createPushSender({ messaging: getMessaging(app), apns }),
  };
}

// The Firebase CLI deploys the named exports of an ES module, so each function is listed.
export const {
  acceptPickupTime,
  blockUser,
  browseItems,
  cancelRequest,
  cancelReservation,
  chooseRecipient,
  confirmItemReceived,
  createAlert,
  createItem,
  createReport,
  createRequest,
  createShareLink,
  deleteAccount,
  deleteAlert,
  findNearestLocation,
  getItem,
  getJourney,
  handleHttpRequest,
  handleMessageCreated,
  listItemRequests,
  listOwnItems,
  listReports,
  markItemHandedOver,
  moderateReport,
  passOnItem,
  preparePassOn,
  proposePickupTime,
  registerDeviceToken,
  relistItem,
  removePickupSpot,
  renewItem,
  saveProfile,
  searchLocations,
  sendSignInCode,
  sharePickupSpot,
  suggestListingDetails,
  unblockUser,
  unregisterDeviceToken,
  updateItem,
  verifySignInCode,
  withdrawItem,
} = createFunctions({ createAdapters, secrets: SECRETS });
