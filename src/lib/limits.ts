export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Every stated limit, declared once for the screens, the edits and the stored data. */
export const LIMITS = {
  nameLength: 60,
  queryLength: 100,
  cards: 24,
  focusSlots: 6,
  patternBars: 8,
  exportMinutes: 60,
  capo: { min: 0, max: 7 },
  tempo: { min: 30, max: 300 },
  bars: { min: 1, max: 256 },
  feel: { min: 0, max: 100 },
  offsetMs: { min: -40, max: 40 },
  repeats: { min: 1, max: 16 },
  referenceHz: { min: 430, max: 450 },
} as const;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
