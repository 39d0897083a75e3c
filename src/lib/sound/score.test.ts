import fc from "fast-check";
import { anyPattern, anyTempo, gaps, looped, ms, written } from "../../../test/rhythm";
import { indices } from "../list";
import { changeStep } from "../rhythm/editPattern";
import { cycleTicks } from "../rhythm/pattern";
import { notesBetween } from "./score";

const cues = (score, until) => [...new Set(notesBetween(score, -1, until).map(({ cue }) => cue))];

describe("time", () => {
  it.each([
    ["2/4", [4, 3, 6]],
    ["3/4", [4, 3, 6]],
    ["4/4", [4, 3, 6]],
    ["6/8", [6, 3, 9]],
  ])("divides a beat of %s evenly into %j steps", (meter, counts) => {
    for (const [index, grid] of ["16th", "8tri", "16tri"].entries()) {
      const steps = counts[index];
      expect(cues(looped(written("d", { meter, grid }), 60), 0.99).map(ms)).toEqual(
        indices(steps).map((step) => ms(step / steps)),
      );
    }
  });

  it("joins repiques in a row into an even tremolo", () => {
    expect(new Set(gaps(cues(looped(written("r.r. rrrr"), 75), 4)).map(ms))).toEqual(
      new Set([100]),
    );
  });

  it("gives the same notes however it is cut into windows", () => {
    const anyCuts = fc.array(fc.double({ min: 0, max: 4, noNaN: true }), { minLength: 4 });
    fc.assert(
      fc.property(anyPattern, anyTempo, anyCuts, (pattern, tempo, cuts) => {
        const score = looped(pattern, tempo);
        const edges = [0, ...cuts, ...cues(score, 4), 4].sort((a, b) => a - b);
        const pieces = edges.slice(1).flatMap((to, index) => notesBetween(score, edges[index], to));
        expect(JSON.stringify(pieces)).toBe(JSON.stringify(notesBetween(score, 0, 4)));
      }),
    );
  });
});

describe("feel", () => {
  it("swings every second step by up to a third of a step", () => {
    expect(cues(looped(written("dudu", { swing: 100 }), 50), 1.1).map(ms)).toEqual([
      0, 400, 600, 1000,
    ]);
    expect(cues(looped(written("dudu", { swing: 50 }), 50), 1.1).map(ms)).toEqual([
      0, 350, 600, 950,
    ]);
  });

  it("does not swing a beat of three", () => {
    expect(cues(looped(written("dud", { grid: "8tri", swing: 100 }), 50), 1.3).map(ms)).toEqual([
      0, 400, 800, 1200,
    ]);
  });

  it("moves a stroke by its offset, except on the first downbeat", () => {
    const pattern = changeStep(changeStep(written("d.u."), 0, { offsetMs: -40 }), 2, {
      offsetMs: 25,
    });
    expect(cues(looped(pattern, 60), 1.6).map(ms)).toEqual([0, 525, 960, 1525]);
  });

  it.each([
    [100, 20],
    [35, 7],
  ])("humanizes %i by up to %i ms either way", (humanize, most) => {
    const drifts = cues(looped(written("d", { humanize }), 60), 100).map((cue, step) =>
      ms(cue - step / 4),
    );
    expect([Math.min(...drifts), drifts[0], Math.max(...drifts)]).toEqual([-most, 0, most]);
  });

  it("humanizes by the seed alone", () => {
    const withSeed = (seed) => cues(looped(written("d", { humanize: 50 }), 60, { seed }), 4);
    expect(withSeed(7)).toEqual(withSeed(7));
    expect(withSeed(7)).not.toEqual(withSeed(8));
  });

  it("never reorders strokes or puts one before the start", () => {
    const lateRunThenEarlyStroke = changeStep(
      changeStep(written("...r..d.", { swing: 100, humanize: 100 }), 3, { offsetMs: 40 }),
      6,
      { offsetMs: -40 },
    );
    fc.assert(
      fc.property(anyPattern, anyTempo, (pattern, tempo) => {
        // Each stroke gets a course that its neighbours lack, which tells whose a note is.
        const courses = [];
        const steps = pattern.steps.map((step) => {
          if (step.stroke === "rest") return step;
          courses.push((courses.length % 5) + 1);
          return {
            ...step,
            stroke: step.stroke === "repique" ? "repique" : "down",
            strings: 1 << (courses.at(-1) - 1),
          };
        });
        const score = { ...looped({ ...pattern, steps }, tempo), end: cycleTicks(pattern) };
        const notes = notesBetween(score, -1, 60)
          .filter(({ sample }) => sample)
          .sort((a, b) => a.time - b.time);
        const heard = notes
          .map(({ course }) => course)
          .filter((course, index, all) => course !== all[index - 1]);
        expect(heard).toEqual(courses);
        expect(notes.filter(({ time }) => time < 0)).toEqual([]);
      }),
      { numRuns: 400, examples: [[{ ...lateRunThenEarlyStroke, meter: "6/8" }, 300]] },
    );
  });
});
