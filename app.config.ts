import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Palatebook",
  slug: "palatebook",
  scheme: "palatebook",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.palatebook.journal", supportsTablet: true },
  android: { package: "app.palatebook.journal", allowBackup: true },
  plugins: [["expo-router", { sitemap: false }], "expo-sqlite"],
  experiments: { reactCompiler: true },
};

export default config;
