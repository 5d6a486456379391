import type { AppDriver } from "../e2e/helpers/app-driver";
import { test } from "../e2e/helpers/fixtures";
import {
  TEXT_FACTORIES,
  traverseOnboarding,
  traverseScreens,
} from "../e2e/helpers/screen-traversal";

const DEV_PANEL_HEIGHT = 24;
const ANIMATION_DURATION_MS = 450;

const PHONE_SIZE = { width: 390, height: 844 };
const REVIEW_SIZES = [
  { width: 320, height: 568 },
  PHONE_SIZE,
  { width: 820, height: 1180 },
];
const README_SCREEN_NAMES = {
  light: ["journal-examples", "editor"],
  dark: ["flight-editor", "flight-detail"],
};

type Size = typeof PHONE_SIZE;

function getViewport({ width, height }: Size): Size {
  return { width, height: height + DEV_PANEL_HEIGHT };
}

function createScreenCapture(
  { page }: AppDriver,
  size: Size,
  outputDirectory: string,
  screenNames?: string[],
) {
  return async function captureScreen(screenName: string) {
    if (screenNames && !screenNames.includes(screenName)) return;
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `${outputDirectory}/${screenName}.png`,
      clip: { x: 0, y: DEV_PANEL_HEIGHT, ...size },
    });
  };
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`README ${colorScheme}`, () => {
    test.use({
      colorScheme,
      viewport: getViewport(PHONE_SIZE),
      deviceScaleFactor: 2,
    });
    test("captures docs/screenshots", async ({ app }) => {
      const captureScreen = createScreenCapture(
        app,
        PHONE_SIZE,
        "docs/screenshots",
        README_SCREEN_NAMES[colorScheme],
      );
      await traverseOnboarding(app, captureScreen);
      await traverseScreens(app, captureScreen);
    });
  });

  for (const size of REVIEW_SIZES) {
    const outputDirectory = `screenshots/${size.width}-${colorScheme}`;
    test.describe(outputDirectory, () => {
      test.use({ colorScheme, viewport: getViewport(size) });

      test("captures a new user's screens", async ({ app }) => {
        const captureScreen = createScreenCapture(
          app,
          size,
          `${outputDirectory}-new`,
        );
        await traverseOnboarding(app, captureScreen);
        await traverseScreens(app, captureScreen);
      });

      test("captures 500 entries and the longest text", async ({ app }) => {
        await app.openJournal("entryCount=500");
        await traverseScreens(
          app,
          createScreenCapture(app, size, `${outputDirectory}-full`),
          TEXT_FACTORIES.createLongestText,
        );
      });
    });
  }
}
