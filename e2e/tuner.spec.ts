import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { render, TIMBRES, tone } from "../test/signals";
import { soundedNotes } from "./support/audioSpy";
import { audit } from "./support/audit";
import { expect, test as base } from "./support/test";

/** Eight cents under A4. A whole number, so that one second of it loops without a click. */
const PLAYED_HZ = 438;
const RATE = 48_000;

/** Chromium's fake microphone takes 16 bits, where the app's own writer gives 24. */
function wavOf(samples) {
  const data = Int16Array.from(samples, (sample) => sample * 32_767);
  const parts = [
    ["RIFF", Uint32Array.of(36 + data.byteLength), "WAVE"],
    [
      "fmt ",
      Uint32Array.of(16),
      Uint16Array.of(1, 1),
      Uint32Array.of(RATE, RATE * 2),
      Uint16Array.of(2, 16),
    ],
    ["data", Uint32Array.of(data.byteLength), data],
  ];
  return Buffer.concat(parts.flat().map((part) => Buffer.from(part.buffer ?? part)));
}

const test = base.extend({
  async launchOptions({ launchOptions }, use, { project, workerIndex }) {
    const file = join(project.outputDir, `microphone-${workerIndex}.wav`);
    mkdirSync(project.outputDir, { recursive: true });
    writeFileSync(file, wavOf(render(tone(PLAYED_HZ, TIMBRES.rich), RATE, RATE)));
    await use({
      ...launchOptions,
      args: [...launchOptions.args, `--use-file-for-fake-audio-capture=${file}`],
    });
  },
});

test("acceptance 10: a denied microphone is explained, and the tuner starts once it is granted", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await app.press("open-tuner");
  await expect(app.get("empty-state")).toContainText("The tuner needs the microphone");
  const advice = page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await app.press("open-system-settings");
  expect(await advice).toContain("allow the microphone");

  await context.grantPermissions(["microphone"]);
  await expect(app.get("tuner-note")).toHaveText("A4");
});

test.describe("with the microphone allowed", () => {
  test.use({ permissions: ["microphone"] });

  test("the needle shows a flat A, on every size of screen", async ({ app, page }) => {
    await app.open();
    await app.press("open-tuner");
    await expect(app.get("tuner-note")).toHaveText("A4");
    await expect(app.get("tuner-cents")).toHaveText("-8 cents · up to A4");
    const lean = (needle) => Math.asin(new DOMMatrix(getComputedStyle(needle).transform).b);
    await expect.poll(() => app.get("tuner-needle").evaluate(lean)).toBeCloseTo(-0.158, 2);

    for (const [width, height] of [
      [320, 568],
      [390, 844],
      [844, 390],
    ]) {
      await page.setViewportSize({ width, height });
      await expect.poll(() => page.evaluate(audit)).toEqual([]);
      for (const id of ["tuner-cents", "reference-more"])
        await expect(app.get(id)).toBeInViewport({ ratio: 1 });
    }
  });

  test("a tapped string sounds and is measured against until it is tapped again", async ({
    app,
    page,
  }) => {
    await app.open();
    await app.press("open-tuner");
    const lowE = app.named("tuner-string", "E4");
    await lowE.click();
    await expect(app.get("tuner-note")).toHaveText("E4");
    await expect(app.get("tuner-cents")).toHaveText("+492 cents · down to E4");
    await lowE.click();
    await expect(app.get("tuner-note")).toHaveText("A4");
    expect(await soundedNotes(page)).toMatchObject([{ sample: "charango-down-3-0", rate: 1 }]);

    await app.press("instrument-ronroco");
    await expect(app.get("tuner-string")).toHaveText(["D4", "G4", "B3", "B4", "E4", "B4"]);
  });

  test("a reference pitch typed with a comma moves the reading and the note, and is kept", async ({
    app,
    page,
  }) => {
    await app.open();
    await app.press("open-tuner", "reference-value");
    await app.answer("450,1");
    await expect(app.get("dialog")).toContainText("Enter a number from 430 to 450.");
    await app.answer("437,5");
    await expect(app.get("tuner-cents")).toHaveText("+2 cents · in tune");
    await app.named("tuner-string", "A4").click();
    await expect.poll(async () => (await soundedNotes(page))[0]?.rate).toBeCloseTo(437.5 / 440, 5);

    await app.reload();
    await app.press("open-tuner");
    await expect(app.get("reference-value")).toHaveText("437.5 Hz");
  });

  test("only the tuner takes the microphone, unprocessed, and leaving releases it", async ({
    app,
    page,
  }) => {
    await page.addInitScript(() => {
      const { getUserMedia } = MediaDevices.prototype;
      window.tracks = [];
      MediaDevices.prototype.getUserMedia = async function (wanted) {
        const stream = await getUserMedia.call(this, wanted);
        window.tracks.push(...stream.getTracks());
        return stream;
      };
    });
    const tracks = () =>
      page.evaluate(() =>
        window.tracks.map((track) => ({ ...track.getSettings(), state: track.readyState })),
      );
    await app.open();
    await app.press("tab-sequencer", "tab-patterns", "tab-songs", "open-settings", "back");
    expect(await tracks()).toEqual([]);

    await app.press("open-tuner");
    await expect(app.get("tuner-note")).toBeVisible();
    expect(await tracks()).toMatchObject([
      { state: "live", echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    ]);
    await app.press("back");
    await expect.poll(tracks).toMatchObject([{ state: "ended" }]);
  });
});
