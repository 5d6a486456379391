import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { Appearance, Share } from "react-native";
import { createBillingService } from "@/services/billing/create-billing-service";
import { getDeviceBillingDependencies } from "@/services/billing/device-billing";
import type { AppServices } from "./app-services";
import { pickDeviceFiles } from "./device-file-picker";
import { deviceFileSharing } from "./device-file-sharing";
import { playDeviceHaptic } from "./haptics";
import { deviceScreenReader } from "./screen-reader";

export function createDeviceServices(): AppServices {
  return {
    // Android closes a cached connection when an earlier wrapper of it is garbage collected.
    openDatabase: () =>
      openDatabaseAsync("palatebook.db", { useNewConnection: true }),
    billing: createBillingService(getDeviceBillingDependencies()),
    fileSharing: deviceFileSharing,
    pickFiles: pickDeviceFiles,
    shareText: (message) => Share.share({ message }),
    screenReader: deviceScreenReader,
    applyColorScheme: (colorScheme) =>
      Appearance.setColorScheme(
        colorScheme === "system" ? "unspecified" : colorScheme,
      ),
    playHaptic: playDeviceHaptic,
    reportError: (error) => console.error(error),
    getCurrentTime: () => new Date(),
    createId: randomUUID,
  };
}
