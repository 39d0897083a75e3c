import manifest from "../../assets/samples/manifest.json";
import type { Instrument } from "../lib/music/instrument";
import { CLICKS, type SampleId } from "../lib/sound/samples";

export interface BundledSample {
  readonly id: SampleId;
  /** Metro's handle on the file. It throws when the manifest names one that is not there. */
  asset(): string | number;
}

const files = require.context("../../assets", true, /\.flac$/);

function bundled(id: SampleId, path: string): BundledSample {
  return { id, asset: () => files<string | number>(`./${path}`) };
}

/** Everything that playing this instrument needs. */
export function sampleBank(instrument: Instrument): BundledSample[] {
  return [
    ...Object.entries(CLICKS).map(([name, id]) => bundled(id, `clicks/${name}.flac`)),
    ...manifest
      .filter((entry) => entry.instrument === instrument)
      // First-position chords are playable before the high frets have loaded.
      .sort((a, b) => (a.fret ?? 0) - (b.fret ?? 0))
      .map(({ id, file }) => bundled(id, `samples/${file}`)),
  ];
}
