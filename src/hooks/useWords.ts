import { createContext, useContext } from "react";
import { i18n } from "../locales/i18n";
import { type Words, wordsIn } from "../locales/words";

/** One subscription to the language serves every component, of which a fretboard alone has seventy. */
export const WordsContext = createContext(wordsIn(i18n.t));

/** The translator, and the phrases that several screens build with it. */
export function useWords(): Words {
  return useContext(WordsContext);
}
