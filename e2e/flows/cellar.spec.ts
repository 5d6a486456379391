import { expect, test } from "../helpers/fixtures";

test("rapid taps on −1 opened each count, stop at 0 and reach no other bottle", async ({
  app,
  page,
}) => {
  await app.openJournal("entryCount=0&proActive=1");
  await app.openTab("Cellar");
  await app.addBottle({ "Bottle name": "Amarone", Quantity: "3" });
  const { x, y, width, height } = await app.getBounds(
    app.getButton("−1 opened"),
  );
  await app.addBottle({ "Bottle name": "Barolo", Quantity: "6" });

  const addButtonBounds = await app.getBounds(app.getButton("Add bottle"));

  for (const delayMs of [0, 0, 0, 0, 0, 0, 1_600]) {
    await page.waitForTimeout(delayMs);
    await page.mouse.click(x + width / 2, y + height / 2);
  }

  await expect(app.getButton("Amarone Wine Finished")).toBeVisible();
  await expect(app.getButton("Barolo Wine 6 bottles")).toBeVisible();
  await app.expectTexts("Opened 3 of “Amarone”");
  expect(await app.getBounds(app.getButton("Add bottle"))).toEqual(
    addButtonBounds,
  );

  await app.tapButton("Undo");
  await expect(app.getButton("Amarone Wine 3 bottles")).toBeVisible();
});

test("a finished bottle moves to the end after the screen is left", async ({
  app,
}) => {
  await app.openJournal("entryCount=0&proActive=1");
  await app.openTab("Cellar");
  await app.addBottle({ "Bottle name": "Amarone" });
  await app.addBottle({ "Bottle name": "Barolo" });
  const { y } = await app.getBounds(app.getButton(/^Amarone/));
  await app.tapElement(app.getButton("−1 opened").first());
  await app.openTab("Journal");
  await app.openTab("Cellar");

  await expect
    .poll(async () => (await app.getBounds(app.getButton(/^Amarone/))).y)
    .toBeGreaterThan(y);
});

test("a new bottle is in view after Save, and the filter field finds others", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openJournal("entryCount=0&proActive=1");
  await app.openTab("Cellar");
  for (const name of [
    "Albariño",
    "Barolo",
    "Cava",
    "Douro",
    "Etna",
    "Fino",
    "Zin",
  ])
    await app.addBottle({ "Bottle name": name, Quantity: "2" });
  await expect(app.getButton(/^Zin/)).toBeInViewport({ ratio: 1 });
  await app.expectTexts("14 bottles in stock");

  await app.getByRole("searchbox", "Filter bottles").fill("ALBARINO");
  await expect(app.getByTestId("bottle-row")).toHaveText([/Albariño/]);
  await app.expectTexts("2 bottles in stock");
});

test("a long bottle name shows its end, and an unbroken location stays in its card", async ({
  app,
}) => {
  const name = "Domaine de la Vieille Côte Premier Cru Les Perrières Réserve";
  const location = "W".repeat(120);
  await app.openJournal("entryCount=0&proActive=1");
  await app.openTab("Cellar");
  await app.addBottle({ "Bottle name": name, Location: location });
  expect(
    await app
      .getText(name)
      .evaluate(
        (element) =>
          element.scrollWidth -
          element.clientWidth +
          element.scrollHeight -
          element.clientHeight,
      ),
  ).toBe(0);

  await app.tapButton(/^Domaine/);
  const { x, width } = await app.getBounds(app.getText(location));
  expect(x + width).toBeLessThan(390);
});

test("the fake subscription survives a reload", async ({ app }) => {
  await app.openJournal();
  await app.tapButton("Go unlimited");
  await app.tapButton("Purchase");
  await app.openTab("Settings");
  await app.page.reload();
  await app.tapButton("Restore purchases");
  await app.expectTexts("Palatebook Pro is active");
});
