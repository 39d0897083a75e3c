// Hermes has no plural rules of its own.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { firstSpoken, type Language, LANGUAGES } from "../lib/language";
import type { Settings } from "../lib/song/library";
import de from "./de.json";
import en from "./en.json";
import es from "./es.json";
import fr from "./fr.json";
import ja from "./ja.json";
import pt from "./pt.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const STRINGS: Record<Language, object> = { en, ja, es, fr, de, pt };

/** No name holds this control code, so it can stand in for a brace while a sentence is filled in. */
const BRACE = "\u0001";

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use({
    type: "postProcessor",
    name: "braces",
    process: (text: string) => text.replaceAll(BRACE, "{"),
  })
  .init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: STRINGS[language] }]),
    ),
    lng: "en",
    initAsync: false,
    // Users' text stays text: a name such as "{{more}}" must not be taken for a placeholder.
    interpolation: { escape: (value) => value.replaceAll("{", BRACE) },
    postProcess: "braces",
  });

/** Switches to the chosen language, or to the best of the system's. */
export function speak(
  chosen: Settings["locale"],
  system: readonly { readonly languageCode: string | null }[],
): void {
  const language =
    chosen === "system" ? firstSpoken(system.map(({ languageCode }) => languageCode)) : chosen;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
