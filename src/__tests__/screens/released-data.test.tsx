import { screen } from "@testing-library/react-native";
import { keyBy } from "es-toolkit/array";
import { readFileSync } from "node:fs";
import { fillFields, pressButtons, renderApp } from "../helpers/render-app";

it("resumes and saves both drafts of the 1.0 database", async () => {
  const app = await renderApp({
    entryCount: undefined,
    isPro: true,
    configureEnvironment: ({ database }) =>
      database.sqlite.exec(
        readFileSync(require.resolve("../fixtures/journal-1.0.sql"), "utf8"),
      ),
  });
  await pressButtons("Resume Mild", "Save", "Back", "Resume Unnamed flight");
  expect(screen.getByLabelText("Year")).toHaveDisplayValue("20");
  await fillFields({ Year: "2020" });
  await pressButtons("Save");

  const { entries, flight_items, entry_drafts } = app.readTables();
  expect(keyBy(entries, ({ id }) => id)).toMatchObject({
    "entry-beer": { nose: 6, notes: "Half a tho" },
    "entry-new": {
      name: "Flight of 1",
      year: 2020,
      flavors: '["oak","che"]',
      bottleId: "bottle-2",
    },
  });
  expect(flight_items.at(-1)).toMatchObject({
    entryId: "entry-new",
    position: 1,
    nose: 4.5,
    note: "Corked?",
  });
  expect(entry_drafts).toEqual([]);
});
