import fc from "fast-check";
import { CHART_GRIPS } from "../../../scripts/shapes/chartGrips";
import { anyFrets, anyKey, CHARANGO, chord, grip, key, RONROCO } from "../../../test/music";
import { chordSet, sameChord, transposeChord, voices } from "./chord";
import { slide, soundingSet } from "./frets";
import { KEYS, transposeKey } from "./key";
import { namesFor, nearestChords } from "./naming";
import { PITCH_CLASSES, pitchesIn, pitchSet } from "./pitch";
import { CHORD_TYPES, PRINTED_QUALITIES } from "./quality";
import { chordName, noteName } from "./spelling";

const names = (frets, home = "C", setup = CHARANGO) =>
  namesFor(soundingSet(grip(frets), setup), key(home)).map(
    (naming) =>
      chordName(naming.chord, key(home)) +
      (naming.omitted === "none" ? "" : ` no ${naming.omitted}`),
  );

const PRINTED = PRINTED_QUALITIES.flatMap((quality) =>
  PITCH_CLASSES.map((root) => ({ root, quality })),
);

describe("a complete voicing of a printed quality, in any key", () => {
  const named = KEYS.flatMap((home) =>
    PRINTED.map((wanted) => ({
      wanted,
      ranked: namesFor(chordSet(wanted), home).map((naming) => naming.chord),
    })),
  );

  test("has its name in the first four", () => {
    const buried = named.filter(
      ({ wanted, ranked }) => !ranked.slice(0, 4).some((other) => sameChord(other, wanted)),
    );
    expect(buried).toEqual([]);
  });

  test("yields first place only to the same notes as an everyday chord, or as itself inverted", () => {
    const beaten = named.filter(
      ({ wanted, ranked: [first] }) =>
        chordSet(first) !== chordSet(wanted) ||
        (first.quality !== wanted.quality && CHORD_TYPES[first.quality].familiarity !== "everyday"),
    );
    expect(beaten).toEqual([]);
  });
});

test.each(Object.entries(CHART_GRIPS))(
  "the charts' %s, %s, gets that name first",
  (name, frets) => {
    expect(names(frets, "G")[0].split(" ")[0]).toBe(name);
  },
);

test("exact names come first, then those without a fifth, then those without a root", () => {
  expect(names("20000").slice(0, 3)).toEqual(["Am", "C6 no fifth", "Fmaj7 no root"]);
});

test.each([
  ["00000", "Am", ["Am7", "C6"]],
  ["00000", "C", ["C6", "Am7"]],
  ["00000", "G", ["Am7", "C6"]],
  ["22000", "A", ["Asus4", "Dsus2"]],
  ["22000", "D", ["Dsus2", "Asus4"]],
])("%s in %s: the key breaks the tie", (frets, home, expected) => {
  expect(names(frets, home).slice(0, 2)).toEqual(expected);
});

test("a ronroco names the same grip a fourth lower", () => {
  expect(names("20000", "C", RONROCO)[0]).toBe("Em");
});

test.each(["xxxxx", "xx0x0", "x0x2x"])("%s has no name", (frets) => {
  expect(names(frets)).toEqual([]);
});

test("sliding a shape slides its names", () => {
  fc.assert(
    fc.property(anyFrets, fc.integer({ min: -3, max: 3 }), anyKey, (frets, by, home) => {
      const slid = slide(frets, by);
      fc.pre(slid !== null);
      expect(namesFor(soundingSet(slid, CHARANGO), transposeKey(home, by))).toEqual(
        namesFor(soundingSet(frets, CHARANGO), home).map((naming) => ({
          chord: transposeChord(naming.chord, by),
          omitted: naming.omitted,
        })),
      );
    }),
    { examples: [[grip("01010"), 3, key("C")]] },
  );
});

describe("the nearest chords", () => {
  test("put first the everyday chord that has one note too many", () => {
    const [{ chord: nearest, missing, extra }] = nearestChords(
      soundingSet(grip("20010"), CHARANGO),
      key("Am"),
    );
    expect([nearest, missing, noteName(extra, key("Am"))]).toEqual([chord("Am"), null, "B♭"]);
  });

  test("put an everyday chord without its fifth before a complete rare one", () => {
    const [nearest] = nearestChords(soundingSet(grip("x 10 1 0 0"), CHARANGO), key("C"));
    expect(nearest.chord).toEqual(chord("Fmaj7"));
  });

  test("are each reached by the change that they state", () => {
    fc.assert(
      fc.property(anyFrets, anyKey, (frets, home) => {
        const notes = soundingSet(frets, CHARANGO);
        const unreached = nearestChords(notes, home).filter((miss) => {
          const changed = [...pitchesIn(notes), miss.missing].filter(
            (note) => note !== null && note !== miss.extra,
          );
          return !voices(pitchSet(changed), miss.chord);
        });
        expect(unreached).toEqual([]);
      }),
    );
  });
});
