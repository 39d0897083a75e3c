import { type Cents, centsFrom } from "./cents";

/** The needle takes one frame this often. */
export const STEP_SECONDS = 0.025;

/** A level that grows by this much in one step is a new pluck. */
const PLUCK_RISE = 1.5;
/** A pluck starts sharp, under the thump of the instrument's body. */
const ATTACK_STEPS = 4;
/** A pitch is believed once this many frames in a row each stay near the one before. */
const AGREEING_STEPS = 3;
const AGREEMENT: Cents = 20;
/** The last reading stays long enough for the player to look up from the peg. */
const HOLD_STEPS = 24;
/** The share of the way to a nearby pitch that the needle goes in a step. */
const EASING = 0.3;
const NEW_NOTE: Cents = 50;

/** Takes each frame's pitch and level, and gives the frequency to show, or null to rest. */
export type Needle = (hz: number | null, level: number) => number | null;

export function createNeedle(): Needle {
  let shown: number | null = null;
  let lastHz: number | null = null;
  let lastLevel = 0;
  let sincePluck = 0;
  let sinceBelieved = 0;
  let agreeing = 0;

  return (hz, level) => {
    sincePluck = level > lastLevel * PLUCK_RISE ? 0 : sincePluck + 1;
    agreeing = isWithin(AGREEMENT, lastHz, hz) ? agreeing + 1 : 1;
    lastHz = hz;
    lastLevel = level;

    if (hz !== null && sincePluck >= ATTACK_STEPS && agreeing >= AGREEING_STEPS) {
      shown = shown !== null && isWithin(NEW_NOTE, shown, hz) ? shown + (hz - shown) * EASING : hz;
      sinceBelieved = 0;
    } else if (++sinceBelieved > HOLD_STEPS) {
      shown = null;
    }
    return shown;
  };
}

function isWithin(distance: Cents, a: number | null, b: number | null): boolean {
  return a !== null && b !== null && Math.abs(centsFrom(a, b)) <= distance;
}
