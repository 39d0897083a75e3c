import initSqlJs from "sql.js";
import { createSqliteRepository } from "../src/services/sqlite/sqliteRepository";

const engine = initSqlJs();

/** Real SQLite in memory, behind the part of expo-sqlite's interface that the repository uses. */
export async function openSqlite(bytes?) {
  const raw = new (await engine).Database(bytes);
  let statementsLeft = Infinity;

  async function execute(sql, parameters?) {
    if (statementsLeft-- === 0) throw new Error("database or disk is full");
    return raw.exec(sql, parameters);
  }

  const database = {
    execAsync: execute,
    runAsync: execute,
    async getFirstAsync(sql) {
      const [result] = await execute(sql);
      return result
        ? Object.fromEntries(result.columns.map((name, at) => [name, result.values[0][at]]))
        : null;
    },
    async withTransactionAsync(task) {
      try {
        await execute("BEGIN");
        await task();
        await execute("COMMIT");
      } catch (error) {
        await execute("ROLLBACK");
        throw error;
      }
    },
  };

  return {
    raw,
    repository: () => createSqliteRepository(async () => database),
    rows: (sql) => raw.exec(sql)[0]?.values ?? [],
    /** Lets this many statements through and fails the next one. */
    failAfter: (count) => (statementsLeft = count),
  };
}
