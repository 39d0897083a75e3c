// Records reach SQLite as bound JSON texts, in the app's own shape.

const fields = (row: string, paths: string): string =>
  paths
    .split(/\s+/)
    .map((path) => `${row}.value ->> '$.${path}'`)
    .join(", ");

const removed = (kind: string): string => `json_each(NEW.removed, '$.${kind}')`;
const added = (kind: string): string => `json_each(NEW.added, '$.${kind}')`;

const children = (kind: string, list: string): string =>
  `${added(kind)} AS parent, json_each(parent.value, '$.${list}') AS child`;

const SHAPE_ROWS = `
  INTO shapes (id, name, root, quality, instrument, frets, builtin, saved_at)
  SELECT ${fields("shape", "id name chord.root chord.quality instrument frets builtin savedAt")}`;

/** A built-in's id fixes its chord and grip, so one that is already there is already right. */
export const SEED_SHAPES = `INSERT OR IGNORE ${SHAPE_ROWS} FROM json_each(?) AS shape`;

const SHAPES = `
  DELETE FROM shapes WHERE NOT builtin AND id IN (SELECT value ->> 'id' FROM ${removed("shapes")});

  INSERT ${SHAPE_ROWS} FROM ${added("shapes")} AS shape;`;

const PATTERNS = `
  DELETE FROM patterns WHERE (id, version) IN (
    SELECT ${fields("pattern", "id version")} FROM ${removed("patterns")} AS pattern);

  INSERT INTO patterns
    (id, version, name, genre, builtin, hidden, meter, grid, swing, humanize, tempo, length_steps)
  SELECT
    ${fields("pattern", "id version name genre builtin hidden meter grid swing humanize tempo")},
    json_array_length(pattern.value, '$.steps')
  FROM ${added("patterns")} AS pattern;

  INSERT INTO steps (pattern_id, pattern_version, position, stroke, strings, accent, offset_ms)
  SELECT ${fields("parent", "id version")}, child.key,
    ${fields("child", "stroke strings accent offsetMs")}
  FROM ${children("patterns", "steps")};`;

const SONGS = `
  DELETE FROM songs WHERE id IN (SELECT value ->> 'id' FROM ${removed("songs")});

  INSERT INTO songs (
    id, name, key, mode, instrument, capo, tempo, meter, bars, count_in,
    loop_start, loop_end, seed, pattern_id, pattern_version, created_at, updated_at)
  SELECT
    ${fields("song", "id name key.tonic key.mode setup.instrument setup.capo tempo meter bars")},
    ${fields("song", "countIn loop.start loop.end seed activePattern.id activePattern.version")},
    ${fields("song", "createdAt updatedAt")}
  FROM ${added("songs")} AS song;

  INSERT INTO cards (song_id, position, id, type, root, quality, frets, shape_id, shape_shift)
  SELECT ${fields("parent", "id")}, child.key,
    ${fields("child", "id type chord.root chord.quality frets origin.shapeId origin.shift")}
  FROM ${children("songs", "cards")};

  INSERT INTO events (song_id, lane, id, start_tick, length_ticks, card_id)
  SELECT ${fields("parent", "id")}, 'chord', ${fields("child", "id start length cardId")}
  FROM ${children("songs", "chordLane")};

  INSERT INTO events (song_id, lane, id, start_tick, pattern_id, pattern_version)
  SELECT ${fields("parent", "id")}, 'pattern',
    ${fields("child", "id start pattern.id pattern.version")}
  FROM ${children("songs", "patternLane")};

  INSERT INTO focus_slots (song_id, slot, pattern_id, pattern_version)
  SELECT ${fields("parent", "id")}, child.key, ${fields("child", "id version")}
  FROM ${children("songs", "focusSlots")};`;

const SETTINGS = `
  UPDATE settings SET
    open_song_id = NEW.added ->> 'openSongId',
    (degree_names, diagram_size, key_picker, reference_hz, locale) = (
      SELECT ${fields("given", "degreeNames diagramSize keyPicker referenceHz locale")}
      FROM (SELECT NEW.added -> 'settings' AS value) AS given);`;

/**
 * SQLite's form of a stored procedure, which lasts as long as the connection. It makes a save one
 * statement, and so one transaction that never waits for a busy JavaScript thread between its parts.
 *
 * A changed record is removed and added again. Removing it cascades to the rows that it owns.
 */
export const DEFINE_WRITE = `
  CREATE TEMP VIEW IF NOT EXISTS changes (removed, added) AS SELECT NULL, NULL;
  CREATE TEMP TRIGGER IF NOT EXISTS write_change INSTEAD OF INSERT ON changes
  BEGIN ${SHAPES} ${PATTERNS} ${SONGS} ${SETTINGS} END`;

/** Takes two libraries: the records to remove, and those to add with the settings to keep. */
export const WRITE = "INSERT INTO changes VALUES (?, ?)";
