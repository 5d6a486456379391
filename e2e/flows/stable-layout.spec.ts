import { expect, test } from "../helpers/fixtures";

function listBounds(locator) {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

test.beforeEach(async ({ app }) => {
  await app.openJournal("entryCount=20");
  await app.tapButton("Add tasting");
});

test("suggestions, a pick and a score move no scale", async ({ app, page }) => {
  const expectedBounds = await listBounds(app.getSlider(/./));
  await app.typeInFocusedField("Drink name", "e");
  const suggestion = app
    .getByRole("group", "Tasted before")
    .getByRole("button")
    .first();
  await expect(suggestion).toBeVisible();
  expect(await listBounds(app.getSlider(/./))).toEqual(expectedBounds);

  await app.tapElement(suggestion);
  await app.tapButton("Increase Nose");
  await page.waitForTimeout(200);
  expect(await listBounds(app.getSlider(/./))).toEqual(expectedBounds);
});

test("a flavor toggles without moving any chip, and More groups the others", async ({
  app,
}) => {
  const chips = app.getByRole("group", "Suggested flavors").getByRole("button");
  await app.getField("Add flavor").scrollIntoViewIfNeeded();
  const expectedBounds = await listBounds(chips);
  for (const chipIndex of [0, 4, 0]) {
    await app.tapElement(chips.nth(chipIndex));
    expect(await listBounds(chips)).toEqual(expectedBounds);
  }
  await expect(app.getButton(/^Remove /)).toHaveCount(1);

  await app.tapElement(chips.last());
  await expect(app.getHeading(/^(Fruit|Spice|Oak and smoke)$/)).toHaveCount(3);
});

test("a snackbar covers no scale", async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 700 });
  await app.fillFields({ "Drink name": "Zzz" });
  await app.tapButton("Save and add another");
  await expect(app.getField("Drink name")).toHaveValue("");
  const [snackbar] = await listBounds(page.getByRole("alert"));

  const scales = await listBounds(app.getSlider(/./));
  expect(
    scales.filter(
      ({ top, bottom }) => top < snackbar.bottom && bottom > snackbar.top,
    ),
  ).toEqual([]);
});
