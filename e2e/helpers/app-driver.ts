import { expect, type Locator, type Page } from "@playwright/test";
import { TouchScreen, type Point } from "./touch-screen";

const SCORE_NAMES = ["Nose", "Palate", "Finish"];

type Name = string | RegExp;

/** Operates the app by role and accessible name only, and counts its taps. */
export class AppDriver {
  readonly page: Page;
  readonly touchScreen: TouchScreen;
  tapCount = 0;
  scrollCount = 0;
  doublesEveryTap = false;
  /** Makes a tap fail unless its target is already in view and uncovered. */
  forbidsImplicitScroll = false;

  constructor(page: Page) {
    this.page = page;
    this.touchScreen = new TouchScreen(page);
  }

  getByRole(role: Parameters<Page["getByRole"]>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton = (name: Name) => this.getByRole("button", name);
  getField = (name: Name) => this.getByRole("textbox", name);
  getSlider = (name: Name) => this.getByRole("slider", name);
  getHeading = (name: Name) => this.getByRole("heading", name);
  getOverallScore = () => this.getByRole("group", "Overall score");
  getSearchField = () => this.getByRole("searchbox", "Search tastings");
  getText = (text: Name) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });
  getByTestId = (testId: string) =>
    this.page.getByTestId(testId).filter({ visible: true });
  getEntryRows = () => this.getByTestId("entry-row");

  /** queryString holds the dev entry point's parameters; the default skips onboarding. */
  async openJournal(queryString = "entryCount=0") {
    await this.page.goto(`/?${queryString}`);
    await expect(this.getButton("Add tasting")).toBeVisible({
      timeout: 120_000,
    });
  }

  async tapElement(locator: Locator) {
    this.tapCount += 1;
    if (this.forbidsImplicitScroll)
      await expect(locator).toBeInViewport({ ratio: 0.9 });
    if (this.doublesEveryTap) return this.doubleTapElement(locator);
    await this.touchScreen.separateTap(await this.getCenter(locator), () =>
      locator.tap(),
    );
  }

  async doubleTapElement(locator: Locator) {
    await expect(locator).toBeEnabled();
    const center = await this.getCenter(locator);
    await this.touchScreen.separateTap(center, () =>
      this.touchScreen.sendDoubleTap(center),
    );
  }

  doubleTapButton = (name: Name) => this.doubleTapElement(this.getButton(name));

  tapButton = (name: Name) => this.tapElement(this.getButton(name));
  tapDialogButton = (name: string) =>
    this.tapElement(
      this.page.getByRole("dialog").getByRole("button", { name, exact: true }),
    );
  openTab = (name: string) => this.tapElement(this.getByRole("tab", name));

  async fillFields(textsByName: Record<string, string>) {
    for (const [name, text] of Object.entries(textsByName))
      await this.getField(name).fill(text);
  }

  /** Types without a tap, so the field must already have focus. */
  async typeInFocusedField(name: string, text: string) {
    await expect(this.getField(name)).toBeFocused();
    await this.page.keyboard.type(text);
  }

  async getBounds(locator: Locator) {
    await locator.scrollIntoViewIfNeeded();
    const bounds = await locator.boundingBox();
    if (!bounds) throw new Error(`${locator} has no bounding box.`);
    return bounds;
  }

  async getCenter(locator: Locator): Promise<Point> {
    const { x, y, width, height } = await this.getBounds(locator);
    return { x: x + width / 2, y: y + height / 2 };
  }

  getScoreMark = (sliderName: string, score: number) =>
    this.getSlider(sliderName).getByTestId(`score-mark-${score}`);
  tapScore = (sliderName: string, score: number) =>
    this.tapElement(this.getScoreMark(sliderName, score));

  /** scores is [nose, palate, finish]; glassNumber is that of the selected glass. */
  async tapScores(scores: number[], glassNumber?: number) {
    for (const [index, score] of scores.entries()) {
      await this.tapScore(
        SCORE_NAMES[index] + (glassNumber ? ` of Glass ${glassNumber}` : ""),
        score,
      );
    }
  }

  /** A real touch drag from the center of locator. */
  async dragTouch(locator: Locator, deltaX: number, deltaY: number) {
    this.scrollCount += 1;
    await this.touchScreen.sendDrag(
      await this.getCenter(locator),
      deltaX,
      deltaY,
    );
  }

  /** Top to bottom. FlashList recycles its rows, so document order differs from screen order. */
  listEntryLabels() {
    return this.getEntryRows().evaluateAll((rows) =>
      rows
        .sort(
          (left, right) =>
            left.getBoundingClientRect().y - right.getBoundingClientRect().y,
        )
        .map((row) => row.ariaLabel),
    );
  }

  async listEntryNames() {
    return (await this.listEntryLabels()).map((label) => label?.split(", ")[0]);
  }

  /** On a detail screen; scores is [nose, palate, finish]. */
  async expectScoreBars(scores: number[], scope: Page | Locator = this.page) {
    for (const [index, scoreName] of SCORE_NAMES.entries()) {
      const score = scores[index];
      const description =
        score === undefined ? "Not scored" : `${score.toFixed(1)} out of 10`;
      await expect(
        scope.getByRole("group", { name: `${scoreName}: ${description}` }),
      ).toBeVisible();
    }
  }

  async expectTexts(...texts: Name[]) {
    for (const text of texts) await expect(this.getText(text)).toBeVisible();
  }

  async saveEntry() {
    await this.tapButton("Save");
    await expect(this.getButton("Duplicate")).toBeVisible();
  }

  /** From the Journal to the Journal. */
  async addEntry(textsByName: Record<string, string>, scores: number[] = []) {
    await this.tapButton("Add tasting");
    if (textsByName.Occasion ?? textsByName.Location)
      await this.tapButton("Tasted today");
    await this.fillFields(textsByName);
    await this.tapScores(scores);
    await this.saveEntry();
    await this.tapButton("Back");
  }

  /** From the Cellar tab to the Cellar tab. */
  async addBottle(textsByName: Record<string, string>) {
    await this.tapButton("Add bottle");
    await this.fillFields(textsByName);
    await this.tapButton("Save");
    await expect(this.getButton("Add bottle")).toBeVisible();
  }

  /** With the "New collection" dialog open. */
  async submitCollectionName(name: string) {
    await this.fillFields({ "Collection name": name });
    await this.tapDialogButton("Create");
  }

  async chooseImportFile(...contents: string[]) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tapButton(/^Import CSV/),
    ]);
    await fileChooser.setFiles(
      contents.map((content, index) => ({
        name: `tastings-${index + 1}.csv`,
        mimeType: "text/csv",
        buffer: Buffer.from(content),
      })),
    );
  }

  async tapDevPanelButtons(...names: string[]) {
    for (const name of ["Dev panel", ...names, "Dev panel"])
      await this.getButton(name).tap();
  }
}
