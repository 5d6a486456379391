import "expo-sqlite/localStorage/install";
import { millisecondsInDay } from "date-fns/constants";
import { Platform } from "react-native";
import type { AppServices } from "@/services/app-services";
import { createBillingService } from "@/services/billing/create-billing-service";
import { getDeviceBillingDependencies } from "@/services/billing/device-billing";
import { createDeviceServices } from "@/services/device-services";
import { createFakeStore } from "./billing.fake";
import { createBrowserServices } from "./browser/browser-services";
import { generateEntries } from "./generate-entries";
import type { LaunchOptions } from "./launch-options";
import { seedDatabase } from "./seed-database";

const FAKE_STORE_KEY = "palatebook-dev.fakeStore";
const CLOCK_OFFSET_KEY = "palatebook-dev.clockOffsetDays";

export type DevEnvironment = ReturnType<typeof createDevEnvironment>;

/** The device services with the stand-ins handed in, and the controls of those stand-ins. */
export function createDevEnvironment({
  entryCount,
  randomSeed,
  billingMode,
  proActive,
}: LaunchOptions) {
  const deviceServices = createDeviceServices();
  const platformServices =
    Platform.OS === "web"
      ? createBrowserServices(deviceServices)
      : deviceServices;
  const billingDependencies = getDeviceBillingDependencies();

  const fakeStore = createFakeStore(
    billingDependencies.catalog,
    JSON.parse(localStorage.getItem(FAKE_STORE_KEY) ?? "{}"),
  );
  fakeStore.subscribe(() =>
    localStorage.setItem(FAKE_STORE_KEY, JSON.stringify(fakeStore.getState())),
  );
  if (billingMode) fakeStore.setMode(billingMode);
  if (proActive !== undefined)
    fakeStore.setSubscription(proActive ? "purchased" : "none");

  let clockOffsetDays = Number(localStorage.getItem(CLOCK_OFFSET_KEY));
  const getCurrentTime = () =>
    new Date(Date.now() + clockOffsetDays * millisecondsInDay);

  const services: AppServices = {
    ...platformServices,
    getCurrentTime,
    billing: createBillingService({
      ...billingDependencies,
      nativeModule: fakeStore.nativeModule,
    }),

    async openDatabase() {
      const connection = await platformServices.openDatabase();
      if (entryCount !== undefined) {
        const currentTime = getCurrentTime();
        await seedDatabase(
          connection,
          () => generateEntries(entryCount, randomSeed, currentTime),
          currentTime,
        );
      }
      return connection;
    },
  };

  return {
    services,
    fakeStore,
    getClockOffsetDays: () => clockOffsetDays,
    setClockOffsetDays(dayCount: number) {
      clockOffsetDays = dayCount;
      localStorage.setItem(CLOCK_OFFSET_KEY, String(dayCount));
      // The event makes the app check its entitlement against the new time.
      fakeStore.emitStoreEvent();
    },
  };
}
