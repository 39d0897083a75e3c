/**
 * Migration n takes a database from `user_version` n to n + 1. A released one is never edited.
 *
 * References are checked at commit, so that a record can be saved by deleting and inserting it.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE shapes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    root INTEGER,
    quality TEXT,
    instrument TEXT NOT NULL,
    frets TEXT NOT NULL,
    builtin INTEGER NOT NULL,
    saved_at INTEGER
  ) STRICT;

  CREATE TABLE patterns (
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    name TEXT NOT NULL,
    genre TEXT,
    builtin INTEGER NOT NULL,
    hidden INTEGER NOT NULL,
    meter TEXT NOT NULL,
    grid TEXT NOT NULL,
    length_steps INTEGER NOT NULL,
    swing INTEGER NOT NULL,
    humanize INTEGER NOT NULL,
    tempo INTEGER,
    PRIMARY KEY (id, version)
  ) STRICT;

  CREATE TABLE steps (
    pattern_id TEXT NOT NULL,
    pattern_version INTEGER NOT NULL,
    position INTEGER NOT NULL,
    stroke TEXT NOT NULL,
    strings INTEGER NOT NULL,
    accent INTEGER NOT NULL,
    offset_ms INTEGER NOT NULL,
    PRIMARY KEY (pattern_id, pattern_version, position),
    FOREIGN KEY (pattern_id, pattern_version) REFERENCES patterns ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE songs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    key INTEGER NOT NULL,
    mode TEXT NOT NULL,
    instrument TEXT NOT NULL,
    capo INTEGER NOT NULL,
    tempo INTEGER NOT NULL,
    meter TEXT NOT NULL,
    bars INTEGER NOT NULL,
    count_in INTEGER NOT NULL,
    loop_start INTEGER,
    loop_end INTEGER,
    seed INTEGER NOT NULL,
    pattern_id TEXT NOT NULL,
    pattern_version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    FOREIGN KEY (pattern_id, pattern_version) REFERENCES patterns DEFERRABLE INITIALLY DEFERRED
  ) STRICT;

  CREATE TABLE cards (
    song_id TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
    id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    type TEXT NOT NULL,
    root INTEGER,
    quality TEXT,
    frets TEXT,
    shape_id TEXT REFERENCES shapes DEFERRABLE INITIALLY DEFERRED,
    shape_shift INTEGER,
    PRIMARY KEY (song_id, id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX cards_by_shape ON cards (shape_id);

  CREATE TABLE events (
    song_id TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
    lane TEXT NOT NULL,
    start_tick INTEGER NOT NULL CHECK (start_tick >= 0),
    id INTEGER NOT NULL,
    length_ticks INTEGER CHECK (length_ticks > 0),
    card_id INTEGER,
    pattern_id TEXT,
    pattern_version INTEGER,
    PRIMARY KEY (song_id, lane, start_tick),
    FOREIGN KEY (song_id, card_id) REFERENCES cards DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (pattern_id, pattern_version) REFERENCES patterns DEFERRABLE INITIALLY DEFERRED
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE focus_slots (
    song_id TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
    slot INTEGER NOT NULL,
    pattern_id TEXT NOT NULL,
    pattern_version INTEGER NOT NULL,
    PRIMARY KEY (song_id, slot),
    FOREIGN KEY (pattern_id, pattern_version) REFERENCES patterns DEFERRABLE INITIALLY DEFERRED
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    open_song_id TEXT REFERENCES songs DEFERRABLE INITIALLY DEFERRED,
    degree_names INTEGER NOT NULL DEFAULT 1,
    diagram_size TEXT NOT NULL DEFAULT 'M',
    key_picker TEXT NOT NULL DEFAULT 'circle',
    reference_hz REAL NOT NULL DEFAULT 440,
    locale TEXT NOT NULL DEFAULT 'system'
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);`,
];
