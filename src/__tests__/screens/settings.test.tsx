import { screen } from "@testing-library/react-native";
import { THEMES } from "@/styles/themes";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

let app;

beforeEach(async () => {
  app = await renderApp({
    initialUrl: "/settings",
    entryCount: 3,
    isPro: true,
  });
});

async function startExport() {
  await pressButtons("Export CSV");
  await advanceTime(100);
}

it("writes three files, shares the entries first and the others on request", async () => {
  await startExport();
  expect(screen.getByText("Entries · 3 rows")).toBeOnTheScreen();
  await pressButtons("Share Flight items", "Share Bottles");
  const expectedNames = ["entries", "flight-items", "bottles"].map(
    (name) => `journal-${name}-2027-01-07.csv`,
  );
  expect([...app.device.files.keys()]).toEqual(expectedNames);
  expect(app.device.sharedFileNames).toEqual(expectedNames);
});

it.each([1, 2, 3])(
  "deletes every file and shares none when write %i fails",
  async (failingFileCount) => {
    app.services.fileSharing.writeFile = async (fileName) => {
      if (app.device.files.set(fileName, "").size === failingFileCount)
        throw new Error("ENOSPC");
    };
    await startExport();
    expect(
      screen.getByText(/^Couldn’t write the export files/),
    ).toBeOnTheScreen();
    expect(app.device).toMatchObject({ files: new Map(), sharedFileNames: [] });
  },
);

it.each([
  ["DELET", 3],
  [" DELETE ", 0],
])(
  "after typing %j, Delete all data leaves %i entries",
  async (text, expectedCount) => {
    await pressButtons("Delete all data");
    await fillFields({ "Type DELETE to confirm": text });
    await pressButtons("Delete");
    expect(app.readTables().entries).toHaveLength(expectedCount);
  },
);

it("offers the examples only while none is present", async () => {
  await pressButtons("Load example journal");
  expect(screen.queryByText("Load example journal")).not.toBeOnTheScreen();
  await pressButtons("Remove examples", "Load example journal");
  expect(app.readTables().entries).toHaveLength(9);
});

it("opens the store's subscription page", async () => {
  await pressButtons("Manage subscription");
  expect(app.device.openedUrls).toEqual([
    expect.stringMatching(
      /^https:\/\/play\.google\.com\/store\/account\/subscriptions\?sku=.+&package=.+/,
    ),
  ]);
});

it("stores and applies the theme setting", async () => {
  await pressButtons("Dark");

  expect(screen.getByText("Appearance")).toHaveStyle({
    color: THEMES.dark.colors.onSurface,
  });
  expect([
    app.device.colorScheme,
    app.readTables().settings[0].colorScheme,
  ]).toEqual(["dark", "dark"]);
});
