import { Mutex } from "async-mutex";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from "kysely";
import type { SqlConnection, SqlValue } from "@/lib/sql-connection";

/** Makes Kysely run migrations in a transaction, so that a failed one rolls back. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/**
 * One connection behind a mutex. expo-sqlite's own transaction helpers either
 * open a second connection without foreign keys or absorb concurrent queries.
 */
function createDriver(sqlConnection: SqlConnection): Driver {
  const mutex = new Mutex();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return {
        rows: await sqlConnection.getAllAsync<Row>(
          sql,
          parameters as SqlValue[],
        ),
      };
    },
    streamQuery() {
      throw new Error("The SQLite driver does not implement streamQuery.");
    },
  };
  async function executeStatement(statement: string) {
    await connection.executeQuery(CompiledQuery.raw(statement));
  }
  return {
    init: async () => {},
    acquireConnection: () => mutex.acquire().then(() => connection),
    releaseConnection: async () => mutex.release(),
    beginTransaction: () => executeStatement("begin"),
    commitTransaction: () => executeStatement("commit"),
    rollbackTransaction: () => executeStatement("rollback"),
    destroy: () => sqlConnection.closeAsync(),
  };
}

export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
