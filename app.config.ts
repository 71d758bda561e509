import type { ExpoConfig } from "expo/config";

const bundleIdentifier = process.env.IOS_BUNDLE_IDENTIFIER ?? "com.mileageledger.app";

const appConfig: ExpoConfig = {
  name: "Mileage Ledger",
  slug: "mileage-ledger",
  scheme: "mileageledger",
  version: "1.0.0",
  platforms: ["ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier,
    deploymentTarget: "17.0",
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      "com.apple.developer.icloud-container-identifiers": [`iCloud.${bundleIdentifier}`],
      "com.apple.developer.icloud-services": ["CloudKit"],
    },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["CA92.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
          NSPrivacyAccessedAPITypeReasons: ["C617.1", "3B52.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryDiskSpace",
          NSPrivacyAccessedAPITypeReasons: ["E174.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
      ],
    },
  },
  plugins: ["expo-router"],
};

export default appConfig;
