import { expect } from "@playwright/test";
import type { AppDriver } from "./app-driver";

type ScreenVisitor = (screenName: string) => Promise<void>;

/** Builds the text of a field from a typical value and the field's maximum length. */
type TextFactory = (typicalText: string, maxLength?: number) => string;

export const TEXT_FACTORIES = {
  keepTypicalText: (typicalText) => typicalText,
  createLongestText: (typicalText, maxLength = 120) =>
    `${typicalText} `.repeat(maxLength).slice(0, maxLength).trim(),
} satisfies Record<string, TextFactory>;

export async function traverseOnboarding(
  app: AppDriver,
  visitScreen: ScreenVisitor,
) {
  await app.page.goto("/");
  await expect(app.getButton("Exit")).toBeVisible();
  await visitScreen("age-gate");
  await app.tapButton("I am of legal drinking age");
  await expect(app.getButton("Start empty")).toBeVisible();
  await visitScreen("welcome");
  await app.tapButton("Start empty");
  await expect(app.getHeading("No tastings yet")).toBeVisible();
  await visitScreen("journal-empty");
  await app.tapButton("Collections");
  await visitScreen("collections-locked");
  await app.tapButton("Back");
  await app.openTab("Search");
  await visitScreen("search-empty");
  await app.openTab("Settings");
  await visitScreen("settings-free");
  await app.tapButton("Load example journal");
  await expect(app.getButton("Remove examples")).toBeVisible();
  await app.openTab("Journal");
  await expect(app.page.getByRole("alert")).toHaveCount(0);
  await visitScreen("journal-examples");
  await app.tapButton(/^Three Rieslings/);
  await visitScreen("flight-detail");
  await app.tapButton(/^Kabinett/);
  await visitScreen("glass-detail");
  await app.tapButton("Edit");
  await visitScreen("example-editor");
  await app.tapButton("Cancel");
  await app.tapButton("Back");
}

async function traverseCellar(
  app: AppDriver,
  visitScreen: ScreenVisitor,
  createText: TextFactory,
) {
  await app.openTab("Cellar");
  await visitScreen("cellar-locked");
  await app.tapButton("Unlock");
  await expect(app.page.getByRole("radio")).toHaveCount(2);
  await visitScreen("paywall");
  await app.tapButton("Purchase");
  await expect(app.getButton("Add bottle")).toBeVisible();
  await visitScreen("cellar-empty");
  await app.addBottle({
    "Bottle name": createText("Winter Porter"),
    Quantity: "0",
  });
  await app.tapButton("Add bottle");
  await app.fillFields({
    "Bottle name": createText("Old Quarry Syrah"),
    Producer: createText("Aldermere Estate"),
    Vintage: "2019",
    Quantity: "6",
    Location: createText("Hall rack"),
    Notes: createText("Keep two for 2030.", 10_000),
  });
  await app.getField("Bottle name").focus();
  await visitScreen("bottle-editor");
  await app.tapButton("Save");
  await app.tapElement(
    app.page.getByRole("button", { name: "−1 opened", disabled: false }),
  );
  await expect(app.getButton("Undo")).toBeVisible();
  await visitScreen("cellar");
  await app.tapButton(/^Old Quarry Syrah/);
  await visitScreen("bottle-detail");
}

async function traverseCapture(
  app: AppDriver,
  visitScreen: ScreenVisitor,
  createText: TextFactory,
) {
  await app.tapButton("Log tasting from bottle");
  await app.tapScores([8.5, 9, 7.5]);
  await visitScreen("editor");
  for (const [label, text] of Object.entries({
    Nose: "Violets and smoked meat.",
    Palate: "Dense, with fine tannin.",
    Finish: "Long and peppery.",
  })) {
    await app.tapButton(`Add ${label} note`);
    await app.fillFields({ [`${label} note`]: createText(text, 10_000) });
  }
  await app.fillFields({ ABV: "13,5" });
  await visitScreen("editor-score-notes");
  await app.tapElement(app.getButton("More").first());
  await visitScreen("editor-flavor-families");
  await app.tapButton("Fewer");
  await app.fillFields({
    "Add flavor": `${createText("blackberry", 30)}, ${createText("pepper", 30)},`,
    Notes: createText(
      "Violets and cracked pepper, with a long, savory finish.",
      10_000,
    ),
  });
  await visitScreen("editor-flavors");
  await app.tapButton("Tasted today");
  await app.fillFields({
    "Add tag": `${createText("with food", 30)},`,
    Occasion: createText("Sunday dinner"),
    Location: createText("Home"),
  });

  await app.getButton(/^Tasted today/).scrollIntoViewIfNeeded();
  await visitScreen("editor-occasion");
  await app.tapButton(/^Old Quarry Syrah/);
  await visitScreen("bottle-picker");
  await app.tapButton("Close");
  await app.tapButton("Pick a date");
  await visitScreen("date-picker");
  await app.tapButton("Close");
  await app.saveEntry();
  await visitScreen("detail");
  await app.tapButton("Edit");
  await app.fillFields({ ABV: "14" });
  for (const name of ["Cancel", "Finish later"]) await app.tapButton(name);
  await expect(app.getButton("Revert")).toBeVisible();
  await visitScreen("detail-unsaved-changes");
  await app.tapButton("Revert");
  await app.tapDialogButton("Revert");
  await app.tapButton("Add to collection");
  await visitScreen("collection-name");
  await app.submitCollectionName(createText("Winter reds", 50));
  await app.tapButton("Add to collection");
  await visitScreen("collection-picker");
  await app.tapButton("Done");
  await app.tapButton("Delete");
  await visitScreen("delete-confirmation");
  await app.tapDialogButton("Cancel");
  await app.tapButton("Back");
  await app.tapButton("Back");

  await app.openTab("Journal");
  await app.tapButton("Add tasting");
  await visitScreen("editor-empty");
  await app.fillFields({ Year: "12" });
  await app.tapButton("Save");
  await visitScreen("editor-errors");
  await app.fillFields({ Year: "", "Drink name": "old" });
  await visitScreen("editor-suggestions");
  await app.tapButton("Flight");
  await app.fillFields({
    "Flight title": createText("Northern Syrahs"),
    "Name of Glass 1": createText("Hillside Syrah"),
  });
  await app.tapButton("Go to Glass 2");
  await app.tapScores([7, 6.5], 2);
  for (let glassNumber = 4; glassNumber <= 6; glassNumber++)
    await app.tapButton("Add drink");
  await app.tapButton("Go to Glass 1");
  await app.tapScores([8, 8.5, 8], 1);
  await app.tapButton("Go to Glass 1");
  await visitScreen("flight-editor");
  await app.getButton("Flight of wine").scrollIntoViewIfNeeded();
  await visitScreen("flight-fields");
  await app.tapButton("Name the glasses");
  await visitScreen("glass-naming");
  await app.tapButton("Cancel");
  await visitScreen("leave-confirmation");
  await app.tapButton("Finish later");
  await expect(app.getButton(/^Resume/)).toBeVisible();
  await visitScreen("journal");
  await app.tapButton("Sort: Newest");
  await app.tapButton("Wine");
  await visitScreen("journal-filtered");
  await app.tapButton("Wine");
  await app.tapButton("Sort: Highest");
}

