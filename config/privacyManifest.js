// docs/store-listing.md gives the same data types for the stores' privacy forms.
const LINKED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhysicalAddress',
  'CoarseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'SearchHistory',
  'UserID',
  'DeviceID',
];
const UNLINKED_DATA_TYPES = ['CrashData', 'PerformanceData', 'OtherDiagnosticData'];

/** The required-reason APIs that React Native, the Expo modules and Sentry call. */
const REASON_CODES_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

function describeDataType(dataType, { isLinked }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...LINKED_DATA_TYPES.map((dataType) => describeDataType(dataType, { isLinked: true })),
    ...UNLINKED_DATA_TYPES.map((dataType) => describeDataType(dataType, { isLinked: false })),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
    ([category, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    }),
  ),
};

module.exports = { PRIVACY_MANIFEST };
