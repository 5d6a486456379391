import { screen } from "@testing-library/react-native";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressButtons("Add tasting");
});

describe("an editor left open overnight", () => {
  it("stores the new day for Today", async () => {
    await fillFields({ "Drink name": "Barolo" });
    await pressButtons(/^Tasted today/);
    app.device.timeMs += millisecondsInDay;
    await pressButtons("Today", "Save");

    expect(app.readTables().entries[0].tastedOn).toBe("2027-01-08");
  });

  it("moves to the new day while it is untouched, without becoming a draft", async () => {
    app.device.timeMs += millisecondsInDay;
    await app.changeAppState("active");
    await advanceTime(1_000);
    expect(screen.getByText(/^Tasted today/)).toBeOnTheScreen();
    expect(app.readTables().entry_drafts).toEqual([]);

    // This time no event precedes the first keystroke.
    app.device.timeMs += millisecondsInDay;
    await fillFields({ "Drink name": "Barolo" });
    await pressButtons("Save");
    expect(app.readTables().entries).toMatchObject([
      { name: "Barolo", tastedOn: "2027-01-09" },
    ]);
  });

  it("keeps its date once started, and says yesterday", async () => {
    await fillFields({ "Drink name": "Barolo" });
    app.device.timeMs += millisecondsInDay;
    await advanceTime(60_000);
    expect(screen.getByText(/^Tasted yesterday/)).toBeOnTheScreen();

    await pressButtons("Save");
    expect(app.readTables().entries[0].tastedOn).toBe("2027-01-07");
  });
});

describe("the occasion line", () => {
  beforeEach(() => pressButtons(/^Tasted today/));

  it("offers the last occasion and location for six hours, also after a save without them", async () => {
    await fillFields({
      "Drink name": "Mild",
      Occasion: "Festival",
      Location: "Hall B",
    });
    await pressButtons("Save", "Taste again", "Save");
    app.device.timeMs += 6 * millisecondsInHour;
    await pressButtons("Taste again", "Still at Festival · Hall B?", "Save");
    expect(
      app
        .readTables()
        .entries.map(({ occasion, location }) => [occasion, location]),
    ).toEqual([
      ["Festival", "Hall B"],
      [null, null],
      ["Festival", "Hall B"],
    ]);

    await pressButtons("Taste again");
    app.device.timeMs += 6 * millisecondsInHour + 1;
    await advanceTime(60_000);
    expect(screen.queryByText(/^Still at/)).not.toBeOnTheScreen();
  });

  it("expands on an error in its fields", async () => {
    await fillFields({ "Drink name": "Mild", Location: "a".repeat(121) });
    await pressButtons(/^Tasted today/);
    expect(screen.queryByLabelText("Location")).not.toBeOnTheScreen();

    await pressButtons("Save");
    expect(screen.getByText(/^Use at most 120/)).toBeOnTheScreen();
  });
});
