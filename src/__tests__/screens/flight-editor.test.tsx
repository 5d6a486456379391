import Slider from "@react-native-community/slider";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { findNextPosition } from "@/lib/form/flight-form";
import {
  adjustScore,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

let app;

function listPositions() {
  return app.readTables().flight_items.map(({ position }) => position);
}

beforeEach(async () => {
  app = await renderApp();
  await pressButtons("Add tasting", "Flight", "Go to Glass 3");
  await adjustScore("Palate of Glass 3");
  await pressButtons("Go to Glass 1");
  await adjustScore("Nose of Glass 1");
});

describe("glass numbers", () => {
  const glasses = [
    { position: 1, name: "Glass 1", nose: 5, palate: null },
    { position: 2, name: "Glass 2", nose: null, palate: null },
    { position: 3, name: "Glass 3", nose: null, palate: 5 },
  ];

  it.each([
    [["Remove Glass 1"], glasses.slice(1)],
    [["Remove Glass 1", "Undo"], glasses],
    [
      ["Save", "Edit", "Go to Glass 2", "Remove Glass 2"],
      [glasses[0], glasses[2]],
    ],
  ])("stay with their scores after %j", async (buttonNames, expectedItems) => {
    await pressButtons(...buttonNames, "Save");

    expect(app.readTables().flight_items).toMatchObject(expectedItems);
  });

  it("continue from the highest, and an added glass is kept although it is empty", async () => {
    await pressButtons("Go to Glass 2", "Remove Glass 2", "Add drink");
    expect(screen.queryByText("Undo")).not.toBeOnTheScreen();

    await pressButtons("Add drink", "Save");
    expect(listPositions()).toEqual([1, 3, 4, 5]);
    await pressButtons("Edit", "Add drink", "Save");
    expect(app.readTables().entries[0].name).toBe("Flight of 5");
  });

  it("fill a gap only past 50", () => {
    const createItems = (positions) =>
      positions.map((position) => ({ position }));
    const allPositions = Array.from({ length: 50 }, (_, index) => index + 1);

    expect(
      [[1, 49], [1, 2, 50], [50], allPositions]
        .map(createItems)
        .map(findNextPosition),
    ).toEqual([50, 3, 1, undefined]);
  });
});

it("names a blind glass later, with a Return key on the year's keyboard", async () => {
  await pressButtons("Save", "Name the glasses");
  expect(screen.getByLabelText("Name of Glass 3")).toHaveDisplayValue("");
  expect(screen.getByLabelText("Year of Glass 1")).toHaveProp(
    "keyboardType",
    "numbers-and-punctuation",
  );

  await fillFields({ "Name of Glass 3": "Fino", "Year of Glass 3": "NV" });
  await pressButtons("Save");
  expect(app.readTables().flight_items).toMatchObject([
    { name: "Glass 1" },
    { name: "Glass 2" },
    { name: "Fino", palate: 5, year: null },
  ]);
});

it("shows an error on whichever glass has it, and saves once that glass is corrected or removed", async () => {
  await fillFields({ "ABV of Glass 1": "120" });
  await pressButtons("Add drink");
  await fillFields({ "Year of Glass 4": "19" });
  await pressButtons("Go to Glass 2", "Save");
  expect(screen.getByText(/^Enter an ABV/)).toBeOnTheScreen();

  await fillFields({ "ABV of Glass 1": "12" });
  await pressButtons("Save");
  expect(screen.getByText(/^Enter a four-digit year/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Year of Glass 4")).toHaveDisplayValue("19");

  await pressButtons("Remove Glass 4", "Save");
  expect(listPositions()).toEqual([1, 2, 3]);
});

it.each([
  [[], [null, null, null]],
  [["Apply to all glasses"], ["Casa", "Casa", "Casa"]],
  [
    ["Apply to all glasses", "Undo"],
    [null, null, null],
  ],
])(
  "after %j the glasses have the producers %j",
  async (buttonNames, expectedProducers) => {
    await fillFields({ Producer: "Casa", "Year of Glass 1": "2019" });
    await pressButtons("Flight of beer", ...buttonNames, "Save");

    expect(app.readTables()).toMatchObject({
      entries: [{ producer: "Casa", flightCategory: "beer" }],
      flight_items: expectedProducers.map((producer, index) => ({
        producer,
        year: index === 0 ? 2019 : null,
      })),
    });
  },
);

it("offers Taste again only for a named glass", async () => {
  await fillFields({
    "Name of Glass 1": "Mild",
    "Producer of Glass 1": "Ferry",
  });
  await pressButtons("Flight of beer", "Save", /^Glass 3/);
  expect(screen.queryByText("Taste again")).not.toBeOnTheScreen();

  await pressButtons(/^Mild/, "Taste again", "Save");
  expect(app.readTables().entries[1]).toMatchObject({
    name: "Mild",
    producer: "Ferry",
    category: "beer",
    nose: null,
  });
  expect(screen.getByText("1 tasting · average 5.0")).toBeOnTheScreen();
});

it("asks before a category change drops the items, and loses nothing until then", async () => {
  const selectWine = () =>
    fireEvent.press(
      within(screen.getByLabelText("Category")).getByText("Wine"),
    );
  selectWine();
  await fillFields({ "Drink name": "Barolo" });
  await pressButtons("Save", "Keep editing", "Flight", "Go to Glass 3");
  fireEvent.press(
    within(screen.getByLabelText("Category")).getByText("Flight"),
  );
  expect(screen.getByLabelText("Score of Glass 3")).toHaveTextContent("5.0");

  selectWine();
  await pressButtons("Save", "Drop and save");
  expect(app.readTables()).toMatchObject({
    entries: [{ category: "wine" }],
    flight_items: [],
  });
});

it("asks before leaving when the only change is on a glass that is not shown", async () => {
  await pressButtons("Save", "Edit");
  await adjustScore("Finish of Glass 1");
  await pressButtons("Go to Glass 2", "Cancel", "Finish later");

  expect(
    JSON.parse(app.readTables().entry_drafts[0].formValues).flightItems[0]
      .finish,
  ).toBe(5);
});

it("renders only the moved slider, its glass's score and the overall score", async () => {
  await adjustScore("Palate of Glass 1");
  // An element's props object is replaced whenever its parent renders.
  const listProps = () =>
    [
      ...screen.UNSAFE_getAllByType(Slider),
      ...screen.getAllByLabelText(
        /^(Flight title|Add flavor|Name of Glass 1|Go to Glass [23])$/,
      ),
    ].map(({ props }) => props);
  const previousProps = listProps();
  await adjustScore("Nose of Glass 1");

  expect(
    listProps().flatMap((props, index) =>
      props === previousProps[index] ? [] : index,
    ),
  ).toEqual([0]);
  expect(screen.getByLabelText("Overall score")).toHaveTextContent("5.2");
});
