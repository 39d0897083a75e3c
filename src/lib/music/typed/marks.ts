import type { Language } from "../../language";
import type { Doubt } from "./doubt";
import { GAPS, type Token } from "./tokens";
import type { Mark } from "./vocabulary";

/** What is known about whoever typed a name. */
interface Writer {
  readonly language: Language;
  /** Text in a single case may come from caps lock or from haste, so its `M` or `m` proves less. */
  readonly oneCase: boolean;
}

/** Where song sheets write the major seventh as 7M. */
const SEVEN_M_IS_USUAL: readonly Language[] = ["pt", "fr"];

function isMinorM(tokens: readonly Token[], index: number, writer: Writer, doubt: Doubt): boolean {
  const small = tokens[index]?.text === "m";
  // Of two alike, the first is the triad's and the second the seventh's: "cmm7", "AM7M".
  const twins = tokens.filter(({ text }) => text === tokens[index]?.text);
  if (twins.length === 2 && tokens.length > 2) return index === 0;
  if (small) {
    const afterSeven = tokens[index - 1]?.meaning === 7;
    return !(afterSeven && doubt(writer.oneCase && SEVEN_M_IS_USUAL.includes(writer.language)));
  }
  const capsLock = tokens.slice(1).some(({ text }) => /[A-Z]/.test(text));
  return writer.oneCase && index === 0 && doubt(capsLock);
}

/** A dash after the root is minor in "C-7", a mere hyphen in "C-Dur", and either in "C-maj7". */
function isMinorDash([, next, last]: readonly Token[], doubt: Doubt): boolean {
  if (!next || next.gap >= GAPS.bracket || next.meaning === "delta") return true;
  if (next.meaning === "maj" || next.text === "M") return last !== undefined && doubt(true);
  if (next.meaning === "add") return doubt(true);
  return /^(?:\d+|[#b♭+])$/.test(next.text);
}

/** Decides which of the letters and dashes say "minor", and joins "half" to its "diminished". */
export function settleMarks(tokens: readonly Token[], writer: Writer, doubt: Doubt): Token[] {
  return tokens.flatMap((token, index) => {
    const before = tokens[index - 1]?.meaning;
    const after = tokens[index + 1]?.meaning;
    const read = (...marks: Mark[]): Token[] => marks.map((meaning) => ({ ...token, meaning }));

    switch (token.meaning) {
      case "m":
        return read(isMinorM(tokens, index, writer, doubt) ? "minor" : "major");
      case "mj":
        return index === 0 && doubt(writer.language === "de") ? read("minor", "maj") : read("maj");
      case "half":
        return after === "dim" || after === "ring" || after === 7 ? read("halfDim") : token;
      case "dim":
      case "ring":
        return before === "half" ? [] : token;
      case "minus":
        if (index > 0 || token.gap >= GAPS.bracket || after === 5) return token;
        return isMinorDash(tokens, doubt) ? read("minor") : [];
      default:
        return token;
    }
  });
}
