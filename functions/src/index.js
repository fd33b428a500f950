import { initializeApp } from 'firebase-admin/app';

import { SECRETS } from './configuration.js';
import { createFunctions } from './createFunctions.js';
import { createProductionAdapters } from './productionAdapters.js';

const app = initializeApp();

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
} = createFunctions({ createAdapters: () => createProductionAdapters(app), secrets: SECRETS });
