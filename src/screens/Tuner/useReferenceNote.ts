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

const LENGTH: Seconds = 1.5;

export function useReferenceNote(): ReferenceNote {
  const { output, services } = useStores();
  const { scheduler } = services;
  const last = useRef<{ voice: Voice | null; time: Seconds }>(null);
  return {
    play: (instrument, { course, pitch }, referenceHz) =>
      output.whenAwake(() => {
        const time = scheduler.now();
        // The octave pair's high string has no sample to itself, but course 1 is the same note.
        const sample = noteSample(
          instrument,
          "down",
          pitch === openPitch(instrument, course) ? course : 1,
          0,
        );
        last.current?.voice?.damp(time);
        last.current = {
          voice: scheduler.play(sample, time, 1, referenceHz / SAMPLED_A4_HZ),
          time,
        };
      }),
    isSounding: () => last.current !== null && scheduler.now() < last.current.time + LENGTH,
  };
}
