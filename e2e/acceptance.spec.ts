import { parse } from "csv-parse/sync";
import { readFileSync } from "node:fs";
import { expect, test } from "./helpers/fixtures";

test("1. first launch shows an empty journal and 0 of 25 entries", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.tapButton("I am of legal drinking age");
  await app.tapButton("Start empty");
  await app.expectTexts("No tastings yet", "0 of 25 entries");
});

test("2. the example journal adds six labelled entries that do not count", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.tapButton("I am of legal drinking age");
  await app.tapButton("Load example journal");
  await expect(
    app.getEntryRows().getByText("Example", { exact: true }),
  ).toHaveCount(6);
  await app.expectTexts("0 of 25 entries");
  await app.tapButton("Remove examples");
  await app.expectTexts("No tastings yet");
  await expect(app.getEntryRows()).toHaveCount(0);
});

test("3. nose 8 and palate 7.5 give 7.8 at the top of the Journal", async ({
  app,
  page,
}) => {
  await app.openJournal("entryCount=20");
  await app.tapButton("Add tasting");
  await app.tapButton("Wine");
  await app.fillFields({ "Drink name": "Barolo" });
  await app.tapScores([8, 7.5]);
  await app.saveEntry();
  await expect(app.getOverallScore()).toHaveText("7.8");
  await app.expectScoreBars([8, 7.5]);
  await app.tapButton("Back");
  await expect.poll(async () => (await app.listEntryNames())[0]).toBe("Barolo");
  await page.reload();
  await expect(app.getButton(/^Barolo, Wine, 7.8 out of 10/)).toBeInViewport();
});

test("4. a blank name and year 3000 block saving", async ({ app }) => {
  await app.openJournal();
  await app.tapButton("Add tasting");
  await app.fillFields({ Year: "3000", "Add tag": "home" });
  await app.tapButton("Save");
  await expect(app.getText("Enter a name.")).toBeInViewport();
  await expect(
    app.getText(/^Enter a year from 1800 to \d{4}\.$/),
  ).toBeInViewport();
  await app.fillFields({ "Drink name": "Barolo", Year: "2019" });
  await expect(app.getText(/^Enter a/)).toHaveCount(0);
});

test("5. + opens the paywall at 25 entries, and Close creates nothing", async ({
  app,
}) => {
  await app.openJournal("entryCount=25");
  await app.tapButton("Add tasting");
  await expect(app.getHeading("Palatebook Pro")).toBeVisible();
  await app.tapButton("Close");
  await app.expectTexts("25 of 25 entries");
  await expect(app.getField("Drink name")).toHaveCount(0);
});

test("6. search finds an occasion and reports no results", async ({ app }) => {
  await app.openJournal();
  await app.addEntry({
    "Drink name": "Negroni",
    "Add tag": "smoky",
    Occasion: "Birthday",
  });
  await app.openTab("Search");
  await app.getSearchField().fill("birthday");
  await expect(app.getButton(/^Negroni/)).toBeVisible();
  await expect(app.getByTestId("search-highlight")).toHaveText(["Birthday"]);
  await app.getSearchField().fill("xyz");
  await app.expectTexts("Nothing matches");
});

test("7. a flight scores the mean of its items", async ({ app }) => {
  await app.openJournal();
  await app.tapButton("Add tasting");
  await app.tapButton("Flight");
  await app.fillFields({ "Flight title": "Three ryes" });
  await app.tapScores([8, 8, 8.5], 1);
  await app.tapButton("Go to Glass 2");
  await app.tapScores([3.5, 3.5, 4], 2);
  await app.tapButton("Go to Glass 3");
  await app.tapScores([9, 10, 9.5], 3);
  await app.saveEntry();
  await expect(app.getByRole("group", /^Score of Glass/)).toHaveText([
    "9.5",
    "8.2",
    "3.7",
  ]);
  await expect(app.getOverallScore()).toHaveText("7.1");
});

