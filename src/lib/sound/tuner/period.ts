import type { Range } from "../../limits";

/** How alike a frame and its copy one period later must be, from −1 to 1, to count as a note. */
const MIN_CLARITY = 0.85;
/** A note repeats at every multiple of its period, so the first peak this near the best wins. */
const FIRST_PEAK_SHARE = 0.9;

/** Finds the period, in samples, of whatever `frame` holds when asked. Null if it has none. */
export function createPeriodFinder(frame: Float64Array, periods: Range): () => number | null {
  const { length } = frame;
  const lastLag = Math.ceil(periods.max);
  const energyBefore = new Float64Array(length + 1);
  const known = new Float64Array(length);

  function similarity(lag: number): number {
    const cached = known[lag] ?? 0;
    if (!Number.isNaN(cached)) return cached;
    let product = 0;
    for (let index = lag; index < length; index++) product += frame[index]! * frame[index - lag]!;
    const energy = energyBefore[length - lag]! + energyBefore[length]! - energyBefore[lag]!;
    return (known[lag] = (2 * product) / energy);
  }

  function isPeak(lag: number): boolean {
    return similarity(lag) > similarity(lag - 1) && similarity(lag) >= similarity(lag + 1);
  }

  function offset(lag: number): number {
    const before = similarity(lag - 1);
    const after = similarity(lag + 1);
    return (after - before) / (2 * (2 * similarity(lag) - before - after));
  }

  function height(lag: number): number {
    if (!isPeak(lag)) return 0;
    return similarity(lag) + ((similarity(lag + 1) - similarity(lag - 1)) * offset(lag)) / 4;
  }

  return () => {
    known.fill(Number.NaN);
    for (let index = 0; index < length; index++)
      energyBefore[index + 1] = energyBefore[index]! + frame[index]! ** 2;
    let best = 0;
    for (let lag = 2; lag <= lastLag; lag++) best = Math.max(best, height(lag));
    if (best < MIN_CLARITY) return null;
    let lag = 2;
    while (height(lag) < best * FIRST_PEAK_SHARE) lag++;
    let period = lag + offset(lag);
    const most = Math.floor(length / 2 / period);
    for (let cycles = 1; cycles < most;) {
      cycles = Math.min(cycles * 4, most);
      lag = Math.round(period * cycles);
      if (!isPeak(lag)) lag += similarity(lag + 1) > similarity(lag - 1) ? 1 : -1;
      if (!isPeak(lag)) return null;
      period = (lag + offset(lag)) / cycles;
    }
    return period >= periods.min && period <= periods.max ? period : null;
  };
}
