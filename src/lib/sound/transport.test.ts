import fc from "fast-check";
import { createRecordingScheduler } from "../../../test/recordingScheduler";
import { anyPattern, anyTempo, fingered, looped, ms, written } from "../../../test/rhythm";
import { SAMPLE_RATE } from "./samples";
import { createStrings } from "./strings";
import { createTransport } from "./transport";

function perform(score) {
  const clock = createRecordingScheduler();
  const onEnd = jest.fn();
  const transport = createTransport(clock, createStrings(clock), onEnd);
  transport.perform(score, 0);
  return { ...clock, transport, onEnd, times: () => clock.sounded().map(({ time }) => time) };
}

it("has not drifted by a frame after an hour", () => {
  const { advance, times } = perform(looped(written("g..."), 97));
  advance(3600);
  const errors = times().map((time, beat) => Math.abs(time - (beat * 60) / 97));
  expect(errors).toHaveLength(97 * 60 + 1);
  expect(Math.max(...errors)).toBeLessThan(1 / SAMPLE_RATE);
});

it("loses nothing to a stall that is shorter than the look-ahead", () => {
  const { advance, stall, times } = perform(looped(written("g"), 150));
  stall(0.24);
  advance(0.1);
  expect(times().map(ms)).toEqual([0, 100, 200, 300, 400, 500]);
});

it("skips what a long stall has passed, and carries on in phase", () => {
  const { advance, stall, times } = perform(looped(written("g"), 150));
  stall(3.03);
  advance(0.1);
  expect(times().map(ms)).toEqual([0, 100, 200, 3100, 3200, 3300]);
});

it("reports the end of a score once, when its time is up", () => {
  const { advance, times, onEnd } = perform({ ...looped(written("g..."), 60), end: 24 });
  advance(1.9);
  expect(onEnd).not.toHaveBeenCalled();
  advance(2);
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(times()).toEqual([0, 1]);
});

it("leaves queued voices alone when the new score has the same notes", () => {
  const { transport, voices } = perform(looped(written("g"), 150));
  transport.perform(looped(written("gg"), 150), 0.01);
  expect(voices.map(({ cancelled }) => cancelled)).toEqual([false, false, false]);
});

it("keeps one voice on a course through any pattern and any changes of chord", () => {
  const anyChanges = fc.array(fc.tuple(fc.nat(400), fc.constantFrom("20000", "x2323", "00030")));
  fc.assert(
    fc.property(anyPattern, anyTempo, anyChanges, (pattern, tempo, changes) => {
      const { advance, now, transport, sounded } = perform(looped(pattern, tempo));
      for (const [wait, frets] of changes) {
        advance(0.1 + wait / 1000);
        transport.perform(looped(pattern, tempo, { fingering: fingered(frets) }), now());
      }
      const overlapping = [1, 2, 3, 4, 5].flatMap((course) =>
        sounded()
          .filter(({ sample }) => sample.includes(`-${course}-`))
          .filter(({ dampedAt }, index, all) => (dampedAt ?? Infinity) > all[index + 1]?.time),
      );
      expect(overlapping).toEqual([]);
    }),
  );
});
