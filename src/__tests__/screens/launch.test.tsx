import { screen } from "@testing-library/react-native";
import { fillFields, pressButtons, renderApp } from "../helpers/render-app";
import { createTestEnvironment } from "../helpers/test-environment";

const PAGE_SIZE = 4_096;

it.each([
  [
    "has damaged entry pages",
    /damaged/,
    (sqlite) => sqlite.export().fill(0xff, -8 * PAGE_SIZE),
  ],
  [
    "is from a newer version",
    /newer version/,
    (sqlite) =>
      sqlite
        .run("insert into kysely_migration values ('999_future', '')")
        .export(),
  ],
])(
  "shows the error screen for a database that %s, and leaves it untouched",
  async (_name, expectedMessage, exportFile) => {
    const { database } = await createTestEnvironment({ entryCount: 200 });
    const fileBytes = exportFile(database.sqlite);
    const app = await renderApp({
      entryCount: undefined,
      fileBytes: fileBytes.slice(),
    });
    await pressButtons("Retry");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(Buffer.compare(app.database.sqlite.export(), fileBytes)).toBe(0);
  },
);

it("shows the error screen for a file that is not a database, after one read and no write", async () => {
  const app = await renderApp({
    entryCount: undefined,
    fileBytes: new Uint8Array(PAGE_SIZE).fill(0xff),
  });
  const executeStatement = jest.spyOn(
    await app.database.openConnection(),
    "getAllAsync",
  );
  await pressButtons("Retry");
  expect(screen.getByText("file is not a database")).toBeOnTheScreen();
  expect(executeStatement.mock.calls).toEqual([
    [expect.stringMatching(/^select /), []],
  ]);
});

it("opens the journal on Retry after a transient failure", async () => {
  await renderApp({
    entryCount: 2,
    configureEnvironment: ({ database }) => database.failStatement(0),
  });
  await pressButtons("Retry");
  expect(screen.getByText("2 of 25 entries")).toBeOnTheScreen();
});

it("opens the database once when Android remounts the root", async () => {
  const app = await renderApp({
    configureEnvironment: ({ services }) =>
      jest.spyOn(services, "openDatabase"),
  });
  await app.mountRoot();
  await pressButtons("Add tasting");
  await fillFields({ "Drink name": "Barolo" });
  await pressButtons("Save");

  expect(app.services.openDatabase).toHaveBeenCalledTimes(1);
  expect(app.readTables().entries).toMatchObject([{ name: "Barolo" }]);
});
