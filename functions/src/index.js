import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './createFunctions.js';
import { SECRETS } from './parameters.js';

const app = initializeApp();

/** Runs before an instance's first request. Deployment loads this module without the adapters. */
async function createAdapters() {
  const { createProductionAdapters } = await import('./productionAdapters.js');
  return createProductionAdapters(app);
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
