import { longProgression, songIn } from "../test/songs";
import { forgetNotes, listenFor, soundedNotes, soundedSamples, strokeOf } from "./support/audioSpy";
import { expectChords, openSequencer, switchPattern } from "./support/chart";
import { expect, test } from "./support/test";

const GRIPS = { Am: "20000", C: "00030", D: "22202", G: "02323", A: "21000", E7: "12020" };
const strumsOf = (chords) => chords.split(" ").flatMap((name) => strokeOf(GRIPS[name]));

/** With no pattern, each chord is strummed once. */
const bare = (home, chords, fields?) => ({ ...songIn(home, chords, fields), patternLane: [] });

async function playThrough(app) {
  await forgetNotes(app.page);
  await app.press("transport-play");
  await expect.poll(() => soundedSamples(app.page)).not.toEqual([]);
  await expect(app.get("transport-play")).toHaveAccessibleName("Play");
}

async function setBars(app, bars) {
  await app.press("open-bars", "bars-value");
  await app.answer(String(bars));
  await app.closeSheet();
}

test("acceptance 4: transposing from C to D moves the palette and the progression", async ({
  app,
  page,
}) => {
  await app.openWith({ songs: [bare("C", "C F G", { bars: 3 })] });
  await app.pickKey("D", "transpose");
  await expect(app.get("card-name")).toContainText(["D", "Em", "F♯m", "G", "A", "Bm", "C♯dim"]);
  await app.press("tab-sequencer");
  await expectChords(app, "D:1 G:2 A:3");
  await playThrough(app);
  expect(await soundedSamples(page)).toEqual(strumsOf("D G A"));
});

test("acceptance 6: a 3/4 pattern on a 4/4 lane shows a warning that says why", async ({ app }) => {
  await app.open();
  await app.pickKey("C");
  await app.press("tab-sequencer", "open-meter", "meter-4/4");
  await app.closeSheet();
  await app.enterChords("C");
  await expect(app.get("pattern-event")).toHaveText("Huayno");

  await switchPattern(app, 1, "cueca", "Cueca in 3/4");
  await expect(app.get("fit-warning")).toContainText("does not fit 4/4");
  await app.press("pattern-bar-1");
  await expect(app.get("sheet")).toContainText("does not line up with bars of 4/4");
  await app.closeSheet();

  await app.press("open-meter", "meter-6/8");
  await app.closeSheet();
  await expect(app.get("pattern-event")).toHaveText("Cueca in 3/4");
});

test("acceptance 7: two bars of clicks, then the first chord on the downbeat", async ({
  app,
  page,
}) => {
  await openSequencer(app, songIn("Am", "Am", { bars: 1, tempo: 120 }));
  await app.press("open-count-in", "count-in-2");
  await app.closeSheet();
  await playThrough(app);

  const notes = (await soundedNotes(page)).slice(0, 5);
  expect(notes.map(({ sample, time }) => `${sample} ${(time - notes[0].time).toFixed(4)}`)).toEqual(
    [
      "downbeat 0.0000",
      "beat 0.5000",
      "downbeat 1.0000",
      "beat 1.5000",
      "charango-down-5-2 2.0000",
    ],
  );
});

test("step entry writes bars, beats and rests, steps back, and is undone and saved", async ({
  app,
}) => {
  await openSequencer(app, songIn("Am"));
  await expect(app.get("empty-state")).toContainText("Add a chord");
  await app.enterChords("Am");
  await app.press("entry-rest", "entry-unit");
  await app.enterChords("F");
  await app.press("entry-unit");
  await app.enterChords("G C Dm");
  await expectChords(app, "Am:1 F:3 G:3 C:4 Dm:5");
  await expect(app.get("open-bars")).toContainText("5");

  await app.press("entry-back", "entry-back");
  await expectChords(app, "Am:1 F:3 G:3");
  await app.press("undo", "undo", "redo");
  await app.enterChords("E7");
  await app.reload();
  await app.press("tab-sequencer");
  await expectChords(app, "Am:1 F:3 G:3 C:4 E7:5");
});

test("a chord's buttons move, resize and delete it", async ({ app }) => {
  await openSequencer(app, songIn("Am", "Am C"));
  await app.named("chord-event", "Am").click();
  await app.press("chord-later", "chord-longer", "chord-longer");
  await expectChords(app, "Am:1");
  await app.press("chord-later");
  await expectChords(app, "Am:2");
  await app.press("chord-earlier", "chord-shorter", "chord-shorter", "chord-shorter");
  await expect(app.get("chord-shorter")).toBeDisabled();
  await app.press("chord-delete");
  await expect(app.get("empty-state")).toContainText("Add a chord");
});

