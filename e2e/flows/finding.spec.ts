import { generateEntries } from "../../dev/generate-entries";
import { expect, test } from "../helpers/fixtures";

const CURRENT_TIME = new Date("2026-06-15T12:00:00");

function computeMean(scores) {
  const tenths = scores
    .filter((score) => score !== null)
    .map((score) => Math.round(score * 10));
  return tenths.length === 0
    ? null
    : Math.round(tenths.reduce((sum, value) => sum + value) / tenths.length) /
        10;
}

// Computed from the generated records alone, without the app's rules.
const entries = generateEntries(500, "finding", CURRENT_TIME).sort(
  (left, right) =>
    left.tastedOn + left.createdAt + left.id <
    right.tastedOn + right.createdAt + right.id
      ? 1
      : -1,
);
const tastings = entries.flatMap((entry) =>
  (entry.category === "flight" ? entry.flightItems : [entry]).map((drink) => ({
    ...drink,
    entry,
    score: computeMean([drink.nose, drink.palate, drink.finish]),
  })),
);

function sortHighestFirst(unsortedTastings) {
  return unsortedTastings.toSorted(
    (left, right) => (right.score ?? -1) - (left.score ?? -1),
  );
}

async function expectFirstRows(app, expectedTastings) {
  await expect
    .poll(async () =>
      (await app.listEntryLabels()).slice(0, expectedTastings.length),
    )
    .toEqual(
      expectedTastings.map(({ name, score }) =>
        expect.stringMatching(`^${name}, .*${score.toFixed(1)} out of 10`),
      ),
    );
}

function expectSummary(app, expectedTastings) {
  return app.expectTexts(
    new RegExp(
      `^${expectedTastings.length} tastings? · average ${computeMean(expectedTastings.map(({ score }) => score)).toFixed(1)}$`,
    ),
  );
}

function openRecentEntry(app, { name }) {
  return app.tapElement(app.getButton(new RegExp(`^${name}, `)).first());
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(CURRENT_TIME);
  await app.openJournal("entryCount=500&randomSeed=finding");
  app.forbidsImplicitScroll = true;
});

test("my best tastings, glasses included, take 1 tap", async ({
  app,
  page,
}) => {
  const bestTastings = sortHighestFirst(tastings).slice(0, 20);
  await app.tapButton("Sort: Newest");
  await page.setViewportSize({ width: 390, height: 2_600 });

  expect(bestTastings.some(({ entry }) => entry.category === "flight")).toBe(
    true,
  );
  await expectFirstRows(app, bestTastings);
  expect(app.tapCount).toBe(1);
});

test("a wine from a flight, by name and year, takes 2 taps", async ({
  app,
  page,
}) => {
  const wine = tastings.find(
    ({ entry, name, year, score }) =>
      entry.flightCategory === "wine" &&
      year &&
      score &&
      !name.startsWith("Glass") &&
      tastings.filter((other) => other.name === name).length === 1,
  );
  await app.openTab("Search");
  await app.tapElement(app.getSearchField());
  await page.keyboard.type(`${wine.name} ${wine.year}`);

  await expect(
    app.getButton(
      new RegExp(
        `^${wine.name}, Wine, .*${wine.year}, ${wine.score.toFixed(1)} out of 10.*${wine.entry.name}`,
      ),
    ),
  ).toBeInViewport();
  expect(app.tapCount).toBe(2);
});

test("the top three of an occasion take 3 taps", async ({ app }) => {
  const recentEntry = entries.find(({ occasion }) => occasion);
  const expectedTastings = tastings.filter(
    ({ entry }) => entry.occasion === recentEntry.occasion,
  );
  await openRecentEntry(app, recentEntry);
  await app.tapButton(recentEntry.occasion);
  await app.tapButton("Sort: Newest");

  await expectFirstRows(app, sortHighestFirst(expectedTastings).slice(0, 3));
  await expectSummary(app, expectedTastings);
  expect(app.tapCount).toBe(3);
});

test("how I rate a producer takes 2 taps", async ({ app }) => {
  const recentEntry = entries.find(({ producer }) => producer);
  await openRecentEntry(app, recentEntry);
  await app.tapButton(recentEntry.producer);

  await expectSummary(
    app,
    tastings.filter(({ producer }) => producer === recentEntry.producer),
  );
  await expect(
    app.getByRole("group", "Filters").getByRole("button").first(),
  ).toHaveAccessibleName(recentEntry.producer);
  expect(app.tapCount).toBe(2);
});

test("a value tapped in a search result opens the Journal filtered by it", async ({
  app,
}) => {
  const recentEntry = entries.find(({ producer }) => producer);
  await app.openTab("Search");
  await app
    .getSearchField()
    .fill(`${recentEntry.name} ${recentEntry.producer}`);
  await openRecentEntry(app, recentEntry);
  await app.tapButton(recentEntry.producer);

  await expect(app.getHeading("Journal")).toBeVisible();
  await expect(app.getButton(recentEntry.producer)).toHaveAttribute(
    "aria-pressed",
    "true",
  );
});
