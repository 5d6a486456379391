import { expect, test } from "../helpers/fixtures";

const FLIGHT_SCORES = [
  [8, 8, 8.5],
  [6, 7, 6.5],
  [9, 9.5, 9],
  [4, 5, 3],
  [7.5, 7, 7],
  [8.5, 9, 8],
];
const GLASS_NAMES = [
  "Fino",
  "Manzanilla",
  "Oloroso",
  "Cream",
  "Amontillado",
  "Palo Cortado",
];

/** The editor starts on another category, so every task pays for a category tap. */
async function startEntry(app, category, name) {
  await app.tapButton("Add tasting");
  await app.tapButton(category);
  await app.typeInFocusedField("Drink name", name);
}

async function tapAndType(app, fieldName, text) {
  await app.tapElement(app.getField(fieldName));
  await app.typeInFocusedField(fieldName, text);
}

function startCounting(app) {
  Object.assign(app, {
    tapCount: 0,
    scrollCount: 0,
    forbidsImplicitScroll: true,
  });
}

function expectWithinBudget(app, tapBudget, scrollBudget = 0) {
  expect(app.tapCount).toBeLessThanOrEqual(tapBudget);
  expect(app.scrollCount).toBeLessThanOrEqual(scrollBudget);
  app.forbidsImplicitScroll = false;
}

async function recordFlight(app, glassCount, names = []) {
  await app.tapButton("Add tasting");
  await app.tapButton("Flight");
  for (const [index, scores] of FLIGHT_SCORES.slice(0, glassCount).entries()) {
    if (index > 0)
      await app.tapButton(index < 3 ? `Go to Glass ${index + 1}` : "Add drink");
    if (names[index])
      await app.typeInFocusedField(`Name of Glass ${index + 1}`, names[index]);
    await app.tapScores(scores, index + 1);
  }
  await app.saveEntry();
}

async function expectGlasses(app, glassCount, getTitle) {
  await expect(app.getHeading(`Flight of ${glassCount}`)).toBeVisible();
  await expect(app.getByTestId("flight-item").first()).toContainText(
    /9\.2.*Highest/,
  );
  for (const [index, scores] of FLIGHT_SCORES.slice(0, glassCount).entries()) {
    const rowButton = app.getButton(new RegExp(`^${getTitle(index)}, `));
    await app.tapElement(rowButton);
    await app.expectScoreBars(
      scores,
      app.getByTestId("flight-item").filter({ has: rowButton }),
    );
  }
  await expect(app.getText("Highest")).toHaveCount(1);
}

test.beforeEach(async ({ app }) => {
  await app.openJournal();
  await app.addEntry({ "Drink name": "Dark Mild Reserve" });
  startCounting(app);
});

test("a name and three scores take 6 taps, with suggestions showing", async ({
  app,
}) => {
  await startEntry(app, "Beer", "Dark Mild");
  await app.tapScores([7, 8, 6.5]);
  await expect(app.getByRole("group", "Tasted before")).toBeVisible();
  await app.saveEntry();

  expectWithinBudget(app, 6);
  await app.expectTexts("Dark Mild", "Beer", "7.2");
  await app.expectScoreBars([7, 8, 6.5]);
});

