import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";
import { version } from "./package.json";
import { applicationId } from "./store-products.json";

// Added by prebuild or by a dependency's manifest, and unused by the app.
const BLOCKED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_BACKGROUND_LOCATION",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "ACCESS_WIFI_STATE",
];

// The union of the dependencies' PrivacyInfo.xcprivacy files.
const ACCESSED_API_REASONS = {
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  UserDefaults: ["CA92.1"],
  SystemBootTime: ["35F9.1"],
};

const config: ExpoConfig = {
  name: "Palatebook",
  slug: "palatebook",
  scheme: "palatebook",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: "2",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: applicationId,
    versionCode: 2,
    // Lets Google's device backup include the journal.
    allowBackup: true,
    permissions: ["com.android.vending.BILLING"],
    blockedPermissions: BLOCKED_PERMISSIONS.map(
      (permission) => `android.permission.${permission}`,
    ),
    adaptiveIcon: {
      backgroundColor: "#5D1D2E",
      foregroundImage: "./assets/images/adaptive-foreground.png",
      monochromeImage: "./assets/images/adaptive-monochrome.png",
    },
  },
  plugins: [
    // The generated sitemap route would sit outside the age gate.
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    "expo-font",
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#FBF8F8",
        dark: {
          image: "./assets/images/splash-dark.png",
          backgroundColor: "#100E0E",
        },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

// With Expo's singleTask, returning from a bank's app closes Play's purchase sheet.
export default withAndroidManifest(config, (manifestConfig) => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
    manifestConfig.modResults,
  );
  activity.$["android:launchMode"] = "singleTop";
  return manifestConfig;
});
