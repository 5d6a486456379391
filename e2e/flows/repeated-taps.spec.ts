import { expect, test } from "../helpers/fixtures";

test.describe("a double tap has one effect", () => {
  test("on the age button", async ({ app, page }) => {
    await page.goto("/");
    await app.doubleTapButton("I am of legal drinking age");
    await app.expectTexts("Welcome");
  });

  test("on +", async ({ app }) => {
    await app.openJournal();
    await app.doubleTapButton("Add tasting");
    await expect(app.getOverallScore()).toHaveText("—");
    await expect(app.getField("Drink name")).toBeFocused();
  });

  for (const buttonName of ["Edit", "Duplicate"]) {
    test(`on ${buttonName}`, async ({ app }) => {
      await app.openJournal();
      await app.addEntry({ "Drink name": "Barolo" });
      await app.tapButton(/^Barolo/);
      await app.doubleTapButton(buttonName);
      await expect(app.getField("Drink name")).toHaveValue("Barolo");
    });
  }

  test("on a collection's remove button", async ({ app }) => {
    await app.openJournal("entryCount=0&proActive=1");
    for (const name of ["Barolo", "Fino"]) {
      await app.addEntry({ "Drink name": name });
      await app.tapButton(new RegExp(`^${name}`));
      await app.tapButton("Add to collection");
      if (name === "Barolo") await app.submitCollectionName("Trip");
      else {
        await app.tapElement(app.getByRole("checkbox", "Trip"));
        await app.tapButton("Done");
      }
      await app.tapButton("Back");
    }
    await app.tapButton("Collections");
    await app.tapButton(/^Trip/);
    await app.doubleTapButton("Remove Fino from collection");

    expect(await app.listEntryNames()).toEqual(["Barolo"]);
    await app.expectTexts("Removed “Fino”");
  });

  test("on Remove glass, and on its Undo", async ({ app }) => {
    await app.openJournal();
    for (const name of ["Add tasting", "Flight"]) await app.tapButton(name);
    await app.doubleTapButton("Remove Glass 1");
    await expect(app.getButton(/^Go to Glass/)).toHaveCount(2);

    await app.doubleTapButton("Undo");
    await expect(app.getButton(/^Go to Glass/)).toHaveCount(3);
    await expect(app.getOverallScore()).toHaveText("—");
  });

  test("on a suggested flavor", async ({ app }) => {
    await app.openJournal();
    await app.tapButton("Add tasting");
    await app.tapButton("oak");
    await app.doubleTapButton("cherry");
    await expect(app.getButton(/^Remove /)).toHaveCount(2);
  });

  test("on Save at the free limit", async ({ app }) => {
    await app.openJournal("entryCount=24");
    await app.tapButton("Add tasting");
    await app.fillFields({ "Drink name": "Fino" });
    for (const name of ["Cancel", "Finish later"]) await app.tapButton(name);
    await app.addEntry({ "Drink name": "Barolo" });
    await app.tapButton("Resume Fino");
    await app.doubleTapButton("Save");
    for (const name of ["Close", "Cancel", "Finish later"])
      await app.tapButton(name);
    await app.expectTexts("25 of 25 entries");
  });

  test("on Remove examples", async ({ app }) => {
    await app.openJournal();
    await app.openTab("Settings");
    await app.tapButton("Load example journal");
    await app.doubleTapButton("Remove examples");
    await expect(app.getButton("Load example journal")).toBeVisible();
  });
});

test("a stepper counts both taps of a double tap", async ({ app }) => {
  await app.openJournal();
  await app.tapButton("Add tasting");
  await app.doubleTapButton("Increase Nose");
  await expect(app.getOverallScore()).toHaveText("5.5");
});
