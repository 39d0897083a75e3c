import { SAMPLE_RATE } from "../../src/lib/sound/samples";
import { type Bank, readBank } from "./measure/bank";
import { distanceFromReference, ringTimes, strummed, strummedShares } from "./measure/chords";
import {
  edgeLevel,
  fretSteps,
  loudness,
  onsetOf,
  pitchErrors,
  type Reading,
} from "./measure/readings";
import { centroidOf } from "./measure/spectrum";
import { peakLevel } from "./signal";

function range(values: readonly number[]): string {
  return `${Math.min(...values).toFixed(2)} to ${Math.max(...values).toFixed(2)}`;
}

function total(values: readonly number[]): string {
  return values.reduce((a, b) => a + b).toFixed(1);
}

function worst(readings: readonly Reading[]): string {
  const { id, value } = readings.reduce((a, b) => (b.value > a.value ? b : a));
  return `${value.toFixed(2)} (${id})`;
}

/** The figures of docs/samples.md. */
function figuresOf(bank: Bank): Record<string, string> {
  const signals = bank.map(({ signal }) => signal);
  const notes = bank.filter(({ fret }) => fret !== null).map(({ signal }) => signal);
  const shares = strummedShares(bank);
  return {
    "Size, MB": total(bank.map(({ bytes }) => bytes / 1e6)),
    "Length, s": total(signals.map(({ length }) => length / SAMPLE_RATE)),
    "Note length, s": range(notes.map(({ length }) => length / SAMPLE_RATE)),
    "Note peak, dBFS": range(notes.map(peakLevel)),
    "Pitch error, cents": worst(pitchErrors(bank)),
    "Onset, ms": range(signals.map((signal) => onsetOf(signal) * 1000)),
    "Loudness step, dB": worst(fretSteps(bank, loudness)),
    "Peak step, dB": worst(fretSteps(bank, peakLevel)),
    "Edges, dBFS": range(signals.map(edgeLevel)),
    "Charango chord's ring, s": range(ringTimes(bank, "charango")),
    "Ronroco chord's ring, s": range(ringTimes(bank, "ronroco")),
    "Charango's centroid, Hz": centroidOf(strummed(bank, "charango")).toFixed(0),
    "Ronroco's centroid, Hz": centroidOf(strummed(bank, "ronroco")).toFixed(0),
    "Octave bands, dB": shares.map((share) => share.toFixed(1)).join(" "),
    "From the reference, dB": distanceFromReference(shares).toFixed(2),
  };
}

void readBank().then((bank) => console.table(figuresOf(bank)));
