import { BUILTIN_SHAPES } from "../../lib/music/builtinShapes";
import { type Pattern, samePattern } from "../../lib/rhythm/pattern";
import { PRESETS } from "../../lib/rhythm/presets";
import type { Library } from "../../lib/song/library";
import { librarySchema } from "../../lib/song/schema";
import { type Repository, StorageError, type StorageProblem } from "../repository";
import type { Database } from "./database";
import { MIGRATIONS } from "./migrations";
import { READ_LIBRARY } from "./readSql";
import { PATTERNS, SEED_SHAPES, SHAPES, SONGS, type Table, WRITE_SETTINGS } from "./writeSql";

function blame(problem: StorageProblem): (cause: unknown) => never {
  return (cause) => {
    throw cause instanceof StorageError ? cause : new StorageError(problem, cause);
  };
}

/** Looks before anything is written, so that a file in doubt is left exactly as it is. */
async function checkedVersion(database: Database): Promise<number> {
  const found = await database.getFirstAsync<{ user_version: number; quick_check: string }>(
    "SELECT * FROM pragma_user_version, pragma_quick_check",
  );
  if (found?.quick_check !== "ok") throw new StorageError("damaged", found?.quick_check);
  if (found.user_version > MIGRATIONS.length) throw new StorageError("newer");
  return found.user_version;
}

function migrate(database: Database, version: number): Promise<void> {
  return database.withTransactionAsync(async () => {
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index >= version)
        await database.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`);
    }
    await run(database, SEED_SHAPES, BUILTIN_SHAPES);
  });
}

async function read(database: Database): Promise<Library> {
  const row = await database.getFirstAsync<{ library: string }>(READ_LIBRARY);
  return librarySchema.parse(row && JSON.parse(row.library));
}

async function run(database: Database, sql: string, records: readonly object[]): Promise<void> {
  if (records.length > 0) await database.runAsync(sql, [JSON.stringify(records)]);
}

async function replace(
  database: Database,
  table: Table,
  old: readonly object[],
  fresh: readonly object[],
): Promise<void> {
  await run(database, table.remove, old);
  for (const sql of table.insert) await run(database, sql, fresh);
}

/** Brings the stored presets up to date. One that is no longer bundled stays, hidden, for its songs. */
async function seedPresets(database: Database, stored: readonly Pattern[]): Promise<Pattern[]> {
  const known = new Set(stored.map((pattern) => JSON.stringify(pattern)));
  const changed = PRESETS.filter((preset) => !known.has(JSON.stringify(preset)));
  await database.withTransactionAsync(() => replace(database, PATTERNS, changed, changed));
  const others = stored.filter(
    (pattern) => !PRESETS.some((preset) => samePattern(preset, pattern)),
  );
  return [...PRESETS, ...others.map((pattern) => ({ ...pattern, hidden: pattern.builtin }))];
}

/** The user's records that are in one library and not in the other. Edits share what they leave alone. */
function only(library: Library, other: Library): Library {
  const notIn = <T>(records: readonly T[], others: readonly T[]): T[] => {
    if (records === others) return [];
    const shared = new Set(others);
    return records.filter((record) => !shared.has(record));
  };
  return {
    ...library,
    songs: notIn(library.songs, other.songs),
    shapes: notIn(library.shapes, other.shapes),
    patterns: notIn(library.patterns, other.patterns).filter(({ builtin }) => !builtin),
  };
}

export function createSqliteRepository(open: () => Promise<Database>): Repository {
  let connection: Database | undefined;

  async function connect(): Promise<Database> {
    if (connection) return connection;
    const database = await open();
    await database.execAsync("PRAGMA foreign_keys = ON");
    connection = database;
    return database;
  }

  return {
    async load() {
      const database = await connect().catch(blame("damaged"));
      const version = await checkedVersion(database).catch(blame("damaged"));
      await migrate(database, version).catch(blame("unwritable"));
      const library = await read(database).catch(blame("damaged"));
      const patterns = await seedPresets(database, library.patterns).catch(blame("unwritable"));
      return { ...library, patterns };
    },

    async save(before, after) {
      const database = await connect();
      const old = only(before, after);
      // Whatever is written has passed the check that the next launch will make of it.
      const fresh = librarySchema.parse(only(after, before));
      await database.withTransactionAsync(async () => {
        await replace(database, SHAPES, old.shapes, fresh.shapes);
        await replace(database, PATTERNS, old.patterns, fresh.patterns);
        await replace(database, SONGS, old.songs, fresh.songs);
        await run(database, WRITE_SETTINGS, [{ ...fresh.settings, openSongId: fresh.openSongId }]);
      });
    },
  };
}
