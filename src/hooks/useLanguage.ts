import { useTranslation } from "react-i18next";
import { firstSpoken, type Language } from "../lib/language";

/** The language that the screens are in. */
export function useLanguage(): Language {
  return firstSpoken([useTranslation().i18n.language]);
}
