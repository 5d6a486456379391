import { fireEvent, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { createFile } from "../helpers/import-helpers";
import {
  advanceTime,
  pressButtons,
  pressTwiceBeforeRender,
  renderApp,
} from "../helpers/render-app";

let app;

async function chooseFile(
  content,
  buttonName = "Import CSV",
  fileName = undefined,
) {
  app.device.pickedFiles = [createFile(content, fileName)];
  await pressAndWait(buttonName);
}

async function pressAndWait(...buttonNames) {
  for (const name of buttonNames) {
    await pressButtons(name);
    await advanceTime(50);
  }
}

beforeEach(async () => {
  app = await renderApp({ isPro: true });
});

it("asks what is ambiguous, stores nothing before Import and once after a double tap, and undoes it", async () => {
  await chooseFile(
    Buffer.from("Name,Date,Who\nRosé,03/04/2026,Casa", "latin1"),
  );
  expect(screen.getByText(/not UTF-8/)).toBeOnTheScreen();
  await pressAndWait("Western", "Wine");
  expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();

  await pressAndWait("Day first", "Columns", "Who");
  fireEvent.press(screen.getByRole("radio", { name: "Producer" }));
  await advanceTime(50);
  expect(screen.getByTestId("entry-row")).toHaveTextContent(
    /Rosé.*Casa.*Apr 3/,
  );
  expect(app.readTables().entries).toEqual([]);

  const importButton = screen.getByRole("button", { name: "Import 1 tasting" });
  app.database.executedStatements.length = 0;
  pressTwiceBeforeRender(importButton);
  await advanceTime();
  expect(screen.getByText("Imported 1 tasting")).toBeOnTheScreen();
  expect(
    app.database.executedStatements.filter(
      (statement) => statement === "begin",
    ),
  ).toHaveLength(1);
  expect(app.readTables().entries).toMatchObject([
    { name: "Rosé", producer: "Casa", tastedOn: "2026-04-03" },
  ]);

  await pressButtons("Undo");
  expect(app.readTables().entries).toEqual([]);
});

it("asks for an export's missing file, and adds it to the preview", async () => {
  const readExport = (tableName) =>
    readFileSync(
      `src/__tests__/fixtures/export-1.0/journal-${tableName}-2027-01-07.csv`,
    );
  await chooseFile(readExport("entries"));
  expect(screen.getByText("“ROSÉ”")).toBeOnTheScreen();
  await chooseFile(
    readExport("flight-items"),
    "Add the flight items file",
    "second.csv",
  );
  await pressButtons("Import 4 tastings", "Done");

  expect(screen.getAllByTestId("entry-row")).toHaveLength(4);
});
