import type { Instrument } from "../lib/music/instrument";
import type { Seconds } from "../lib/rhythm/meter";
import type { SampleId } from "../lib/sound/samples";
import type { Sink, Voice } from "../lib/sound/sink";
import type { Clock } from "../lib/sound/transport";

/** Live sound. */
export interface Scheduler extends Sink, Clock {
  play(sampleId: SampleId, atTime: Seconds, gain?: number, rate?: number): Voice | null;
  /** Decodes an instrument's samples, reporting the share done. One that fails is left out. */
  load(instrument: Instrument, onProgress: (fraction: number) => void): Promise<void>;
  /** A decoded sample, for the export mixer. */
  samplesOf(sampleId: SampleId): Float32Array | undefined;
  /** Nothing may be played while this is false. */
  isAwake(): boolean;
  wake(): Promise<void>;
  sleep(): Promise<void>;
}
