import type { Instrument } from "../../src/lib/music/instrument";
import type { Semitones } from "../../src/lib/music/pitch";
import type { Decibels } from "./signal";
import { bell, type Effect, highShelf, lowPass } from "./sox";

/** What turns the recorded guitar into one of the two instruments. */
export interface Voice {
  /** Playing a recording this far above its pitch shrinks the body that it was recorded on. */
  readonly shrink: Semitones;
  /** One fixed filter for every note. */
  readonly body: readonly Effect[];
  /** What an A4 loses in a second, once the attack is over. */
  readonly decay: Decibels;
}

export const VOICES: Record<Instrument, Voice> = {
  charango: {
    shrink: 5,
    body: [bell(500, 6), bell(1150, -6, 1.3), highShelf(7000, -5), lowPass(12_000)],
    decay: 21,
  },
  ronroco: {
    shrink: 2,
    body: [bell(370, 6), bell(1000, -4, 1.3), highShelf(2500, -4), lowPass(9000)],
    decay: 17,
  },
};
