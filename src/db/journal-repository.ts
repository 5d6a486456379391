import type { createDraftParser, EntryDraft } from "@/lib/form/entry-draft";
import { listBottles } from "./bottle-repository";
import { listCollections } from "./collection-repository";
import { listDrafts } from "./draft-repository";
import { listEntries } from "./entry-repository";
import { readSettings } from "./settings-repository";
import type { Database } from "./tables";

export async function readJournal(
  database: Database,
  parseDraftValues: ReturnType<typeof createDraftParser>,
) {
  return {
    settings: await readSettings(database),
    entries: await listEntries(database),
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
