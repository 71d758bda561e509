import type { ExpoConfig } from "expo/config";

const bundleIdentifier = process.env.IOS_BUNDLE_IDENTIFIER ?? "com.mileageledger.app";

const LOCATION_PURPOSE =
  "Mileage Ledger reminds you to add a stop when you arrive at a saved place, even while the app is closed. It does not track your drives, and your position stays on this iPhone.";

const appConfig: ExpoConfig = {
  name: "Mileage Ledger",
  slug: "mileage-ledger",
  scheme: "mileageledger",
  version: "1.0.0",
  platforms: ["ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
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
          NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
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
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        imageWidth: 160,
        image: "./assets/splash-light.png",
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#000000" },
      },
    ],
    "./plugins/withICloudEnvironment",
    "./plugins/withMapTiles",
    "expo-background-task",
    "expo-notifications",
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        // expo-location links Core Motion, and the App Store rejects that without a purpose string.
        motionUsagePermission: "Mileage Ledger does not read your motion activity.",
        isIosBackgroundLocationEnabled: true,
      },
    ],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${bundleIdentifier}.widget`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: [
          {
            name: "TodayWidget",
            displayName: "Today's miles",
            description: "Business miles, total miles and stops so far today.",
            ios: { supportedFamilies: ["systemSmall", "systemMedium"] },
          },
        ],
      },
    ],
  ],
};

export default appConfig;
