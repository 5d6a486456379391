import { millisecondsInDay } from "date-fns/constants";
import { createDeviceServices } from "@/services/device-services";
import { selectProStatus } from "@/store/entitlement/entitlement-selectors";
import {
  checkEntitlement,
  purchasePlan,
  restorePurchases,
} from "@/store/entitlement/entitlement-thunks";
import { saveEntry } from "@/store/entries/entry-thunks";
import {
  createDeferred,
  createEntryValues,
  START_TIME,
} from "../helpers/factories";
import {
  createTestEnvironment,
  createTestStore,
  launchStore,
} from "../helpers/test-environment";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

const purchase = purchasePlan("monthly", new AbortController().signal);

describe("entitlement cache", () => {
  it.each([
    [7 * millisecondsInDay, "active"],
    [7 * millisecondsInDay + 1, "unconfirmed"],
    [-millisecondsInDay, "active"],
    [-millisecondsInDay - 1, "unconfirmed"],
  ])(
    "after %i ms offline is %s, in the write path and after a restart",
    async (elapsedMs, expected) => {
      const app = await createTestStore({ isPro: true, entryCount: 25 });
      app.device.isOnline = false;
      app.device.timeMs += elapsedMs;
      expect((await app.dispatch(saveEntry("a", createEntryValues()))).ok).toBe(
        expected === "active",
      );
      expect(selectProStatus((await launchStore(app)).getState())).toBe(
        expected,
      );
    },
  );

  it.each([
    ["offline", (app) => (app.device.isOnline = false)],
    ["failed", (app) => app.fakeStore.setMode("unreachable")],
  ])(
    "is neither extended nor ended by a check that is %s",
    async (_name, injectNetworkFault) => {
      const app = await createTestStore({ isPro: true });
      injectNetworkFault(app);
      app.fakeStore.setSubscription("none");
      app.device.timeMs += millisecondsInDay;
      await app.dispatch(checkEntitlement());
      expect(app.getState().settings).toMatchObject({
        proActive: true,
        proCheckedAt: START_TIME.toISOString(),
      });
    },
  );

  it("is renewed by the next successful check", async () => {
    const app = await createTestStore({ isPro: true });
    app.device.timeMs += 30 * millisecondsInDay;
    await app.dispatch(checkEntitlement());
    expect(selectProStatus(app.getState())).toBe("active");
  });
});

describe("purchase", () => {
  it.each([
    ["check", checkEntitlement()],
    ["restore", restorePurchases()],
  ])(
    "is not undone by a slow %s that began before it",
    async (_name, query) => {
      const app = await createTestStore();
      const response = createDeferred();
      jest
        .spyOn(app.fakeStore.nativeModule, "queryPurchases")
        .mockReturnValue(response.promise);
      const slowQuery = app.dispatch(query);
      await app.dispatch(purchase);
      response.resolve({ ok: true, purchases: [] });
      await slowQuery;
      expect(selectProStatus(app.getState())).toBe("active");
    },
  );

  it.each([
    ["failed", (fakeStore) => fakeStore.setMode("refusing")],
    ["pending", (fakeStore) => fakeStore.setMode("pending")],
    ["unreachable", (fakeStore) => fakeStore.setMode("unreachable")],
    [
      "cancelled",
      (fakeStore) =>
        jest.spyOn(fakeStore.nativeModule, "launchPurchase").mockResolvedValue({
          ok: false,
          failure: { source: "play", code: 1 },
        }),
    ],
  ])(
    "changes nothing but the pending time when it is %s",
    async (expected, configureFake) => {
      const app = await createTestStore();
      const expectedTables = app.database.readAllTables();
      configureFake(app.fakeStore);
      app.device.timeMs += 1_000;
      if (expected === "pending")
        expectedTables.settings[0].purchasePendingAt = new Date(
          app.device.timeMs,
        ).toISOString();
      expect(await app.dispatch(purchase)).toBe(expected);
      expect(app.database.readAllTables()).toEqual(expectedTables);
    },
  );

  it("never grants Pro in a release build without the native module", async () => {
    const environment = await createTestEnvironment();
    const { billing } = createDeviceServices();
    const app = await launchStore({
      ...environment,
      services: { ...environment.services, billing },
    });
    await expect(billing.getPlans()).rejects.toThrow("nativeModule is null");
    expect(await app.dispatch(purchase)).toBe("unreachable");
    expect(await app.dispatch(restorePurchases())).toBe("unreachable");
    await app.dispatch(checkEntitlement());
    expect(selectProStatus(app.getState())).toBe("inactive");
  });
});
