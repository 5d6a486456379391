import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

let app;

async function addTasting(textsByLabel, category = "Wine") {
  await pressButtons("Add tasting", category, /^Tasted today/);
  await fillFields(textsByLabel);
  await pressButtons("Save", "Back");
}

async function saveAndRead() {
  await pressButtons("Save");
  return app.readTables().entries.at(-1);
}

beforeEach(async () => {
  app = await renderApp({ isPro: true });
  await addTasting({
    "Drink name": "Barolo",
    Producer: "Casa",
    Year: "2015",
    Occasion: "Club",
    "Add flavor": "truffle",
  });
});

it("keeps a typed year, and offers the drink's flavors and recent occasions", async () => {
  await pressButtons("Add tasting", "Beer");
  await fillFields({ Year: "2019", "Drink name": "BAR" });
  await pressButtons("Casa · 2015", "truffle", /^Tasted today/, "Club");

  expect(await saveAndRead()).toMatchObject({
    name: "Barolo",
    category: "wine",
    producer: "Casa",
    year: 2019,
    occasion: "Club",
    flavors: '["truffle"]',
  });
});

it("replaces the first pick's values with the second's", async () => {
  await addTasting({ "Drink name": "Stout", Producer: "Ferry" }, "Beer");
  await pressButtons("Add tasting");
  await fillFields({ "Drink name": "bar" });
  await pressButtons("Casa · 2015");
  await fillFields({ "Drink name": "sto" });
  await pressButtons("Ferry");

  expect(await saveAndRead()).toMatchObject({
    name: "Stout",
    category: "beer",
    producer: "Ferry",
    year: null,
  });
});

describe("a bottle", () => {
  beforeEach(async () => {
    await pressButtons(/^Cellar/, "Add bottle", "Spirit");
    await fillFields({
      "Bottle name": "Rye",
      Producer: "Mill",
      Vintage: "2012",
      Quantity: "2",
      Location: "Hall",
    });
    await pressButtons("Save", /^Journal/, "Add tasting");
  });

  async function linkFromPicker() {
    await pressButtons("Link a bottle");
    fireEvent.press(screen.getByRole("radio"));
    await advanceTime();
  }

  it("shows its quantity and location in the picker", async () => {
    await pressButtons("Link a bottle");

    expect(screen.getByRole("radio")).toHaveTextContent(/2 bottles · Hall/);
  });

  it.each([
    ["the picker", linkFromPicker],
    [
      "a suggestion",
      async () => {
        await fillFields({ "Drink name": "mill" });
        await pressButtons(/^In cellar/);
      },
    ],
  ])(
    "chosen from %s fills and links a blank tasting",
    async (_name, linkBottle) => {
      await linkBottle();

      expect(await saveAndRead()).toMatchObject({
        name: "Rye",
        category: "spirit",
        producer: "Mill",
        year: 2012,
        bottleId: app.readTables().bottles[0].id,
      });
    },
  );

  it("picked in a glass sets neither category nor link", async () => {
    await pressButtons("Flight");
    await fillFields({ "Name of Glass 1": "rye" });
    await pressButtons(/^In cellar/);

    expect(await saveAndRead()).toMatchObject({
      category: "flight",
      flightCategory: null,
      producer: null,
      bottleId: null,
    });
    expect(app.readTables().flight_items).toMatchObject([
      { name: "Rye", producer: "Mill", year: 2012 },
    ]);
  });

  it("in a draft resumed after a lapse can be left out of the save", async () => {
    await fillFields({ "Drink name": "Nightcap" });
    await linkFromPicker();
    await pressButtons("Cancel", "Finish later");
    act(() => app.fakeStore.setSubscription("none"));
    await pressButtons("Resume Nightcap", "Save", "Save without the link");

    expect(app.readTables().entries.at(-1)).toMatchObject({
      name: "Nightcap",
      bottleId: null,
    });
  });
});
