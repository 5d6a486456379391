import { alea } from "seedrandom";
import { expect, test } from "../helpers/fixtures";
import { sendTap } from "../helpers/touch-screen";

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

test("taps with a finger's error set the intended score at least 85% of the time", async ({
  app,
  page,
}) => {
  const TAP_COUNT = 420;
  const ERROR_DEVIATION = 8;
  const random = alea("touch error");
  // The Box-Muller transform.
  const sampleError = () =>
    ERROR_DEVIATION *
    Math.sqrt(-2 * Math.log(1 - random())) *
    Math.cos(2 * Math.PI * random());
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() / 1_000;
  let hitCount = 0;

  for (let tapIndex = 1; tapIndex <= TAP_COUNT; tapIndex++) {
    // Consecutive targets are far apart, so a tap that sets nothing counts as a miss.
    const score = ((tapIndex * 8) % 21) / 2;
    const { x, y } = await app.getCenter(app.getScoreMark("Palate", score));
    await sendTap(
      session,
      { x: x + sampleError(), y: y + sampleError() },
      startTime + tapIndex,
    );
    await page.evaluate(() => new Promise(requestAnimationFrame));
    if (
      (await app.getSlider("Palate").getAttribute("aria-valuetext")) ===
      `${score.toFixed(1)} out of 10`
    )
      hitCount++;
  }

  test.info().annotations.push({
    type: "hit rate",
    description: String(hitCount / TAP_COUNT),
  });
  expect(hitCount / TAP_COUNT).toBeGreaterThanOrEqual(0.85);
});

test("a tap at the scale's left edge sets 0 and unsets nothing", async ({
  app,
  page,
}) => {
  await app.tapScore("Nose", 8);
  const { x, y, height } = await app.getBounds(app.getSlider("Nose"));
  await page.touchscreen.tap(x + 1, y + height - 10);
  await expectSliderText(app, "Nose", "0.0 out of 10");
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
