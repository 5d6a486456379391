import { act, screen } from "@testing-library/react-native";
import { SLOW_RESPONSE_MS } from "../../../dev/billing.fake";
import { createDeferred } from "../helpers/factories";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

function addExample({ database }) {
  database.queryRows(
    "update entries set isExample = 1, name = 'Sample', tastedOn = '2027-01-07' where rowid = 1",
  );
}

describe("at the free limit", () => {
  it.each([
    [["Add tasting"], ""],
    [[/^Sample/, "Duplicate"], "Sample"],
    [[/^Sample/, "Edit"], "Sample"],
  ])(
    "%p opens the paywall and resumes after a purchase",
    async (buttonNames, expectedName) => {
      const app = await renderApp({
        entryCount: 26,
        configureEnvironment: addExample,
      });
      await pressButtons(...buttonNames);
      expect(app.getPathname()).toBe("/paywall");
      expect(screen.getByText("$19.99")).toBeOnTheScreen();
      await pressButtons("Purchase");
      expect(screen.getByLabelText("Drink name")).toHaveDisplayValue(
        expectedName,
      );
      expect(screen.queryAllByText(/makes this example your own/)).toHaveLength(
        Number(buttonNames.includes("Edit")),
      );
    },
  );

  it.each([
    ["Close", "Tasting"],
    ["Purchase", "New tasting"],
  ])(
    "Save and add another saves first, and %s leads to %s",
    async (buttonName, expectedTitle) => {
      const app = await renderApp({ entryCount: 24 });
      await pressButtons("Add tasting");
      await fillFields({ "Drink name": "Barolo" });
      await pressButtons("Save and add another");
      expect(app.readTables().entries).toHaveLength(25);
      await pressButtons(buttonName);
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  it("keeps a resumed draft through Close, and saves it after a purchase", async () => {
    const app = await renderApp({ entryCount: 24 });
    await pressButtons("Add tasting");
    await fillFields({ "Drink name": "Fino" });
    await pressButtons("Cancel", "Finish later", "Add tasting");
    await fillFields({ "Drink name": "Barolo" });
    await pressButtons("Save", "Back", "Resume Fino", "Save", "Close");
    expect(screen.getByLabelText("Drink name")).toHaveDisplayValue("Fino");
    expect(app.readTables().entries).toHaveLength(25);

    await pressButtons("Save", "Purchase");
    expect(app.readTables().entries[25].name).toBe("Fino");
    expect(app.readTables().entry_drafts).toEqual([]);
  });
});

describe("paywall", () => {
  it("launches without the store, times out after 15 s and retries", async () => {
    const app = await renderApp({
      configureEnvironment({ fakeStore }) {
        for (const methodName of ["loadOffers", "queryPurchases"])
          jest
            .spyOn(fakeStore.nativeModule, methodName)
            .mockReturnValue(createDeferred().promise);
      },
    });
    await pressButtons("Go unlimited");
    await advanceTime(14_000);
    expect(screen.getByLabelText("Contacting the store")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Close" })).toBeEnabled();
    await advanceTime(1_000);
    expect(
      screen.getByText("Store unavailable, try again later"),
    ).toBeOnTheScreen();

    app.fakeStore.nativeModule.loadOffers.mockRestore();
    await pressButtons("Retry");
    expect(screen.getByText("$2.99")).toBeOnTheScreen();
  });

  it.each([
    ["before", 0, 0],
    ["after", SLOW_RESPONSE_MS, 1],
  ])(
    "closed %s the sheet opens (%i ms) ends with proActive %i",
    async (_name, delayMs, expected) => {
      const app = await renderApp({ entryCount: 25 });
      await pressButtons("Add tasting");
      app.fakeStore.setMode("slow");
      await pressButtons("Purchase");
      await advanceTime(delayMs);
      await pressButtons("Close");
      await advanceTime(2 * SLOW_RESPONSE_MS);
      expect(app.readTables().settings[0].proActive).toBe(expected);
      expect(app.getPathname()).toBe("/");
    },
  );

  it.each([
    ["refusing", "Purchase", /couldn’t complete/],
    ["pending", "Purchase", /awaits approval/],
    ["normal", "Restore", /^Nothing to restore/],
  ])(
    "stays open in %s mode after %s, and closes on a later store event",
    async (mode, buttonName, expectedMessage) => {
      const app = await renderApp();
      app.fakeStore.setMode(mode);
      await pressButtons("Go unlimited", buttonName);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      act(() => app.fakeStore.setSubscription("purchased"));
      await advanceTime();
      expect(app.getPathname()).toBe("/");
      expect(screen.queryByText("0 of 25 entries")).not.toBeOnTheScreen();
    },
  );
});

it("asks to connect when the app returns to the foreground with an expired cache", async () => {
  const app = await renderApp({ isPro: true });
  Object.assign(app.device, {
    isOnline: false,
    timeMs: Date.parse("2027-02-01"),
  });
  await app.changeAppState("active");
  expect(
    screen.getByText("Connect to confirm your subscription"),
  ).toBeOnTheScreen();
  app.device.isOnline = true;
  await app.changeAppState("active");
  expect(screen.queryByText("0 of 25 entries")).not.toBeOnTheScreen();
});
