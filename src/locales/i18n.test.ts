import fc from "fast-check";
import { LANGUAGES } from "../lib/language";
import { PRESETS } from "../lib/rhythm/presets";
import { tidyName } from "../lib/text";
import { i18n, speak, STRINGS } from "./i18n";
import { wordsIn } from "./words";

const flatten = (strings, path = "") =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const placeholders = (language) =>
  Object.fromEntries(
    flatten(STRINGS[language]).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );

describe.each(LANGUAGES)("%s", (language) => {
  const words = wordsIn(i18n.getFixedT(language));

  test("has English's keys and placeholders, in the plural forms that it uses", () => {
    const hasSingular = new Intl.PluralRules(language).select(1) === "one";
    const wanted = Object.entries(placeholders("en")).filter(
      ([key]) => hasSingular || !key.endsWith("_one"),
    );
    expect(placeholders(language)).toEqual(Object.fromEntries(wanted));
  });

  test("gives each preset a name of its own", () => {
    const names = PRESETS.filter(({ hidden }) => !hidden).map(words.patternName);
    expect(new Set(names).size).toBe(55);
  });

  test("leaves users' names as they were typed", () => {
    const tricky = fc.constantFrom(
      "{{more}}",
      "{{names}}",
      "$t(common.ok)",
      "$&",
      "<b>",
      "'\"%",
      "🎸",
      "a",
    );
    fc.assert(
      fc.property(fc.string({ unit: tricky, minLength: 1 }).map(tidyName), (name) => {
        const sentence = (first) =>
          words.usedIn([first, "B", "C", "D", "E"].map((each) => ({ name: each })));
        expect(sentence(name)).toBe(sentence("§").split("§").join(name));
      }),
    );
  });
});

test.each([
  ["system", ["qu", "es", "en"], "es"],
  ["system", ["ko", null], "en"],
  ["ja", ["de"], "ja"],
])("with %s chosen on a system that prefers %j, the app speaks %s", (chosen, system, spoken) => {
  speak(
    chosen,
    system.map((languageCode) => ({ languageCode })),
  );
  expect(i18n.language).toBe(spoken);
});

test("counts, numbers and dates follow the language", () => {
  expect([1, 2].map((count) => i18n.t("key.sharps", { count, lng: "en" }))).toEqual([
    "1 sharp",
    "2 sharps",
  ]);
  expect(i18n.t("tuner.hz", { hz: 438, lng: "de" })).toMatch(/^438,0\sHz$/);
  expect(i18n.t("songs.changed", { date: new Date(2027, 0, 8), lng: "ja" })).toBe("2027年1月8日");
});
