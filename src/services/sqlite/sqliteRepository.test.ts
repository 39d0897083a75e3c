import { readFileSync } from "node:fs";
import { everyRecord } from "../../../test/everyRecord";
import firstRelease from "../../../test/fixtures/1.0.0.json";
import { longProgression, manyShapes, preset, songIn } from "../../../test/songs";
import { openSqlite, sqliteWith } from "../../../test/sqlite";
import { BUILTIN_SHAPES } from "../../lib/music/builtinShapes";
import { blankPattern, changeStep, redivide, resize } from "../../lib/rhythm/editPattern";
import { patternAt } from "../../lib/rhythm/pattern";
import { PRESETS } from "../../lib/rhythm/presets";
import { deletePattern, savePattern } from "../../lib/song/library";
import { MIGRATIONS } from "./migrations";

const usersPart = (library) => ({
  ...library,
  patterns: library.patterns.filter(({ builtin }) => !builtin),
});

async function afterSql(sql) {
  const sqlite = await sqliteWith(everyRecord());
  sqlite.raw.exec(`PRAGMA foreign_keys = OFF; ${sql}`);
  return sqlite;
}

test("every kind of record comes back as it was saved", async () => {
  const records = everyRecord();
  const library = await (await sqliteWith(records)).repository().load();
  expect(usersPart(library)).toEqual({ ...records, openSongId: records.songs[0].id });
});

// The files in test/fixtures are never made again: they stand for what is on users' phones.
describe("a database from release 1.0.0", () => {
  const open = () => openSqlite(readFileSync("test/fixtures/1.0.0.db"));

  test("opens whole", async () => {
    expect(usersPart(await (await open()).repository().load())).toMatchObject(firstRelease);
  });

  test("keeps its song on the old 6/8 Diablada", async () => {
    const { songs, patterns } = await (await open()).repository().load();
    expect(patternAt(patterns, songs[0].patternLane[0].pattern)).toMatchObject({
      genre: "diablada",
      meter: "6/8",
      hidden: true,
    });
  });

  test("finds the same chord and grip under each built-in id", async () => {
    const { rows } = await open();
    const stored = rows("SELECT id, root, quality, frets FROM shapes WHERE builtin");
    const meanings = new Map(stored.map(([id, ...meaning]) => [id, meaning]));
    const kept = BUILTIN_SHAPES.filter(({ id }) => meanings.has(id));
    expect(kept.length).toBeGreaterThan(stored.length / 2);
    for (const { id, chord, frets } of kept)
      expect([chord.root, chord.quality, JSON.stringify(frets)]).toEqual(meanings.get(id));
  });
});

describe("built-ins", () => {
  test("are seeded by the first launch, and a later one writes nothing", async () => {
    const { repository, rows } = await openSqlite();
    expect((await repository().load()).patterns).toEqual(PRESETS);
    expect(rows("SELECT count(*) FROM shapes WHERE builtin")).toEqual([[686]]);
    expect(rows("SELECT count(*) FROM patterns WHERE builtin AND NOT hidden")).toEqual([[55]]);
    const changes = rows("SELECT total_changes()");
    await repository().load();
    expect(rows("SELECT total_changes()")).toEqual(changes);
  });

  test("are brought up to date with the bundled ones", async () => {
    const sqlite = await sqliteWith(everyRecord());
    const steps = sqlite.rows("SELECT * FROM steps");
    sqlite.raw.exec(`
      UPDATE steps SET stroke = 'golpe' WHERE pattern_id = 'huayno-basic';
      DELETE FROM patterns WHERE genre = 'zamba'`);
    await sqlite.repository().load();
    expect(sqlite.rows("SELECT * FROM steps")).toEqual(steps);
  });

  test("stay, hidden, once they are no longer bundled", async () => {
    const sqlite = await afterSql("UPDATE patterns SET builtin = 1 WHERE id = 'own-pattern'");
    const { patterns } = await sqlite.repository().load();
    expect(patterns.at(-1)).toMatchObject({ id: "own-pattern", builtin: true, hidden: true });
  });
});

