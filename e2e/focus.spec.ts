import { BUILTIN_SHAPES } from "../src/lib/music/builtinShapes";
import { GENRES, refOf } from "../src/lib/rhythm/pattern";
import { addShape } from "../src/lib/song/palette";
import { preset, songIn } from "../test/songs";
import { listenFor, soundedSamples, strokeOf } from "./support/audioSpy";
import { pointOf } from "./support/fingers";
import {
  expectStopOnLift,
  expectSwitchOnBarLine,
  expectTempo,
  plainLibrary,
} from "./support/grooves";
import { expect, test } from "./support/test";

async function holdAm(app, fields?) {
  await app.openWith(plainLibrary(fields));
  await app.press("toggle-pattern", "open-focus");
  await expect(app.get("focus-slot")).toHaveCount(2);
  return app.fingers.hold(app.card("Am"));
}

function fullSong() {
  const focusSlots = GENRES.slice(-6).map((genre) => refOf(preset(`${genre}-ending`)));
  const shapes = BUILTIN_SHAPES.filter((_, index) => index % 47 === 30).slice(0, 14);
  return shapes.reduce((song, shape) => addShape(song, shape), songIn("Am", "", { focusSlots }));
}

test("acceptance 12: Focus does not scroll, and a second finger switches pattern at the next bar", async ({
  app,
  page,
}) => {
  const finger = await holdAm(app, { tempo: 30 });
  const box = await app.card("Am").boundingBox();
  await finger.moveTo({ x: box.x + 20, y: box.y + 300 }, 4);
  await finger.moveTo({ x: box.x + 20, y: 5 }, 4);
  expect(await app.card("Am").boundingBox()).toEqual(box);

  const ups = app.named("focus-slot", "Ups");
  // Early in a bar of four seconds, so that there is time to see the switch waiting.
  await page.waitForFunction(() => {
    const { context, notes } = window.audioSpy;
    return (context.currentTime - notes[0].time) % 4 < 1;
  });
  await app.fingers.tap(ups);
  await expect(ups).toContainText("next bar");
  await expectSwitchOnBarLine(page, 4);
  await expect(ups).toHaveText("Ups");
  await expect(ups).toBeChecked();
  await expectStopOnLift(page, finger);
});

test("a second finger changes the tempo", async ({ app, page }) => {
  await holdAm(app);
  await app.fingers.tap(app.get("tempo-less"));
  await app.fingers.tap(app.get("tempo-less"));
  await expectTempo(page, 118);
});

test("turning the phone in the middle of a hold neither stops the pattern nor leaves it stuck", async ({
  app,
  page,
}) => {
  const finger = await holdAm(app);
  await page.setViewportSize({ width: 844, height: 390 });
  await listenFor(page, 1);
  await expectTempo(page, 120);
  await expectStopOnLift(page, finger);
});

test("a stray finger does not exit, and leaving stops a held card", async ({ app, page }) => {
  await holdAm(app);
  await app.fingers.tap(app.get("back"));
  await expectTempo(page, 120);
  await app.get("back").press("Enter");
  await expect(app.get("focus")).toHaveCount(0);
  await listenFor(page, 0.3);
  const sounded = await soundedSamples(page);
  await listenFor(page, 1);
  expect(await soundedSamples(page)).toEqual(sounded);
});

test("cards strum by their sides and cannot be edited, until a slot turns the pattern on", async ({
  app,
  page,
}) => {
  await app.openWith({ songs: [songIn("Am")] });
  await app.press("open-focus");
  await expect(app.get("focus-slot")).toHaveText(["Huayno", "Huaynorepique", "Huaynoending"]);
  const finger = await app.fingers.hold(app.card("Am"), 0.25);
  await listenFor(page, 1);
  await finger.lift();
  expect(await soundedSamples(page)).toEqual(strokeOf("20000", "up"));
  await expect(app.get("sheet")).toHaveCount(0);

  await app.fingers.tap(app.get("focus-slot").nth(1));
  await expect(app.get("focus-pattern")).toBeChecked();
  await app.press("back");
  await expect(app.get("open-patterns")).toContainText("repique");
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [568, 320],
  [844, 390],
]) {
  test(`24 cards and six slots fit ${width}×${height}, each large enough for a thumb`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.openWith({ songs: [fullSong()] });
    await app.press("toggle-pattern", "open-focus");
    await expect(app.get("focus-slot")).toHaveCount(6);
    await expect(app.get("card")).toHaveCount(24);
    const boxes = () =>
      app
        .get("card")
        .evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().toJSON()));
    const before = await boxes();
    const exit = await app.get("back").boundingBox();
    const slot = await app.get("focus-slot").first().boundingBox();
    for (const box of before) {
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
      expect(box.top).toBeGreaterThanOrEqual(exit.y + exit.height + 16);
      expect(box.bottom).toBeLessThanOrEqual(slot.y);
      expect(box.right).toBeLessThanOrEqual(width);
    }
    await expect(app.get("focus-slot").last()).toBeInViewport({ ratio: 1 });

    await app.fingers.drag(
      await pointOf(app.get("card").last()),
      await pointOf(app.get("card").first()),
    );
    expect(await boxes()).toEqual(before);
  });
}
