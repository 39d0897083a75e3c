import { indices } from "../../lib/list";
import { fretOf, type Frets, HAND_SPAN, MUTED, stoppedFrets } from "../../lib/music/frets";
import { COURSES } from "../../lib/music/instrument";

export const BOX = { width: 100, height: 62 } as const;
const NUT_X = 14;
const RIGHT = 98;
const TOP = 6;
const BOTTOM = 56;
const MARKER_X = 5.5;
/** A window up the neck leaves room under the board for its fret number. */
const LABEL_HEIGHT = 13;

/** SVG paths, one for each way of drawing. */
export interface DiagramPaths {
  readonly firstFret: number;
  /** The middle of the first fret, where its number stands. */
  readonly labelX: number;
  readonly grid: string;
  readonly nut: string;
  readonly markers: string;
  readonly dots: string;
}

/** Four frets from the nut, grown or moved to hold every dot. */
export function fretWindow(frets: Frets): { first: number; count: number } {
  const last = Math.max(HAND_SPAN, ...frets);
  const first = last <= HAND_SPAN + 1 ? 1 : Math.min(...stoppedFrets(frets));
  return { first, count: Math.max(HAND_SPAN, last - first + 1) };
}

function circle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0`;
}

export function diagramPaths(frets: Frets): DiagramPaths {
  const { first, count } = fretWindow(frets);
  const bottom = first > 1 ? BOTTOM - LABEL_HEIGHT + 3 : BOTTOM;
  const across = (bottom - TOP) / (COURSES.length - 1);
  const along = (RIGHT - NUT_X) / count;
  const radius = Math.min(across * 0.42, along * 0.55);

  let grid = indices(count + 1)
    .map((wire) => `M${NUT_X + wire * along} ${TOP}V${bottom}`)
    .join("");
  let markers = "";
  let dots = "";
  for (const course of COURSES) {
    const fret = fretOf(frets, course);
    const y = TOP + (course - 1) * across;
    grid += `M${NUT_X} ${y}H${RIGHT}`;
    if (fret === MUTED) markers += `M${MARKER_X - 3} ${y - 3}l6 6m0 -6l-6 6`;
    else if (fret === 0) markers += circle(MARKER_X, y, 3.2);
    else dots += circle(NUT_X + (fret - first + 0.5) * along, y, radius);
  }
  return {
    firstFret: first,
    labelX: NUT_X + along / 2,
    grid,
    markers,
    dots,
    nut: `M${NUT_X} ${TOP - 0.5}V${bottom + 0.5}`,
  };
}
