import { expect } from "@playwright/test";
import { refOf } from "../../src/lib/rhythm/pattern";
import { gaps, written } from "../../test/rhythm";
import { songIn } from "../../test/songs";
import { forgetNotes, listenFor, soundedNotes, soundedStrokes, spied } from "./audioSpy";

/** A song at 120 bpm, with two patterns of even eighths that can be told apart by direction. */
export function plainLibrary(fields = {}) {
  const patterns = [written("d.d. d.d.", { name: "Downs" }), written("u.u. u.u.", { name: "Ups" })];
  const focusSlots = patterns.map(refOf);
  return {
    patterns,
    songs: [songIn("Am", "", { tempo: 120, activePattern: focusSlots[0], focusSlots, ...fields })],
  };
}

/** Waits until new eighths arrive at this tempo. */
export async function expectTempo(page, tempo) {
  await forgetNotes(page);
  await listenFor(page, 0.6);
  const heard = async () => 30 / gaps((await soundedStrokes(page)).map(({ time }) => time)).at(-1);
  await expect.poll(heard).toBeCloseTo(tempo, 1);
}

export async function expectStopOnLift(page, finger, step = 0.125) {
  await finger.lift();
  await listenFor(page, 0.6);
  expect((await soundedNotes(page)).at(-1).time).toBeLessThan(
    (await spied(page, "lastLift")) + step,
  );
}

/** Waits for "Ups" to take over from "Downs", on the first bar line after the last tap. */
export async function expectSwitchOnBarLine(page, bar = 1) {
  const isUp = ({ sample }) => sample.includes("-up-");
  await expect
    .poll(async () => (await soundedStrokes(page)).filter(isUp).length)
    .toBeGreaterThan(1);
  const strokes = await soundedStrokes(page);
  const { time } = strokes.find(isUp);
  const bars = (time - strokes[0].time) / bar;
  expect(bars).toBeCloseTo(Math.round(bars), 3);
  expect(time).toBeGreaterThan(await spied(page, "lastTouch"));
  // The tap is acted on a moment after the finger lifts.
  expect(time).toBeLessThan((await spied(page, "lastLift")) + bar * 1.25);
  expect(strokes.map(isUp)).toEqual(strokes.map((stroke) => stroke.time >= time));
}
