import { useMemo } from "react";
import { useLibrary } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { type Genre, GENRES, type Pattern } from "../../lib/rhythm/pattern";

export interface PatternGroup {
  /** Null for the user's own. */
  readonly genre: Genre | null;
  readonly label: string;
  readonly items: readonly Pattern[];
}

/** The patterns on offer: the presets by genre, then the user's own by name. */
export function usePatternGroups(): PatternGroup[] {
  const { t } = useWords();
  const patterns = useLibrary((library) => library.patterns);
  return useMemo(() => {
    const of = (genre: Genre | null): Pattern[] =>
      patterns.filter((pattern) => pattern.genre === genre && !pattern.hidden);
    return [
      ...GENRES.map((genre) => ({ genre, label: t(`genre.${genre}`), items: of(genre) })),
      {
        genre: null,
        label: t("patterns.mine"),
        items: of(null).sort((a, b) => a.name.localeCompare(b.name)),
      },
    ].filter(({ items }) => items.length > 0);
  }, [patterns, t]);
}
