import fc from "fast-check";
import { anyChord, anyKey, anySetup, CHARANGO, grip, key, RONROCO } from "../../../test/music";
import { ownShape } from "../../../test/songs";
import { BUILTIN_SHAPES } from "./builtinShapes";
import { voices } from "./chord";
import { printFrets, soundingSet } from "./frets";
import { catalogueOf, search } from "./search";
import { chordName, shapeTitle } from "./spelling";

const OWN = [
  ownShape("Am agudo", "99878", "Am"),
  ownShape("Fa Potosí", "00105", "Fadd9"),
  ownShape("Amanecer", "02323", "G"),
  ownShape("Abierto", "00000", "C6"),
  ownShape("ワイニョ", "x0x2x", null),
];
const GROUPS = ["exact", "otherwise", "named", "related"];

/** The titles in each group of results, and the grip on top. */
function find(query, { shapes = OWN, setup = CHARANGO, language = "en" } = {}) {
  const found = search(query, language, catalogueOf(shapes, key("C"), setup));
  const titles = (group) => [
    ...new Set(found[group].map((shape) => shapeTitle(shape, setup, key("C")))),
  ];
  return {
    ...Object.fromEntries(GROUPS.map((group) => [group, titles(group)])),
    reading: found.reading,
    top: found.exact[0]?.frets,
  };
}

describe("a chord's name", () => {
  test("lists the user's shapes, the built-in ones, names that contain it, then its relatives", () => {
    const { exact, named, related } = find("Am");
    expect(exact).toEqual(["Am agudo", "Am"]);
    expect(named).toEqual(["Amanecer"]);
    expect(related.slice(0, 3)).toEqual(["Am7", "Am6", "Am9"]);
  });

  test("finds a shape by its other names, but takes no Am for a C6", () => {
    expect(find("Do6").exact).toEqual(["Abierto", "C6"]);
    expect(find("Lam7").exact).toEqual(["Abierto", "Am7"]);
  });

  test.each([
    ["G♭m7", "F♯m7"],
    ["E#", "F"],
    ["D/F#", "D"],
    ["C13", "C13"],
  ])("%s finds %s", (query, title) => {
    expect(find(query).exact).toEqual([title]);
  });

  test("has its readings ordered by the language", () => {
    expect(find("B")).toMatchObject({ exact: ["B"], otherwise: ["B♭"] });
    expect(find("B", { language: "de" })).toMatchObject({ exact: ["B♭"], otherwise: ["B"] });
  });

  test.each([
    ["Bm", { ...CHARANGO, capo: 2 }],
    ["Em", RONROCO],
    ["Am", { ...RONROCO, capo: 5 }],
  ])("goes by sounding pitch: %s on %j", (query, setup) => {
    expect(find(query, { setup }).exact).toEqual(["Am agudo", query]);
    expect(find(query, { setup, shapes: [] }).top).toEqual(grip("20000"));
  });

  test.each([
    ["Dsu", ["Dsus4", "Dsus2"]],
    ["Solsu", ["Gsus4", "Gsus2"]],
    ["Ladi", ["Adim", "Adim7"]],
    ["f#au", ["F♯aug"]],
    ["Cmadd", ["Cm(add9)"]],
  ])("half typed as %s offers %j", (query, related) => {
    expect(find(query).related).toEqual(related);
  });

  test("always finds a grip that sounds it", () => {
    fc.assert(
      fc.property(anyChord, anyKey, anySetup, (wanted, home, setup) => {
        const [top] = search(chordName(wanted, home), "en", catalogueOf([], home, setup)).exact;
        expect(voices(soundingSet(top.frets, setup), wanted)).toBe(true);
      }),
    );
  });
});

describe("frets", () => {
  test.each(["20000", "2-0-0-0-0", "２００００"])("%s finds that grip alone", (query) => {
    expect(find(query)).toMatchObject({
      reading: { as: "frets" },
      exact: ["Am"],
      top: grip("20000"),
    });
  });

  test("find a shape of the user's that has no chord", () => {
    expect(find("x0x2x").exact).toEqual(["ワイニョ"]);
  });

  test("that nobody has stored lead to the chord that they sound", () => {
    const { exact, related } = find("2 0 0 12 12");
    expect([exact, related[0]]).toEqual([[], "Am"]);
  });

  test("find any built-in shape on any setup", () => {
    fc.assert(
      fc.property(fc.constantFrom(...BUILTIN_SHAPES), anyKey, anySetup, (shape, home, setup) => {
        expect(search(printFrets(shape.frets), "en", catalogueOf([], home, setup)).exact).toContain(
          shape,
        );
      }),
    );
  });
});

test.each([
  ["A C E", ["Am agudo", "Am"]],
  ["mi, la, do", ["Am agudo", "Am"]],
  ["A C E G", ["Abierto", "Am7", "C6"]],
  ["C E G A", ["Abierto", "C6", "Am7"]],
  ["C E F G", ["Cadd11"]],
])("the notes %s find %j", (query, exact) => {
  expect(find(query)).toMatchObject({ reading: { as: "notes" }, exact });
});

describe("the user's own names", () => {
  test.each([
    ["potosi", "Fa Potosí"],
    ["ＰＯＴＯ", "Fa Potosí"],
    ["agudo am", "Am agudo"],
    ["わいにょ", "ワイニョ"],
    ["ﾜｲﾆｮ", "ワイニョ"],
  ])("%s finds %s", (query, name) => {
    expect(find(query).exact).toEqual([name]);
  });

  test.each([`"d'Oruro"`, "100%", "_", "{{x}}", "$t(x)", "<b>", ".*", "(", "\\", "🦙"])(
    "%s is plain text",
    (sign) => {
      const shapes = [...OWN, ownShape(`Mi ${sign} raro`, "20000", "Am")];
      const { exact, named } = find(sign, { shapes });
      expect(
        [...exact, ...named].filter((title) => shapes.some(({ name }) => name === title)),
      ).toEqual([`Mi ${sign} raro`]);
    },
  );

  test("a whole name comes before newer names that contain it", () => {
    const shapes = ["Cueca", "Cueca larga", "Cueca corta"].map((name) =>
      ownShape(name, "20000", "Am"),
    );
    expect(find("cueca", { shapes }).exact).toEqual(["Cueca", "Cueca corta", "Cueca larga"]);
  });
});

test("nonsense finds nothing", () => {
  expect(find("zzz")).toEqual({ reading: null, exact: [], otherwise: [], named: [], related: [] });
});

test("no text breaks the search or lists a shape twice", () => {
  const catalogue = catalogueOf(OWN, key("C"), CHARANGO);
  const musical = fc.string({ unit: fc.constantFrom(..."ACEBabm#0279x /("), maxLength: 6 });
  fc.assert(
    fc.property(fc.oneof(musical, fc.string({ unit: "binary" })), (query) => {
      const found = search(query, "en", catalogue);
      const listed = GROUPS.flatMap((group) => found[group]);
      expect(new Set(listed).size).toBe(listed.length);
    }),
    { numRuns: 500 },
  );
});

test("under a capo, a shape called Am is found by that name but is no exact Am", () => {
  const found = find("Am", {
    shapes: [ownShape("Am", "20000", "Am")],
    setup: { ...CHARANGO, capo: 2 },
  });
  expect(found).toMatchObject({ top: grip("02313"), named: ["Am"] });
});
