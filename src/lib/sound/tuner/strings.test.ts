import fc from "fast-check";
import { LIMITS } from "../../limits";
import { frequencyOf, readPitch, tunerStrings } from "./strings";

const charango = tunerStrings("charango");

test.each([
  ["charango", [67, 72, 64, 76, 69, 76]],
  ["ronroco", [62, 67, 59, 71, 64, 71]],
])("the %s has six strings to tune", (instrument, pitches) => {
  const strings = tunerStrings(instrument);
  expect(strings.map(({ pitch }) => pitch)).toEqual(pitches);
  expect(strings.map(({ course }) => course)).toEqual([5, 4, 3, 3, 2, 1]);
});

test("the reference pitch moves every note", () => {
  expect(frequencyOf(72, 440)).toBeCloseTo(523.25);
  expect(frequencyOf(57, 432)).toBe(216);
});

test("any note is read back with its distance, at any reference pitch", () => {
  const notes = fc.integer({ min: 52, max: 86 });
  const distances = fc.integer({ min: -49, max: 49 });
  fc.assert(
    fc.property(notes, distances, fc.integer(LIMITS.referenceHz), (note, cents, referenceHz) => {
      const hz = frequencyOf(note, referenceHz) * 2 ** (cents / 1200);
      expect(readPitch(hz, referenceHz, charango, null)).toMatchObject({
        note,
        cents: expect.closeTo(cents),
      });
    }),
  );
});

test("a slack string shows its own note and how far the nearest string is", () => {
  expect(readPitch(frequencyOf(66.1, 440), 440, charango, null)).toEqual({
    note: 66,
    cents: expect.closeTo(10),
    string: { course: 5, pitch: 67 },
    stringCents: expect.closeTo(-90),
  });
});

test("a locked string is the measure, however far away", () => {
  expect(readPitch(440, 440, charango, charango[1])).toEqual({
    note: 72,
    cents: -300,
    string: charango[1],
    stringCents: -300,
  });
});

test("of the two strings at E5, course 1 is the nearest", () => {
  expect(readPitch(660, 440, charango, null).string).toBe(charango[5]);
});
