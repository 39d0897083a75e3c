import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type Words, wordsIn } from "../locales/words";

/** The translator, and the phrases that several screens build with it. */
export function useWords(): Words {
  const { t } = useTranslation();
  return useMemo(() => wordsIn(t), [t]);
}
