import { mkdirSync } from "node:fs";
import { writeRows } from "../writeRows";
import { renderHit } from "./hit";
import { BANK_FOLDER, bankEntries, CLICK_FOLDER, type Entry, MANIFEST_PATH } from "./manifest";
import { renderNote } from "./notes";
import { clickHits, mutedHit, percussionHit } from "./percussion";
import type { Signal } from "./signal";
import { readRecordings } from "./soundFont";
import { writeFlac } from "./sox";

/** Where Debian's musescore-general-soundfont-lossless puts it. */
const DEBIAN_SOUNDFONT = "/usr/share/sounds/sf2/MuseScore_General_Full.sf2";

const recordings = readRecordings(process.argv[2] ?? DEBIAN_SOUNDFONT);
const entries = bankEntries();

function render(entry: Entry): Signal {
  if (entry.fret !== null) return renderNote(recordings, entry);
  if (entry.articulation === "muted") return renderHit(mutedHit(recordings, entry));
  return renderHit(percussionHit(recordings, entry));
}

mkdirSync(BANK_FOLDER, { recursive: true });
for (const entry of entries) writeFlac(`${BANK_FOLDER}/${entry.file}`, render(entry));
writeRows(MANIFEST_PATH, entries);

mkdirSync(CLICK_FOLDER, { recursive: true });
for (const [name, hit] of Object.entries(clickHits(recordings))) {
  writeFlac(`${CLICK_FOLDER}/${name}.flac`, renderHit(hit));
}
