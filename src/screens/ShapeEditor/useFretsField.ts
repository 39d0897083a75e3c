import { useState } from "react";
import type { Draft } from "../../hooks/useDraft";
import { useWords } from "../../hooks/useWords";
import { ALL_OPEN, type Frets, printFrets } from "../../lib/music/frets";
import { COURSES } from "../../lib/music/instrument";
import { readFrets } from "../../lib/music/typed/readFrets";

interface FretsField {
  readonly text: string;
  readonly error: string | null;
  type(text: string): void;
}

/** Half-typed frets, with the courses that are still to come left open. */
function soFar(text: string, count: number): Frets | null {
  const open = Array.from(text).length === count ? "0" : " 0";
  const reading = readFrets(text + open.repeat(Math.max(0, COURSES.length - count)));
  return "frets" in reading ? reading.frets : null;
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
      if ("frets" in reading) {
        frets.change(() => reading.frets);
        return setTyped({ text, grip: reading.frets });
      }
      const { problem } = reading;
      const grip = (problem.cause === "count" && soFar(text, problem.count)) || frets.value;
      frets.attempt(() => grip);
      setTyped({ text, grip, error: fretsError(problem) });
    },
  };
}
