import { useState } from "react";
import type { Draft } from "../../hooks/useDraft";
import { useWords } from "../../hooks/useWords";
import { ALL_OPEN, type Frets, printFrets, sameFrets } from "../../lib/music/frets";
import { fretsSoFar, readFrets } from "../../lib/music/typed/readFrets";

interface FretsField {
  readonly text: string;
  readonly error: string | null;
  type(text: string): void;
}

/** The board follows each keystroke. What was typed stays until the grip changes some other way. */
export function useFretsField(frets: Draft<Frets>): FretsField {
  const { fretsError } = useWords();
  const [typed, setTyped] = useState<{ text: string; error?: string; grip: Frets } | null>({
    text: "",
    grip: ALL_OPEN,
  });
  if (typed && typed.grip !== frets.value) setTyped(null);

  return {
    text: typed?.text ?? printFrets(frets.value),
    error: typed?.error ?? null,
    type(text) {
      const reading = text.trim() === "" ? { frets: ALL_OPEN } : readFrets(text);
      const drawn = fretsSoFar(text);
      const grip = drawn && !sameFrets(drawn, frets.value) ? drawn : frets.value;
      if ("frets" in reading) {
        frets.change(() => grip);
        return setTyped({ text, grip });
      }
      frets.attempt(() => grip);
      setTyped({ text, grip, error: fretsError(reading.problem) });
    },
  };
}
