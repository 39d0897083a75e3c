import { openPitch } from "../../src/lib/music/instrument";
import type { Semitones } from "../../src/lib/music/pitch";
import type { CLICKS, Percussion } from "../../src/lib/sound/samples";
import type { Hit } from "./hit";
import type { MutedEntry, PercussionEntry } from "./manifest";
import { seededBy } from "./random";
import type { Recordings } from "./soundFont";
import { highPass, lowPass } from "./sox";
import { takeFor } from "./strings";
import { VOICES } from "./voices";

/** A nail on two strings that a finger is resting on: their attacks, and no ring. */
export function mutedHit(recordings: Recordings, { id, instrument, course }: MutedEntry): Hit {
  const between = seededBy(id);
  const voice = VOICES[instrument];
  const pitch = openPitch(instrument, course);
  const first = takeFor(recordings, voice, pitch);
  const second = takeFor(recordings, voice, pitch, first);
  const string = { tone: [highPass(200), ...voice.body], ring: 0.05 };
  const slap = { tone: [highPass(700), lowPass(6000)], ring: 0.06 };
  return {
    peak: -8,
    layers: [
      { ...string, take: first, shift: pitch - first.pitch },
      { ...string, take: second, shift: pitch - second.pitch, level: -4, after: 0.0025 },
      { ...slap, take: recordings["Closed Slap"], shift: between(0, voice.shrink), level: -6 },
    ],
  };
}

export function percussionHit(recordings: Recordings, entry: PercussionEntry): Hit {
  return STROKES[entry.articulation](recordings, VOICES[entry.instrument].shrink);
}

const STROKES: Record<Percussion, (recordings: Recordings, shrink: Semitones) => Hit> = {
  // Only the nails and the slap. The app adds the chord's notes and chokes them.
  chasquido: (recordings, shift) => {
    const nail = { shift, tone: [highPass(2500), lowPass(9000)], ring: 0.025, level: -5 };
    return {
      peak: -2,
      layers: [
        { take: recordings["Closed Slap"], shift, tone: [highPass(900)], ring: 0.12 },
        {
          take: recordings.Cabasa,
          shift: shift - 13,
          tone: [highPass(1500), lowPass(7000)],
          ring: 0.12,
          level: -2,
        },
        { ...nail, take: recordings["Nylon E5"], after: 0.004 },
        { ...nail, take: recordings["Nylon A5"], after: 0.009 },
        { ...nail, take: recordings["Nylon E6"], after: 0.013 },
      ],
    };
  },
  // The woodblock is the knuckle on the top, and the bongo the air in the body.
  golpe: (recordings, shift) => ({
    peak: -1.5,
    layers: [
      { take: recordings["Low Woodblock"], shift: shift - 10, tone: [lowPass(3000)], ring: 0.1 },
      { take: recordings["Low Bongo"], shift: shift - 3, tone: [lowPass(900)], ring: 0.18 },
    ],
  }),
  // The bongo is the palm's thud, and the rim the strings meeting the frets.
  tapa: (recordings, shift) => ({
    peak: -3,
    layers: [
      { take: recordings["Low Bongo"], shift: shift - 7, tone: [lowPass(600)], ring: 0.11 },
      {
        take: recordings["Closed Slap"],
        shift: shift - 6,
        tone: [lowPass(1500)],
        ring: 0.1,
        level: -2,
      },
      {
        take: recordings["Bongo Rim"],
        shift,
        tone: [highPass(1800)],
        ring: 0.04,
        level: -14,
        after: 0.003,
      },
    ],
  }),
};

export function clickHits(recordings: Recordings): Record<keyof typeof CLICKS, Hit> {
  return {
    downbeat: { peak: -3, layers: [{ take: recordings.Clave, ring: 0.2 }] },
    beat: { peak: -6, layers: [{ take: recordings["High Woodblock"], ring: 0.2 }] },
  };
}
