import type { EntryDraft } from "@/lib/form/entry-draft";
import { parseJson } from "@/lib/json";
import type { Database } from "./tables";

/** storedValues is unvalidated; createDraftParser checks it. */
export async function listDrafts(database: Database) {
  const rows = await database.selectFrom("entry_drafts").selectAll().execute();
  return rows.map(({ formValues, ...row }) => ({
    ...row,
    storedValues: parseJson(formValues),
  }));
}

export async function upsertDraft(
  database: Database,
  { entryId, values, updatedAt }: EntryDraft,
): Promise<void> {
  await database
    .replaceInto("entry_drafts")
    .values({ entryId, updatedAt, formValues: JSON.stringify(values) })
    .execute();
}

export async function deleteDraft(
  database: Database,
  entryId: string,
): Promise<void> {
  await database
    .deleteFrom("entry_drafts")
    .where("entryId", "=", entryId)
    .execute();
}
