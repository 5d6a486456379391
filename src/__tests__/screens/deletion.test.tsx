import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

it("names the deleted tasting when its identical original comes into view", async () => {
  const app = await renderApp();
  await pressButtons("Add tasting");
  await fillFields({ "Drink name": "Barolo" });
  await pressButtons("Save", "Duplicate", "Save", "Delete", "Delete");

  expect(screen.getByText("Deleted “Barolo”")).toBeOnTheScreen();
  expect(app.readTables().entries).toHaveLength(1);

  await pressButtons("Back");
  expect(screen.queryByText("Deleted “Barolo”")).not.toBeOnTheScreen();
});

it.each([
  ["tasting", [/^Barolo/, /Jan 7/], "Deleted “Barolo”"],
  ["bottle", [/^Barolo/], "Deleted “Barolo”"],
])(
  "never returns to the screen of a deleted %s",
  async (_name, buttonNames, expectedMessage) => {
    const app = await renderApp({ initialUrl: "/cellar", isPro: true });
    await pressButtons("Add bottle");
    await fillFields({ "Bottle name": "Barolo" });
    await pressButtons(
      "Save",
      /^Barolo/,
      "Log tasting from bottle",
      "Save",
      ...buttonNames,
      "Delete",
      "Delete",
    );
    const message = screen.queryByText(expectedMessage);

    while (app.getPathname() !== "/cellar") {
      expect(screen.queryByText(/not found$/)).not.toBeOnTheScreen();
      await pressButtons("Back");
    }
    expect(message).not.toBeNull();
  },
);

it("shows progress during Delete all data, disables Cancel and clears the search field", async () => {
  const app = await renderApp({ initialUrl: "/search", entryCount: 3 });
  await fillFields({ "Search tastings": "barolo" });
  await pressButtons(/^Settings/, "Delete all data");
  await fillFields({ "Type DELETE to confirm": "DELETE" });
  const unblockStatements = app.database.blockStatements();
  await pressButtons("Delete");

  expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled();
  expect(screen.getByTestId("modal-backdrop")).toBeDisabled();
  expect(screen.getByLabelText("Deleting")).toBeOnTheScreen();

  unblockStatements();
  await advanceTime();
  await pressButtons(/^Search/);
  expect(screen.getByLabelText("Search tastings")).toHaveDisplayValue("");
});

it("removes a failure message when the write succeeds", async () => {
  const app = await renderApp({ initialUrl: "/search" });
  await fillFields({ "Search tastings": "barolo" });
  for (const statementIndex of [0, -1]) {
    app.database.failStatement(statementIndex);
    fireEvent(screen.getByLabelText("Search tastings"), "submitEditing");
    await advanceTime();
    expect(screen.queryAllByText(/^Couldn’t save/)).toHaveLength(
      statementIndex + 1,
    );
  }
});
