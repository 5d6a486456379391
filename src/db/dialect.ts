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
import { rethrowSqlError } from "./storage-error";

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
  let isRollbackPending = false;
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return {
        rows: await sqlConnection
          .getAllAsync<Row>(sql, parameters as SqlValue[])
          .catch(rethrowSqlError),
      };
    },
    streamQuery() {
      throw new Error("The SQLite driver does not implement streamQuery.");
    },
  };
  async function executeStatement(statement: string) {
    await connection.executeQuery(CompiledQuery.raw(statement));
  }
  async function beginTransaction() {
    // The rollback fails harmlessly when SQLite has already ended the transaction.
    if (isRollbackPending)
      await Promise.allSettled([executeStatement("rollback")]);
    await executeStatement("begin");
    isRollbackPending = false;
  }

  /** Never rejects, because Kysely would replace the error that caused the rollback. */
  async function rollbackTransaction() {
    await executeStatement("rollback").catch(() => {
      isRollbackPending = true;
    });
  }

  return {
    init: async () => {},
    acquireConnection: () => mutex.acquire().then(() => connection),
    releaseConnection: async () => mutex.release(),
    beginTransaction,
    commitTransaction: () => executeStatement("commit"),
    rollbackTransaction,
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
