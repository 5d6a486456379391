import { expect, test } from "../helpers/fixtures";

const FLIGHT_SCORES = [
  [8, 8, 8.5],
  [6, 7, 6.5],
  [9, 9.5, 9],
  [4, 5, 3],
];

/** The editor starts on wine, so every task pays for a category tap. */
async function startEntry(app, category, name) {
  await app.tapButton("Add tasting");
  await app.tapButton(category);
  await app.typeInFocusedField("Drink name", name);
}

async function tapAndType(app, fieldName, text) {
  await app.tapElement(app.getField(fieldName));
  await app.typeInFocusedField(fieldName, text);
}

test.beforeEach(({ app }) => app.openJournal());

test("a name and three scores take 6 taps", async ({ app }) => {
  await startEntry(app, "Beer", "Dark Mild");
  await app.tapScores([7, 8, 6.5]);
  await app.saveEntry();

  expect(app.tapCount).toBeLessThanOrEqual(6);
  await app.expectTexts("Dark Mild", "Beer", "7.2");
  await app.expectScoreBars([7, 8, 6.5]);
});

test("a new drink takes 10 taps, and tasting it again takes 8", async ({
  app,
}) => {
  await startEntry(app, "Spirit", "Añejo Rum");
  await tapAndType(app, "Producer", "Casa Brava");
  await tapAndType(app, "Year", "2015");
  await app.tapScores([9, 8.5, 8]);
  await app.tapButton("vanilla");
  await app.tapButton("smoke");
  await app.saveEntry();

  expect(app.tapCount).toBeLessThanOrEqual(10);
  await app.expectTexts(
    "Añejo Rum",
    "Spirit",
    "Casa Brava · 2015",
    "vanilla",
    "smoke",
  );
  await app.expectScoreBars([9, 8.5, 8]);

  await app.tapButton("Back");
  await startEntry(app, "Beer", "Dark Mild");
  await app.saveEntry();
  await app.tapButton("Back");

  app.tapCount = 0;
  await app.tapButton("Add tasting");
  await app.typeInFocusedField("Drink name", "anej");
  await app.tapButton("Añejo Rum Casa Brava · 2015");
  await app.tapScores([7, 7.5, 6]);
  await app.tapButton("smoke");
  await app.tapButton("caramel");
  await app.saveEntry();

  expect(app.tapCount).toBeLessThanOrEqual(8);
  await app.expectTexts(
    "Añejo Rum",
    "Spirit",
    "Casa Brava · 2015",
    "smoke",
    "caramel",
  );
  await app.expectScoreBars([7, 7.5, 6]);
  await expect(app.getByTestId("related-tasting")).toHaveText([/^8\.5.*2015/]);
});

for (const { title, names, tapBudget } of [
  {
    title: "four named drinks",
    names: ["Fino", "Manzanilla", "Oloroso", "Cream"],
    tapBudget: 19,
  },
  { title: "four blind drinks", names: [], tapBudget: 16 },
]) {
  test(`a flight of ${title} takes ${tapBudget} taps`, async ({ app }) => {
    await startEntry(app, "Flight", "Sherries");
    for (const [index, scores] of FLIGHT_SCORES.entries()) {
      const fieldName = `Name of Glass ${index + 1}`;
      if (index === 3) {
        await app.tapButton("Add drink");
        await app.typeInFocusedField(fieldName, names[index] ?? "");
      } else if (names[index]) {
        await tapAndType(app, fieldName, names[index]);
      }
      await app.tapScores(scores, index + 1);
    }
    await app.saveEntry();

    expect(app.tapCount).toBeLessThanOrEqual(tapBudget);
    for (const [index, scores] of FLIGHT_SCORES.entries()) {
      const item = app.getByTestId("flight-item").nth(index);
      await expect(item).toContainText(names[index] ?? `Glass ${index + 1}`);
      await expect(item.getByText("Highest")).toHaveCount(index === 2 ? 1 : 0);
      await app.expectScoreBars(scores, item);
    }
  });
}

test("five drinks in a row take 22 taps", async ({ app }) => {
  await startEntry(app, "Cocktail", "");
  for (let number = 1; number <= 5; number++) {
    await expect(app.getField("Drink name")).toHaveValue("");
    await app.typeInFocusedField("Drink name", `Pour ${number}`);
    await app.tapScores([number, number + 1, number + 2]);
    if (number === 5) break;
    await app.tapButton("Save and add another");
    await app.expectTexts(`Saved · ${number} of 25 entries`);
  }
  await app.saveEntry();

  expect(app.tapCount).toBeLessThanOrEqual(22);
  await app.tapButton("Back");
  for (let number = 1; number <= 5; number++) {
    await expect(
      app.getButton(
        new RegExp(`^Pour ${number}, Cocktail, ${number + 1}.0 out of 10`),
      ),
    ).toBeVisible();
  }
});
