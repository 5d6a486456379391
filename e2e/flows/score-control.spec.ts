import { expect, test } from "../helpers/fixtures";

function expectSliderText(app, name, text) {
  return expect(app.getSlider(name)).toHaveAttribute("aria-valuetext", text);
}

test.beforeEach(async ({ app }) => {
  await app.openJournal();
  await app.tapButton("Add tasting");
});

test("one tap sets each of the 21 scores", async ({ app }) => {
  for (let score = 0; score <= 10; score += 0.5) {
    await app.tapScore("Nose", score);
    await expect(app.getOverallScore()).toHaveText(score.toFixed(1));
  }
});

test("a mouse click on a scale number sets that score", async ({
  app,
  page,
}) => {
  const { x, y, width, height } = await app.getBounds(
    app.getSlider("Palate").getByText("7"),
  );
  await page.mouse.click(x + width / 2, y + height / 2);
  await expectSliderText(app, "Palate", "7.0 out of 10");
});

test("0 counts toward the overall score until it is cleared", async ({
  app,
}) => {
  await expect(app.getOverallScore()).toHaveText("—");
  await app.tapScores([0, 8]);
  await expect(app.getOverallScore()).toHaveText("4.0");
  await app.tapButton("Decrease Nose");
  await expectSliderText(app, "Nose", "0.0 out of 10");
  await app.tapButton("Clear Nose");
  await expect(app.getOverallScore()).toHaveText("8.0");
  await app.tapButton("Increase Nose");
  await app.tapButton("Increase Nose");
  await expectSliderText(app, "Nose", "5.5 out of 10");
});

test("a horizontal drag adjusts the score", async ({ app }) => {
  await app.dragTouch(app.getSlider("Nose"), 170, 20);
  await expectSliderText(app, "Nose", "10.0 out of 10");
});

test("a scroll that starts on a slider changes no score", async ({ app }) => {
  await app.tapScore("Palate", 9);
  await app.dragTouch(app.getSlider("Palate"), 30, -120);
  await app.dragTouch(app.getSlider("Finish"), -30, -120);
  await expect(app.getField("Drink name")).not.toBeInViewport();
  await expectSliderText(app, "Palate", "9.0 out of 10");
  await expectSliderText(app, "Finish", "Not scored");
});

test("touching a slider closes the keyboard", async ({ app }) => {
  await expect(app.getField("Drink name")).toBeFocused();
  await app.dragTouch(app.getSlider("Nose"), 60, 0);
  await expect(app.getField("Drink name")).not.toBeFocused();
});

test("the overall score is in view without scrolling on a phone", async ({
  app,
  page,
}) => {
  // 844 dp less the 47 and 34 dp safe areas, plus the 24 dp dev panel.
  await page.setViewportSize({ width: 390, height: 787 });
  await expect(app.getOverallScore()).toBeInViewport({ ratio: 1 });
  await expect(app.getButton("Save")).toBeInViewport({ ratio: 1 });
});
