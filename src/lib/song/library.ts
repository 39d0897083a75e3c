import type { Language } from "../language";
import { mapChanged, upsert } from "../list";
import type { UserShape } from "../music/shape";
import { type Pattern, samePattern } from "../rhythm/pattern";
import { uniqueName } from "../text";
import { newSong, type Song, type Stamp } from "./song";
import { choosePattern, forgetPattern } from "./songPatterns";

export const DIAGRAM_SIZES = ["S", "M", "L"] as const;
export const KEY_PICKERS = ["circle", "grid"] as const;

export interface Settings {
  readonly degreeNames: boolean;
  readonly diagramSize: (typeof DIAGRAM_SIZES)[number];
  readonly keyPicker: (typeof KEY_PICKERS)[number];
  readonly referenceHz: number;
  readonly locale: Language | "system";
}

/** Everything that the app stores. */
export interface Library {
  readonly songs: readonly Song[];
  /** Null only before the first song exists. */
  readonly openSongId: string | null;
  readonly shapes: readonly UserShape[];
  /** The presets, then the user's own. */
  readonly patterns: readonly Pattern[];
  readonly settings: Settings;
}

export function openSong({ songs, openSongId }: Library): Song {
  const song = songs.find(({ id }) => id === openSongId);
  if (!song) throw new Error("The library has no open song");
  return song;
}

export function mapSongs(library: Library, change: (song: Song) => Song): Library {
  return { ...library, songs: mapChanged(library.songs, change) };
}

export function changeOpenSong(library: Library, change: (song: Song) => Song): Library {
  return mapSongs(library, (song) => (song.id === library.openSongId ? change(song) : song));
}

/** Dates every song that differs from what it was. */
export function dateChanges(before: Library, after: Library, now: number): Library {
  const unchanged = new Set(before.songs);
  return mapSongs(after, (song) => (unchanged.has(song) ? song : { ...song, updatedAt: now }));
}

function saveUnderFreeName(library: Library, song: Song): Library {
  const others = library.songs.filter(({ id }) => id !== song.id).map(({ name }) => name);
  return {
    ...library,
    songs: upsert(library.songs, { ...song, name: uniqueName(song.name, others) }),
  };
}

export function createSong(library: Library, name: string, stamp: Stamp): Library {
  return { ...saveUnderFreeName(library, newSong(name, stamp)), openSongId: stamp.id };
}

export function duplicateSong(library: Library, song: Song, { id, now }: Stamp): Library {
  return saveUnderFreeName(library, { ...song, id, createdAt: now });
}

export function renameSong(library: Library, song: Song, name: string): Library {
  return saveUnderFreeName(library, { ...song, name });
}

export function newestFirst(songs: readonly Song[]): Song[] {
  return [...songs].sort((a, b) => b.updatedAt - a.updatedAt);
}

/** With no song open, opens the one changed last, or else a new one. */
export function withOpenSong(library: Library, untitled: string, stamp: Stamp): Library {
  if (library.songs.some(({ id }) => id === library.openSongId)) return library;
  const [latest] = newestFirst(library.songs);
  return latest ? { ...library, openSongId: latest.id } : createSong(library, untitled, stamp);
}

export function deleteSong(library: Library, id: string, untitled: string, stamp: Stamp): Library {
  const songs = library.songs.filter((song) => song.id !== id);
  return withOpenSong({ ...library, songs }, untitled, stamp);
}

export function savePattern(library: Library, pattern: Pattern): Library {
  const saved = { ...library, patterns: upsert(library.patterns, pattern) };
  const remetered = library.patterns.some(
    (old) => samePattern(old, pattern) && old.meter !== pattern.meter,
  );
  return mapSongs(saved, (song) =>
    remetered && samePattern(song.activePattern, pattern) ? choosePattern(song, pattern) : song,
  );
}

export function deletePattern(library: Library, pattern: Pattern): Library {
  return {
    ...mapSongs(library, (song) => forgetPattern(song, pattern)),
    patterns: library.patterns.filter(({ id }) => id !== pattern.id),
  };
}
