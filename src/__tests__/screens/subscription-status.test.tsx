import { act, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { AccessibilityInfo, Platform } from "react-native";
import { selectProStatus } from "@/store/entitlement/entitlement-selectors";
import { createDeferred } from "../helpers/factories";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";
import { launchStore } from "../helpers/test-environment";

afterEach(() => jest.restoreAllMocks());

describe("the paywall", () => {
  it("says why it opened, puts the terms beside Purchase, and confirms the purchase", async () => {
    await renderApp({ entryCount: 24 });
    await pressButtons("Add tasting");
    await fillFields({ "Drink name": "Barolo" });
    await pressButtons("Save and add another");
    expect(
      screen.getByText("Saved. That was your 25th free tasting."),
    ).toBeOnTheScreen();
    expect(screen.getByTestId("screen-footer")).toHaveTextContent(
      /\$19\.99 per year\. Renews automatically.*Purchase/,
    );

    await pressButtons("Purchase");
    await advanceTime(500);
    expect(screen.getByText("Palatebook Pro is active")).toBeOnTheScreen();
  });

  it("announces its result, and does not blame the payment method for a purchase in progress", async () => {
    const app = await renderApp();
    jest.spyOn(app.fakeStore.nativeModule, "launchPurchase").mockResolvedValue({
      ok: false,
      failure: { source: "module", code: "purchaseInProgress" },
    });
    await pressButtons("Go unlimited", "Purchase");

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(
      expect.stringMatching(/^A purchase is already in progress/),
      { queue: true },
    );
  });
});

describe("a pending purchase", () => {
  it("shows on the paywall and in Settings until Play settles it", async () => {
    const app = await renderApp();
    jest.replaceProperty(Platform, "OS", "android");
    app.fakeStore.setMode("pending");
    await pressButtons(
      "Go unlimited",
      "Purchase",
      "Close",
      "Go unlimited",
      "Restore",
    );
    expect(
      screen.getByText(/awaits approval.*within 3 days/),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Purchase")).not.toBeOnTheScreen();

    await pressButtons("Close", /^Settings/);
    expect(
      screen.getByText(/awaits approval.*within 3 days/),
    ).toBeOnTheScreen();

    act(() => app.fakeStore.setSubscription("none"));
    await advanceTime();
    expect(screen.queryByText(/awaits approval/)).not.toBeOnTheScreen();
  });

  it("is remembered for a day on iOS, where no query lists it", async () => {
    const app = await renderApp({ initialUrl: "/settings", platform: "ios" });
    app.fakeStore.setMode("pending");
    jest
      .spyOn(app.fakeStore.nativeModule, "queryPurchases")
      .mockResolvedValue({ ok: true, purchases: [] });
    await pressButtons(/^Free plan/, "Purchase", "Close", "Restore purchases");
    expect(screen.getByRole("alert")).toHaveTextContent(/awaits approval/);

    app.device.timeMs += millisecondsInDay;
    await pressButtons("Restore purchases");
    expect(screen.getByRole("alert")).toHaveTextContent(
      /^Nothing to restore.*Manage subscription/,
    );
  });
});

describe("Restore purchases", () => {
  it.each([
    [
      "a cancelled sign-in",
      { ok: false, failure: { source: "storekit", code: "userCancelled" } },
      0,
      /^Restore cancelled/,
    ],
    [
      "a sync that never returns",
      createDeferred().promise,
      120_000,
      /^Store unavailable/,
    ],
  ])(
    "is available again after %s",
    async (_name, syncResult, durationMs, expectedMessage) => {
      const app = await renderApp({ initialUrl: "/settings" });
      jest
        .spyOn(app.fakeStore.nativeModule, "syncPurchases")
        .mockResolvedValue(syncResult);
      await pressButtons("Restore purchases");
      await advanceTime(durationMs);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(
        screen.getByRole("button", { name: "Restore purchases" }),
      ).toBeEnabled();
    },
  );
});

it("falls back to free past day 7, stays free when the clock is set back, and checks on reconnecting", async () => {
  const app = await renderApp({ initialUrl: "/settings", isPro: true });
  app.device.isOnline = false;
  for (const dayCount of [8, -8]) {
    app.device.timeMs += dayCount * millisecondsInDay;
    await advanceTime(60_000);
    expect(
      screen.getByText("Connect to confirm your subscription"),
    ).toBeOnTheScreen();
  }
  expect(selectProStatus((await launchStore(app)).getState())).toBe(
    "unconfirmed",
  );

  app.device.isOnline = true;
  act(() =>
    app.device.networkListeners.forEach((listener) =>
      listener({ isConnected: true }),
    ),
  );
  await advanceTime();
  expect(screen.getByText("Active")).toBeOnTheScreen();
});

it("says in the Journal that Pro has ended", async () => {
  const app = await renderApp({ isPro: true });
  act(() => app.fakeStore.setSubscription("none"));
  await advanceTime();

  expect(screen.getByText(/^Pro has ended/)).toBeOnTheScreen();
});