test("a new drink takes 10 taps and 1 scroll, and tasting it again takes 6", async ({
  app,
}) => {
  const identityTexts = ["Añejo Rum", "Spirit", "Casa Brava", "2015"];
  await startEntry(app, "Spirit", "Añejo Rum");
  await tapAndType(app, "Producer", "Casa Brava");
  await tapAndType(app, "Year", "2015");
  await app.tapScores([9, 8.5, 8]);
  await app.dragTouch(app.getSlider("Finish"), 0, -300);
  await app.tapButton("vanilla");
  await app.tapButton("smoke");
  await app.saveEntry();

  expectWithinBudget(app, 10, 1);
  await app.expectTexts(...identityTexts, "vanilla", "smoke");
  await app.expectScoreBars([9, 8.5, 8]);

  await app.tapButton("Back");
  await startEntry(app, "Beer", "Dark Mild");
  await app.saveEntry();
  await app.tapButton("Back");

  startCounting(app);
  await app.tapButton("Add tasting");
  await app.typeInFocusedField("Drink name", "anej");
  await expect(app.getButton(/^Añejo Rum Casa/)).toContainText("8.5");
  await app.tapButton("Añejo Rum Casa Brava · 2015");
  await app.tapScores([7, 7.5, 6]);
  await app.saveEntry();

  expectWithinBudget(app, 6);
  await app.expectTexts(...identityTexts);
  await app.expectScoreBars([7, 7.5, 6]);
  await expect(app.getByTestId("related-tasting")).toHaveText([/^8\.5.*2015/]);
});

for (const [title, names] of Object.entries({
  named: GLASS_NAMES,
  blind: [],
})) {
  test(`a ${title} flight of four takes 18 taps`, async ({ app }) => {
    await recordFlight(app, 4, names);

    expectWithinBudget(app, 18);
    await expectGlasses(
      app,
      4,
      (index) => names[index] ?? `Glass ${index + 1}`,
    );
  });
}

test("a blind flight of six takes 26 taps, and naming it takes 2", async ({
  app,
}) => {
  await recordFlight(app, 6);
  expectWithinBudget(app, 26);

  startCounting(app);
  await app.tapButton("Name the glasses");
  await expect(app.getField("Year of Glass 6")).toBeInViewport({ ratio: 1 });
  for (const [index, name] of GLASS_NAMES.entries()) {
    for (const [label, text] of Object.entries({
      Name: name,
      Producer: `Bodega ${index}`,
      Year: 2010 + index,
    }))
      await app.typeInFocusedField(
        `${label} of Glass ${index + 1}`,
        `${text}\n`,
      );
  }
  await app.saveEntry();

  expectWithinBudget(app, 2);
  await expectGlasses(
    app,
    6,
    (index) =>
      `${GLASS_NAMES[index]}, Glass ${index + 1} · Bodega ${index} · ${2010 + index}`,
  );
});

async function recordPours(app, pourCount) {
  for (let pourNumber = 1; pourNumber <= pourCount; pourNumber++) {
    const score = pourNumber / 2 + 1;
    await expect(app.getField("Drink name")).toHaveValue("");
    await app.typeInFocusedField("Drink name", `Pour ${pourNumber}`);
    await app.tapScores([score - 1, score, score + 1]);
    if (pourNumber === pourCount) return app.saveEntry();
    await app.tapButton("Save and add another");
    await app.expectTexts(
      new RegExp(
        `^Saved “Pour ${pourNumber}” · ${score.toFixed(1)} · \\d+ of 25 entries$`,
      ),
    );
  }
}

test("five drinks in a row take 22 taps", async ({ app }) => {
  await startEntry(app, "Cocktail", "");
  await recordPours(app, 5);

  expectWithinBudget(app, 22);
  await app.tapButton("Back");
  for (let pourNumber = 1; pourNumber <= 5; pourNumber++)
    await expect(
      app.getButton(
        new RegExp(
          `^Pour ${pourNumber}, Cocktail, ${(pourNumber / 2 + 1).toFixed(1)} out of 10`,
        ),
      ),
    ).toBeVisible();
});

test("twelve beers keep their occasion across a plain Save", async ({
  app,
}) => {
  await startEntry(app, "Beer", "");
  await app.tapButton("Tasted today");
  await tapAndType(app, "Occasion", "Winter festival");
  await app.tapButton(/^Tasted today/);
  await app.tapElement(app.getField("Drink name"));
  await recordPours(app, 6);
  for (const name of ["Back", "Add tasting", "Still at Winter festival?"])
    await app.tapButton(name);
  await recordPours(app, 6);

  await app.tapButton("Winter festival");
  await app.expectTexts("12 tastings · average 2.8");
});