test("bars are duplicated, inserted and deleted, and so is a looped phrase", async ({ app }) => {
  await openSequencer(app, songIn("Am", "Am C E7"));
  await app.press("bar-2", "bar-duplicate");
  await expectChords(app, "Am:1 C:2 C:3 E7:4");
  await app.press("bar-insert");
  await expectChords(app, "Am:1 C:3 C:4 E7:5");
  await app.press("bar-delete", "bar-delete");
  await expectChords(app, "Am:1 C:2 E7:3");
  await app.press("bar-menu", "loop-to", "bar-menu", "loop-duplicate");
  await expectChords(app, "Am:1 C:2 Am:3 C:4 E7:5");
});

test("fewer bars hide chords, and editing one that is half hidden adds no bars", async ({
  app,
}) => {
  await openSequencer(app, songIn("Am", "Am - E7"));
  await app.named("chord-event", "Am").click();
  await app.press("chord-longer", "chord-longer");
  await setBars(app, 1);
  await app.press("chord-shorter");
  await expectChords(app, "Am:1");
  await expect(app.get("bar-2")).toHaveCount(0);
  await setBars(app, 3);
  await expectChords(app, "Am:1 E7:3");
});

test("a song plays from the selected bar, with the metronome if it is on", async ({
  app,
  page,
}) => {
  await openSequencer(app, bare("Am", "Am C G E7"));
  await app.press("bar-3", "transport-metronome");
  await playThrough(app);
  const samples = await soundedSamples(page);
  expect(samples.filter((id) => id.startsWith("charango"))).toEqual(strumsOf("G E7"));
  expect(samples.filter((id) => id.endsWith("beat"))).toHaveLength(4);
});

test("a chord written while the loop plays is heard the next time round", async ({ app, page }) => {
  await openSequencer(app, bare("Am", "Am", { bars: 2, tempo: 200 }));
  await app.press("transport-looping", "transport-play");
  await app.enterChords("G");
  await expect
    .poll(async () => (await soundedSamples(page)).join())
    .toContain(strumsOf("Am G Am G").join());
});

for (const mode of ["step", "row"]) {
  test(`in ${mode} mode the view follows the playhead, and every rewind brings it back`, async ({
    app,
    page,
  }) => {
    await openSequencer(app, songIn("Am", longProgression(256), { tempo: 300 }));
    await app.press(`entry-${mode}`, "transport-rewind", "transport-play");
    await listenFor(page, 8);
    await expect(page.getByTestId("bar-1")).not.toBeInViewport();
    await expect(app.get("playhead").and(page.locator('[style*="opacity: 1"]'))).toBeInViewport();
    await app.press("transport-play", "transport-rewind");
    await expect(app.get("bar-1")).toBeInViewport();
  });
}

test("the view follows the cursor to bar 256, the last there is, and stays there in the roll", async ({
  app,
}) => {
  await openSequencer(app, songIn("Am", longProgression(255)));
  await app.enterChords("Dm");
  await expect(app.named("chord-event", "Dm")).toBeInViewport();
  await app.enterChords("Em");
  await expect(app.get("toast")).toHaveText("A song can have up to 256 bars.");
  await expect(app.get("open-bars")).toContainText("256");
  await expect(app.get("spare-bar")).toHaveCount(0);
  await app.press("entry-row");
  await expect(app.get(/^bar-24\d$/).first()).toBeVisible();
});

test("a cueca is arranged from nothing, with a slip mended on the way", async ({ app }) => {
  await app.open();
  await app.pickKey("Am");
  await app.press("open-search");
  for (const name of ["D", "A7"]) {
    await app.get("search-input").fill(name);
    await app.named("result", name).first().getByTestId("result-add").click();
  }
  await app.press("back", "open-patterns", "genre-cueca");
  await app.named("pattern", "Cueca").getByTestId("pattern-name").click();
  await app.press("tab-sequencer");
  await expect(app.get("open-meter")).toHaveText("6/8");

  await app.enterChords("Am E7 Am F Em C F G");
  await app.named("chord-event", "Em").click();
  await app.enterChords("G");
  await app.press("spare-bar");
  await app.enterChords("C D C E7 Am A7 Dm G C");
  await switchPattern(app, 16, "cueca", "Cueca ending");

  await app.page.setViewportSize({ width: 1024, height: 1366 });
  await expectChords(
    app,
    "Am:1 E7:2 Am:3 F:4 G:5 C:6 F:7 G:8 C:9 D:10 C:11 E7:12 Am:13 A7:14 Dm:15 G:16 C:17",
  );
  // At eight bars a row, each of the two patterns runs on into a second row.
  await expect(app.get("pattern-event")).toHaveText([
    "Cueca",
    "Cueca",
    "Cueca ending",
    "Cueca ending",
  ]);
});
