import { normalise } from "./normalise";

export interface Word<Meaning> {
  /** As it was typed. */
  readonly text: string;
  readonly meaning: Meaning;
}

/** Finds the known words that a normalised text starts with, longest first, whatever their case. */
export type Lexicon<Meaning> = (text: string) => Word<Meaning>[];

/** Each entry is a meaning and its spellings, with spaces between them. */
export function lexicon<Meaning>(
  entries: readonly (readonly [Meaning, string])[],
): Lexicon<Meaning> {
  const byInitial = new Map<string, Word<Meaning>[]>();
  for (const [meaning, spellings] of entries) {
    for (const text of normalise(spellings).toLowerCase().split(" ")) {
      const initial = text.charAt(0);
      byInitial.set(initial, [...(byInitial.get(initial) ?? []), { text, meaning }]);
    }
  }
  for (const words of byInitial.values()) words.sort((a, b) => b.text.length - a.text.length);

  return (typed) => {
    const lower = typed.toLowerCase();
    return (byInitial.get(lower.charAt(0)) ?? [])
      .filter(({ text }) => lower.startsWith(text))
      .map(({ text, meaning }) => ({ text: typed.slice(0, text.length), meaning }));
  };
}

/** The whole text as known words, the longest that leave a readable rest: m·add·9, not ma·dd9. */
export function splitWords<Meaning>(text: string, known: Lexicon<Meaning>): Word<Meaning>[] | null {
  const deadEnds = new Set<number>();

  function from(start: number): Word<Meaning>[] | null {
    if (start === text.length) return [];
    if (deadEnds.has(start)) return null;
    for (const word of known(text.slice(start))) {
      const rest = from(start + word.text.length);
      if (rest) return [word, ...rest];
    }
    deadEnds.add(start);
    return null;
  }
  return from(0);
}
