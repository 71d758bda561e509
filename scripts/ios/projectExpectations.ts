export interface ProjectExpectation {
  description: string;
  /** Relative to the generated ios/ directory. */
  file: string;
  pattern: RegExp;
}

const PROJECT = "MileageLedger.xcodeproj/project.pbxproj";
const INFO_PLIST = "MileageLedger/Info.plist";
const ENTITLEMENTS = "MileageLedger/MileageLedger.entitlements";
const PRIVACY_MANIFEST = "MileageLedger/PrivacyInfo.xcprivacy";
const WIDGET_ENTITLEMENTS = "ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements";

/** Matches a property list entry whose value starts with `valuePattern`. */
function matchEntry(key: string, valuePattern: string): RegExp {
  return new RegExp(`<key>${key}</key>\\s*${valuePattern}`);
}

/** Matches a property list entry whose array has a string that starts with `prefix`. */
function matchArrayItem(key: string, prefix: string): RegExp {
  return matchEntry(key, `<array>(\\s*<string>[^<]*</string>)*\\s*<string>${prefix}`);
}

const APP_GROUP = matchArrayItem("com.apple.security.application-groups", "group\\.");

export const projectExpectations: ProjectExpectation[] = [
  {
    description: "display name",
    file: INFO_PLIST,
    pattern: matchEntry("CFBundleDisplayName", "<string>Mileage Ledger<"),
  },
  { description: "iOS 17", file: PROJECT, pattern: /IPHONEOS_DEPLOYMENT_TARGET = "?17\.0/ },
  {
    description: "iOS 17 for pods",
    file: "Podfile.properties.json",
    pattern: /"ios.deploymentTarget": "17.0"/,
  },
  { description: "iPhone only", file: PROJECT, pattern: /TARGETED_DEVICE_FAMILY = "?1"?;/ },
  {
    description: "automatic theme",
    file: INFO_PLIST,
    pattern: matchEntry("UIUserInterfaceStyle", "<string>Automatic"),
  },
  {
    description: "log in the phone's backup",
    file: INFO_PLIST,
    pattern: matchEntry("RCTAsyncStorageExcludeFromBackup", "<false/>"),
  },
  {
    description: "icon",
    file: "MileageLedger/Images.xcassets/AppIcon.appiconset/Contents.json",
    pattern: /"filename"/,
  },
  {
    description: "splash image",
    file: "MileageLedger/SplashScreen.storyboard",
    pattern: /SplashScreenLogo/,
  },
  { description: "map tiles", file: PROJECT, pattern: /\.pmtiles in Resources/ },
  {
    description: "no tracking",
    file: PRIVACY_MANIFEST,
    pattern: matchEntry("NSPrivacyTracking", "<false/>"),
  },
  {
    description: "no collected data",
    file: PRIVACY_MANIFEST,
    pattern: matchEntry("NSPrivacyCollectedDataTypes", "<array/>"),
  },
  {
    description: "CloudKit",
    file: ENTITLEMENTS,
    pattern: matchArrayItem("com.apple.developer.icloud-services", "CloudKit<"),
  },
  {
    description: "iCloud container",
    file: ENTITLEMENTS,
    pattern: matchArrayItem("com.apple.developer.icloud-container-identifiers", "iCloud\\."),
  },
  {
    description: "iCloud environment",
    file: ENTITLEMENTS,
    pattern: matchEntry("com.apple.developer.icloud-container-environment", "<string>"),
  },
  {
    description: "widget target",
    file: PROJECT,
    pattern: /com\.apple\.product-type\.app-extension/,
  },
  { description: "app group of the app", file: ENTITLEMENTS, pattern: APP_GROUP },
  { description: "app group of the widget", file: WIDGET_ENTITLEMENTS, pattern: APP_GROUP },
  ...["location", "processing"].map((mode) => ({
    description: `${mode} background mode`,
    file: INFO_PLIST,
    pattern: matchArrayItem("UIBackgroundModes", `${mode}<`),
  })),
  ...["NSLocationWhenInUseUsageDescription", "NSLocationAlwaysAndWhenInUseUsageDescription"].map(
    (key) => ({
      description: "location permission text",
      file: INFO_PLIST,
      pattern: matchEntry(key, "<string>Mileage Ledger reminds you"),
    }),
  ),
];
