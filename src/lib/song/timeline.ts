import { LIMITS } from "../limits";
import { barTicks, snapDown, type Ticks } from "../rhythm/meter";
import type { BarRange, ChordEvent, PatternEvent, Song, Span } from "./song";

type Length = Pick<Song, "bars" | "meter">;

export function endOf({ start, length }: Span): Ticks {
  return start + length;
}

export function songTicks({ bars, meter }: Length): Ticks {
  return bars * barTicks(meter);
}

/** How far chords can be entered: a bar past the end, while the song has room to grow. */
export function writableTicks({ bars, meter }: Length): Ticks {
  return songTicks({ bars: Math.min(bars + 1, LIMITS.bars.max), meter });
}

/** From the tick to the next bar line or beat, so that a step taken off the grid gets back on it. */
export function stepFrom(start: Ticks, unit: Ticks): Span {
  return { start, length: unit - (start % unit) };
}

/** From the bar line or beat before the tick up to it. */
export function stepUpTo(end: Ticks, unit: Ticks): Span {
  const start = snapDown(Math.max(0, end - 1), unit);
  return { start, length: end - start };
}

export function wholeSong({ bars }: Pick<Song, "bars">): BarRange {
  return { start: 0, end: bars };
}

/** The loop as it plays. A stored loop may reach past a song that was shortened. */
export function loopOf(song: Pick<Song, "bars" | "loop">): BarRange {
  if (!song.loop) return wholeSong(song);
  const end = Math.min(song.loop.end, song.bars);
  return { start: Math.min(song.loop.start, end - 1), end };
}

/** The part of each span that lies between two ticks. */
export function within<T extends Span>(spans: readonly T[], from: Ticks, to: Ticks): T[] {
  return spans
    .filter((span) => Math.max(span.start, from) < Math.min(endOf(span), to))
    .map((span) => {
      if (span.start >= from && endOf(span) <= to) return span;
      const start = Math.max(span.start, from);
      return { ...span, start, length: Math.min(endOf(span), to) - start };
    });
}

export function visibleChords(song: Length & Pick<Song, "chordLane">): ChordEvent[] {
  return within(song.chordLane, 0, songTicks(song));
}

/** Each pattern event with how long it lasts: until the next one, or the end of the song. */
export function patternSpans(lane: readonly PatternEvent[], end: Ticks): (PatternEvent & Span)[] {
  const spans = lane.map((event, index) => ({
    ...event,
    length: (lane[index + 1]?.start ?? end) - event.start,
  }));
  return within(spans, 0, end);
}

export function inTimeOrder<T extends { readonly start: Ticks }>(events: T[]): T[] {
  return events.sort((a, b) => a.start - b.start);
}

/** The last event of a lane that starts at or before the tick. Playback asks this at every tick. */
export function latestAt<T extends { readonly start: Ticks }>(
  lane: readonly T[],
  tick: Ticks,
): T | undefined {
  let low = 0;
  let high = lane.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((lane[middle]?.start ?? Infinity) <= tick) low = middle + 1;
    else high = middle;
  }
  return lane[low - 1];
}

export function chordAt(song: Pick<Song, "chordLane">, tick: Ticks): ChordEvent | undefined {
  const event = latestAt(song.chordLane, tick);
  return event && tick < endOf(event) ? event : undefined;
}

/** The silences between two ticks. */
export function gapsBetween(spans: readonly Span[], from: Ticks, to: Ticks): Span[] {
  const filled = within(spans, from, to);
  return [from, ...filled.map(endOf)]
    .map((start, index) => ({ start, length: (filled[index]?.start ?? to) - start }))
    .filter(({ length }) => length > 0);
}