describe("a save is refused, and changes nothing, with", () => {
  const cueca = preset("cueca-basic");
  const first = (kind, fields) => (library) => ({
    ...library,
    [kind]: library[kind].with(0, { ...library[kind][0], ...fields }),
  });
  const ownPattern = (change) => (library) => savePattern(library, change(library.patterns.at(-1)));
  const pitch = (referenceHz) => (library) => ({
    ...library,
    settings: { ...library.settings, referenceHz },
  });

  test.each(
    Object.entries({
      "a changed preset": (library) => savePattern(library, { ...cueca, swing: 99 }),
      "a deleted preset": (library) => deletePattern(library, cueca),
      "a pattern under a preset's id": ownPattern((own) => ({ ...own, id: cueca.id })),
      "a shape under a built-in's id": first("shapes", { id: BUILTIN_SHAPES[0].id }),
      "two songs of one name": first("songs", { name: everyRecord().songs[1].name }),
      "events whose cards are gone": first("songs", { cards: [] }),
      "cards whose shapes are gone": (library) => ({ ...library, shapes: [] }),
      "a song whose pattern is gone": (library) => ({ ...library, patterns: PRESETS }),
      "an open song that is gone": (library) => ({ ...library, songs: [] }),
      "29 bpm": first("songs", { tempo: 29 }),
      "301 bpm": first("songs", { tempo: 301 }),
      "no bars": first("songs", { bars: 0 }),
      "257 bars": first("songs", { bars: 257 }),
      "a count-in of 3 bars": first("songs", { countIn: 3 }),
      "capo 8": first("songs", { setup: { instrument: "charango", capo: 8 } }),
      "fret 13": first("shapes", { frets: [13, 0, 0, 0, 0] }),
      "a swing of 101": ownPattern((own) => ({ ...own, swing: 101 })),
      "a stroke 41 ms late": ownPattern((own) => changeStep(own, 0, { offsetMs: 41 })),
      "429.9 Hz": pitch(429.9),
      "450.1 Hz": pitch(450.1),
    }),
  )("%s", async (_, change) => {
    const sqlite = await sqliteWith(everyRecord());
    const repository = sqlite.repository();
    const library = await repository.load();
    const stored = sqlite.dump();
    await expect(repository.save(library, change(library))).rejects.toBeDefined();
    expect(sqlite.dump()).toEqual(stored);
  });
});

test("records at each limit come back whole", async () => {
  const name = "🎸".repeat(60);
  const finest = redivide(blankPattern("long", name, "4/4"), { meter: "4/4", grid: "16tri" });
  const records = {
    songs: [
      songIn("Am", longProgression(256), { name, tempo: 300 }),
      songIn("B", "", { tempo: 30, bars: 1, setup: { instrument: "ronroco", capo: 7 } }),
    ],
    shapes: manyShapes(2000),
    patterns: [{ ...changeStep(resize(finest, 16), 191, { offsetMs: -40 }), swing: 100 }],
    settings: { referenceHz: 450 },
  };
  expect(usersPart(await (await sqliteWith(records)).repository().load())).toMatchObject(records);
});

describe("not a byte changes in a file that", () => {
  async function expectUntouched(bytes, problem) {
    // sql.js works on a Buffer in place, so this one is the file.
    const file = Buffer.from(bytes);
    const sqlite = await openSqlite(file);
    await expect(sqlite.repository().load()).rejects.toMatchObject({ problem });
    expect(file.equals(bytes)).toBe(true);
  }

  test("is sound, until something is saved", async () => {
    const bytes = (await afterSql("")).raw.export();
    const file = Buffer.from(bytes);
    const sqlite = await openSqlite(file);
    const repository = sqlite.repository();
    const library = await repository.load();
    expect(file.equals(bytes)).toBe(true);
    await repository.save(library, { ...library, openSongId: library.songs[1].id });
    expect(file.equals(bytes)).toBe(false);
  });

  test("is newer than the app", async () => {
    const { raw } = await afterSql(
      `DROP TABLE cards; PRAGMA user_version = ${MIGRATIONS.length + 1}`,
    );
    await expectUntouched(raw.export(), "newer");
  });

  test.each(
    Object.entries({
      "is not a database": (bytes) => bytes.fill(7),
      "is cut short": (bytes) => bytes.slice(0, bytes.length / 2),
      "has a page wiped": (bytes) => bytes.fill(0, 8192, 12_288),
    }),
  )("%s", async (_, damage) => {
    const { raw } = await sqliteWith(everyRecord());
    await expectUntouched(damage(raw.export()), "damaged");
  });

  test.each(
    Object.entries({
      "has tables but no version": "PRAGMA user_version = 0",
      "has lost a table": "DELETE FROM cards WHERE shape_id NOT NULL; DROP TABLE shapes",
      "has lost its settings": "DELETE FROM settings",
      "has lost a pattern that is in use": "DELETE FROM patterns WHERE NOT builtin",
      "has lost a card that is in use": "DELETE FROM cards WHERE position = 0",
      "holds an impossible value": "UPDATE songs SET meter = '5/4'",
      "holds unreadable frets": "UPDATE cards SET frets = '[2,0'",
    }),
  )("%s", async (_, sql) => {
    // With some built-ins missing, a launch has something that it would like to write.
    const { raw } = await afterSql(`DELETE FROM shapes WHERE quality = 'aug'; ${sql}`);
    await expectUntouched(raw.export(), "damaged");
  });
});
