import fc from "fast-check";
import { fold, lengthOf, nameProblem, readNumber, tidyName, uniqueName } from "./text";

test.each([
  ["  Fa   POTOSÍ ", "fa potosi"],
  ["Ａｍ　ａｇｕｄｏ", "am agudo"],
  ["ﾁｬﾗﾝｺﾞ", "ちゃらんご"],
  ["L’été en F♯", "l'ete en f#"],
])("%s compares equal to %s", (typed, clean) => {
  expect(fold(typed)).toBe(fold(clean));
});

test("tidying drops half an emoji and nothing beside it", () => {
  expect(tidyName(" ab\udc00c\u0000 🎸 ")).toBe("abc 🎸");
});

test("a name's length counts characters", () => {
  expect(nameProblem("🎸".repeat(60))).toBeNull();
  expect(nameProblem("a".repeat(61))).toBe("tooLong");
  expect(nameProblem(" \u3000\n")).toBe("empty");
});

test.each([
  ["Cueca", [], "Cueca"],
  ["Cueca", ["cueca"], "Cueca (2)"],
  ["Cueca (2)", ["Cueca", "Cueca (2)"], "Cueca (3)"],
  ["Oruro (1999)", ["Oruro (1999)"], "Oruro (1999) (2)"],
])("%s beside %j becomes %s", (wanted, taken, name) => {
  expect(uniqueName(wanted, taken)).toBe(name);
});

test("copies of any name stay distinct and within the limit", () => {
  const anyName = fc.string({ unit: "binary", maxLength: 60, size: "max" }).map(tidyName);
  fc.assert(
    fc.property(anyName, (name) => {
      fc.pre(nameProblem(name) === null);
      const names = [name];
      while (names.length < 12) names.push(uniqueName(name, names));
      expect(new Set(names.map(fold)).size).toBe(12);
      expect(Math.max(...names.map(lengthOf))).toBeLessThanOrEqual(60);
    }),
  );
});

test.each([
  ["96", 96],
  [" ９６ ", 96],
  ["442,5", 442.5],
  ["４４２．５", 442.5],
  ["−12", -12],
  ["", null],
  ["1e3", null],
  ["fast", null],
])("reads %j as %s", (typed, number) => {
  expect(readNumber(typed)).toBe(number);
});