async function traverseImport(app: AppDriver, visitScreen: ScreenVisitor) {
  await app.chooseImportFile(
    [
      "Name,Maker,Date,Rating,Average rating",
      "Harbor Mild,Saltwick Ferry,03/04/2026,3.9,3.4",
      "Night Porter,Saltwick Ferry,,4.5,3.8",
      ",,05/06/2026,4,",
    ].join("\n"),
  );
  await expect(app.getButton("Day first")).toBeVisible();
  await visitScreen("import-questions");
  for (const name of ["Beer", "Day first"]) await app.tapButton(name);
  await app.getHeading("Left out").scrollIntoViewIfNeeded();
  await visitScreen("import-preview");
  await app.tapButton(/^Columns/);
  await visitScreen("import-columns");
  await app.tapButton(/^Maker/);
  await visitScreen("import-column-picker");
  await app.tapButton("Close");
  await app.tapButton("Import 2 tastings");
  await expect(app.getButton("Undo")).toBeVisible();
  await visitScreen("import-result");
  await app.tapButton("Done");
}

async function traverseOtherScreens(
  app: AppDriver,
  visitScreen: ScreenVisitor,
) {
  await app.tapButton("Collections");
  await visitScreen("collections");
  await app.tapButton(/^Winter reds/);
  await visitScreen("collection-detail");
  await app.tapButton("Add tastings");
  await visitScreen("member-picker");
  await app.tapButton("Done");
  await app.tapButton("Back");
  await app.tapButton("Back");

  await app.openTab("Search");
  for (const [screenName, query] of Object.entries({
    "search-results": "pe",
    "search-no-results": "xyz",
    "search-shortcuts": "",
  })) {
    await app.getSearchField().fill(query);
    await app.getSearchField().press("Enter");
    await visitScreen(screenName);
  }

  await app.openTab("Settings");
  await visitScreen("settings");
  const settingsScreens = [
    ["export", /^Export CSV/, "Done"],
    ["delete-all", "Delete all data", "Cancel"],
    ["terms", "Terms of Use", "Back"],
    ["privacy", "Privacy Policy", "Back"],
  ] as const;
  for (const [screenName, openButtonName, closeButtonName] of settingsScreens) {
    await app.tapButton(openButtonName);
    await expect(app.getButton(closeButtonName)).toBeVisible();
    await visitScreen(screenName);
    await app.tapButton(closeButtonName);
  }

  await traverseImport(app, visitScreen);

  await app.tapDevPanelButtons("Lapse subscription", "unreachable");
  await app.openTab("Cellar");
  await app.expectTexts("Read-only without Pro");
  await expect(app.getButton(/^(Add bottle|−1 opened)$/)).toHaveCount(0);
  await visitScreen("cellar-read-only");
  await app.tapButton("Unlock");
  await expect(app.getButton("Retry")).toBeVisible();
  await visitScreen("paywall-unavailable");

  await app.page.goto("/import");
  await expect(app.getButton("Choose files")).toBeVisible();
  await visitScreen("import-empty");

  await app.page.goto("/entries/unknown");
  await expect(app.getHeading("Tasting not found")).toBeVisible();
  await visitScreen("not-found");
}

/** Starts on a free user's Journal, and visits every screen and dialog after onboarding. */
export async function traverseScreens(
  app: AppDriver,
  visitScreen: ScreenVisitor,
  createText: TextFactory = TEXT_FACTORIES.keepTypicalText,
) {
  await traverseCellar(app, visitScreen, createText);
  await traverseCapture(app, visitScreen, createText);
  await traverseOtherScreens(app, visitScreen);
}
