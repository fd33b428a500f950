/**
 * The callables of each area. A deployed instance serves one function, so it imports the modules
 * of only one area, at its first request.
 */
export const CALLABLE_GROUPS = [
  {
    names: ['sendSignInCode', 'verifySignInCode', 'saveProfile'],
    loadDefinitions: async () => (await import('./accounts/callables.js')).accountCallables,
  },
  {
    names: ['createAlert', 'deleteAlert'],
    loadDefinitions: async () => (await import('./alerts/callables.js')).alertCallables,
  },
  {
    names: ['browseItems'],
    loadDefinitions: async () => (await import('./browse/callables.js')).browseCallables,
  },
  {
    names: ['deleteAccount'],
    loadDefinitions: async () => (await import('./deletion/callables.js')).deletionCallables,
  },
  {
    names: [
      'createItem',
      'passOnItem',
      'preparePassOn',
      'updateItem',
      'withdrawItem',
      'relistItem',
      'renewItem',
      'getItem',
      'getJourney',
      'listOwnItems',
    ],
    loadDefinitions: async () => (await import('./items/callables.js')).itemCallables,
  },
  {
    names: ['searchLocations', 'findNearestLocation'],
    loadDefinitions: async () => (await import('./locations/callables.js')).locationCallables,
  },
  {
    names: ['blockUser', 'unblockUser', 'createReport', 'listReports', 'moderateReport'],
    loadDefinitions: async () => (await import('./moderation/callables.js')).moderationCallables,
  },
  {
    names: ['registerDeviceToken', 'unregisterDeviceToken'],
    loadDefinitions: async () =>
      (await import('./notifications/callables.js')).notificationCallables,
  },
  {
    names: ['createRequest', 'cancelRequest', 'chooseRecipient', 'listItemRequests'],
    loadDefinitions: async () => (await import('./requests/callables.js')).requestCallables,
  },
  {
    names: ['createShareLink'],
    loadDefinitions: async () => (await import('./sharing/callables.js')).sharingCallables,
  },
  {
    names: ['suggestListingDetails'],
    loadDefinitions: async () => (await import('./suggestions/callables.js')).suggestionCallables,
  },
  {
    names: [
      'sharePickupSpot',
      'removePickupSpot',
      'proposePickupTime',
      'acceptPickupTime',
      'cancelReservation',
      'markItemHandedOver',
      'confirmItemReceived',
    ],
    loadDefinitions: async () => (await import('./threads/callables.js')).threadCallables,
  },
];
