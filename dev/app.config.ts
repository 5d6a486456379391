import { getConfig, type ExpoConfig } from "expo/config";
import path from "node:path";

const {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  extra,
  ios,
  android,
} = getConfig(path.join(__dirname, "..")).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  extra,
  // Expo CLI finds the installed development build by these ids.
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/images/favicon.png" },
};

export default config;
