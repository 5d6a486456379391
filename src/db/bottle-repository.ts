import type { Bottle } from "@/lib/types";
import type { Database } from "./tables";

export function listBottles(database: Database): Promise<Bottle[]> {
  return database.selectFrom("bottles").selectAll().execute();
}

export async function upsertBottle(
  database: Database,
  { id, ...columns }: Bottle,
): Promise<void> {
  await database
    .insertInto("bottles")
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
    .execute();
}

/** The foreign key sets bottleId to null on linked entries. */
export async function deleteBottle(
  database: Database,
  bottleId: string,
): Promise<void> {
  await database.deleteFrom("bottles").where("id", "=", bottleId).execute();
}
