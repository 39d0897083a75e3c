import type { Chord } from "../music/chord";
import type { Frets } from "../music/frets";
import { type Setup, withoutCapo } from "../music/instrument";
import type { Key } from "../music/key";
import type { Semitones } from "../music/pitch";
import type { Bpm, Meter, Ticks } from "../rhythm/meter";
import { DEFAULT_PATTERN, type PatternRef } from "../rhythm/pattern";

/** The shape that the user chose for a card. The card returns to it whenever it can. */
export interface Origin {
  readonly shapeId: string;
  /** How far above the shape's saved pitch the card is meant to sound, within an octave. */
  readonly shift: Semitones;
}

/** What a chord card sounds, and how it is held. */
export interface Voicing {
  /** The sounding chord; null for a user's shape that fits none. */
  readonly chord: Chord | null;
  readonly frets: Frets;
  readonly origin: Origin | null;
}

/** Cards and events are numbered within their song, so a copy of a song shares nothing with it. */
export type CardId = number;

export interface ChordCard extends Voicing {
  readonly id: CardId;
  readonly type: "chord";
}

export type Card = ChordCard | { readonly id: CardId; readonly type: "mute" };

export interface Span {
  readonly start: Ticks;
  readonly length: Ticks;
}

export interface ChordEvent extends Span {
  readonly id: number;
  readonly cardId: CardId;
}

/** It lasts until the next one. */
export interface PatternEvent {
  readonly id: number;
  readonly start: Ticks;
  readonly pattern: PatternRef;
}

/** Bars counted from 0, up to but not including `end`. */
export interface BarRange {
  readonly start: number;
  readonly end: number;
}

export const COUNT_INS = [0, 1, 2] as const;

export interface Song {
  readonly id: string;
  readonly name: string;
  readonly key: Key;
  readonly setup: Setup;
  readonly tempo: Bpm;
  readonly meter: Meter;
  readonly bars: number;
  readonly countIn: (typeof COUNT_INS)[number];
  /** Null while the loop follows the whole song. */
  readonly loop: BarRange | null;
  /** Fixes the humanize offsets, so that a song always plays and exports the same. */
  readonly seed: number;
  readonly activePattern: PatternRef;
  readonly focusSlots: readonly PatternRef[];
  readonly cards: readonly Card[];
  /** In time order and never overlapping. Events past the last bar are hidden, not lost. */
  readonly chordLane: readonly ChordEvent[];
  /** In time order. */
  readonly patternLane: readonly PatternEvent[];
  /** Milliseconds since 1970. */
  readonly createdAt: number;
  readonly updatedAt: number;
}

/** The two things that pure code cannot make up for a new record. */
export interface Stamp {
  /** A random UUID. */
  readonly id: string;
  readonly now: number;
}

const FIRST_SLOTS: readonly PatternRef[] = [
  DEFAULT_PATTERN,
  { id: "huayno-repique", version: 1 },
  { id: "huayno-ending", version: 1 },
];

export function newSong(name: string, { id, now }: Stamp): Song {
  return {
    id,
    name,
    key: { tonic: 0, mode: "major" },
    setup: withoutCapo("charango"),
    tempo: 96,
    meter: "2/4",
    bars: 4,
    countIn: 0,
    loop: null,
    seed: Number.parseInt(id.slice(0, 7), 16),
    activePattern: DEFAULT_PATTERN,
    focusSlots: FIRST_SLOTS,
    cards: [],
    chordLane: [],
    patternLane: [],
    createdAt: now,
    updatedAt: now,
  };
}

export function chordOf(card: Card): Chord | null {
  return card.type === "chord" ? card.chord : null;
}

export function paletteChords(song: Pick<Song, "cards">): Chord[] {
  return song.cards.flatMap((card) => chordOf(card) ?? []);
}
