import { sql } from "kysely";
import type { CsvImportPlan } from "@/lib/import/import-plan";
import { getCollectionNameKey } from "@/lib/schemas/collection";
import { insertRows, selectIds } from "./bulk-statements";
import type { Database } from "./tables";

async function updateLinks(
  database: Database,
  links: { entryId: string; bottleId: string | null }[],
) {
  await sql`update entries set bottleId = link.value ->> 'bottleId'
    from json_each(${JSON.stringify(links)}) as link where entries.id = link.value ->> 'entryId'`.execute(
    database,
  );
}

/** The collections, memberships and links of plan, whose bottles and entries are already stored. */
export async function insertRelations(
  database: Database,
  { collections, members, links }: CsvImportPlan,
): Promise<void> {
  await insertRows(
    database,
    "collections",
    collections.map(({ id, name, createdAt }) => ({
      id,
      name,
      createdAt,
      nameKey: getCollectionNameKey(name),
    })),
  );
  await insertRows(database, "collection_members", members);
  await updateLinks(database, links);
}

/** Deletes exactly what plan added. */
export async function deleteImportedRecords(
  database: Database,
  plan: CsvImportPlan,
): Promise<void> {
  await updateLinks(
    database,
    plan.links.map(({ entryId }) => ({ entryId, bottleId: null })),
  );
  await sql`delete from collection_members where (collectionId, entryId) in
    (select value ->> 'collectionId', value ->> 'entryId' from json_each(${JSON.stringify(plan.members)}))`.execute(
    database,
  );
  for (const table of ["collections", "entries", "bottles"] as const)
    await database
      .deleteFrom(table)
      .where("id", "in", selectIds(plan[table].map(({ id }) => id)))
      .execute();
}
