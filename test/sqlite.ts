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
      await execute("BEGIN");
      try {
        await task();
        await execute("COMMIT");
      } catch (error) {
        raw.exec("ROLLBACK");
        throw error;
      }
    },
  };

  const rows = (sql) => raw.exec(sql)[0]?.values ?? [];
  const tables = () => rows("SELECT name FROM sqlite_schema WHERE type = 'table'").flat();

  return {
    raw,
    rows,
    repository: () => createSqliteRepository(async () => database),
    /** Every row of every table. */
    dump: () => tables().map((table) => JSON.stringify([table, rows(`SELECT * FROM ${table}`)])),
    /** Fails each kind of write to each table, with the name of the trigger that stopped it. */
    trapEveryWrite() {
      for (const table of tables()) {
        for (const trap of ["INSERT", "UPDATE", "DELETE"].map((verb) => `${verb} ON ${table}`))
          raw.exec(
            `CREATE TRIGGER "${trap}" AFTER ${trap} BEGIN SELECT RAISE(ABORT, '${trap}'); END`,
          );
      }
    },
    /** Lets this many statements through and fails the next one. */
    failAfter: (count) => (statementsLeft = count),
    /** Calls that failure off, and tells whether it had already happened. */
    stopFailing() {
      const failed = statementsLeft < 0;
      statementsLeft = Infinity;
      return failed;
    },
  };
}

/** A database holding these records, written by the app's own repository. The first song is open. */
export async function sqliteWith({ songs, shapes = [], patterns = [], settings = {} }) {
  const sqlite = await openSqlite();
  const repository = sqlite.repository();
  const empty = await repository.load();
  await repository.save(empty, {
    songs,
    shapes,
    openSongId: songs[0].id,
    patterns: [...empty.patterns, ...patterns],
    settings: { ...empty.settings, ...settings },
  });
  return sqlite;
}
