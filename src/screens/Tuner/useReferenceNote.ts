import { useRef } from "react";
import { useStores } from "../../hooks/useStores";
import { type Instrument, openPitch } from "../../lib/music/instrument";
import type { Seconds } from "../../lib/rhythm/meter";
import { noteSample, SAMPLED_A4_HZ } from "../../lib/sound/samples";
import type { Voice } from "../../lib/sound/sink";
import type { TunerString } from "../../lib/sound/tuner/strings";

interface ReferenceNote {
  play(instrument: Instrument, string: TunerString, referenceHz: number): void;
  /** While it is, the microphone hears the phone and not the instrument. */
  isSounding(): boolean;
}

/** The note is stopped after this long, so that its tail is not taken for the instrument. */
const LENGTH: Seconds = 1.5;

export function useReferenceNote(): ReferenceNote {
  const { output, services } = useStores();
  const { scheduler } = services;
  const last = useRef<{ voice: Voice; until: Seconds }>(null);
  const sounding = (): Voice | null =>
    last.current && scheduler.now() < last.current.until ? last.current.voice : null;
  return {
    play: (instrument, { course, pitch }, referenceHz) =>
      output.whenAwake(() => {
        const time = scheduler.now();
        const previous = sounding();
        previous?.sustain();
        previous?.damp(time);

        // The octave pair's high string has no sample to itself, but course 1 is the same note.
        const sampled = pitch === openPitch(instrument, course) ? course : 1;
        const sample = noteSample(instrument, "down", sampled, 0);
        const voice = scheduler.play(sample, time, 1, referenceHz / SAMPLED_A4_HZ);
        voice?.damp(time + LENGTH);
        last.current = voice && { voice, until: time + LENGTH };
      }),
    // An interruption stops the audio clock, and the note with it.
    isSounding: () => scheduler.isAwake() && sounding() !== null,
  };
}
