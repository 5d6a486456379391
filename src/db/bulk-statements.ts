import { chunk } from "es-toolkit/array";
import { sql } from "kysely";
import type { Database, Tables } from "./tables";

// Each statement passes its rows as one JSON parameter. SQLite allows 32,766 parameters,
// and each one has a fixed transfer cost.

const BATCH_SIZE = 1_000;

export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] &
    string)[];
  for (const batch of chunk(rows, BATCH_SIZE)) {
    const rowsJson = JSON.stringify(
      batch.map((row) => columns.map((column) => row[column])),
    );
    // Materializing each row as jsonb parses it once, instead of once per column.
    await sql`with batch as materialized (select jsonb(value) as fields from json_each(${rowsJson}))
      insert into ${sql.table(table)} (${sql.join(columns.map(sql.ref))})
      select ${sql.raw(columns.map((_, index) => `fields ->> '$[${index}]'`).join(", "))} from batch`.execute(
      database,
    );
  }
}

/** A subquery of ids, for the right side of "in". */
export function selectIds(ids: string[]) {
  return sql<string>`(select value from json_each(${JSON.stringify(ids)}))`;
}
