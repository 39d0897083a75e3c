import { addMute } from "../src/lib/song/palette";
import { gaps } from "../test/rhythm";
import { songIn } from "../test/songs";
import {
  listenFor,
  soundedNotes,
  soundedSamples,
  soundedStrokes,
  strokeOf,
} from "./support/audioSpy";
import { pointOf } from "./support/fingers";
import {
  expectStopOnLift,
  expectSwitchOnBarLine,
  expectTempo,
  plainLibrary,
} from "./support/grooves";
import { expect, test } from "./support/test";

async function holdAm(app) {
  await app.openWith(plainLibrary());
  await app.press("toggle-pattern");
  return app.fingers.hold(app.card("Am"));
}

/** Waits for the control to stop sliding in, since a finger does not wait as a click does. */
async function tapSettled(app, control) {
  await control.click({ trial: true });
  await app.fingers.tap(control);
}

test("acceptance 3: a held huayno loops for four bars, and stops within a step of release", async ({
  app,
  page,
}) => {
  const beat = 60 / 96;
  const figure = [0, beat / 2 - 0.024, (beat * 3) / 4 - 0.012];
  await app.open();
  await app.pickKey("G");
  await app.press("toggle-pattern");
  await expect(app.get("toggle-play")).toBeChecked();
  await expect(app.get("open-patterns")).toContainText("Huayno");

  const finger = await app.fingers.hold(app.card("G"));
  await expect.poll(async () => (await soundedStrokes(page)).length).toBeGreaterThan(26);
  await expectStopOnLift(page, finger, beat / 4);

  const strokes = await soundedStrokes(page);
  const written = Array.from(
    { length: 300 },
    (_, index) => strokes[0].time + Math.floor(index / 3) * beat + figure[index % 3],
  );
  const places = strokes.map(({ time }) =>
    written.findIndex((due) => Math.abs(time - due) < 0.0031),
  );
  expect(Math.min(...gaps(places))).toBe(1);
  expect(places.at(-1)).toBeGreaterThanOrEqual(4 * 6 - 1);
  expect(strokes.map(({ sample }) => sample.includes("-up-"))).toEqual(
    places.map((place) => place % 3 === 2),
  );
  const ringing = (await soundedNotes(page)).slice(-5).map(({ time, stop }) => stop - time);
  expect(Math.min(...ringing)).toBeGreaterThan(0.5);
});

test("moving to another card keeps the beat, and lifting the older finger does nothing", async ({
  app,
  page,
}) => {
  const older = await holdAm(app);
  await listenFor(page, 0.4);
  const newer = await app.fingers.hold(app.card("E7"));
  await older.lift();
  await listenFor(page, 1.5);
  await expectStopOnLift(page, newer);

  const strokes = await soundedStrokes(page);
  for (const { time } of strokes) {
    const eighths = (time - strokes[0].time) * 4;
    expect(eighths).toBeCloseTo(Math.round(eighths), 3);
  }
  expect(strokes.map(({ sample }) => sample.at(-1)).join("")).toMatch(/^2+1+$/);
  expect((await soundedSamples(page)).slice(-5)).toEqual(strokeOf("12020"));
});

test("a finger that drifts off its card keeps it playing", async ({ app, page }) => {
  const finger = await holdAm(app);
  await finger.moveTo(await pointOf(app.card("E7")));
  await expectTempo(page, 120);
  expect(new Set(await soundedSamples(page))).toEqual(new Set(strokeOf("20000")));
  await expectStopOnLift(page, finger);
});

test("the Mute card plays the rhythm on muted strings", async ({ app, page }) => {
  await app.openWith({ songs: [addMute(songIn("Am"))] });
  await app.press("toggle-pattern");
  await app.fingers.hold(app.card("Mute"));
  await expect.poll(async () => (await soundedNotes(page)).length).toBeGreaterThan(25);
  expect(new Set(await soundedSamples(page))).toEqual(
    new Set([1, 2, 3, 4, 5].map((course) => `charango-muted-${course}`)),
  );
});

