import { readWav } from "../test/wavFile";
import { forgetNotes, listenFor, soundedSamples, strokeOf } from "./support/audioSpy";
import { expect, test } from "./support/test";

test("a new player tunes, takes the capo for B minor, draws a shape and practises a cueca", async ({
  app,
  context,
}) => {
  const { get, press } = app;
  await context.grantPermissions(["microphone"]);
  await app.open();
  await press("open-tuner");
  await app.named("tuner-string", "A4").click();
  await expect.poll(() => soundedSamples(app.page)).toEqual(["charango-down-2-0"]);
  await press("back");

  await app.pickKey("Bm");
  await press("accept-suggestion");
  await expect(app.card("Bm")).toContainText("Am shape");

  await press("open-search", "new-shape", "fret-5-2", "fret-2-3");
  await expect(get("suggestion").first()).toContainText("sounds Bm at capo 2");
  await get("shape-name-input").fill("Am lleno");
  // Back comes hard on the heels of Save, and must not ask to discard anything.
  await press("shape-save", "back");
  await expect(get("card").last()).toContainText("from Am lleno");

  await press("open-patterns", "genre-cueca");
  await get("pattern-tempo").first().click();
  await press("toggle-pattern", "open-focus");
  await expect(get("tempo-value")).toHaveText("76 bpm");
  await forgetNotes(app.page);
  const finger = await app.fingers.hold(get("card").last());
  await listenFor(app.page, 3.2);
  await finger.lift();
  const sounded = await soundedSamples(app.page);
  expect(sounded.slice(0, 5)).toEqual(strokeOf("42252"));
  expect(sounded).toContain("charango-chasquido");
});

test("a new arranger builds 32 bars on a pattern of their own, transposes and exports", async ({
  app,
}) => {
  const { get, press } = app;
  await app.open();
  await press("tab-songs", "new-song");
  await app.answer("Ojos azules");
  await app.pickKey("Am");

  await press("tab-patterns", "new-pattern");
  await get("step").nth(2).click();
  await press("stroke-repique", "pattern-save");
  await app.named("pattern", "My pattern").getByTestId("pattern-name").click();

  await press("tab-sequencer");
  await app.enterChords("Am C E7 Am G C E7 Am");
  await press("bar-8", "bar-menu", "loop-duplicate", "bar-menu", "loop-duplicate");
  await expect(get("open-bars")).toContainText("32");

  await press("tab-palette");
  await app.pickKey("Em", "transpose");
  await press("tab-sequencer", "transport-rewind");
  await expect(get("chord-event").nth(2)).toHaveText("B7");
  await expect(get("pattern-event").first()).toHaveText("My pattern");

  await press("open-export");
  const { name, bytes } = await app.exportFile();
  const { frames, rate } = readWav(bytes);
  expect(name).toBe("Ojos azules.wav");
  expect(frames.length / rate).toBe(32 * 1.25 + 2.5);
});
