import { splitWords } from "./lexicon";
import { type Figure, type Link, type Mark, vocabulary } from "./vocabulary";

/** How far apart two tokens stand. A sign belongs to the nearer figure. */
export const GAPS = { none: 0, space: 1, bracket: 2, with: 3 } as const;

export interface Token {
  readonly text: string;
  readonly meaning: Figure | Mark;
  /** From the token before it, or from the root. */
  readonly gap: number;
}

/** More than any chord needs: seven tones, each with a sign. */
const MOST_TOKENS = 14;

/** Spellings whose parts would mislead when read one at a time. */
const IDIOMS: readonly (readonly [RegExp, string])[] = [
  [/decim[ao] ?prime(i)?ra/gi, "11"],
  [/decim[ao] ?terce(i)?ra/gi, "13"],
  // "7ma" and "9no" are Spanish ordinals only where the word ends.
  [/7(?=Ma|[mM][aA][jJ\d])/g, "7 "],
  [/9no(?= ?\d| [a-z]+$)/gi, "9 no"],
  [/(?:fully?[ -]?dim[a-z]*|vollvermindert[a-z]*)(?:[ -]?(?:7|7th|seventh|sept))?/i, "dim7"],
  [/(\d) (?:th|nd|rd|ta|na|i?eme)\b/gi, "$1"],
  // Older charts call the sharp ninth a flat tenth.
  [/[b♭-]10/g, "#9"],
  [/^(7?)s(?=[24]$)/, "$1sus"],
  // These only join two words: "sétima e nona", but not "Am E7" or "Sol de mayo".
  [/ (?:e |c\/ ?|w\/ ?)(?=[a-z]{4}|\d)/gi, " & "],
  [/ (?:with|and|con|y|com|avec|et) (?:an?|the|la|una|uma|une) /gi, " & "],
  [/ (?:de|da|en|em) (?!m)/gi, " "],
  // Nor is a hyphen beside a word a minus: "minor-seven-flat-five", "7-sus4".
  [/(\S) ?- ?(?=[a-zァ-ヶ]{2}|[#b♭]\d)/gi, "$1 "],
  [/(flat|sharp|add|no|omit|sus|maj|major)-(?=\d)/gi, "$1 "],
];

function isLink(meaning: Figure | Mark | Link): meaning is Link {
  return meaning in GAPS;
}

/** What follows a chord's root as marks and figures, or null if any of it is unknown. */
export function tokenise(suffix: string): Token[] | null {
  const plain = IDIOMS.reduce((text, [idiom, meant]) => text.replace(idiom, meant), suffix);
  const words = splitWords(plain, vocabulary);
  if (!words) return null;

  const tokens: Token[] = [];
  let gap: number = GAPS.none;
  for (const { text, meaning } of words) {
    if (isLink(meaning)) {
      gap = Math.max(gap, GAPS[meaning]);
    } else {
      tokens.push({ text, meaning, gap });
      gap = GAPS.none;
    }
  }
  return gap === GAPS.with || tokens.length > MOST_TOKENS ? null : tokens;
}
