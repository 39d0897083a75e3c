import manifest from "../../assets/samples/manifest.json";
import { PRESETS } from "../../src/lib/rhythm/presets";
import { createStrings } from "../../src/lib/sound/strings";
import { startTake, takeScore } from "../../src/lib/sound/take";
import { createTransport } from "../../src/lib/sound/transport";
import { createAudioScheduler } from "../../src/services/audioScheduler";
import { withPatterns } from "../../test/arranging";
import { createRecordingScheduler } from "../../test/recordingScheduler";
import { songIn } from "../../test/songs";

/** Five seconds with repiques, muted strokes, knocks and a gap. */
export const VARIED_SONG = withPatterns(songIn("Am", "Am C - E7 Am", { tempo: 120, seed: 1 }), {
  1: "huayno-repique",
  3: "huayno-muted",
  4: "tobas-golpe",
});

const SECONDS = 8;

/** Runs in a page: plays that song as the app does, into a real audio graph, and gives its frames. */
export default async function throughGraph() {
  const bank = await Promise.all(
    manifest
      .filter(({ instrument }) => instrument === "charango")
      .map(async ({ id, file }) => {
        const bytes = await (await fetch(`/assets/samples/${file}`)).arrayBuffer();
        return { id, asset: () => bytes };
      }),
  );
  const context = new OfflineAudioContext(1, SECONDS * 48_000, 48_000);
  const scheduler = createAudioScheduler(context, () => bank);
  await scheduler.load("charango", () => {});

  const clock = createRecordingScheduler();
  const take = startTake({ song: VARIED_SONG, patterns: PRESETS }, 0, 0, 0);
  createTransport(clock, createStrings(scheduler), () => {}).perform(takeScore(take), 0);
  clock.advance(SECONDS);
  return (await context.startRendering()).getChannelData(0);
}
