import { useState } from "react";
import type { Draft } from "../../hooks/useDraft";
import { useWords } from "../../hooks/useWords";
import { type Frets, printFrets } from "../../lib/music/frets";
import { readFrets } from "../../lib/music/typed/readFrets";

interface FretsField {
  readonly text: string;
  readonly error: string | null;
  type(text: string): void;
}

/** Keeps what was typed until the grip changes some other way. The board keeps the last readable grip. */
export function useFretsField(frets: Draft<Frets>): FretsField {
  const { fretsError } = useWords();
  const [typed, setTyped] = useState<{ text: string; error: string | null; grip: Frets } | null>(
    null,
  );
  if (typed && typed.grip !== frets.value) setTyped(null);

  return {
    text: typed?.text ?? printFrets(frets.value),
    error: typed?.error ?? null,
    type(text) {
      const reading = readFrets(text);
      if ("problem" in reading)
        return setTyped({ text, error: fretsError(reading.problem), grip: frets.value });
      frets.change(() => reading.frets);
      setTyped({ text, error: null, grip: reading.frets });
    },
  };
}
