import Slider from "@react-native-community/slider";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  adjustScore,
  advanceTime,
  fillFields,
  pressButtons,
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
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    const { entries } = app.readTables();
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

describe("suggestions", () => {
  it("fills only empty fields, and offers the drink's flavors and recent occasions", async () => {
    await fillFields({
      Producer: "Casa",
      Year: "2015",
      Occasion: "Club",
      "Add flavor": "truffle",
    });
    await pressButtons("Save", "Back", "Add tasting", "Beer");
    await fillFields({ Year: "2019", "Drink name": "BAR" });
    await pressButtons("Casa · 2015", "truffle", "Club", "Save");
    expect(app.readTables().entries[1]).toMatchObject({
      name: "Barolo",
      category: "wine",
      producer: "Casa",
      year: 2019,
      occasion: "Club",
      flavors: '["truffle"]',
    });
  });
});

describe("flights", () => {
  beforeEach(async () => {
    await pressButtons("Flight");
    await adjustScore("Nose of Glass 1");
    await adjustScore("Palate of Glass 3");
  });

  it.each([
    [
      ["Remove Glass 1"],
      [
        { nose: null, palate: null },
        { nose: null, palate: 5 },
      ],
    ],
    [
      ["Remove Glass 1", "Undo"],
      [
        { nose: 5, palate: null },
        { nose: null, palate: null },
        { nose: null, palate: 5 },
      ],
    ],
  ])(
    "keeps each score on its own item after %j",
    async (buttonNames, expectedItems) => {
      await pressButtons(...buttonNames, "Save");
      expect(app.readTables().flight_items).toMatchObject(expectedItems);
    },
  );

  it("names a blind item later", async () => {
    await pressButtons("Save", "Edit");
    expect(screen.getByLabelText("Name of Glass 3")).toHaveDisplayValue("");
    await fillFields({ "Name of Glass 3": "Fino" });
    await pressButtons("Save");
    expect(app.readTables().flight_items).toMatchObject([
      { name: "Glass 1" },
      { name: "Glass 2" },
      { name: "Fino", palate: 5 },
    ]);
  });

  it("asks before a category change drops the items, and loses nothing until then", async () => {
    await pressButtons("Wine", "Save", "Keep editing", "Flight");
    expect(screen.getByLabelText("Score of Glass 3")).toHaveTextContent("5.0");
    await pressButtons("Wine", "Save", "Drop and save");
    expect(app.readTables()).toMatchObject({
      entries: [{ category: "wine" }],
      flight_items: [],
    });
  });

  it("renders only the moved slider, its item's score and the overall score", async () => {
    // An element's props object is replaced whenever its parent renders.
    const listProps = () =>
      [
        ...screen.UNSAFE_getAllByType(Slider),
        ...screen.getAllByLabelText(
          /^(Drink name|Add flavor|(Name|Score) of Glass [23])$/,
        ),
      ].map(({ props }) => props);
    const previousProps = listProps();
    await adjustScore("Nose of Glass 1");
    const renderedIndices = listProps().flatMap((props, index) =>
      props === previousProps[index] ? [] : index,
    );
    expect(renderedIndices).toContain(0);
    expect(Math.max(...renderedIndices)).toBeLessThan(3);
    expect(screen.getByLabelText("Overall score")).toHaveTextContent("5.3");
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

  it("turns autocorrect off for names and passes the first tap through the keyboard", () => {
    for (const label of ["Drink name", "Producer"])
      expect(screen.getByLabelText(label)).toHaveProp("autoCorrect", false);
    expect(screen.getByTestId("form-scroll-view")).toHaveProp(
      "keyboardShouldPersistTaps",
      "handled",
    );
  });
});
