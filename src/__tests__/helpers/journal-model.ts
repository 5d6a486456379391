import { millisecondsInDay } from "date-fns/constants";
import { omit } from "es-toolkit/object";
import { EMPTY_DRINK } from "@/lib/drink/drink-fields";
import {
  changeBottleQuantity,
  deleteBottle,
  saveBottle,
} from "@/store/bottles/bottle-thunks";
import {
  deleteCollection,
  saveCollection,
  setMembership,
} from "@/store/collections/collection-thunks";
import {
  purchasePlan,
  restorePurchases,
} from "@/store/entitlement/entitlement-thunks";
import { deleteEntry, saveEntry } from "@/store/entries/entry-thunks";
import { loadExamples, removeExamples } from "@/store/entries/example-thunks";
import { undoImport } from "@/store/import/import-thunks";
import { selectJournalRecords } from "@/store/journal/journal-selectors";
import { deleteAllData } from "@/store/journal/journal-thunks";
import { recordSearch } from "@/store/settings/settings-thunks";
import { createBottleValues, createId } from "./factories";
import { createFile, importFiles } from "./import-helpers";
import { createEntryInput } from "./model-inputs";

/** The journal's rules in plain maps, independent of the store and of SQL. */
export function createModel() {
  return {
    ownEntries: new Map(),
    exampleIds: new Set(),
    drafts: new Map(),
    quantities: new Map(),
    collections: new Map(),
    proUntilMs: 0,
  };
}

export function projectState({
  entries,
  drafts,
  bottles,
  collections,
  settings,
}) {
  const projectEntities = ({ entities }, projectEntity) =>
    new Map(
      Object.entries(entities).map(([id, entity]) => [
        id,
        projectEntity(entity),
      ]),
    );
  return {
    ownEntries: new Map(
      entries
        .filter(({ isExample }) => !isExample)
        .map((entry) => [
          entry.id,
          omit(entry, ["id", "isExample", "createdAt", "updatedAt"]),
        ]),
    ),
    exampleIds: new Set(
      entries.filter(({ isExample }) => isExample).map(({ id }) => id),
    ),
    drafts: new Map(
      drafts.storedDrafts.map(({ entryId, values }) => [entryId, values]),
    ),
    quantities: projectEntities(bottles, ({ quantity }) => quantity),
    collections: projectEntities(collections, ({ name, entryIds }) => ({
      name,
      entryIds: new Set(entryIds),
    })),
    proUntilMs: settings.proActive
      ? Date.parse(settings.proCheckedAt) + 7 * millisecondsInDay
      : 0,
  };
}

function removeModelEntry(model, entryId) {
  model.ownEntries.delete(entryId);
  model.exampleIds.delete(entryId);
  for (const { entryIds } of model.collections.values())
    entryIds.delete(entryId);
}

function toWriteThunk(billingThunk) {
  return async (dispatch) =>
    (await dispatch(billingThunk)) === "storage-failed"
      ? { ok: false, reason: "storage" }
      : { ok: true };
}

/**
 * Every write with random arguments. isAllowed is the model's prediction (true when
 * omitted), updateModel applies a committed write, and weight is its relative frequency.
 */
