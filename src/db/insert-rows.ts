import { chunk } from "es-toolkit/array";
import type { Database, Tables } from "./tables";

// SQLite's limit for one statement.
const MAX_PARAMETER_COUNT = 32_766;

/** Inserts rows with as few statements as the parameter limit allows. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  const columnCount = Object.keys(rows[0] ?? {}).length;
  if (columnCount === 0) return;
  for (const batch of chunk(
    rows,
    Math.floor(MAX_PARAMETER_COUNT / columnCount),
  ))
    await database
      .insertInto(table)
      .values(batch as never)
      .execute();
}
