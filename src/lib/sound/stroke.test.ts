import { RONROCO } from "../../../test/music";
import { fingered, ms, written } from "../../../test/rhythm";
import { notesOf } from "./stroke";

const stroke = (sign, fields = {}) =>
  notesOf({
    step: written(sign).steps[0],
    fingering: fingered("02323"),
    time: 0,
    room: 0.3,
    roomy: true,
    seed: 1,
    ...fields,
  });
const struck = (...args) => stroke(...args).filter(({ sample }) => sample);
const samples = (...args) =>
  struck(...args)
    .map(({ sample }) => sample.replace("charango-", ""))
    .join(" ");
const gains = (...args) => struck(...args).map(({ gain }) => gain);
const cues = (...args) => [...new Set(struck(...args).map(({ cue }) => ms(cue)))];
const left = (sign) => stroke(sign).filter(({ sample }) => !sample);

describe("a strum", () => {
  it.each([
    ["d", "down-5-0 down-4-2 down-3-3 down-2-2 down-1-3"],
    ["u", "up-1-3 up-2-2 up-3-3 up-4-2 up-5-0"],
    ["l", "down-5-0 down-4-2 down-3-3"],
    ["h", "up-1-3 up-2-2 up-3-3"],
  ])("%s crosses its courses in order", (sign, expected) => {
    expect(samples(sign)).toBe(expected);
  });

  it("takes 10 to 25 ms, and less when accented", () => {
    expect(ms(struck("d").at(-1).time)).toBe(22);
    expect(ms(struck("D").at(-1).time)).toBe(14);
  });

  it("is lighter going up and heavier when accented", () => {
    expect(Math.max(...gains("u"))).toBeLessThan(Math.min(...gains("d")));
    expect(Math.max(...gains("d"))).toBeLessThan(Math.min(...gains("D")));
  });

  it("varies its levels by the seed alone", () => {
    expect(gains("d", { seed: 2 })).toEqual(gains("d", { seed: 2 }));
    expect(gains("d", { seed: 2 })).not.toEqual(gains("d", { seed: 3 }));
  });

  it("leaves out a muted course", () => {
    expect(samples("d", { fingering: fingered("x000x") })).toBe("down-4-0 down-3-0 down-2-0");
  });

  it("counts frets from the capo, and borrows the down note above the last up note", () => {
    const fingering = fingered("x x 12 3 2", { ...RONROCO, capo: 7 });
    expect(samples("u", { fingering })).toBe("ronroco-up-1-9 ronroco-down-2-10 ronroco-down-3-19");
  });

  it("plays muted strings when no chord is held", () => {
    expect(samples("h", { fingering: fingered(null) })).toBe("muted-1 muted-2 muted-3");
  });
});

describe("a repique", () => {
  it("alternates four strokes over an eighth", () => {
    expect(cues("r")).toEqual([0, 75, 150, 225]);
    expect(samples("r").match(/\w+(?=-3-)/g)).toEqual(["down", "up", "down", "up"]);
  });

  it("has two in less than an eighth, or where four would be under 45 ms apart", () => {
    expect(cues("r", { roomy: false })).toEqual([0, 150]);
    expect(cues("r", { room: 0.17 })).toEqual([0, 85]);
  });
});

describe("the percussive strokes", () => {
  it("chokes a chasquido within 30 to 60 ms", () => {
    expect(samples("x")).toBe(`chasquido ${samples("d")}`);
    expect(left("x")).toMatchObject(
      Array.from({ length: 5 }, () => ({ time: 0.045, pitch: null })),
    );
  });

  it("lets the chord ring through a golpe and a rest", () => {
    expect([samples("g"), samples(".")]).toEqual(["golpe", ""]);
    for (const sign of "g.")
      expect(left(sign).map(({ pitch }) => pitch)).toEqual(stroke("d").map(({ pitch }) => pitch));
  });

  it("stops every course with a tapa", () => {
    expect(samples("t")).toBe("tapa");
    expect(left("t")).toMatchObject(Array.from({ length: 5 }, () => ({ time: 0, pitch: null })));
  });
});
