import { CHARANGO, chord, grip, key } from "../../../test/music";
import { soundingSet } from "./frets";
import { namesFor } from "./naming";
import { retype, settleLabel } from "./shapeLabel";

const names = (frets) => namesFor(soundingSet(grip(frets), CHARANGO), key("C"));
const typed = (name) => ({ name, chord: null, tapped: false });
const saved = (name, symbol) => ({ name, chord: chord(symbol), tapped: false });
const tapped = (name, symbol) => ({ name, chord: chord(symbol), tapped: true });

test.each([
  ["the best suggestion", typed("Abierto"), "C6"],
  ["the typed name", typed("Am7"), "Am7"],
  ["the name's first word", typed("Lam7 abierto"), "Am7"],
  ["the name's first words", typed("La menor 7 al aire"), "Am7"],
  ["the best suggestion when the typed name does not fit", typed("G7"), "C6"],
  ["the saved chord", saved("Abierto", "Am7"), "Am7"],
  ["the typed name over the saved chord", saved("Am7", "C6"), "Am7"],
  ["the tapped chord over the typed name", tapped("C6", "Am7"), "Am7"],
])("00000 takes %s", (_, label, symbol) => {
  expect(settleLabel(label, names("00000"), "en")).toEqual({
    name: label.name,
    chord: chord(symbol),
  });
});

test.each([tapped("Am", "Am"), saved("Lam", "Am"), saved("A♯", "Bb")])(
  "the name $name goes when the grip stops sounding it",
  (label) => {
    expect(settleLabel(label, names("00030"), "en")).toEqual({ name: "", chord: chord("C") });
  },
);

test("the user's own words stay when the grip changes", () => {
  expect(settleLabel(saved("Am agudo", "Am"), names("00030"), "en").name).toBe("Am agudo");
});

test("a name is not wiped while it is being typed", () => {
  const label = retype(saved("Am agudo", "Am"), "Am", names("00030"));
  expect(settleLabel(label, names("00030"), "en").name).toBe("Am");
});

test("a tapped chord survives a new name", () => {
  const label = retype(tapped("Am7", "Am7"), "Abierto", names("00000"));
  expect(settleLabel(label, names("00000"), "en").chord).toEqual(chord("Am7"));
});

test("a grip that fits no chord keeps any name", () => {
  expect(settleLabel(typed("Am"), names("x0x2x"), "en")).toEqual({ name: "Am", chord: null });
});
