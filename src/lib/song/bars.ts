import { clamp } from "../limits";
import { barTicks, beatTicks, EIGHTH, type Meter, type Ticks } from "../rhythm/meter";
import { samePattern } from "../rhythm/pattern";
import { clearChords, growTo, placeChord, placePattern } from "./sequence";
import type { BarRange, Song } from "./song";
import { endOf, latestAt, loopOf, songTicks, within } from "./timeline";

/**
 * Moves every event by a mapping of ticks that keeps their order. Chords squeezed to nothing go, and
 * of patterns that land together the last one stays, since it is the one that plays on.
 */
function retime(song: Song, start: (tick: Ticks) => Ticks, end = start): Song {
  return {
    ...song,
    chordLane: song.chordLane
      .map((event) => ({
        ...event,
        start: start(event.start),
        length: end(endOf(event)) - start(event.start),
      }))
      .filter(({ length }) => length > 0),
    patternLane: song.patternLane
      .map((event) => ({ ...event, start: start(event.start) }))
      .filter((event, index, moved) => moved[index + 1]?.start !== event.start),
  };
}

function validLoop(loop: BarRange | null): BarRange | null {
  return loop && loop.end > loop.start ? loop : null;
}

/** Opens empty bars before `bar`, counted from 0. */
export function insertBars(song: Song, bar: number, count = 1): Song {
  const at = bar * barTicks(song.meter);
  const added = count * barTicks(song.meter);
  const split = clearChords(growTo(song, songTicks(song) + added), { start: at, length: 0 });
  const moved = retime(
    split,
    (tick) => (tick >= at ? tick + added : tick),
    (tick) => (tick > at ? tick + added : tick),
  );
  const { loop } = song;
  return {
    ...moved,
    // The opening pattern also covers bars that are put in front of it.
    patternLane: moved.patternLane.map((event) =>
      at === 0 && event.start === added ? { ...event, start: 0 } : event,
    ),
    loop: loop && {
      start: loop.start >= bar ? loop.start + count : loop.start,
      end: loop.end > bar ? loop.end + count : loop.end,
    },
  };
}

/** Later bars close the gap. A song's only bar is emptied instead. */
export function deleteBar(song: Song, bar: number): Song {
  const size = barTicks(song.meter);
  if (song.bars === 1) return clearChords(song, { start: 0, length: size });
  // With no music after the bar, a switch in it would only lie in wait under the next chord written.
  const isLast =
    bar === song.bars - 1 && song.chordLane.every((event) => endOf(event) <= songTicks(song));
  const patternLane = song.patternLane.filter(({ start }) => !isLast || start !== bar * size);
  const closeGap = (position: number, at: number, gap: number): number =>
    position > at ? Math.max(at, position - gap) : position;
  const { loop } = song;
  return {
    ...retime({ ...song, patternLane }, (tick) => closeGap(tick, bar * size, size)),
    bars: song.bars - 1,
    loop: validLoop(
      loop && { start: closeGap(loop.start, bar, 1), end: closeGap(loop.end, bar, 1) },
    ),
  };
}

/** Repeats the bars right after themselves, with their chords and their changes of pattern. */
export function duplicateBars(song: Song, range: BarRange): Song {
  const from = range.start * barTicks(song.meter);
  const to = range.end * barTicks(song.meter);
  let copy = insertBars(song, range.end, range.end - range.start);
  for (const event of within(song.chordLane, from, to)) {
    copy = placeChord(copy, event.cardId, { ...event, start: event.start + to - from });
  }
  const opening = latestAt(song.patternLane, from);
  const carried = latestAt(song.patternLane, to - 1);
  if (opening && carried && !samePattern(opening.pattern, carried.pattern)) {
    copy = placePattern(copy, opening.pattern, to);
  }
  for (const { start, pattern } of song.patternLane) {
    if (start > from && start < to) copy = placePattern(copy, pattern, start + to - from);
  }
  return copy;
}

/** Every place inside a bar where something starts or ends, as ticks from the bar line, by bar. */
function changesByBar(song: Song): Map<number, number[]> {
  const size = barTicks(song.meter);
  const ticks = new Set([
    ...song.chordLane.flatMap((event) => [event.start, endOf(event)]),
    ...song.patternLane.map(({ start }) => start),
  ]);
  const changes = new Map<number, number[]>();
  for (const tick of [...ticks].filter((each) => each % size > 0).sort((a, b) => a - b)) {
    const bar = Math.floor(tick / size);
    changes.set(bar, [...(changes.get(bar) ?? []), tick % size]);
  }
  return changes;
}

/**
 * Chords stay in their bars and keep their share of them. Changes inside a bar go to the nearest
 * beat, or to a finer grid where the bar has too few beats to keep them all apart.
 */
export function changeMeter(song: Song, meter: Meter): Song {
  if (meter === song.meter) return song;
  const before = barTicks(song.meter);
  const after = barTicks(meter);
  const changes = changesByBar(song);
  const beat = beatTicks(meter);

  const moved = retime(song, (tick) => {
    const bar = Math.floor(tick / before);
    const offsets = changes.get(bar) ?? [];
    const evenly = offsets.map((_, index) =>
      Math.round(((index + 1) * after) / (offsets.length + 1)),
    );
    const placed =
      [beat, EIGHTH, EIGHTH / 2]
        .map((unit) => offsets.map((offset) => Math.round((offset * after) / before / unit) * unit))
        .find((snapped) => new Set([0, after, ...snapped]).size === offsets.length + 2) ?? evenly;
    return bar * after + (placed[offsets.indexOf(tick % before)] ?? 0);
  });
  return { ...moved, meter };
}

/** Moves one end of the loop to a bar line. The other end gives way if it has to. */
export function moveLoopEdge(song: Song, edge: keyof BarRange, bar: number): Song {
  const { start, end } = loopOf(song);
  const first = edge === "start" ? clamp(bar, { min: 0, max: song.bars - 1 }) : start;
  const last = edge === "end" ? clamp(bar, { min: 1, max: song.bars }) : Math.max(end, first + 1);
  return { ...song, loop: { start: Math.min(first, last - 1), end: last } };
}
