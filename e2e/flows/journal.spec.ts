import { expect, test } from "../helpers/fixtures";

test("a swiped row offers Edit and a confirmed Delete", async ({ app }) => {
  await app.openJournal();
  await app.addEntry({ "Drink name": "Barolo" });
  await app.dragTouch(app.getEntryRows(), -150, 0);
  await app.tapButton("Edit Barolo");
  await expect(app.getField("Drink name")).toHaveValue("Barolo");
  await app.tapButton("Cancel");

  await expect(app.getEntryRows()).toBeEnabled();
  await app.dragTouch(app.getEntryRows(), -150, 0);
  await app.tapButton("Delete Barolo");
  await app.tapDialogButton("Delete");
  await app.expectTexts("No tastings yet");
});

test("a long name leaves the score, year and date on the row", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openJournal();
  await app.addEntry(
    { "Drink name": "W".repeat(120), Producer: "M".repeat(120), Year: "2019" },
    [10],
  );
  for (const text of ["10.0", "· 2019", /^\w{3} \d+$/]) {
    await expect(app.getEntryRows().getByText(text)).toBeInViewport({
      ratio: 1,
    });
  }
});

test("a new entry is in view after Save, whatever the filter and scroll position", async ({
  app,
  page,
}) => {
  await app.openJournal("entryCount=200&proActive=1");
  await app.tapButton("Beer");
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 1_500);
  await app.addEntry({ "Drink name": "Barolo" });
  await expect(app.getButton(/^Barolo/)).toBeInViewport();
});

for (const [timezoneId, time] of [
  ["America/Los_Angeles", "2026-03-14T23:30:00-07:00"],
  ["Pacific/Auckland", "2026-03-14T00:30:00+13:00"],
]) {
  test(`an entry saved near midnight in ${timezoneId} keeps that date everywhere`, async ({
    app,
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId });
    await page.clock.setSystemTime(time);
    await app.openJournal();
    await app.addEntry({ "Drink name": "Barolo" });
    await expect(app.getButton(/Mar 14, 2026$/)).toContainText("Mar 14");

    for (const otherTimezoneId of ["Pacific/Pago_Pago", "Pacific/Kiritimati"]) {
      await session.send("Emulation.setTimezoneOverride", {
        timezoneId: otherTimezoneId,
      });
      await page.reload();
      expect(
        await page.evaluate(
          () => Intl.DateTimeFormat().resolvedOptions().timeZone,
        ),
      ).toBe(otherTimezoneId);
      await expect(app.getButton(/Mar 14, 2026$/)).toContainText("Mar 14");
    }
  });
}

test("the date picker sets an earlier date and stops at today", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime("2026-03-14T12:00:00");
  await app.openJournal();
  await app.tapButton("Add tasting");
  await app.tapButton("Tasted today");
  await expect(app.getField("Occasion")).toBeInViewport();
  await app.tapButton("Pick a date");
  await expect(
    page.getByTestId("react-native-paper-dates-day-2026-2-15"),
  ).toBeDisabled();
  await page.getByTestId("react-native-paper-dates-day-2026-2-3").tap();

  await expect(app.getButton("Tasted Mar 3, 2026")).toBeVisible();
});

test("the year list opens at the selected year", async ({ app, page }) => {
  await page.clock.setSystemTime("2026-03-14T12:00:00");
  await app.openJournal();
  for (const name of ["Add tasting", "Tasted today", "Pick a date"])
    await app.tapButton(name);
  await app.tapElement(app.getButton("March 2026").first());
  await page.waitForTimeout(1_000);

  await expect(app.getButton("2026")).toBeInViewport();
});

test("a second tab explains that the journal is already open", async ({
  app,
  context,
}) => {
  await app.openJournal();
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();
  await app.page.close();
  await secondPage.getByRole("button", { name: "Retry" }).tap();
  await expect(secondPage.getByText("No tastings yet")).toBeVisible();
});

test("opening a row of a scrolled list mounts no further rows", async ({
  app,
  page,
}) => {
  await app.openJournal("entryCount=1000");
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 1_000);
  await page.waitForTimeout(500);
  await page.touchscreen.tap(195, 400);
  await expect(app.getButton("Duplicate")).toBeVisible();
  await page.waitForTimeout(500);

  expect(await page.getByTestId("entry-row").count()).toBeLessThan(40);
});

test("swiping a row closes the row that was open", async ({ app }) => {
  await app.openJournal("entryCount=2");
  await app.dragTouch(app.getEntryRows().first(), -150, 0);
  await app.dragTouch(app.getEntryRows().last(), -150, 0);

  await expect(app.getEntryRows().first()).toBeEnabled();
  await expect(app.getButton(/^Delete /)).toHaveCount(1);
});
