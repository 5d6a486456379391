import { sql } from "kysely";
import { getCollectionNameKey } from "@/lib/schemas/collection";
import type { Collection, CollectionMember } from "@/lib/types";
import type { Database } from "./tables";

export async function listCollections(
  database: Database,
): Promise<Collection[]> {
  const rows = await database
    .selectFrom("collections")
    .select(["id", "name", "createdAt"])
    .select(
      sql<string>`(
        select json_group_array(entryId order by rowid)
        from collection_members where collectionId = collections.id
      )`.as("entryIds"),
    )
    .execute();
  return rows.map((row) => ({ ...row, entryIds: JSON.parse(row.entryIds) }));
}

/** The collection whose name equals name, ignoring case. */
export function findCollectionByName(database: Database, name: string) {
  return database
    .selectFrom("collections")
    .select(["id", "name"])
    .where("nameKey", "=", getCollectionNameKey(name))
    .executeTakeFirst();
}

export async function upsertCollection(
  database: Database,
  { id, name, createdAt }: Collection,
): Promise<void> {
  const nameColumns = { name, nameKey: getCollectionNameKey(name) };
  await database
    .insertInto("collections")
    .values({ id, createdAt, ...nameColumns })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(nameColumns))
    .execute();
}

export async function deleteCollection(
  database: Database,
  collectionId: string,
): Promise<void> {
  await database
    .deleteFrom("collections")
    .where("id", "=", collectionId)
    .execute();
}

export async function insertMember(
  database: Database,
  member: CollectionMember,
): Promise<void> {
  await database
    .insertInto("collection_members")
    .values(member)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteMember(
  database: Database,
  member: CollectionMember,
): Promise<void> {
  await database
    .deleteFrom("collection_members")
    .where((builder) => builder.and(member))
    .execute();
}
