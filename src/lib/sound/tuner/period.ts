import { createAutocorrelation } from "./autocorrelation";

/** Noise, hum and chords have no peak this high. */
const MIN_HEIGHT = 0.85;
/** How far below the best peak the period's own may fall, in a sound with no noise. */
const CLEAN_SHORTFALL = 0.04;
/** The search starts above the range, lest a whistle be read as a note an octave or two below. */
const FIRST_LAG = 2;
/** The lag grows by no more than this at once, so that it cannot slip by a whole period. */
const LAG_GROWTH = 4;

/**
 * Finds the period, in samples, of whatever `frame` holds when asked, or null if it has none.
 * It searches every lag up to `longestPeriod`, and then a few far ones for precision.
 */
export function createPeriodFinder(
  frame: Float64Array,
  longestPeriod: number,
): () => number | null {
  const { reset, isPeak, peakLag, peakHeight } = createAutocorrelation(frame);
  const heights = new Float64Array(Math.ceil(longestPeriod) + 1);

  function search(): number | null {
    let best = 0;
    for (let lag = FIRST_LAG; lag < heights.length; lag++) {
      heights[lag] = isPeak(lag) ? peakHeight(lag) : 0;
      best = Math.max(best, heights[lag]!);
    }
    if (best < MIN_HEIGHT) return null;
    let lag = FIRST_LAG;
    while (!isNearlyAsHigh(heights[lag]!, best)) lag++;
    const period = peakLag(lag);
    // The filters can leave little of a hum or a low voice but its second or third harmonic.
    const isOvertone =
      repeatsBetter(2 * period, heights[lag]!) || repeatsBetter(3 * period, heights[lag]!);
    return isOvertone ? null : period;
  }

  function repeatsBetter(period: number, than: number): boolean {
    const lag = peakNear(Math.round(period));
    return lag !== null && !isNearlyAsHigh(than, peakHeight(lag));
  }

  /** The peak ten periods on is placed as exactly as the first, and so is ten times as telling. */
  function refine(rough: number): number | null {
    const mostCycles = Math.floor(frame.length / 2 / rough);
    let period = rough;
    let cycles = 1;
    while (cycles < mostCycles) {
      cycles = Math.min(cycles * LAG_GROWTH, mostCycles);
      const lag = peakNear(Math.round(period * cycles));
      if (lag === null) return null;
      period = peakLag(lag) / cycles;
    }
    return period;
  }

  function peakNear(lag: number): number | null {
    if (isPeak(lag)) return lag;
    if (isPeak(lag - 1)) return lag - 1;
    return isPeak(lag + 1) ? lag + 1 : null;
  }

  return () => {
    reset();
    const rough = search();
    return rough === null ? null : refine(rough);
  };
}

/**
 * A note repeats at every multiple of its period, so the first peak near the best one wins.
 * In a clean sound a small shortfall is real: it is all that tells a weak fundamental from its octave.
 */
function isNearlyAsHigh(height: number, best: number): boolean {
  const noise = 1 - best;
  return best - height <= CLEAN_SHORTFALL + noise;
}