test("8. a purchase unlocks the cellar without a restart", async ({ app }) => {
  await app.openJournal();
  await app.openTab("Cellar");
  await expect(app.getButton("Unlock")).toBeVisible();
  await expect(app.getButton("Add bottle")).toHaveCount(0);
  await app.tapButton("Unlock");
  await app.tapButton("Purchase");
  await app.expectTexts("Your cellar is empty.");
  await app.addBottle({ "Bottle name": "Barolo" });
  await app.expectTexts("Barolo", "1 bottle");
});

test("9. an emptied bottle shows Finished, and deleting it unlinks its entry", async ({
  app,
}) => {
  await app.openJournal("entryCount=0&proActive=1");
  await app.openTab("Cellar");
  await app.addBottle({ "Bottle name": "Barolo", Quantity: "2" });
  await app.tapButton("−1 opened");
  await app.tapButton("−1 opened");
  await app.expectTexts("Finished");

  await app.tapButton(/^Barolo/);
  await app.tapButton("Log tasting from bottle");
  await app.saveEntry();
  await app.expectTexts("From your cellar");
  await app.tapButton("Back");
  await expect(app.getByTestId("related-tasting")).toHaveCount(1);
  await app.tapButton("Delete");
  await app.tapDialogButton("Delete");

  await app.openTab("Journal");
  await app.tapButton(/^Barolo/);
  await expect(app.getHeading("Barolo")).toBeVisible();
  await expect(app.getText("From your cellar")).toHaveCount(0);
});

test("10. CSV export keeps commas and quotes intact", async ({ app, page }) => {
  const name = 'The "Reserve", 12 years';
  const notes = 'Fig, "old books"\nand smoke';
  await app.openJournal("entryCount=0&proActive=1");
  await app.addEntry({ "Drink name": name, Notes: notes }, [0]);
  await app.openTab("Settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.tapButton(/^Export CSV/),
  ]);
  expect(download.suggestedFilename()).toMatch(
    /^journal-entries-\d{4}-\d\d-\d\d\.csv$/,
  );
  expect(
    parse(readFileSync(await download.path()), { bom: true, columns: true }),
  ).toMatchObject([
    { name, notes, nose: "0", palate: "", overallScore: "0.0" },
  ]);
  await expect(app.getButton(/^Share/)).toHaveCount(3);
});

test("11. after a lapse all 40 entries are viewable, and + and Export are locked", async ({
  app,
  page,
}) => {
  await app.openJournal("entryCount=40&proActive=1");
  await expect(app.getButton("Go unlimited")).toHaveCount(0);
  await app.tapDevPanelButtons("Lapse subscription");
  await app.expectTexts("40 of 25 entries");
  await page.setViewportSize({ width: 390, height: 5_000 });
  await expect(app.getEntryRows()).toHaveCount(40);

  await app.tapButton("Add tasting");
  await expect(app.getButton("Purchase")).toBeVisible();
  await app.tapButton("Close");
  await app.openTab("Settings");
  await app.tapButton(/^Export CSV/);
  await expect(app.getButton("Purchase")).toBeVisible();
});

test("12. offline, the journal and cellar work and the paywall reports the store", async ({
  app,
  context,
}) => {
  await app.openJournal("entryCount=0&proActive=1");
  await expect(app.getButton("Go unlimited")).toHaveCount(0);
  await context.setOffline(true);

  await app.addEntry({ "Drink name": "Barolo" }, [8]);
  await app.tapButton(/^Barolo/);
  await app.tapButton("Edit");
  await app.fillFields({ Notes: "Tar and roses" });
  await app.saveEntry();
  await app.tapButton("Back");
  await app.openTab("Search");
  await app.getSearchField().fill("roses");
  await expect(app.getButton(/^Barolo/)).toBeVisible();
  await app.openTab("Cellar");
  await app.addBottle({ "Bottle name": "Barbaresco" });

  await app.tapDevPanelButtons("Advance clock 8 days");
  await app.expectTexts("Barbaresco");
  await app.tapButton("Unlock");
  await app.expectTexts(
    "Store unavailable, try again later",
    "Connect to confirm your subscription",
  );
});
