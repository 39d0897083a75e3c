import { soleNote } from "./noteNames";

interface Phrase {
  /** The chord's name alone, root first. */
  readonly name: string;
  readonly bassLeftOut: boolean;
}

const OPENING = /^[ "'‘“„«「『【([{<¿¡*]+/;
const CLOSING = /[ "'’”“»」』】)\]}>?!*.,;。、]+$/;
const INTRODUCTION =
  /^(?:(?:the|an?|el|un|o|um|le|der|ein) |l['’])?(?:chords?|acordes?|accords?(?: parfait)?|akkord|コード)[ :]*(?:(?:of|de|for) |d['’])?/i;

/** Each finds what may be a bass note at the end of a name. */
const BASS_NOTES = [
  /\/ ?([^/]+)$/,
  /[ (,]+(?:with|mit) (?:an? )?(.+?)[ -](?:in the |in |im )?bass$/i,
  /[ (,]+(?:con|com|avec) (.+?) (?:en el|al|no|a la) (?:bajo|baixo|basse)$/i,
  /[ (,/]+(?:(?:with|con|com|avec|mit) )?(?:bajo|baixo|basse|bass) (?:(?:en|em|de|on) )?(.+)$/i,
  /[ (,/]+([^ (,/]+) bass$/i,
  / (?:over|sobre|sur|uber) (.+)$/i,
  /[ (・]*(?:on|オン)[ ・]?(.{1,8})$/i,
];

const STARTS_WITH_WORD = /^[a-z]{4}/i;
const PREPOSITION = / (?:of|on|de|en|em|sur|auf|von|uber|in)$/i;

/** Turns round a name that ends with its root: "Dominantseptakkord auf G", "power chord E". */
function rootFirst(name: string): string | null {
  const words = name.split(" ");
  for (const length of [2, 1]) {
    const root = words.slice(-length).join(" ");
    const quality = words.slice(0, -length).join(" ");
    if (soleNote(root)) return `${root} ${quality.replace(PREPOSITION, "")}`;
  }
  return null;
}

/** The ways to take a normalised text as a chord's name with words around it, likeliest first. */
export function phrasesOf(text: string): Phrase[] {
  const name = text
    .replace(OPENING, "")
    .replace(INTRODUCTION, "")
    .replace(OPENING, "")
    .replace(CLOSING, "");
  const overBass = BASS_NOTES.flatMap((pattern) => {
    const found = pattern.exec(name);
    return found?.[1] && soleNote(found[1]) ? name.slice(0, found.index) : [];
  });
  const turned = STARTS_WITH_WORD.test(name) ? rootFirst(name) : null;
  return [
    ...overBass.map((upper) => ({ name: upper, bassLeftOut: true })),
    { name, bassLeftOut: false },
    ...(turned ? [{ name: turned, bassLeftOut: false }] : []),
  ];
}
