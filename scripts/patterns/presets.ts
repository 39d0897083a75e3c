/*
 * The presets. After a change, run `npm run build:patterns`.
 *
 * One sign is one step, a space parts the beats and | the bars. A capital is an accent.
 *
 *   d  down        l  down on courses 5 to 3     r  repique      g  golpe     .  rest
 *   u  up          h  up on courses 1 to 3       x  chasquido    t  tapa
 *
 * Songs name a preset's version. To change how a released preset sounds without changing anyone's
 * song, keep the old lines in a group marked `hidden` and give the new group the next version.
 */
import type { Grid, Meter } from "../../src/lib/rhythm/meter";
import type { Genre } from "../../src/lib/rhythm/pattern";
import type { Variant } from "../../src/lib/rhythm/variant";

export interface PresetGroup {
  readonly genre: Genre;
  readonly meter: Meter;
  readonly tempo: number;
  readonly lines: Partial<Record<Variant, string>>;
  /** Sixteenths unless given. */
  readonly grid?: Grid;
  readonly swing?: number;
  /** Milliseconds early or late for each step of a beat. */
  readonly lean?: readonly number[];
  readonly version?: number;
  readonly hidden?: true;
}

// oxfmt-ignore
export const PRESET_GROUPS: readonly PresetGroup[] = [
  // The short pair comes early, which leans the figure towards a triplet.
  { genre: "huayno", meter: "2/4", tempo: 96, lean: [0, 0, -24, -12], lines: {
    basic:   "D.du D.du",
    repique: "D.r. D.du",
    muted:   "D.tu D.tu",
    light:   "D.lh d.lh",
    fill:    "D.du D.du | r.r. DuDu",
    ending:  "D.du dD.u | D.D. X...",
  } },
  { genre: "cueca", meter: "6/8", tempo: 76, lines: {
    basic:   "D.duX. .ud.d.",
    repique: "D.r.X. .ud.d.",
    muted:   "D.tuX. .ut.d.",
    ending:  "D.duX. .ud.r. | D.d.D. X.....",
  } },
  { genre: "cueca", meter: "3/4", tempo: 114, lines: {
    inThree: "d.du X.du D.d.",
  } },
  { genre: "bailecito", meter: "6/8", tempo: 92, lines: {
    basic:   "D.dudu D.dudu",
    repique: "D.r.du D.dudu",
    muted:   "D.dut. X.dudu",
    ending:  "D.dudu D.r.r. | D...D. X.....",
  } },
  { genre: "bailecito", meter: "3/4", tempo: 138, lines: {
    inThree: "D.du D.du D.u.",
  } },
  { genre: "carnaval", meter: "6/8", tempo: 124, lines: {
    basic:   "D.u.d. U.d.u.",
    repique: "D.r.d. U.d.u.",
    muted:   "X.u.d. X.d.u.",
    ending:  "D.u.D. u.D.r. | D..... X.....",
  } },
  { genre: "carnaval", meter: "3/4", tempo: 186, lines: {
    inThree: "D.u. D.u. D.u.",
  } },
  { genre: "tobas", meter: "2/4", tempo: 136, lines: {
    basic:   "D.t. D.du",
    repique: "D.t. D.r.",
    golpe:   "D.g. X.gu",
    ending:  "D.t. DuDu | D.D. X...",
  } },
  { genre: "diablada", meter: "2/4", grid: "8tri", tempo: 132, version: 2, lines: {
    basic:   "D.u D.u",
    repique: "D.u Dr.",
    muted:   "D.u X.u",
    ending:  "D.u Dud | D.. X..",
  } },
  { genre: "morenada", meter: "2/4", tempo: 80, lines: {
    basic:   "d.D. d.D.",
    repique: "r.D. d.D.",
    golpe:   "G.D. g.X.",
    fill:    "d.D. d.D. | duDu r.D.",
    ending:  "d.D. r.r. | D.D. X...",
  } },
  { genre: "tinku", meter: "2/4", tempo: 118, lines: {
    basic:   "D.d. D.du",
    repique: "D.d. D.r.",
    muted:   "D.x. D.xu",
    ending:  "D.d. D.du | DuD. X...",
  } },
  { genre: "caporal", meter: "2/4", tempo: 110, lean: [0, 0, -14, -7], lines: {
    basic:   "D.dU D.dU",
    repique: "D.dU r.dU",
    muted:   "D.tU X.dU",
    fill:    "D.dU D.dU | G.gU r.r.",
    ending:  "D.dU D.dU | D.r. X...",
  } },
  { genre: "zamba", meter: "6/8", tempo: 52, lines: {
    basic:   "X..ud. d.D.d.",
    repique: "X..ud. r.D.d.",
    golpe:   "X..hl. g.D.G.",
    ending:  "X..ud. d.D.r. | D..... ......",
  } },
  { genre: "taquirari", meter: "2/4", tempo: 102, swing: 20, lines: {
    basic:   "D.t. dud.",
    repique: "D.t. r.d.",
    muted:   "D.xu tuX.",
    ending:  "D.t. dud. | D..u X...",
  } },
  { genre: "chuntunqui", meter: "6/8", tempo: 60, lines: {
    basic:   "D.h.l. U.l.h.",
    tremolo: "R.r.r. D.h.l.",
    ending:  "D.h.l. U.l.r. | D..... ......",
  } },
  { genre: "chuntunqui", meter: "6/8", tempo: 75, lines: {
    dance:   "D.u.du X.d.u.",
  } },
  { genre: "diablada", meter: "6/8", tempo: 132, version: 1, hidden: true, lines: {
    basic:   "D...u. D...u.",
    repique: "D...u. D.r.r.",
    muted:   "D...u. X...u.",
    ending:  "D...u. D.u.d. | D..... X.....",
  } },
];
