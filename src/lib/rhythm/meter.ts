/** Musical time is whole ticks. It becomes seconds only when a stroke is scheduled. */
export type Ticks = number;
export type Seconds = number;
export type Bpm = number;

const QUARTER: Ticks = 12;
export const EIGHTH: Ticks = QUARTER / 2;

export const METERS = ["2/4", "3/4", "4/4", "6/8"] as const;
export type Meter = (typeof METERS)[number];

export const GRIDS = ["16th", "8tri", "16tri"] as const;
export type Grid = (typeof GRIDS)[number];

const BEATS: Record<Meter, number> = { "2/4": 2, "3/4": 3, "4/4": 4, "6/8": 2 };
const STEPS_IN_QUARTER: Record<Grid, number> = { "16th": 4, "8tri": 3, "16tri": 6 };
const STEPS_IN_DOTTED_QUARTER: Record<Grid, number> = { "16th": 6, "8tri": 3, "16tri": 9 };

/** In 6/8 the beat, and so the tempo and the metronome, is the dotted quarter. */
export function isCompound(meter: Meter): boolean {
  return meter === "6/8";
}

export function beatsPerBar(meter: Meter): number {
  return BEATS[meter];
}

export function beatTicks(meter: Meter): Ticks {
  return isCompound(meter) ? QUARTER + EIGHTH : QUARTER;
}

export function barTicks(meter: Meter): Ticks {
  return beatsPerBar(meter) * beatTicks(meter);
}

export function secondsPerTick(tempo: Bpm, meter: Meter): Seconds {
  return 60 / (tempo * beatTicks(meter));
}

export interface Division {
  readonly meter: Meter;
  readonly grid: Grid;
}

export function stepsPerBeat({ meter, grid }: Division): number {
  return (isCompound(meter) ? STEPS_IN_DOTTED_QUARTER : STEPS_IN_QUARTER)[grid];
}

export function stepsPerBar(division: Division): number {
  return stepsPerBeat(division) * beatsPerBar(division.meter);
}

export function stepTicks(division: Division): Ticks {
  return beatTicks(division.meter) / stepsPerBeat(division);
}

/** Swing delays every second step, so it needs a beat that divides into pairs. */
export function canSwing(division: Division): boolean {
  return stepsPerBeat(division) % 2 === 0;
}

/** The start of the bar or beat, given as its length, that holds the tick. */
export function snapDown(tick: Ticks, unit: Ticks): Ticks {
  return Math.floor(tick / unit) * unit;
}

export function snapNearest(tick: Ticks, unit: Ticks): Ticks {
  return Math.round(tick / unit) * unit;
}