test("the tempo is set by buttons, typing, the slider and the suggestion, and is kept", async ({
  app,
}) => {
  const tempo = app.get("tempo-value");
  const slider = app.get("tempo-slider");
  await app.open();
  await app.press("open-tempo", "tempo-more", "tempo-more", "tempo-less");
  await expect(tempo).toHaveText("97 bpm");

  await app.press("tempo-value");
  await app.answer("301");
  await expect(app.get("dialog")).toContainText("from 30 to 300");
  await app.answer("１２０，４");
  await expect(tempo).toHaveText("120 bpm");

  await app.press("tempo-suggested");
  await expect(tempo).toHaveText("96 bpm");

  await app.fingers.tap(slider);
  await expect(tempo).toHaveText("165 bpm");
  await app.fingers.drag(await pointOf(slider), await pointOf(slider, 1));
  await expect(tempo).toHaveText("300 bpm");
  await expect(app.get("tempo-more")).toBeDisabled();

  await app.reload();
  await expect(app.get("open-tempo")).toHaveText("300");
});

test("tapping the beat sets the tempo", async ({ app, page }) => {
  await app.open();
  await app.press("open-tempo");
  await app.get("tempo-tap").click({ trial: true });
  for (const time of [0, 400, 800, 1200]) {
    await page.clock.setFixedTime(time);
    await app.fingers.tap(app.get("tempo-tap"));
  }
  await expect(app.get("tempo-value")).toHaveText("150 bpm");
});

test("a second finger changes the tempo while a card is held", async ({ app, page }) => {
  const finger = await holdAm(app);
  await app.fingers.tap(app.get("open-tempo"));
  await tapSettled(app, app.get("tempo-more"));
  await expectTempo(page, 121);

  const slider = app.get("tempo-slider");
  await app.fingers.drag(await pointOf(slider, 0.3), await pointOf(slider));
  await expectTempo(page, 165);

  await app.fingers.tap(app.get("sheet-close"));
  await expect(app.get("sheet")).toHaveCount(0);
  await expectTempo(page, 165);
  await expectStopOnLift(page, finger);
});

test("a card plays on when the tempo sheet covers it", async ({ app, page }) => {
  await app.openWith(plainLibrary());
  await app.press("toggle-pattern");
  const finger = await app.fingers.hold(app.card("C7"));
  await app.fingers.tap(app.get("open-tempo"));
  await tapSettled(app, app.get("tempo-slider"));
  await expectTempo(page, 165);
  await expectStopOnLift(page, finger);
});

test("a second finger changes the pattern while a card is held, from the next bar", async ({
  app,
  page,
}) => {
  const finger = await holdAm(app);
  await app.fingers.tap(app.get("open-patterns"));
  await tapSettled(app, app.get("pattern-name").filter({ hasText: "Ups" }));
  await expectSwitchOnBarLine(page);
  await expectStopOnLift(page, finger);
});

test("one tap takes a preset with its tempo", async ({ app }) => {
  await app.open();
  await app.press("open-patterns", "genre-zamba");
  await app.named("pattern", "Zamba").getByTestId("pattern-tempo").click();
  await expect(app.get("open-patterns")).toHaveText("Zamba");
  await app.press("open-tempo");
  await expect(app.get("tempo-value")).toHaveText("52 bpm");
  await expect(app.get("sheet")).toContainText("dotted quarters");
});

test("the guide walks through the strokes and beats while a card is held", async ({ app }) => {
  const finger = await holdAm(app);
  for (const [id, count] of [
    ["stroke-mark", 4],
    ["beat-mark", 2],
  ]) {
    const mark = app.get(id);
    const places = new Set();
    await expect(mark).toHaveCSS("opacity", "1");
    await expect
      .poll(async () => places.add((await mark.boundingBox()).x).size, { intervals: [20] })
      .toBe(count);
  }
  await finger.lift();
  await expect(app.get("stroke-mark")).toHaveCSS("opacity", "0");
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
