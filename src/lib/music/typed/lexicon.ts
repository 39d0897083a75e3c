import { normalise } from "./normalise";

export interface Word<Meaning> {
  /** As it was typed. */
  readonly text: string;
  readonly meaning: Meaning;
}

/** Finds the known words at a place in a normalised text, longest first, whatever their case. */
export type Lexicon<Meaning> = (text: string, start: number) => Word<Meaning>[];

/** Four letters of a longer word stand for it, if they stand apart: "La mino", not "domino". */
function abbreviationAt(text: string, start: number): string | undefined {
  const standsApart = /[^a-z]/i.test(text.charAt(start - 1));
  return standsApart ? /^[a-z]{4,}/i.exec(text.slice(start))?.[0] : undefined;
}

/** Each entry is a meaning and its spellings, with spaces between them. */
export function lexicon<Meaning>(
  entries: readonly (readonly [Meaning, string])[],
): Lexicon<Meaning> {
  const byInitial = new Map<string, Word<Meaning>[]>();
  for (const [meaning, spellings] of entries) {
    // A keyboard without umlauts writes "übermäßig" as "uebermaessig".
    const transcribed = spellings.replace(/[äöü]/g, "$&e");
    for (const text of new Set(normalise(`${spellings} ${transcribed}`).toLowerCase().split(" "))) {
      const initial = text.charAt(0);
      byInitial.set(initial, [...(byInitial.get(initial) ?? []), { text, meaning }]);
    }
  }
  for (const words of byInitial.values()) words.sort((a, b) => b.text.length - a.text.length);

  return (typed, start) => {
    const rest = typed.slice(start).toLowerCase();
    const words = byInitial.get(rest.charAt(0)) ?? [];
    const found = words
      .filter(({ text }) => rest.startsWith(text))
      .map(({ text, meaning }) => ({ text: typed.slice(start, start + text.length), meaning }));

    const short = abbreviationAt(typed, start);
    if (!short || short === found[0]?.text) return found;
    const full = words.find(({ text }) => text.startsWith(short.toLowerCase()));
    return full ? [{ text: short, meaning: full.meaning }, ...found] : found;
  };
}

/** The whole text as known words, the longest that leave a readable rest: m·add·9, not ma·dd9. */
export function splitWords<Meaning>(text: string, known: Lexicon<Meaning>): Word<Meaning>[] | null {
  const deadEnds = new Set<number>();

  function from(start: number): Word<Meaning>[] | null {
    if (start === text.length) return [];
    if (deadEnds.has(start)) return null;
    for (const word of known(text, start)) {
      const rest = from(start + word.text.length);
      if (rest) return [word, ...rest];
    }
    deadEnds.add(start);
    return null;
  }
  return from(0);
}
