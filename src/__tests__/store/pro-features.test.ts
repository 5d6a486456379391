import { listRows } from "@/lib/search/list-rows";
import {
  changeBottleQuantity,
  deleteBottle,
  saveBottle,
} from "@/store/bottles/bottle-thunks";
import { selectBottles } from "@/store/bottles/bottles-slice";
import {
  deleteCollection,
  saveCollection,
  setMembership,
} from "@/store/collections/collection-thunks";
import { checkEntitlement } from "@/store/entitlement/entitlement-thunks";
import { saveEntry } from "@/store/entries/entry-thunks";
import { exportJournal } from "@/store/export/export-thunks";
import { selectListedEntries } from "@/store/filters/filter-selectors";
import { filtersAdded, selectFilters } from "@/store/filters/filters-slice";
import {
  deleteAllData,
  eraseResidualData,
} from "@/store/journal/journal-thunks";
import { recordSearch } from "@/store/settings/settings-thunks";
import { createBottleValues, createEntryValues } from "../helpers/factories";
import { createTestStore } from "../helpers/test-environment";

let app;

function selectFilteredEntries(state) {
  return listRows(selectListedEntries(state), {
    filters: selectFilters(state),
    terms: [],
    order: "newest",
  });
}

function lapseSubscription() {
  app.fakeStore.setSubscription("none");
  return app.dispatch(checkEntitlement());
}

beforeEach(async () => {
  app = await createTestStore({ isPro: true, entryCount: 0 });
  await app.dispatch(
    saveBottle("bottle", createBottleValues({ quantity: "5" })),
  );
  await app.dispatch(
    saveEntry("entry", createEntryValues({ bottleId: "bottle" })),
  );
  await app.dispatch(saveCollection("collection", "rosé", "entry"));
});

describe("cellar", () => {
  it.each([
    [3, 2],
    [9, 0],
  ])(
    "after %i concurrent decrements of 5 has quantity %i",
    async (decrementCount, quantity) => {
      await Promise.all(
        Array.from({ length: decrementCount }, () =>
          app.dispatch(changeBottleQuantity("bottle", -1)),
        ),
      );
      expect(app.database.readAllTables()).toMatchObject({
        bottles: [{ quantity }],
        entries: [{ bottleId: "bottle" }],
      });
    },
  );

  it("keeps the vintages of one wine in order when a quantity changes", async () => {
    for (const vintage of ["2019", "2016", "2018"])
      await app.dispatch(
        saveBottle(vintage, createBottleValues({ vintage, quantity: "3" })),
      );
    await app.dispatch(changeBottleQuantity("2016", -1));

    expect(selectBottles(app.getState()).map(({ vintage }) => vintage)).toEqual(
      [null, 2016, 2018, 2019],
    );
  });

  it("sorts by name with finished bottles last", async () => {
    for (const [name, quantity] of [
      ["Amarone", "0"],
      ["zin", "1"],
      ["Échezeaux", "1"],
    ]) {
      await app.dispatch(
        saveBottle(name, createBottleValues({ name, quantity })),
      );
    }
    expect(selectBottles(app.getState()).map(({ name }) => name)).toEqual([
      "Barolo",
      "Échezeaux",
      "zin",
      "Amarone",
    ]);
  });
});

describe("collections", () => {
  it.each([
    ["rosé", " ROSE\u0301 "],
    ["Вино", "ВИНО"],
    ["οίνος", "ΟΊΝΟΣ"],
    ["Weiß", "WEISS"],
  ])("treats %j and %j as one name", async (name, otherName) => {
    await app.dispatch(saveCollection("collection", name));
    expect(
      await app.dispatch(saveCollection("other", otherName)),
    ).toMatchObject({
      message: `You already have a collection called “${name}”.`,
    });
    expect(await app.dispatch(saveCollection("collection", otherName))).toEqual(
      { ok: true },
    );
    expect(app.database.readAllTables().collection_members).toHaveLength(1);
  });

  it("filters with the category by AND, and deleting one keeps its entries and clears its filter", async () => {
    await app.dispatch(
      saveEntry("beer", createEntryValues({ category: "beer" })),
    );
    app.dispatch(filtersAdded({ collectionId: "collection" }));
    expect(selectFilteredEntries(app.getState())).toMatchObject([
      { id: "entry" },
    ]);
    app.dispatch(filtersAdded({ category: "beer" }));
    expect(selectFilteredEntries(app.getState())).toEqual([]);
    await app.dispatch(deleteCollection("collection"));
    expect(selectFilteredEntries(app.getState())).toMatchObject([
      { id: "beer" },
    ]);
    expect(app.database.readAllTables().entries).toHaveLength(2);
  });
});

describe("after a lapse", () => {
  it.each(
    Object.entries({
      saveBottle: saveBottle("bottle", createBottleValues()),
      changeBottleQuantity: changeBottleQuantity("bottle", -1),
      deleteBottle: deleteBottle("bottle"),
      saveCollection: saveCollection("other", "Trip"),
      deleteCollection: deleteCollection("collection"),
      setMembership: setMembership(
        { collectionId: "collection", entryId: "entry" },
        false,
      ),
      "a changed bottle link": saveEntry(
        "entry",
        createEntryValues({ bottleId: null }),
      ),
      exportJournal: exportJournal(() => {}),
    }),
  )("refuses %s", async (_name, writeThunk) => {
    await lapseSubscription();
    const expectedTables = app.database.readAllTables();
    expect(await app.dispatch(writeThunk)).toMatchObject({
      reason: "pro-required",
    });
    expect(app.database.readAllTables()).toEqual(expectedTables);
  });

  it("keeps an edited entry's bottle link and collections", async () => {
    await lapseSubscription();
    await app.dispatch(
      saveEntry(
        "entry",
        createEntryValues({ bottleId: "bottle", notes: "Edited" }),
      ),
    );
    expect(app.database.readAllTables()).toMatchObject({
      entries: [{ notes: "Edited", bottleId: "bottle" }],
      collection_members: [{ entryId: "entry" }],
    });
  });
});

describe("export", () => {
  it("reports increasing progress between batches", async () => {
    const largeApp = await createTestStore({ isPro: true, entryCount: 1_000 });
    const fractions = [];
    await largeApp.dispatch(
      exportJournal((fraction) => fractions.push(fraction)),
    );
    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });
});

describe("Delete all data", () => {
  it("leaves no text in the file and no export, and keeps the age confirmation and subscription", async () => {
    const expectedSettings = app.getState().settings;
    await app.dispatch(recordSearch("Barolo"));
    await app.dispatch(exportJournal(() => {}));
    await app.dispatch(deleteAllData());
    expect(await app.dispatch(eraseResidualData())).toEqual({ ok: true });

    expect(app.getState().settings).toEqual(expectedSettings);
    expect(app.database.readAllTables()).toMatchObject({
      entries: [],
      bottles: [],
      collections: [],
      collection_members: [],
    });
    expect(app.device.files.size).toBe(0);
    expect(Buffer.from(app.database.sqlite.export()).includes("Barolo")).toBe(
      false,
    );
  });
});
