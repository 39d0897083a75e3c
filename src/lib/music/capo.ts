import { LIMITS } from "../limits";
import { indices } from "../list";
import { shapesFor } from "./builtinShapes";
import type { Chord } from "./chord";
import type { Instrument, Setup } from "./instrument";

interface SetupScore {
  readonly setup: Setup;
  /** How many of the chords have an open shape on this setup. */
  readonly open: number;
}

export interface SetupSuggestion {
  readonly best: SetupScore;
  /** The best capo on the other instrument, since most players own only one. */
  readonly other: SetupScore;
}

export const CAPOS: readonly number[] = indices(LIMITS.capo.max + 1);

function bestCapo(chords: readonly Chord[], instrument: Instrument): SetupScore {
  return CAPOS.map((capo) => {
    const setup = { instrument, capo };
    const open = chords.filter((chord) => shapesFor(chord, setup).some((shape) => shape.open));
    return { setup, open: open.length };
  }).reduce((best, score) => (score.open > best.open ? score : best));
}

/** The setup with the most open shapes. Ties go to the lower capo, then to the charango. */
export function suggestSetup(chords: readonly Chord[]): SetupSuggestion {
  const charango = bestCapo(chords, "charango");
  const ronroco = bestCapo(chords, "ronroco");
  const ronrocoLead = ronroco.open - charango.open || charango.setup.capo - ronroco.setup.capo;
  return ronrocoLead > 0 ? { best: ronroco, other: charango } : { best: charango, other: ronroco };
}
