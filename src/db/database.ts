import { Kysely, Migrator, sql } from "kysely";
import type { SqlConnection } from "@/lib/sql-connection";
import { createDialect } from "./dialect";
import { migrations } from "./migrations";
import type { Database } from "./tables";

export class NewerSchemaError extends Error {}

async function listExecutedMigrations(database: Database): Promise<string[]> {
  const tables =
    await sql`select 1 from sqlite_master where name = 'kysely_migration'`.execute(
      database,
    );
  if (tables.rows.length === 0) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from kysely_migration`.execute(database);
  return rows.map(({ name }) => name);
}

export function createDatabase(connection: SqlConnection): Database {
  return new Kysely({ dialect: createDialect(connection) });
}

/** Configures the connection and migrates. A corrupt or newer database rejects before any write. */
export async function prepareDatabase(database: Database): Promise<void> {
  const executedNames = await listExecutedMigrations(database);
  const unknownName = executedNames.find((name) => !(name in migrations));
  if (unknownName)
    throw new NewerSchemaError(
      `The database has the unknown migration ${unknownName}.`,
    );

  await sql`pragma foreign_keys = on`.execute(database);
  await sql`pragma journal_mode = wal`.execute(database);
  await sql`pragma secure_delete = on`.execute(database);
  if (executedNames.length === Object.keys(migrations).length) return;

  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({
    db: database,
    provider,
  }).migrateToLatest();
  if (error) throw error;
}

/** secure_delete overwrites a deleted row, but the log keeps its earlier pages until this runs. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(database);
}

/** Also erases rows that were deleted without secure_delete. */
export async function compactDatabase(database: Database): Promise<void> {
  await sql`vacuum`.execute(database);
  await truncateWriteAheadLog(database);
}
