// SQLite assembles the library as one JSON text, which is far quicker to hand over than its rows.

const boolean = (column: string): string => `json(iif(${column}, 'true', 'false'))`;

const CHORD = `iif(root IS NULL, NULL, json_object('root', root, 'quality', quality))`;
const PATTERN_REF = `json_object('id', pattern_id, 'version', pattern_version)`;

const CARDS = `
  SELECT json_group_array(json_object(
    'id', id, 'type', type, 'chord', ${CHORD}, 'frets', json(frets),
    'origin', iif(shape_id IS NULL, NULL, json_object('shapeId', shape_id, 'shift', shape_shift))
  ) ORDER BY position) FROM cards WHERE song_id = songs.id`;

const lane = (name: string, fields: string): string => `
  SELECT json_group_array(json_object('id', id, 'start', start_tick, ${fields}) ORDER BY start_tick)
  FROM events WHERE song_id = songs.id AND lane = '${name}'`;

const SLOTS = `
  SELECT json_group_array(${PATTERN_REF} ORDER BY slot) FROM focus_slots WHERE song_id = songs.id`;

const SONGS = `
  SELECT json_group_array(json_object(
    'id', id, 'name', name, 'key', json_object('tonic', key, 'mode', mode),
    'setup', json_object('instrument', instrument, 'capo', capo),
    'tempo', tempo, 'meter', meter, 'bars', bars, 'countIn', count_in,
    'loop', iif(loop_start IS NULL, NULL, json_object('start', loop_start, 'end', loop_end)),
    'seed', seed, 'activePattern', ${PATTERN_REF},
    'focusSlots', json((${SLOTS})), 'cards', json((${CARDS})),
    'chordLane', json((${lane("chord", `'length', length_ticks, 'cardId', card_id`)})),
    'patternLane', json((${lane("pattern", `'pattern', ${PATTERN_REF}`)})),
    'createdAt', created_at, 'updatedAt', updated_at
  ) ORDER BY created_at) FROM songs`;

const USER_SHAPES = `
  SELECT json_group_array(json_object(
    'id', id, 'name', name, 'chord', ${CHORD}, 'instrument', instrument, 'frets', json(frets),
    'builtin', ${boolean("builtin")}, 'savedAt', saved_at
  )) FROM shapes WHERE NOT builtin`;

const STEPS = `
  SELECT json_group_array(json_object(
    'stroke', stroke, 'strings', strings, 'accent', ${boolean("accent")}, 'offsetMs', offset_ms
  ) ORDER BY position) FROM steps WHERE pattern_id = patterns.id AND pattern_version = version`;

const PATTERNS = `
  SELECT json_group_array(json_object(
    'id', id, 'version', version, 'name', name, 'genre', genre,
    'builtin', ${boolean("builtin")}, 'hidden', ${boolean("hidden")}, 'meter', meter, 'grid', grid,
    'tempo', tempo, 'swing', swing, 'humanize', humanize, 'steps', json((${STEPS}))
  )) FROM patterns`;

export const READ_LIBRARY = `
  SELECT json_object(
    'songs', json((${SONGS})), 'shapes', json((${USER_SHAPES})), 'patterns', json((${PATTERNS})),
    'openSongId', open_song_id,
    'settings', json_object(
      'degreeNames', ${boolean("degree_names")}, 'diagramSize', diagram_size,
      'keyPicker', key_picker, 'referenceHz', reference_hz, 'locale', locale
    )
  ) AS library FROM settings`;

/** A file with no version is sound only while it is empty. Otherwise it is some other program's. */
export const CHECK_FILE = `
  SELECT user_version AS version,
    (SELECT quick_check FROM pragma_quick_check) = 'ok'
      AND NOT EXISTS (SELECT 1 FROM pragma_foreign_key_check)
      AND (user_version > 0 OR NOT EXISTS (SELECT 1 FROM sqlite_schema)) AS sound
  FROM pragma_user_version`;
