/** Collected data types and their purposes, without Apple's key prefixes. */
const PURPOSE_BY_DATA_TYPE = {
  EmailAddress: 'AppFunctionality',
  Name: 'AppFunctionality',
  UserID: 'AppFunctionality',
  OtherUserContent: 'AppFunctionality',
  ProductInteraction: 'Analytics',
  CrashData: 'AppFunctionality',
};

const REASONS_BY_API_CATEGORY = {
  // The app's own defaults, and the app group that it shares with the share extension.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files inside the app's or the app group's container.
  FileTimestamp: ['C617.1'],
  // React Native's timers.
  SystemBootTime: ['35F9.1'],
  // expo-file-system's free-space check.
  DiskSpace: ['E174.1'],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: Object.entries(PURPOSE_BY_DATA_TYPE).map(([dataType, purpose]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
