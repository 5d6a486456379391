import { screen } from "@testing-library/react-native";
import { THEMES } from "@/styles/themes";
import {
  adjustScore,
  advanceTime,
  fillFields,
  pressButtons,
  pressTwiceBeforeRender,
  renderApp,
} from "../helpers/render-app";

let app;

beforeEach(async () => {
  jest.clearAllMocks();
  app = await renderApp();
  await pressButtons("Add tasting");
  await fillFields({ "Drink name": "Barolo" });
});

describe("Save", () => {
  it("stores one entry after a double tap", async () => {
    const saveButton = screen.getByRole("button", { name: "Save" });
    pressTwiceBeforeRender(saveButton);
    await advanceTime();
    const { entries } = app.readTables();
    expect(app.device.hapticNames).toEqual(["save"]);
    expect(entries).toHaveLength(1);
    expect(app.getPathname()).toBe(`/entries/${entries[0].id}`);
  });

  it("keeps the form filled and shows a message when the write fails", async () => {
    app.database.failStatement(3);
    await pressButtons("Save");
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Drink name")).toHaveDisplayValue("Barolo");
    expect(app.readTables().entries).toEqual([]);
    await pressButtons("Save");
    expect(app.readTables().entries).toHaveLength(1);
  });

  it("carries category, date, occasion and location to the next entry", async () => {
    await pressButtons(/^Tasted today/);
    await fillFields({ Occasion: "Club", Location: "Home", Producer: "Casa" });
    await pressButtons("Beer", "Yesterday", "Save and add another");
    await fillFields({ "Drink name": "Stout" });
    await pressButtons("Save");
    expect(app.readTables().entries[1]).toMatchObject({
      name: "Stout",
      producer: null,
      category: "beer",
      tastedOn: "2027-01-06",
      occasion: "Club",
      location: "Home",
    });
  });

  it("opens a duplicate's own detail screen above the original's", async () => {
    await pressButtons("Save", "Duplicate");
    expect(app.readTables().entries).toHaveLength(1);
    await pressButtons("Save");
    const [original, duplicate] = app.readTables().entries;
    expect(app.getPathname()).toBe(`/entries/${duplicate.id}`);
    await pressButtons("Back");
    expect(app.getPathname()).toBe(`/entries/${original.id}`);
  });
});

describe("flavors", () => {
  it("splits pasted text into chips and saves an unconfirmed word", async () => {
    await fillFields({ "Add flavor": "cherry, Oak; vanilla" });
    expect(
      screen.getAllByRole("button", { name: /^Remove (cherry|oak|vanilla)$/ }),
    ).toHaveLength(3);
    await fillFields({ "Add flavor": " Tar" });
    await pressButtons("Save");
    expect(app.readTables().entries[0].flavors).toBe(
      '["cherry","oak","vanilla","tar"]',
    );
  });

  it("keeps an overlong word in the field and blocks Save", async () => {
    await fillFields({ "Add flavor": `${"a".repeat(31)},` });
    await pressButtons("Save");
    expect(screen.getByText(/30 characters each/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Add flavor")).toHaveDisplayValue(
      "a".repeat(31),
    );
    expect(app.readTables().entries).toEqual([]);
  });
});

describe("scores", () => {
  it("saves a note for each score and the ABV, and confirms with the name and score", async () => {
    await adjustScore("Nose");
    await pressButtons("Add Nose note", "Add Finish note");
    await fillFields({
      "Nose note": "Tar",
      "Finish note": "Long",
      ABV: "13,5",
    });
    await pressButtons("Add Nose note", "Save");

    expect(screen.getByText("Saved “Barolo” · 5.0")).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Tar|Long|13\.5% ABV)$/)).toHaveLength(3);

    await pressButtons("Duplicate");
    await fillFields({ "Finish note": "" });
    await fillFields({ "Finish note": "Short" });
    await pressButtons("Save");
    expect(app.readTables().entries[1]).toMatchObject({
      noseNote: "Tar",
      palateNote: "",
      finishNote: "Short",
      abv: 13.5,
    });
  });

  it("starts Taste again with the drink's identity and nothing else", async () => {
    await adjustScore("Nose");
    await fillFields({
      Producer: "Casa",
      Year: "2019",
      ABV: "46 %",
      Notes: "Tar",
      "Add tag": "red",
    });
    await pressButtons("Spirit", "Save", "Taste again", "Save");

    expect(app.readTables().entries[1]).toMatchObject({
      name: "Barolo",
      category: "spirit",
      producer: "Casa",
      year: 2019,
      abv: 46,
      nose: null,
      notes: "",
      tags: "[]",
    });
  });

  it("renders only its own field on a keystroke", async () => {
    // An element's props object is replaced whenever its parent renders.
    const listProps = () =>
      screen
        .getAllByLabelText(
          /^(Drink name|Producer|Year|Nose|ABV|Notes|Add flavor)$/,
        )
        .map(({ props }) => props);
    await fillFields({ Notes: "T" });
    const previousProps = listProps();
    await fillFields({ Notes: "Ta" });

    expect(
      listProps().filter((props) => !previousProps.includes(props)),
    ).toMatchObject([{ accessibilityLabel: "Notes" }]);
  });
});

describe("phone handling", () => {
  it("writes the draft at once when the app goes to the background", async () => {
    expect(app.readTables().entry_drafts).toEqual([]);
    await app.changeAppState("background");
    expect(app.readTables().entry_drafts[0].formValues).toContain("Barolo");
  });

  it("writes the draft within 500 ms during continuous typing", async () => {
    for (const notes of ["T", "Ta", "Tar", "Tar ", "Tar a"]) {
      await fillFields({ Notes: notes });
      await advanceTime(100);
    }
    expect(app.readTables().entry_drafts[0].formValues).toContain("Tar");
  });

  it("plays a haptic on score, save and delete", async () => {
    await adjustScore("Nose", "decrement");
    await pressButtons("Save", "Delete", "Delete");
    expect(app.device.hapticNames).toEqual(["score", "save", "delete"]);
    expect(app.readTables().entries).toEqual([]);
  });

  it("draws the unfilled track itself, because Android's is nearly invisible", () => {
    expect(
      screen.getAllByTestId("unfilled-track", {
        includeHiddenElements: true,
      })[0],
    ).toHaveStyle({ backgroundColor: THEMES.light.colors.outline });
  });

  it("turns autocorrect off for names and passes the first tap through the keyboard", () => {
    for (const label of ["Drink name", "Producer"])
      expect(screen.getByLabelText(label)).toHaveProp("autoCorrect", false);
    expect(screen.getByTestId("form-scroll-view")).toHaveProp(
      "keyboardShouldPersistTaps",
      "handled",
    );
  });
});
