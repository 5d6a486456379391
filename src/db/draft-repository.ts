import type { EntryDraft } from "@/lib/entry-form";
import type { Database } from "./tables";

export async function listDrafts(database: Database): Promise<EntryDraft[]> {
  const rows = await database.selectFrom("entry_drafts").selectAll().execute();
  return rows.map(({ formValues, ...row }) => ({
    ...row,
    values: JSON.parse(formValues),
  }));
}

export async function upsertDraft(
  database: Database,
  { values, ...draft }: EntryDraft,
): Promise<void> {
  await database
    .replaceInto("entry_drafts")
    .values({ ...draft, formValues: JSON.stringify(values) })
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
