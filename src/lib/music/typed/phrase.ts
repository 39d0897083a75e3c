import { soleNote } from "./noteNames";

interface Phrase {
  /** The chord's name alone, root first. */
  readonly name: string;
  readonly bassLeftOut: boolean;
}

const OPENING = /^[ "'‘“„«「『【([{<¿¡*]+/;
const CLOSING = /[ "'’”“»」』】)\]}>?!*.,;。、]+$/;
const INSTRUMENT = "(?:charango|ronroco|guitar(?:ra|e)?|gitarre|violao|uk[ue]lele|piano)";

/** What people put around a chord's name, in the order that it is peeled off. */
const WRAPPINGS = [
  OPENING,
  /^(?:(?:the|an?|el|un|o|um|le|der|ein) |l['’])?(?:chords?|acordes?|triad[ae]?|accords?(?: parfait)?|akkord|コード)[ :]*(?:(?:of|de|for) |d['’])?/i,
  /^(?:[Tt]he|[Aa]n|a(?= .* chord$)|[Dd]er|[Ee]in) (?=[A-H])/,
  OPENING,
  CLOSING,
  new RegExp(
    ` (?:on|for|en|para|no|au|pour|fur|auf)(?: (?:the|el|la|der|dem))? ${INSTRUMENT}$`,
    "i",
  ),
  new RegExp(`(?: ${INSTRUMENT})?[ -](?:chords?|triad|akkord|dreiklang)$`, "i"),
  /ノ?(?:押サ?エ|弾キ)方$/,
];

/** Beginners' sheets sometimes put the root's accidental last: "Dom#7", "Fa menor sostenido". */
const LATE_ACCIDENTAL =
  /^(do|re|mi|fa|sol|la|si|[a-g](?!.*7$))(m7?|7| m[a-z]+r)([#b♭]| (?:sharp|flat|s[ou]stenido|bemol|diese))(7?)$/i;

/** Each finds what may be a bass note at the end of a name. */
const BASS_NOTES = [
  /\/ ?([^/]+)$/,
  /[ (,]+(?:with|mit) (?:an? )?(.+?)[ -](?:in the |in |im )?bass$/i,
  /[ (,]+(?:con|com|avec) (.+?) (?:en el|al|no|a la) (?:bajo|baixo|basse)$/i,
  /[ (,/]+(?:(?:with|con|com|avec|mit) )?(?:bajo|baixo|basse|bass) (?:(?:en|em|de|on) )?(.+)$/i,
  /[ (,/]+([^ (,/]+) bass$/i,
  / (?:over|slash|sobre|sur|uber) (.+)$/i,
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
  const unwrapped = WRAPPINGS.reduce((rest, wrapping) => rest.replace(wrapping, ""), text);
  const name = unwrapped.replace(LATE_ACCIDENTAL, "$1$3$2$4");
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
