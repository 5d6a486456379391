import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import type { AppServices } from "./app-services";
import { createBillingService } from "./billing/create-billing-service";
import { getDeviceBillingDependencies } from "./billing/device-billing";
import { deviceFileSharing } from "./device-file-sharing";

export function createDeviceServices(): AppServices {
  return {
    openDatabase: () => openDatabaseAsync("palatebook.db"),
    billing: createBillingService(getDeviceBillingDependencies()),
    fileSharing: deviceFileSharing,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
  };
}
