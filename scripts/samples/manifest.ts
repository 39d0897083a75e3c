import { indices } from "../../src/lib/list";
import { COURSES, type Course, type Instrument, INSTRUMENTS } from "../../src/lib/music/instrument";
import {
  type Direction,
  LAST_SAMPLED_FRET,
  mutedSample,
  noteSample,
  PERCUSSION,
  type Percussion,
  percussionSample,
  type SampleId,
} from "../../src/lib/sound/samples";

export const BANK_FOLDER = "assets/samples";
export const CLICK_FOLDER = "assets/clicks";
export const MANIFEST_PATH = `${BANK_FOLDER}/manifest.json`;

interface EntryOf<Articulation, OnCourse, AtFret> {
  readonly id: SampleId;
  readonly instrument: Instrument;
  readonly course: OnCourse;
  readonly fret: AtFret;
  readonly articulation: Articulation;
  /** Relative to the manifest. */
  readonly file: string;
}

export type NoteEntry = EntryOf<Direction, Course, number>;
export type MutedEntry = EntryOf<"muted", Course, null>;
export type PercussionEntry = EntryOf<Percussion, null, null>;
export type Entry = NoteEntry | MutedEntry | PercussionEntry;

export function bankEntries(): Entry[] {
  return INSTRUMENTS.flatMap((instrument) => [
    ...COURSES.flatMap((course) => noteEntries(instrument, "down", course)),
    ...COURSES.flatMap((course) => noteEntries(instrument, "up", course)),
    ...COURSES.map((course) => mutedEntry(instrument, course)),
    ...PERCUSSION.map((percussion) => percussionEntry(instrument, percussion)),
  ]);
}

function noteEntries(instrument: Instrument, articulation: Direction, course: Course): NoteEntry[] {
  return indices(LAST_SAMPLED_FRET[articulation] + 1).map((fret) => {
    const id = noteSample(instrument, articulation, course, fret);
    return { id, instrument, course, fret, articulation, file: `${id}.flac` };
  });
}

function mutedEntry(instrument: Instrument, course: Course): MutedEntry {
  const id = mutedSample(instrument, course);
  return { id, instrument, course, fret: null, articulation: "muted", file: `${id}.flac` };
}

function percussionEntry(instrument: Instrument, articulation: Percussion): PercussionEntry {
  const id = percussionSample(instrument, articulation);
  return { id, instrument, course: null, fret: null, articulation, file: `${id}.flac` };
}
