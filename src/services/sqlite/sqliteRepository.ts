import { BUILTIN_SHAPES } from "../../lib/music/builtinShapes";
import { samePattern } from "../../lib/rhythm/pattern";
import { PRESETS } from "../../lib/rhythm/presets";
import type { Library } from "../../lib/song/library";
import { librarySchema } from "../../lib/song/schema";
import { type Repository, StorageError, type StorageProblem } from "../repository";
import type { Database } from "./database";
import { MIGRATIONS } from "./migrations";
import { CHECK_FILE, READ_LIBRARY } from "./readSql";
import { DEFINE_WRITE, SEED_SHAPES, WRITE } from "./writeSql";

function blame(problem: StorageProblem): (cause: unknown) => never {
  return (cause) => {
    throw cause instanceof StorageError ? cause : new StorageError(problem, cause);
  };
}

/** Looks before anything is written, so that a file in doubt is left exactly as it is. */
async function checkedVersion(database: Database): Promise<number> {
  const found = await database.getFirstAsync<{ version: number; sound: 0 | 1 }>(CHECK_FILE);
  if (found && found.version > MIGRATIONS.length) throw new StorageError("newer");
  if (!found?.sound) throw new StorageError("damaged");
  return found.version;
}

async function migrate(database: Database, version: number): Promise<void> {
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version)
      await database.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`);
  }
}

async function read(database: Database): Promise<Library> {
  const row = await database.getFirstAsync<{ library: string }>(READ_LIBRARY);
  return librarySchema.parse(row && JSON.parse(row.library));
}

async function write(database: Database, removed: Library, added: Library): Promise<void> {
  await database.runAsync(WRITE, [JSON.stringify(removed), JSON.stringify(added)]);
}

/** Brings the built-ins up to date. A preset that is no longer bundled stays, hidden, for its songs. */
async function seed(database: Database, stored: Library): Promise<Library> {
  await database.runAsync(SEED_SHAPES, [JSON.stringify(BUILTIN_SHAPES)]);

  const known = new Set(stored.patterns.map((pattern) => JSON.stringify(pattern)));
  const patterns = PRESETS.filter((preset) => !known.has(JSON.stringify(preset)));
  const changed = { ...stored, songs: [], shapes: [], patterns };
  if (patterns.length > 0) await write(database, changed, changed);

  const others = stored.patterns
    .filter((pattern) => !PRESETS.some((preset) => samePattern(preset, pattern)))
    .map((pattern) => ({ ...pattern, hidden: pattern.builtin }));
  return { ...stored, patterns: [...PRESETS, ...others] };
}

/** One transaction, so that a library which turns out to be unreadable is not migrated or seeded. */
async function openLibrary(database: Database, version: number): Promise<Library> {
  let library!: Library;
  await database.withTransactionAsync(async () => {
    await migrate(database, version);
    await database.execAsync(DEFINE_WRITE);
    library = await seed(database, await read(database).catch(blame("damaged")));
  });
  return library;
}

/** The records that are in one library and not in the other. Edits share what they leave alone. */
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
    patterns: notIn(library.patterns, other.patterns),
  };
}

export function createSqliteRepository(open: () => Promise<Database>): Repository {
  let connection: Database | undefined;

  async function connect(): Promise<Database> {
    if (connection) return connection;
    const database = await open();
    await database.execAsync("PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY");
    connection = database;
    return database;
  }

  return {
    async load() {
      // Connecting reads nothing, so a failure there says nothing against the file.
      const database = await connect().catch(blame("unwritable"));
      const version = await checkedVersion(database).catch(blame("damaged"));
      return openLibrary(database, version).catch(blame("unwritable"));
    },

    async save(before, after) {
      const database = await connect();
      const removed = only(before, after);
      // Whatever is written has passed the check that the next launch will make of it.
      const added = librarySchema.parse(only(after, before));
      if ([...removed.patterns, ...added.patterns].some(({ builtin }) => builtin))
        throw new Error("Presets are read-only");
      await write(database, removed, added);
    },
  };
}