export function listCommands(model, app, pickItem) {
  const isPro = app.device.timeMs <= model.proUntilMs;
  const entryId = pickItem([
    createId(),
    ...model.ownEntries.keys(),
    ...model.exampleIds,
    ...model.drafts.keys(),
  ]);
  const bottleId = pickItem(["bottle-1", "bottle-2", "bottle-3"]);
  const collectionId = pickItem([
    "collection-1",
    "collection-2",
    "collection-3",
  ]);
  const collection = model.collections.get(collectionId);
  const name = pickItem([
    "Rosé",
    "ROSÉ",
    "O'Hara; --",
    "酒🍷",
    "Stout",
    "Fino",
    "",
  ]);
  const quantity = pickItem([0, 1, 2, 999]);
  const delta = pickItem([1, -1]);
  const draftValues = createEntryInput(entryId, name, pickItem).values;

  function createSaveCommand(id, weight) {
    const storedEntry = model.ownEntries.get(id);
    const { values, expected } = createEntryInput(id, name, pickItem);
    values.bottleId = pickItem([null, null, null, bottleId]);
    const linkedBottleId = model.quantities.has(values.bottleId)
      ? values.bottleId
      : null;
    const needsPro =
      (!storedEntry && model.ownEntries.size >= 25) ||
      linkedBottleId !== (storedEntry?.bottleId ?? null);
    return {
      weight,
      thunk: saveEntry(id, values),
      isAllowed: expected.name !== "" && (isPro || !needsPro),
      updateModel() {
        model.ownEntries.set(id, {
          ...expected,
          bottleId: linkedBottleId,
        });
        model.exampleIds.delete(id);
        model.drafts.delete(id);
      },
    };
  }

  function createImportCommand(undoes) {
    // The producer is unique, so that no row is already in the journal.
    const producer = createId();
    const expectedContent = {
      ...EMPTY_DRINK,
      name: "Stout",
      producer,
      category: "beer",
      palate: 8,
      notes: "Rated 3.9 of 5",
      tastedOn: "2026-02-21",
      flightCategory: null,
      flightItems: [],
      flavors: [],
      tags: [],
      occasion: null,
      location: null,
      bottleId: null,
    };
    let importedIds = [];
    return {
      weight: 8,
      async thunk(dispatch) {
        const { plan, result } = await importFiles(app, [
          createFile(
            `Beer;Brewery;Date;Stars${`\nStout;${producer};21.02.2026;3,9`.repeat(2)}`,
          ),
        ]);
        // After an injected failure in Undo, the import stays.
        const isUndone =
          undoes &&
          result.ok &&
          (
            await dispatch(
              undoImport(plan, selectJournalRecords(app.getState())),
            )
          ).ok;
        importedIds = isUndone ? [] : [plan.entries[0].id, plan.entries[1].id];
        return result;
      },
      isAllowed: isPro || model.ownEntries.size + 2 <= 25,
      updateModel: () =>
        importedIds.forEach((id) =>
          model.ownEntries.set(id, { ...expectedContent }),
        ),
    };
  }

  return {
    createEntry: createSaveCommand(createId(), 90),
    editEntry: createSaveCommand(entryId, 40),
    deleteEntry: {
      weight: model.ownEntries.size > 30 ? 120 : 20,
      thunk: deleteEntry(entryId),
      updateModel() {
        removeModelEntry(model, entryId);
        model.drafts.delete(entryId);
      },
    },
    writeDraft: {
      weight: 30,
      thunk() {
        app.draftWriter.stageDraft(entryId, draftValues);
        return app.draftWriter.flushDraft(entryId);
      },
      updateModel: () => model.drafts.set(entryId, draftValues),
    },
    discardDraft: {
      weight: 15,
      thunk: () => app.draftWriter.discardDraft(entryId),
      updateModel: () => model.drafts.delete(entryId),
    },
    loadExamples: {
      weight: 10,
      thunk: loadExamples(),
      updateModel() {
        if (model.exampleIds.size > 0) return;
        model.exampleIds = projectState(app.getState()).exampleIds;
        expect(model.exampleIds.size).toBe(6);
      },
    },
    removeExamples: {
      weight: 8,
      thunk: removeExamples(),
      updateModel: () =>
        model.exampleIds.forEach((id) => removeModelEntry(model, id)),
    },
    saveBottle: {
      weight: 20,
      thunk: saveBottle(
        bottleId,
        createBottleValues({ quantity: String(quantity) }),
      ),
      isAllowed: isPro,
      updateModel: () => model.quantities.set(bottleId, quantity),
    },
    changeQuantity: {
      weight: 15,
      thunk: changeBottleQuantity(bottleId, delta),
      isAllowed: isPro && model.quantities.has(bottleId),
      updateModel: () =>
        model.quantities.set(
          bottleId,
          Math.max(0, Math.min(999, model.quantities.get(bottleId) + delta)),
        ),
    },
    deleteBottle: {
      weight: 8,
      thunk: deleteBottle(bottleId),
      isAllowed: isPro,
      updateModel() {
        model.quantities.delete(bottleId);
        for (const entry of model.ownEntries.values())
          if (entry.bottleId === bottleId) entry.bottleId = null;
      },
    },
    saveCollection: {
      weight: 20,
      thunk: saveCollection(collectionId, name),
      isAllowed:
        isPro &&
        name !== "" &&
        ![...model.collections].some(
          ([id, other]) =>
            id !== collectionId &&
            other.name.toLowerCase() === name.toLowerCase(),
        ),
      updateModel: () =>
        model.collections.set(collectionId, {
          name,
          entryIds: collection?.entryIds ?? new Set(),
        }),
    },
    addMember: {
      weight: 25,
      thunk: setMembership({ collectionId, entryId }, true),
      isAllowed:
        isPro &&
        collection !== undefined &&
        (model.ownEntries.has(entryId) || model.exampleIds.has(entryId)),
      updateModel: () => collection.entryIds.add(entryId),
    },
    removeMember: {
      weight: 15,
      thunk: setMembership({ collectionId, entryId }, false),
      isAllowed: isPro && collection !== undefined,
      updateModel: () => collection.entryIds.delete(entryId),
    },
    deleteCollection: {
      weight: 5,
      thunk: deleteCollection(collectionId),
      isAllowed: isPro,
      updateModel: () => model.collections.delete(collectionId),
    },
    importFile: createImportCommand(false),
    importAndUndo: createImportCommand(true),
    recordSearch: { weight: 5, thunk: recordSearch(name) },
    purchase: {
      weight: 10,
      thunk: toWriteThunk(purchasePlan("yearly", new AbortController().signal)),
      updateModel: () =>
        (model.proUntilMs = app.device.timeMs + 7 * millisecondsInDay),
    },
    lapse: {
      weight: 6,
      thunk(dispatch) {
        app.fakeStore.setSubscription("none");
        return dispatch(toWriteThunk(restorePurchases()));
      },
      updateModel: () => (model.proUntilMs = 0),
    },
    deleteAllData: {
      weight: 1,
      thunk: deleteAllData(),
      updateModel: () =>
        Object.assign(model, createModel(), { proUntilMs: model.proUntilMs }),
    },
  };
}
