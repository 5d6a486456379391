import { expect, test } from "../helpers/fixtures";

const CSV_TEXT = [
  "Beer,Date,Rating",
  ...Array.from(
    { length: 30 },
    (_, index) => `Pour ${index + 1},2020-01-${index + 1},8`,
  ),
].join("\n");

test("a free user at 20 entries imports the newest 5 of 30, and the other 25 after a purchase", async ({
  app,
}) => {
  await app.openJournal("entryCount=20");
  await app.openTab("Settings");
  await app.chooseImportFile(CSV_TEXT);
  await app.tapButton("Import 30 tastings");
  await app.expectTexts(/^This import goes past/);
  await app.tapButton("Close");
  await app.tapButton("Import the newest 5 tastings");
  await app.tapButton("Done");
  await app.expectTexts("25 of 25 entries");
  await app.openTab("Search");
  await app.getSearchField().fill("pour");
  await expect(app.getButton(/^Pour (2[6-9]|30),/)).toHaveCount(5);

  await app.openTab("Settings");
  await app.chooseImportFile(CSV_TEXT);
  await app.expectTexts("5 tastings already there");
  await app.tapButton("Import 25 tastings");
  await app.tapButton("Purchase");
  await app.expectTexts("Imported 25 tastings");
  await app.tapButton("Done");
  await app.tapDevPanelButtons("Lapse subscription");
  await app.expectTexts("50 of 25 entries");
});
