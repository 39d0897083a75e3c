import { useMemo, useState } from "react";
import type { Section } from "../../components/ui/List";
import { useCatalogue } from "../../hooks/useCatalogue";
import { useLanguage } from "../../hooks/useLanguage";
import { useSong } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { sameChord } from "../../lib/music/chord";
import { companionChords, standardChords, tonicChord } from "../../lib/music/key";
import { easiestOfEach, type Reading, search, voicingsOf } from "../../lib/music/search";
import type { Shape } from "../../lib/music/shape";
import { paletteChords } from "../../lib/song/song";
import { RootAndQuality } from "./RootAndQuality";

export const FILTERS = ["all", "mine", "open"] as const;
export type Filter = (typeof FILTERS)[number];

const PASSES: Record<Filter, (shape: Shape) => boolean> = {
  all: () => true,
  mine: ({ builtin }) => !builtin,
  open: ({ open }) => open === true,
};

const RECENT_SHAPES = 5;

/** What the list shows for a query or, with none, the ideas that stand in for results. */
export function useSections(
  query: string,
  filter: Filter,
): { reading: Reading | null; sections: Section<Shape>[] } {
  const { t, keyName } = useWords();
  const language = useLanguage();
  const catalogue = useCatalogue();
  const { key, setup } = catalogue;
  const [browsed, setBrowsed] = useState(tonicChord(key));
  // As on arriving, so that a row does not vanish from under the finger that has just added it.
  const [placed] = useState(paletteChords(useSong("cards")));
  const found = useMemo(
    () => (query === "" ? null : search(query, language, catalogue)),
    [query, language, catalogue],
  );

  const section = (label: string | null, shapes: readonly Shape[]): Section<Shape> => ({
    label,
    items: shapes.filter(PASSES[filter]),
  });
  if (found) {
    const others = (["otherwise", "named", "related"] as const).map((group) =>
      section(t(`search.section.${group}`), found[group]),
    );
    return { reading: found.reading, sections: [section(null, found.exact), ...others] };
  }

  const own = catalogue.own.map(({ shape }) => shape);
  if (filter === "mine") return { reading: null, sections: [section(null, own)] };

  const missing = [...companionChords(key), ...standardChords(key)].filter(
    (chord) => !placed.some((other) => sameChord(other, chord)),
  );
  return {
    reading: null,
    sections: [
      section(t("search.section.recent"), own.slice(0, RECENT_SHAPES)),
      section(t("search.section.suits", { key: keyName(key) }), [
        ...new Set(easiestOfEach(missing, setup)),
      ]),
      {
        ...section(t("search.section.browse"), voicingsOf(browsed, catalogue)),
        intro: <RootAndQuality value={browsed} onChange={setBrowsed} />,
      },
    ],
  };
}
