import initSqlJs from "sql.js";
import { createDeferred } from "./factories";

const MAX_LOGGED_STATEMENT_COUNT = 200;
const sqlJsPromise = initSqlJs();

/** Real SQLite in memory, with foreign keys off at open as on a device, and with fault injection. */
export async function createTestDatabase(fileBytes?) {
  const sqlite = new (await sqlJsPromise).Database(fileBytes);
  let statementsUntilFailure = -1;
  let failingPattern = null;
  let statementGate = null;
  const executedStatements = [];

  function queryRows(source, parameters = []) {
    const statement = sqlite.prepare(source, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection = {
    async getAllAsync(source, parameters) {
      const invalidParameter = parameters.findIndex(
        (value) =>
          value !== null &&
          typeof value !== "string" &&
          !Number.isFinite(value),
      );
      if (invalidParameter >= 0)
        throw new TypeError(
          `Parameter ${invalidParameter} is not a string, finite number or null.`,
        );
      if (statementGate) await statementGate;
      if (executedStatements.push(source) > MAX_LOGGED_STATEMENT_COUNT)
        executedStatements.shift();
      if (
        failingPattern?.test(source) ||
        (source !== "rollback" && statementsUntilFailure-- === 0)
      )
        throw new Error(`Injected failure in: ${source}`);
      return queryRows(source, parameters);
    },
    closeAsync: async () => {},
  };

  return {
    sqlite,
    queryRows,
    async openConnection() {
      sqlite.run("pragma foreign_keys = off");
      return connection;
    },
    /** Makes one statement fail; 0 is the next statement and -1 is none. */
    failStatement(statementIndex) {
      statementsUntilFailure = statementIndex;
    },
    /** Makes every statement that matches pattern fail, until it is called with null. */
    failMatchingStatements(pattern) {
      failingPattern = pattern;
    },
    /** Delays every statement until the returned function is called. */
    blockStatements() {
      const { promise, resolve } = createDeferred();
      statementGate = promise;
      return resolve;
    },
    executedStatements,
    readAllTables() {
      const tables = queryRows(
        "select name from sqlite_master where type = 'table'",
      );
      return Object.fromEntries(
        tables.map(({ name }) => [name, queryRows(`select * from ${name}`)]),
      );
    },
  };
}
