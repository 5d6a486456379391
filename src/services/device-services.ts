import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { createBillingService } from "@/services/billing/create-billing-service";
import { getDeviceBillingDependencies } from "@/services/billing/device-billing";
import type { AppServices } from "./app-services";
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
