import { getConfig, type ExpoConfig } from "expo/config";
import path from "node:path";

const { name, slug, scheme, version, userInterfaceStyle, experiments, extra } =
  getConfig(path.join(__dirname, "..")).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/images/favicon.png" },
};

export default config;
