import { createPitchDetector } from "./detector";
import { createNeedle, STEP_SECONDS } from "./needle";

export interface PitchTracker {
  /**
   * Takes the microphone's next buffer, of any length and rate. Gives the frequency to show now,
   * or null when the needle should rest.
   */
  hear(samples: Float32Array, sampleRate: number): number | null;
}

interface Stream {
  readonly sampleRate: number;
  hear(samples: Float32Array): number | null;
}

export function createPitchTracker(): PitchTracker {
  let stream: Stream | undefined;
  return {
    hear(samples, sampleRate) {
      // Plugging in a headset can change the rate from one buffer to the next.
      if (stream?.sampleRate !== sampleRate) stream = createStream(sampleRate);
      return stream.hear(samples);
    },
  };
}

/** Cuts the sound into even steps, so that the needle moves alike whatever the buffers' length. */
function createStream(sampleRate: number): Stream {
  const detector = createPitchDetector(sampleRate);
  const needle = createNeedle();
  const stepLength = Math.ceil(STEP_SECONDS * sampleRate);
  let untilStep = stepLength;
  let shown: number | null = null;

  return {
    sampleRate,
    hear(samples) {
      let from = 0;
      while (samples.length - from >= untilStep) {
        detector.write(samples, from, from + untilStep);
        shown = needle(detector.pitch(), detector.level());
        from += untilStep;
        untilStep = stepLength;
      }
      detector.write(samples, from, samples.length);
      untilStep -= samples.length - from;
      return shown;
    },
  };
}
