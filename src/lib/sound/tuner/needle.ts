import { type Cents, centsFrom } from "./cents";

/** The needle takes one frame this often. */
export const STEP_SECONDS = 0.025;

/** A level that grows by this much in one step is a new pluck. */
const PLUCK_RISE = 1.5;
/** A pluck starts sharp, under the thump of the instrument's body. */
const ATTACK_STEPS = 5;
/** Below this share of its loudest, a note is dying. */
const DYING_SHARE = 0.7;
/** A pitch is believed once this many frames in a row each stay near the one before. */
const AGREEING_STEPS = 3;
const AGREEMENT: Cents = 20;
/** The last reading stays long enough for the player to look up from the peg. */
const HOLD_STEPS = 24;
/** Within the same note the needle goes this share of the way in a step. To a new one it jumps. */
const EASING = 0.25;
const SAME_NOTE: Cents = 50;

/** Takes each frame's pitch and level, and gives the frequency to show, or null to rest. */
type Needle = (hz: number | null, level: number) => number | null;

export function createNeedle(): Needle {
  let shown: number | null = null;
  let lastHz: number | null = null;
  let lastLevel = 0;
  let loudestShown = 0;
  let sincePluck = 0;
  let sinceBelieved = 0;
  let agreeing = 0;

  return (heard, level) => {
    const plucked = level > lastLevel * PLUCK_RISE;
    sincePluck = plucked ? 0 : sincePluck + 1;
    if (plucked) loudestShown = 0;
    lastLevel = level;

    const hz = level < loudestShown * DYING_SHARE ? asPartOf(shown, heard) : heard;
    agreeing = isWithin(AGREEMENT, lastHz, hz) ? agreeing + 1 : 1;
    lastHz = hz;

    if (hz !== null && sincePluck >= ATTACK_STEPS && agreeing >= AGREEING_STEPS) {
      shown = shown !== null && isWithin(SAME_NOTE, shown, hz) ? shown + (hz - shown) * EASING : hz;
      loudestShown = Math.max(loudestShown, level);
      sinceBelieved = 0;
    } else if (++sinceBelieved > HOLD_STEPS) {
      shown = null;
    }
    return shown;
  };
}

/**
 * An overtone may outlast the fundamental, and still tells the note's pitch. Other strings that ring
 * along make the sound repeat only every few periods, and that tells nothing.
 */
function asPartOf(dying: number | null, hz: number | null): number | null {
  if (dying === null || hz === null) return hz;
  const periods = Math.round(dying / hz);
  if (periods > 1) return isWithin(SAME_NOTE, dying, hz * periods) ? null : hz;
  const fundamental = hz / Math.round(hz / dying);
  return isWithin(SAME_NOTE, dying, fundamental) ? fundamental : hz;
}

function isWithin(distance: Cents, a: number | null, b: number | null): boolean {
  return a !== null && b !== null && Math.abs(centsFrom(a, b)) <= distance;
}
