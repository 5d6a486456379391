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

  for (let tapIndex = 0; tapIndex < 6; tapIndex++)
    await page.mouse.click(x + width / 2, y + height / 2);

  await expect(app.getButton("Amarone Wine Finished")).toBeVisible();
  await expect(app.getButton("Barolo Wine 6 bottles")).toBeVisible();
  await expect
    .poll(async () => (await app.getBounds(app.getButton(/^Amarone/))).y)
    .toBeGreaterThan(y);
  await app.tapButton("Undo");
  await expect(app.getButton("Amarone Wine 1 bottle")).toBeVisible();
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
