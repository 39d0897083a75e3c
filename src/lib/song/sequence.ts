import { LIMITS } from "../limits";
import { nextId } from "../list";
import { Refusal } from "../refusal";
import { barTicks, type Ticks } from "../rhythm/meter";
import { type PatternRef, refOf, samePattern } from "../rhythm/pattern";
import type { CardId, ChordEvent, PatternEvent, Song, Span } from "./song";
import { endOf, inTimeOrder, latestAt, within } from "./timeline";

/** Silences a span. Chords that cross its edges are trimmed, and one that surrounds it is split. */
export function clearChords(song: Song, span: Span): Song {
  const before = within(song.chordLane, 0, span.start);
  const after = within(song.chordLane, endOf(span), Infinity).map((event) =>
    event.id === before.at(-1)?.id ? { ...event, id: nextId(song.chordLane) } : event,
  );
  return { ...song, chordLane: [...before, ...after] };
}

/** Adds bars until the song reaches the tick. */
export function growTo(song: Song, tick: Ticks): Song {
  const bars = Math.ceil(tick / barTicks(song.meter));
  if (bars > LIMITS.bars.max) throw new Refusal("songFull");
  return bars > song.bars ? { ...song, bars } : song;
}

export function placeRest(song: Song, span: Span): Song {
  return clearChords(growTo(song, endOf(span)), span);
}

function writeChord(song: Song, cardId: CardId, { start, length }: Span): Song {
  const cleared = placeRest(song, { start, length });
  const event: ChordEvent = { id: nextId(cleared.chordLane), cardId, start, length };
  return { ...cleared, chordLane: inTimeOrder([...cleared.chordLane, event]) };
}

/**
 * Writes a chord over whatever was there. A song's first chord brings the active pattern along,
 * unless a pattern is already waiting for it.
 */
export function placeChord(song: Song, cardId: CardId, span: Span): Song {
  const placed = writeChord(song, cardId, span);
  const needsPattern = song.chordLane.length === 0 && !latestAt(song.patternLane, span.start);
  return needsPattern ? placePattern(placed, song.activePattern, 0) : placed;
}

export function removeChord(song: Song, id: number): Song {
  return { ...song, chordLane: song.chordLane.filter((event) => event.id !== id) };
}

/** Puts a moved or resized chord in place of the one with its id. */
export function reshapeChord(song: Song, event: ChordEvent): Song {
  return writeChord(removeChord(song, event.id), event.cardId, event);
}

export function placePattern(song: Song, pattern: PatternRef, start: Ticks): Song {
  const others = song.patternLane.filter((event) => event.start !== start);
  const event: PatternEvent = { id: nextId(others), start, pattern: refOf(pattern) };
  return { ...growTo(song, start + 1), patternLane: inTimeOrder([...others, event]) };
}

export function removePatternEvent(song: Song, id: number): Song {
  return { ...song, patternLane: song.patternLane.filter((event) => event.id !== id) };
}

export function movePatternEvent(song: Song, event: PatternEvent, start: Ticks): Song {
  return placePattern(removePatternEvent(song, event.id), event.pattern, start);
}

/** The pattern that a first chord brought along does not count once that chord has gone again. */
export function isSequenceEmpty({ chordLane, patternLane, activePattern }: Song): boolean {
  return (
    chordLane.length === 0 &&
    patternLane.every(({ start, pattern }) => start === 0 && samePattern(pattern, activePattern))
  );
}
