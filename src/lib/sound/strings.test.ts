import { createRecordingScheduler } from "../../../test/recordingScheduler";
import { fingered, written } from "../../../test/rhythm";
import { createStrings } from "./strings";
import { notesOf } from "./stroke";

function instrument(options?) {
  const scheduler = createRecordingScheduler(options);
  const strings = createStrings(scheduler);
  return {
    ...strings,
    sounded: scheduler.sounded,
    play: (sign, frets, time) =>
      strings.sound(
        notesOf({
          step: written(sign).steps[0],
          fingering: fingered(frets),
          time,
          room: 1,
          roomy: true,
          seed: 1,
        }),
      ),
    /** The course and fret of each note that nothing stops. */
    ringing: () =>
      scheduler
        .sounded()
        .flatMap(({ sample, dampedAt }) => (dampedAt === null && sample.match(/\d-\d+$/)) || []),
  };
}

it("fades a course's note as the next one on it begins", () => {
  const { play, sounded, ringing } = instrument();
  play("d", "20000", 0);
  play("d", "00030", 1);
  expect(
    sounded()
      .slice(0, 5)
      .map(({ dampedAt }) => dampedAt),
  ).toEqual(
    sounded()
      .slice(5)
      .map(({ time }) => time),
  );
  expect(ringing()).toEqual(["5-0", "4-0", "3-0", "2-3", "1-0"]);
});

it("stops an unstruck course only if the left hand has moved on it", () => {
  const { play, ringing } = instrument();
  play("d", "20000", 0);
  play("h", "00030", 1);
  expect(ringing()).toEqual(["4-0", "1-0", "2-3", "3-0"]);
});

it.each([
  ["g", 5],
  ["t", 0],
  ["x", 0],
])("after %s leaves %i courses ringing", (sign, count) => {
  const { play, ringing } = instrument();
  play("d", "20000", 0);
  play(sign, "20000", 1);
  expect(ringing()).toHaveLength(count);
});

it("gives the strings to a sweep that overtakes another", () => {
  const { play, ringing } = instrument();
  play("d", "20000", 0);
  play("u", "02323", 0.004);
  expect(ringing()).toEqual(["1-3", "2-2", "3-3", "4-2", "5-0"]);
});

it("lets the chord ring again when the strokes after it are withdrawn", () => {
  const { play, withdraw, sounded, ringing } = instrument();
  play("d", "20000", 0);
  play("t", "20000", 0.1);
  play("x", "02323", 0.2);
  withdraw(0.01);
  expect(sounded()).toHaveLength(5);
  expect(ringing()).toEqual(["5-2", "4-0", "3-0", "2-0", "1-0"]);
});

it("skips only the note whose sample is missing", () => {
  const { play, ringing } = instrument({ missing: ["charango-down-2-3"] });
  play("d", "20000", 0);
  play("d", "00030", 1);
  expect(ringing()).toEqual(["5-0", "4-0", "3-0", "1-0"]);
});
