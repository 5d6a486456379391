import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillFields,
  pressButtons,
  renderApp,
} from "../helpers/render-app";

async function startDraft(name) {
  await pressButtons("Add tasting");
  await fillFields({ "Drink name": name });
}

describe("an unreadable row", () => {
  it.each([
    "{}",
    "null",
    "[1]",
    '{"name":"Fino","nose":"high","flightItems":[7,{}],"tastedOn":3}',
  ])(
    "of draft values %s blocks nothing and is reported",
    async (formValues) => {
      const app = await renderApp({
        entryCount: 2,
        configureEnvironment: ({ database }) =>
          database.queryRows("insert into entry_drafts values ('a', ?, '')", [
            formValues,
          ]),
      });
      expect(screen.getAllByTestId("entry-row")).toHaveLength(2);
      expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
      expect(app.device.reportedErrors).toHaveLength(1);

      await pressButtons(/^Resume/);
      expect(screen.getByLabelText("Drink name")).toHaveDisplayValue(
        JSON.parse(formValues)?.name ?? "",
      );
    },
  );

  it("in an entry or the settings keeps the readable words", async () => {
    await renderApp({
      entryCount: 1,
      configureEnvironment({ database }) {
        database.queryRows(`update entries set tags = '[{}, "kept", 3]'`);
        database.queryRows("update settings set recentSearches = '{}'");
      },
    });
    expect(screen.getByTestId("entry-row")).toHaveTextContent(/kept/);
    expect(screen.getByText(/1 tasting couldn’t be read/)).toBeOnTheScreen();

    await pressButtons(/^Search/);
    expect(screen.getByRole("button", { name: "kept" })).toBeOnTheScreen();
  });
});

describe("while writes fail", () => {
  it.each([
    ["Finish later", ["Barolo Riserva"]],
    ["Discard", []],
  ])(
    "%s leaves the editor, and takes effect when storage recovers",
    async (buttonName, expectedNames) => {
      const app = await renderApp();
      await startDraft("Barolo");
      await advanceTime(1_000);
      app.database.failMatchingStatements(/^begin/);
      await fillFields({ "Drink name": "Barolo Riserva" });
      await pressButtons("Cancel", buttonName);
      expect(app.getPathname()).toBe("/");
      expect(
        screen.queryAllByText(/^Barolo/).map(({ props }) => props.children),
      ).toEqual(expectedNames);

      await advanceTime(30_000);
      app.database.failMatchingStatements(null);
      await advanceTime(5_000);
      expect(
        app
          .readTables()
          .entry_drafts.map(({ formValues }) => JSON.parse(formValues).name),
      ).toEqual(expectedNames);
    },
  );

  it("the editor says so until a retry succeeds", async () => {
    const app = await renderApp();
    await startDraft("Barolo");
    app.database.failStatement(0);
    await advanceTime(500);
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

    await advanceTime(1_000);
    expect(app.readTables().entry_drafts).toHaveLength(1);
    expect(screen.queryByText(/^Couldn’t save/)).not.toBeOnTheScreen();
  });
});

describe("unsaved changes to a saved tasting", () => {
  it.each([
    ["the detail screen", [], "Revert"],
    ["the editor", ["Edit"], "Revert"],
    ["the draft list", ["Back"], "Revert Barolo"],
  ])(
    "are named in %s, which can revert them",
    async (_name, buttonNames, revertButtonName) => {
      const app = await renderApp();
      await startDraft("Barolo");
      await fillFields({ Notes: "Tar" });
      await pressButtons("Save", "Edit");
      await fillFields({ Notes: "" });
      await pressButtons("Cancel", "Finish later", ...buttonNames);
      expect(screen.getByText(/unsaved changes/i)).toBeOnTheScreen();

      await pressButtons(revertButtonName, "Revert");
      await advanceTime(1_000);
      expect(screen.queryByText(/unsaved changes/i)).not.toBeOnTheScreen();
      expect(screen.queryAllByDisplayValue("Tar")).toHaveLength(
        Number(buttonNames.includes("Edit")),
      );
      expect(app.readTables()).toMatchObject({
        entry_drafts: [],
        entries: [{ notes: "Tar" }],
      });
    },
  );
});

it("lists two drafts, and the others on request", async () => {
  await renderApp();
  for (const name of ["Fino", "Oloroso", "Cream"]) {
    await startDraft(name);
    await pressButtons("Cancel", "Finish later");
  }
  expect(screen.getAllByText("Resume")).toHaveLength(2);

  await pressButtons("Show 1 more");
  expect(screen.getAllByText("Resume")).toHaveLength(3);
});

it("does not render the covered Journal on an autosave", async () => {
  const app = await renderApp();
  await startDraft("Fino");
  await advanceTime(1_000);

  expect(app.readTables().entry_drafts).toHaveLength(1);
  expect(
    screen.queryAllByText("Resume", { includeHiddenElements: true }),
  ).toHaveLength(0);
});
