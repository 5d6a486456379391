import { AxeBuilder } from "@axe-core/playwright";
import { AppDriver } from "./helpers/app-driver";
import { expect, test } from "./helpers/fixtures";
import {
  traverseOnboarding,
  traverseScreens,
} from "./helpers/screen-traversal";

const MIN_TARGET_SIZE = 44;
const ANIMATION_DURATION_MS = 400;
// react-native-paper-dates fixes the size of these three; hitSlop enlarges the arrows on a phone.
const CALENDAR_HEADER_CONTROLS = [
  "Previous",
  "Next",
  expect.stringMatching(/^\w+ \d{4}$/),
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page) {
  return page
    .locator(
      "button, input, textarea, a, [role=button], [role=slider], [role=radio], [role=checkbox]",
    )
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            (element) =>
              !element.closest("[aria-hidden=true], [data-testid=dev-panel]"),
          )
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`${colorScheme} at 320 dp`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 568 } });

    test("every screen passes axe and has 44 dp targets", async ({
      app,
      page,
    }) => {
      test.slow();
      async function auditScreen(screenName) {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
        expect
          .soft(await listSmallTargets(page), screenName)
          .toEqual(
            screenName === "date-picker" ? CALENDAR_HEADER_CONTROLS : [],
          );
      }
      await traverseOnboarding(app, auditScreen);
      await traverseScreens(app, auditScreen);
    });
  });
}

test("no screen sends a request to another origin", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on("request", (request) =>
    origins.add(new URL(request.url()).origin),
  );
  page.on("websocket", (socket) => origins.add(socket.url()));
  async function expectOwnOrigin(screenName) {
    expect([...origins], screenName).toEqual([baseURL]);
  }
  await traverseOnboarding(app, expectOwnOrigin);
  await traverseScreens(app, expectOwnOrigin);
});

test("doubling every tap reaches the same screens with the same content", async ({
  app,
  browser,
  baseURL,
}) => {
  test.slow();
  async function recordScreens(driver) {
    const snapshots = {};
    async function recordScreen(screenName) {
      await driver.page.waitForTimeout(ANIMATION_DURATION_MS);
      snapshots[screenName] = (await driver.page.locator("body").ariaSnapshot())
        // "−1 opened" counts both taps, and a snackbar's presence depends on timing.
        .replace(/\b[45] bottles/g, "")
        .replace(/^.*(alert:|"Undo").*\n?/gm, "")
        .trim();
    }
    await traverseOnboarding(driver, recordScreen);
    await traverseScreens(driver, recordScreen);
    return snapshots;
  }
  const referencePage = await browser.newPage({ baseURL });
  app.doublesEveryTap = true;

  const [snapshots, expectedSnapshots] = await Promise.all(
    [app, new AppDriver(referencePage)].map(recordScreens),
  );

  expect(snapshots).toEqual(expectedSnapshots);
});
