import type { createDraftParser, EntryDraft } from "@/lib/form/entry-draft";
import { listBottles } from "./bottle-repository";
import { listCollections } from "./collection-repository";
import { listDrafts } from "./draft-repository";
import { countEntries, readEntryPage } from "./entry-repository";
import { readSettings } from "./settings-repository";
import type { Database } from "./tables";

const FIRST_PAGE_SIZE = 50;

/** Everything that the first screen needs: the newest entries, and all of the other tables. */
export async function readJournal(
  database: Database,
  parseDraftValues: ReturnType<typeof createDraftParser>,
) {
  const { entries, damagedIds, isLastPage } = await readEntryPage(
    database,
    FIRST_PAGE_SIZE,
  );
  return {
    entries,
    damagedIds,
    storedCounts: isLastPage
      ? null
      : {
          ownEntryCount: await countEntries(database, { isExample: false }),
          exampleCount: await countEntries(database, { isExample: true }),
        },
    settings: await readSettings(database),
    drafts: (await listDrafts(database)).map(
      ({ storedValues, ...row }): EntryDraft => ({
        ...row,
        ...parseDraftValues(storedValues),
      }),
    ),
    bottles: await listBottles(database),
    collections: await listCollections(database),
  };
}

export type StoredJournal = Awaited<ReturnType<typeof readJournal>>;

/** Deletes every row except the settings; foreign keys empty the child tables. */
export async function deleteJournal(database: Database): Promise<void> {
  for (const table of [
    "entry_drafts",
    "collections",
    "entries",
    "bottles",
  ] as const) {
    await database.deleteFrom(table).execute();
  }
}
