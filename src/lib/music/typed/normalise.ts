const HIRAGANA_TO_KATAKANA = 0x60;

/**
 * Typed text with one form for each sign: no accents, one width, one kind of kana and of dash.
 * Case is kept, since `CM7` and `Cm7` are different chords.
 */
export function normalise(text: string): string {
  return text
    // Before decomposing, which would turn Dº into Do.
    .replace(/[º˚⁰ᵒ∘◦○◯〇]/g, "°")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\ufe00-\ufe0f]|\p{Cf}/gu, "")
    .normalize("NFC")
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .replace(/ß/g, "ss")
    .replace(/♯/g, "#")
    .replace(/𝄪/gu, "##")
    .replace(/𝄫/gu, "♭♭")
    .replace(/[Ø∅⌀φΦ]/g, "ø")
    .replace(/[△∆▵▲^]/g, "Δ")
    .replace(/[⁄∕\\]/g, "/")
    .replace(/[‐-―−─]/g, "-")
    // A Japanese keyboard's minus key gives the mark that lengthens a kana.
    .replace(/(^|[^ァ-ー])ー+/g, "$1-")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}
