import { ALL_MUTED } from "../music/frets";
import {
  barTicks,
  beatTicks,
  type Seconds,
  secondsPerTick,
  snapDown,
  type Ticks,
} from "../rhythm/meter";
import { type Pattern, patternAt, plainStep } from "../rhythm/pattern";
import type { Song } from "../song/song";
import { chordAt, latestAt, loopOf, songTicks, visibleChords } from "../song/timeline";
import { CLICKS } from "./samples";
import { firstFreeTick, type Hit, patternHit, type Score } from "./score";
import { type Fingering, fingeringOf } from "./stroke";
import { steadyTempo, type TempoMap, tickAt, withPace } from "./tempoMap";

export interface TakeWish {
  readonly song: Song;
  readonly patterns: readonly Pattern[];
  readonly looping: boolean;
  readonly metronome: boolean;
}

/** One run through a song, live or for export. Its ticks run on while the song's loop goes round. */
export interface Take extends TakeWish {
  readonly tempoMap: TempoMap;
  /** Added to a tick, it gives the place in the song before the loop is folded back. */
  readonly offset: Ticks;
  /** The place at which a loop next goes back: its end, or a later bar line if that was passed. */
  readonly turn: Ticks;
  /** Fixed for the take, so that an edit cannot move a stroke that is about to sound. */
  readonly seed: number;
  /** Where the count-in starts; 0 when there is none. */
  readonly firstTick: Ticks;
}

export function startTake(
  wish: TakeWish,
  fromBar: number,
  countInBars: number,
  time: Seconds,
): Take {
  const { song, looping } = wish;
  const bar = barTicks(song.meter);
  const loop = loopOf(song);
  const firstTick = -countInBars * bar;
  const offset = (looping && fromBar >= loop.end ? loop.start : fromBar) * bar;
  return {
    ...wish,
    tempoMap: steadyTempo(firstTick, time, secondsPerTick(song.tempo, song.meter)),
    offset,
    turn: loop.end * bar,
    seed: song.seed + offset,
    firstTick,
  };
}

function placeAt({ song, looping, offset, turn }: Take, tick: Ticks): Ticks {
  const place = tick + offset;
  if (!looping || place < turn) return place;
  const bar = barTicks(song.meter);
  const { start, end } = loopOf(song);
  return start * bar + ((place - turn) % ((end - start) * bar));
}

/** Goes on from the same point of the same bar with an edited song, a new tempo or another loop. */
export function steerTake(take: Take, wish: TakeWish, time: Seconds): Take {
  const { song } = wish;
  const bar = barTicks(song.meter);
  const tick = Math.max(0, Math.floor(tickAt(take.tempoMap, time)));
  const place = Math.floor((placeAt(take, tick) * bar) / barTicks(take.song.meter));
  const unplayed = firstFreeTick(takeScore(take), time);
  return {
    ...take,
    ...wish,
    tempoMap: withPace(take.tempoMap, unplayed, secondsPerTick(song.tempo, song.meter)),
    offset: place - tick,
    turn: Math.max(loopOf(song).end * bar, snapDown(place, bar) + bar),
  };
}

export interface TakePosition {
  readonly place: Ticks;
  /** Beats left before the song starts. */
  readonly countdown: number;
}

export function takePosition(take: Take, time: Seconds): TakePosition {
  const tick = Math.max(take.firstTick, tickAt(take.tempoMap, time));
  return {
    place: placeAt(take, Math.max(0, tick)),
    countdown: Math.max(0, Math.ceil(-tick / beatTicks(take.song.meter))),
  };
}

export function takeScore(
  take: Take,
  end = take.looping ? Infinity : songTicks(take.song) - take.offset,
): Score {
  const { song } = take;
  const heard = { chordLane: visibleChords(song) };
  const silence: Fingering = { setup: song.setup, frets: ALL_MUTED };
  const fingerings = new Map(song.cards.map((card) => [card.id, fingeringOf(card, song.setup)]));
  const sections = song.patternLane.map(({ start, pattern }) => ({
    start,
    pattern: patternAt(take.patterns, pattern),
  }));

  const plain = (stroke: "down" | "rest", fingering: Fingering): Hit => {
    return { step: plainStep(stroke), fingering, swing: 0, humanize: 0 };
  };

  return {
    tempoMap: take.tempoMap,
    seed: take.seed,
    end,
    hitAt(tick) {
      if (tick < 0 || tick >= end) return null;
      const place = placeAt(take, tick);
      const chord = chordAt(heard, place);
      // A gap is silence: the left hand stops the strings where the chord before it ends.
      if (!chord) return chordAt(heard, placeAt(take, tick - 1)) ? plain("rest", silence) : null;

      const fingering = fingerings.get(chord.cardId) ?? silence;
      const section = latestAt(sections, place);
      if (section) return patternHit(section.pattern, place - section.start, fingering);
      const arrives = tick === 0 || place === chord.start || placeAt(take, tick - 1) !== place - 1;
      return arrives ? plain("down", fingering) : null;
    },
    clickAt(tick) {
      const clicking = tick < 0 ? tick >= take.firstTick : take.metronome;
      const place = tick + take.offset;
      if (!clicking || place % beatTicks(song.meter) !== 0) return null;
      return place % barTicks(song.meter) === 0 ? CLICKS.downbeat : CLICKS.beat;
    },
  };
}
