// Each statement takes one bound parameter: a JSON array of records, in the app's own shape.

/** How one kind of record is stored. Deleting a record cascades to the rows that it owns. */
export interface Table {
  readonly remove: string;
  readonly insert: readonly string[];
}

const fields = (row: string, paths: string): string =>
  paths
    .split(/\s+/)
    .map((path) => `${row}.value ->> '$.${path}'`)
    .join(", ");

const children = (list: string): string =>
  `FROM json_each(?) AS parent, json_each(parent.value, '$.${list}') AS child`;

const IDS = `SELECT value ->> 'id' FROM json_each(?)`;

const SHAPE_ROWS = `
  INTO shapes (id, name, root, quality, instrument, frets, builtin, saved_at)
  SELECT ${fields("shape", "id name chord.root chord.quality instrument frets builtin savedAt")}
  FROM json_each(?) AS shape`;

/** A built-in's id fixes its chord and grip, so one that is already there is already right. */
export const SEED_SHAPES = `INSERT OR IGNORE ${SHAPE_ROWS}`;

export const SHAPES: Table = {
  remove: `DELETE FROM shapes WHERE NOT builtin AND id IN (${IDS})`,
  insert: [`INSERT ${SHAPE_ROWS}`],
};

export const PATTERNS: Table = {
  remove: `
    DELETE FROM patterns WHERE (id, version, builtin) IN (
      SELECT ${fields("pattern", "id version builtin")} FROM json_each(?) AS pattern)`,
  insert: [
    `INSERT INTO patterns
      (id, version, name, genre, builtin, hidden, meter, grid, swing, humanize, tempo, length_steps)
    SELECT
      ${fields("pattern", "id version name genre builtin hidden meter grid swing humanize tempo")},
      json_array_length(pattern.value, '$.steps')
    FROM json_each(?) AS pattern`,

    `INSERT INTO steps (pattern_id, pattern_version, position, stroke, strings, accent, offset_ms)
    SELECT ${fields("parent", "id version")}, child.key,
      ${fields("child", "stroke strings accent offsetMs")}
    ${children("steps")}`,
  ],
};

export const SONGS: Table = {
  remove: `DELETE FROM songs WHERE id IN (${IDS})`,
  insert: [
    `INSERT INTO songs (
      id, name, key, mode, instrument, capo, tempo, meter, bars, count_in,
      loop_start, loop_end, seed, pattern_id, pattern_version, created_at, updated_at)
    SELECT
      ${fields("song", "id name key.tonic key.mode setup.instrument setup.capo tempo meter bars")},
      ${fields("song", "countIn loop.start loop.end seed activePattern.id activePattern.version")},
      ${fields("song", "createdAt updatedAt")}
    FROM json_each(?) AS song`,

    `INSERT INTO cards (song_id, position, id, type, root, quality, frets, shape_id, shape_shift)
    SELECT ${fields("parent", "id")}, child.key,
      ${fields("child", "id type chord.root chord.quality frets origin.shapeId origin.shift")}
    ${children("cards")}`,

    `INSERT INTO events (song_id, lane, id, start_tick, length_ticks, card_id)
    SELECT ${fields("parent", "id")}, 'chord', ${fields("child", "id start length cardId")}
    ${children("chordLane")}`,

    `INSERT INTO events (song_id, lane, id, start_tick, pattern_id, pattern_version)
    SELECT ${fields("parent", "id")}, 'pattern',
      ${fields("child", "id start pattern.id pattern.version")}
    ${children("patternLane")}`,

    `INSERT INTO focus_slots (song_id, slot, pattern_id, pattern_version)
    SELECT ${fields("parent", "id")}, child.key, ${fields("child", "id version")}
    ${children("focusSlots")}`,
  ],
};

export const WRITE_SETTINGS = `
  UPDATE settings SET (open_song_id, degree_names, diagram_size, key_picker, reference_hz, locale) = (
    SELECT ${fields("given", "openSongId degreeNames diagramSize keyPicker referenceHz locale")}
    FROM json_each(?) AS given)`;
