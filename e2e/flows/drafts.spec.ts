import { expect, test } from "../helpers/fixtures";

const DRAFT_DEADLINE_MS = 1_000;

test.beforeEach(({ app }) => app.openJournal());

test("a reload restores every field of a 12-item flight, valid or not", async ({
  app,
  page,
}) => {
  const texts = {
    "Flight title": " Half typed",
    Producer: "Casa",
    Year: "20",
    "Add flavor": "che",
    "Add tag": "smo",
    Notes: "Line one\nline tw",
    Occasion: "Club",
    Location: "Home",
  };
  await app.tapButton("Add tasting");
  const glassNumbers = Array.from({ length: 12 }, (_, index) => index + 1);
  const getGlassTexts = (glassNumber) => ({
    [`Name of Glass ${glassNumber}`]: `Drink ${glassNumber}`,
    [`ABV of Glass ${glassNumber}`]: `${glassNumber},`,
    [`Note on Glass ${glassNumber}`]: `Note ${glassNumber}`,
  });
  async function expectFieldTexts(textsByName) {
    for (const [name, text] of Object.entries(textsByName))
      await expect(app.getField(name)).toHaveValue(text);
  }
  for (const name of [
    "Flight",
    "vanilla",
    "favorite",
    "Tasted today",
    "Yesterday",
  ])
    await app.tapButton(name);
  for (const glassNumber of glassNumbers) {
    await app.tapButton(
      glassNumber > 3 ? "Add drink" : `Go to Glass ${glassNumber}`,
    );
    await app.tapScore(`Palate of Glass ${glassNumber}`, glassNumber / 2);
    await app.fillFields(getGlassTexts(glassNumber));
  }
  await app.fillFields(texts);
  await page.waitForTimeout(DRAFT_DEADLINE_MS);

  await page.goto("/");
  await app.expectTexts("Unfinished tasting", "0 of 25 entries");
  await app.tapButton("Resume Half typed");
  await app.tapButton(/^Tasted yesterday/);
  await expectFieldTexts(texts);
  await expect(app.getButton(/^Remove (vanilla|favorite)$/)).toHaveCount(2);
  await expect(app.getButton("Yesterday")).toHaveAttribute(
    "aria-pressed",
    "true",
  );

  await expect(app.getByTestId("later-glasses")).not.toBeEmpty();
  // The selector follows the selection, so the next glass is always in view.
  app.forbidsImplicitScroll = true;
  for (const glassNumber of glassNumbers) {
    await app.tapButton(`Go to Glass ${glassNumber}`);
    await expectFieldTexts(getGlassTexts(glassNumber));
    await expect(
      app.getByRole("group", `Score of Glass ${glassNumber}`),
    ).toHaveText((glassNumber / 2).toFixed(1));
  }
});

test("reloading the editor reopens its draft", async ({ app, page }) => {
  await app.tapButton("Add tasting");
  await app.fillFields({ Notes: "Half a thought" });
  await page.waitForTimeout(DRAFT_DEADLINE_MS);
  await page.reload();
  await expect(app.getField("Notes")).toHaveValue("Half a thought");
  await app.tapButton("Cancel");
  await app.tapButton("Finish later");
  await expect(app.getButton("Resume Unnamed wine")).toBeVisible();
});

test("Edit resumes an entry's draft, and + does not change it", async ({
  app,
}) => {
  await app.addEntry({ "Drink name": "Barolo" });
  await app.tapButton(/^Barolo/);
  await app.tapButton("Edit");
  await app.fillFields({ Notes: "Tar and" });
  await app.tapButton("Cancel");
  await app.tapButton("Finish later");
  await app.tapButton("Back");
  await app.addEntry({ "Drink name": "Fino" });

  await app.tapButton(/^Barolo/);
  await app.tapButton("Edit");
  await expect(app.getField("Notes")).toHaveValue("Tar and");
});

test("system back asks before leaving a changed form", async ({
  app,
  page,
}) => {
  await app.tapButton("Add tasting");
  await app.fillFields({ "Drink name": "Barolo" });
  await page.goBack();
  await app.tapButton("Keep editing");
  await expect(app.getField("Drink name")).toHaveValue("Barolo");
});

test("Discard after system back leaves the editor", async ({ app, page }) => {
  await app.tapButton("Add tasting");
  await app.tapScore("Nose", 8);
  await page.goBack();
  await app.tapButton("Discard");
  await app.expectTexts("No tastings yet");
});

const DRAFT_ENDING_BUTTONS = {
  Save: ["Save"],
  Discard: ["Cancel", "Discard"],
  Delete: ["Cancel", "Finish later", "Delete"],
};

for (const [actionName, buttonNames] of Object.entries(DRAFT_ENDING_BUTTONS)) {
  test(`no draft reappears after ${actionName}`, async ({ app, page }) => {
    await app.addEntry({ "Drink name": "Barolo" });
    await app.tapButton(/^Barolo/);
    await app.tapButton("Edit");
    await app.fillFields({ Notes: "Written" });
    await page.waitForTimeout(DRAFT_DEADLINE_MS);
    await app.fillFields({ Notes: "Written, and pending" });
    for (const name of buttonNames) await app.tapButton(name);
    if (actionName === "Delete") await app.tapDialogButton("Delete");
    await page.waitForTimeout(DRAFT_DEADLINE_MS);

    await app.openJournal();
    await expect(app.getButton(/^Resume/)).toHaveCount(0);
  });
}

test("a change that is undone leaves no draft and needs no confirmation", async ({
  app,
  page,
}) => {
  await app.tapButton("Add tasting");
  await app.fillFields({ "Drink name": "B" });
  await page.waitForTimeout(DRAFT_DEADLINE_MS);
  await app.fillFields({ "Drink name": "" });
  await app.tapButton("Cancel");
  await app.expectTexts("No tastings yet");
  await expect(app.getButton(/^Resume/)).toHaveCount(0);
});
