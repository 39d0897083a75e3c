import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import {
  DEFAULT_PATTERN,
  type Pattern,
  patternAt,
  type PatternRef,
  refOf,
  samePattern,
} from "../rhythm/pattern";
import { PRESETS } from "../rhythm/presets";
import { isSequenceEmpty } from "./sequence";
import type { Song } from "./song";

/** Until something is sequenced, the song takes the meter of its pattern. */
export function choosePattern(song: Song, pattern: Pattern): Song {
  const activePattern = refOf(pattern);
  return isSequenceEmpty(song)
    ? { ...song, activePattern, meter: pattern.meter, patternLane: [] }
    : { ...song, activePattern };
}

export function choosePatternAndTempo(song: Song, pattern: Pattern): Song {
  return { ...choosePattern(song, pattern), tempo: pattern.tempo ?? song.tempo };
}

export function hasSlot(song: Pick<Song, "focusSlots">, pattern: PatternRef): boolean {
  return song.focusSlots.some((slot) => samePattern(slot, pattern));
}

function withoutSlot(song: Song, pattern: PatternRef): Song {
  return { ...song, focusSlots: song.focusSlots.filter((slot) => !samePattern(slot, pattern)) };
}

export function toggleSlot(song: Song, pattern: PatternRef): Song {
  if (hasSlot(song, pattern)) return withoutSlot(song, pattern);
  if (song.focusSlots.length >= LIMITS.focusSlots) throw new Refusal("slotsFull");
  return { ...song, focusSlots: [...song.focusSlots, refOf(pattern)] };
}

export function usesPattern(song: Song, pattern: PatternRef): boolean {
  const sequenced = song.patternLane.map((event) => event.pattern);
  return [song.activePattern, ...song.focusSlots, ...sequenced].some((ref) =>
    samePattern(ref, pattern),
  );
}

/** In the sequence, the pattern before it plays on, or the default where none came before. */
export function forgetPattern(song: Song, pattern: PatternRef): Song {
  if (!usesPattern(song, pattern)) return song;
  const patternLane = song.patternLane.flatMap((event, index) => {
    if (!samePattern(event.pattern, pattern)) return event;
    return index === 0 ? { ...event, pattern: DEFAULT_PATTERN } : [];
  });
  const rest = { ...withoutSlot(song, pattern), patternLane };
  return samePattern(song.activePattern, pattern)
    ? choosePattern(rest, patternAt(PRESETS, DEFAULT_PATTERN))
    : rest;
}
