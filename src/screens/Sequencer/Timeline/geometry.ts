import { clamp } from "../../../lib/limits";
import { indices } from "../../../lib/list";
import {
  barTicks,
  beatsPerBar,
  beatTicks,
  type Meter,
  type Ticks,
} from "../../../lib/rhythm/meter";
import type { Span } from "../../../lib/song/song";
import { endOf } from "../../../lib/song/timeline";
import { SPACE, TOUCH } from "../../../themes/tokens";
import type { Spot } from "../dragAndDrop";

const SEAM = 3;
export const HEIGHT = { ruler: TOUCH, chords: 60, rollRow: TOUCH + SEAM, patterns: TOUCH } as const;
export const NAMES_WIDTH = 68;

/**
 * The song is cut into staves of a few bars. A chart stacks them like lines of music, and the piano
 * roll lays them end to end with a row for each card.
 */
export interface Geometry {
  /** The roll's rows; 0 for a chart. */
  readonly rows: number;
  readonly bar: Ticks;
  readonly beat: Ticks;
  readonly staveTicks: Ticks;
  readonly tickWidth: number;
  /** A stave's size in the direction that the timeline scrolls. */
  readonly staveSize: number;
}

export function chartGeometry(meter: Meter, width: number): Geometry {
  const inner = width - 2 * SPACE.gutter;
  const leastBarWidth = Math.max(72, beatsPerBar(meter) * 22);
  const staveTicks =
    ([16, 8, 4].find((bars) => bars * leastBarWidth <= inner) ?? 2) * barTicks(meter);
  const staveSize = HEIGHT.ruler + HEIGHT.chords + HEIGHT.patterns;
  return {
    rows: 0,
    bar: barTicks(meter),
    beat: beatTicks(meter),
    staveTicks,
    tickWidth: inner / staveTicks,
    staveSize,
  };
}

export function rollGeometry(meter: Meter, rows: number): Geometry {
  // The view follows the playhead a stave at a time, so a stave has to fit the narrowest phone.
  const staveTicks = (beatsPerBar(meter) > 2 ? 1 : 2) * barTicks(meter);
  const tickWidth = (TOUCH + SEAM) / beatTicks(meter);
  return {
    rows,
    bar: barTicks(meter),
    beat: beatTicks(meter),
    staveTicks,
    tickWidth,
    staveSize: staveTicks * tickWidth,
  };
}

/** The spot at a point of the scrolled content, before `end`. Below a chart's last stave is none. */
export function spotAt(
  { rows, staveTicks, tickWidth, staveSize }: Geometry,
  end: Ticks,
  x: number,
  y: number,
): Spot | null {
  const ticks = { min: 0, max: end - 1 };
  if (rows > 0) {
    const row = Math.floor((y - HEIGHT.ruler - HEIGHT.patterns) / HEIGHT.rollRow);
    return {
      tick: clamp((x - NAMES_WIDTH) / tickWidth, ticks),
      row: clamp(row, { min: 0, max: rows - 1 }),
    };
  }
  const from = Math.floor(y / staveSize) * staveTicks;
  const along = clamp((x - SPACE.gutter) / tickWidth, { min: 0, max: staveTicks - 1 });
  return from < end ? { tick: clamp(from + along, ticks), row: null } : null;
}

/** The stretch of the song that one stave shows. */
export interface Stretch {
  readonly geometry: Geometry;
  readonly from: Ticks;
  readonly to: Ticks;
}

/** The ticks in a stretch at which a bar or a beat begins. */
export function startsIn({ from, to }: Stretch, unit: Ticks): Ticks[] {
  return indices((to - from) / unit).map((index) => from + index * unit);
}

export function overlaps({ from, to }: Stretch, span: Span): boolean {
  return span.start < to && endOf(span) > from;
}

/** Where the part of a span that falls in the stretch is drawn, with a seam where the span ends. */
export function frameOf(
  { geometry, from, to }: Stretch,
  span: Span,
): { left: number; width: number } {
  const start = Math.max(span.start, from);
  const width = (Math.min(endOf(span), to) - start) * geometry.tickWidth;
  return {
    left: (start - from) * geometry.tickWidth,
    width: endOf(span) > to && geometry.rows > 0 ? width : width - SEAM,
  };
}
