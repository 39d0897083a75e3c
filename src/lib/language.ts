export const LANGUAGES = ["en", "ja", "es", "fr", "de", "pt"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of the system's preferred languages that the app speaks, or English. */
export function firstSpoken(preferred: readonly (string | null)[]): Language {
  return preferred.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? "en";
}
