import { LIMITS } from "./limits";

/** Length as a person counts it: an emoji or a rare kanji is one character, not two. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** A name as it is stored: as typed, without stray spaces, control codes or half an emoji. */
export function tidyName(text: string): string {
  return Array.from(text, (sign) => (/^[\ud800-\udfff]$/.test(sign) ? "" : sign))
    .join("")
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

export type NameProblem = "empty" | "tooLong";

export function nameProblem(text: string): NameProblem | null {
  const name = tidyName(text);
  if (name === "") return "empty";
  return lengthOf(name) > LIMITS.nameLength ? "tooLong" : null;
}

const KATAKANA_TO_HIRAGANA = -0x60;

/** Text reduced for comparing: case, accents, width, spacing and the kind of kana are ignored. */
export function fold(text: string): string {
  return tidyName(
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, "")
      .replace(/ß/g, "ss")
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/♯/g, "#")
      .replace(/♭/g, "b")
      .replace(/[ァ-ヶ]/g, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
      ),
  );
}

/** `wanted`, or the first of "wanted (2)", "wanted (3)" … that is free, within the name limit. */
export function uniqueName(wanted: string, taken: readonly string[]): string {
  const used = new Set(taken.map(fold));
  const stem = Array.from(tidyName(wanted).replace(/ \(\d{1,3}\)$/, ""));
  let name = tidyName(wanted);
  for (let copy = 2; used.has(fold(name)); copy++) {
    const suffix = ` (${copy})`;
    name = tidyName(stem.slice(0, LIMITS.nameLength - suffix.length).join("") + suffix);
  }
  return name;
}

/** A typed number, with a decimal comma or point and digits of either width. */
export function readNumber(text: string): number | null {
  const plain = text
    .normalize("NFKC")
    .trim()
    .replace(/[,、。]/, ".")
    .replace(/^[−ー–]/, "-");
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : null;
}

export function signed(value: number): string {
  return value < 0 ? String(value) : `+${value}`;
}
