import { COLORS } from "../../src/themes/tokens";

/** The side of the square that the emblem is drawn in, around its centre. */
const SIDE = 1024;

const { tonic, subdominant, dominant, own, secondary } = COLORS.dark;
/** In order of hue, as the stripes of a woven band run. */
const COURSE_COLORS = [tonic, subdominant, dominant, own, secondary];

const COURSE_SPACING = 156;
const STRING = { offset: 20, width: 11 };
/** Where a string is woven into the figure, it widens to a ribbon. */
const RIBBON = { offset: 34, width: 60 };

/** Three nested diamonds around an eye, which doubles as the sound hole. Sizes are half-widths. */
const DIAMONDS = [376, 298, 220];
const DIAMOND_WEIGHT = 62;
const EYE = 64;
const WOVEN_AREA = 392;
const TALLNESS = 1.12;

export interface Framing {
  readonly scale: number;
  /** Transparent when left out. */
  readonly ground?: string;
  /** The ground's corner radius, as a share of its side. */
  readonly rounding?: number;
  /** How opaque the strings still are at their ends: 0 where no edge cuts them off. */
  readonly stringEnds: number;
}

/** Five paired strings in the chord roles' colours, woven into the diamond of an Andean band. */
export function emblemSvg({ scale, ground = "none", rounding = 0, stringEnds }: Framing): string {
  const square = `x="${-SIDE / 2}" y="${-SIDE / 2}" width="${SIDE}" height="${SIDE}"`;
  const figure = [...DIAMONDS.flatMap((size) => [size, size - DIAMOND_WEIGHT]), EYE];
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}">
      <radialGradient id="fade">
        <stop offset="0.6" stop-color="white" stop-opacity="0.85" />
        <stop offset="1" stop-color="white" stop-opacity="${stringEnds}" />
      </radialGradient>
      <mask id="unwoven">
        <rect ${square} fill="url(#fade)" />
        <path d="${diamonds([WOVEN_AREA])}" />
      </mask>
      <clipPath id="figure"><path d="${diamonds(figure)}" clip-rule="evenodd" /></clipPath>
      <rect ${square} rx="${rounding * SIDE}" fill="${ground}" />
      <g transform="scale(${scale})">
        <g mask="url(#unwoven)">${courses(STRING)}</g>
        <g clip-path="url(#figure)">${courses(RIBBON)}</g>
      </g>
    </svg>`;
}

function diamonds(sizes: readonly number[]): string {
  return sizes
    .map((size) => `M${-size} 0L0 ${-size * TALLNESS}L${size} 0L0 ${size * TALLNESS}Z`)
    .join("");
}

function courses({ offset, width }: typeof STRING): string {
  return COURSE_COLORS.flatMap((color, index) => {
    const centre = (index - (COURSE_COLORS.length - 1) / 2) * COURSE_SPACING;
    return [centre - offset, centre + offset].map(
      (x) =>
        `<rect x="${x - width / 2}" y="${-SIDE / 2}" width="${width}" height="${SIDE}" fill="${color}" />`,
    );
  }).join("");
}
