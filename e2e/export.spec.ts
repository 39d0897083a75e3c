import { inBrowser } from "../bench/inBrowser";
import { longProgression, songIn } from "../test/songs";
import { largestDifference, readWav } from "../test/wavFile";
import { openSequencer } from "./support/chart";
import { expect, test } from "./support/test";
import { VARIED_SONG } from "./support/throughGraph";

const SECOND = 48_000;

const peakDecibels = (frames) =>
  20 * Math.log10(frames.reduce((peak, frame) => Math.max(peak, Math.abs(frame)), 0));
const energy = (frames) => frames.reduce((sum, frame) => sum + frame * frame, 0);

async function openExport(app, song) {
  await openSequencer(app, song);
  await app.press("open-export");
}

const cachedFiles = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle("exports", { create: true });
    return Array.fromAsync(folder.keys());
  });

const decode = (page, bytes) =>
  page.evaluate(async (file) => {
    const audio = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(file.buffer);
    return audio.getChannelData(0);
  }, new Uint8Array(bytes));

test("acceptance 9: four looped bars export twice over as a 24-bit WAV of eight", async ({
  app,
}) => {
  await openSequencer(app, songIn("Am", "", { name: "Carnaval demo" }));
  await app.enterChords("Am C E7 Am");
  await app.press("open-export", "export-loop", "repeats-more");
  await expect(app.get("export-summary")).toContainText("8 bars · 0:10 · 1.4 MB");

  const { name, bytes } = await app.exportFile();
  const { frames, ...format } = readWav(bytes);
  expect(name).toBe("Carnaval demo.wav");
  expect(format).toEqual({ channels: 1, rate: SECOND, bits: 24 });
  expect(frames.length).toBe(((8 * 2 * 60) / 96) * SECOND);
  for (const repeat of [frames.subarray(0, 5 * SECOND), frames.subarray(5 * SECOND)]) {
    expect(peakDecibels(repeat)).toBeGreaterThan(-9);
    expect(peakDecibels(repeat)).toBeLessThan(-3);
  }
});

for (const format of ["wav", "m4a"]) {
  test(`a second ${format} export has the same bytes, even with a count-in and the metronome`, async ({
    app,
  }) => {
    await openExport(app, VARIED_SONG);
    await app.press(`export-${format}`);
    const first = await app.exportFile();

    await app.reload();
    await app.press("tab-sequencer", "transport-metronome", "open-count-in", "count-in-2");
    await app.closeSheet();
    await app.press("open-export", `export-${format}`);
    expect((await app.exportFile()).bytes.equals(first.bytes)).toBe(true);
  });
}

test("the M4A decodes to the same music as the WAV", async ({ app, page }) => {
  await openExport(app, VARIED_SONG);
  const wav = readWav((await app.exportFile()).bytes).frames;
  await expect(app.get("export-summary")).toContainText("Exported");
  await app.press("export-m4a");
  await expect(app.get("export-summary")).not.toContainText("Exported");

  const { name, bytes } = await app.exportFile();
  const m4a = await decode(page, bytes);
  const error = wav.map((frame, at) => frame - m4a[at]);
  expect(name).toBe("Song.m4a");
  // AAC comes in packets of 1,024 frames.
  expect(Math.abs(m4a.length - wav.length)).toBeLessThan(1024);
  expect(10 * Math.log10(energy(wav) / energy(error))).toBeGreaterThan(25);
  expect((await cachedFiles(page)).sort()).toEqual(["Song.m4a", "Song.wav"]);
});

test("the exported file is what the live audio graph plays", async ({ app }) => {
  const live = await inBrowser("e2e/support/throughGraph.ts");
  await openExport(app, VARIED_SONG);
  const { frames } = readWav((await app.exportFile()).bytes);
  expect(peakDecibels(live)).toBeGreaterThan(-12);
  expect(largestDifference(live, frames)).toBeLessThan(1e-5);
});

test("Cancel and closing the sheet each stop an export and leave no file", async ({
  app,
  page,
}) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await openExport(app, songIn("Am", longProgression(256), { meter: "4/4", tempo: 30 }));
  await app.press("export-m4a");
  for (const stop of ["export-cancel", "sheet-close"]) {
    await app.press("export-start");
    await expect.poll(() => cachedFiles(page)).not.toEqual([]);
    await app.press(stop);
    await expect(app.get("export-progress")).toHaveCount(0);
    await expect(app.get("export-problem")).toHaveCount(0);
    await expect.poll(() => cachedFiles(page)).toEqual([]);
  }
  expect(downloads).toEqual([]);
});

test("an empty range says so and cannot be exported", async ({ app }) => {
  await openExport(app, songIn("Am", "Am", { loop: { start: 2, end: 4 } }));
  await expect(app.get("export-start")).toBeEnabled();
  await app.press("export-loop");
  await expect(app.get("export-problem")).toContainText("no chords in this range");
  await expect(app.get("export-start")).toBeDisabled();
});

test("more than an hour, or than 16 repeats, is refused with the limit", async ({ app }) => {
  await openExport(app, songIn("Am", "Am", { bars: 256 }));
  await app.press("export-loop", "repeats-value");
  await app.get("dialog-input").fill("17");
  await app.get("dialog-input").press("Enter");
  await expect(app.get("dialog")).toContainText(/1\D+16/);
  await app.answer("12");
  await expect(app.get("export-problem")).toContainText("up to 60 minutes");
  await expect(app.get("export-start")).toBeDisabled();
  await app.press("repeats-less");
  await expect(app.get("export-start")).toBeEnabled();
});

test("full storage says so and leaves no file", async ({ app, page, context, baseURL }) => {
  const session = await context.newCDPSession(page);
  await page.goto("/metadata.json");
  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 5e6 });
  await openExport(app, songIn("Am", longProgression(64), { loop: { start: 0, end: 1 } }));
  await app.press("export-start");
  await expect(app.get("export-problem")).toHaveText("Not enough space to export");
  expect(await cachedFiles(page)).toEqual([]);

  await app.press("export-loop");
  await expect(app.get("export-problem")).toHaveCount(0);
  expect((await app.exportFile()).name).toBe("Song.wav");
});

for (const [name, file] of [
  ['AC/DC: "6\\8"?', "AC_DC_ _6_8__.wav"],
  ["..花祭り ñ 100% #1", "__花祭り ñ 100% #1.wav"],
]) {
  test(`a song called ${name} is exported as ${file}, until the next launch`, async ({
    app,
    page,
  }) => {
    await openExport(app, songIn("Am", "Am", { name }));
    await expect(app.get("export-summary")).toContainText(file);
    expect((await app.exportFile()).name).toBe(file);
    expect(await cachedFiles(page)).toEqual([file]);
    await app.reload();
    await expect.poll(() => cachedFiles(page)).toEqual([]);
  });
}

test("the sheet states the terms of use", async ({ app }) => {
  await openExport(app, songIn("Am", "Am"));
  await expect(app.get("sheet")).toContainText(/free to use.*commercially.*sample pack/);
});
