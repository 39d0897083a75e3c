import { useMemo } from "react";
import { type CardFace, cardFace } from "../lib/song/cardFace";
import type { Card } from "../lib/song/song";
import type { Tone } from "../themes/tokens";
import { useLibrary, useSong } from "./useStores";
import { useWords } from "./useWords";

export interface CardLook extends CardFace {
  readonly card: Card;
  readonly tone: Tone;
  /** The small print: where a shifted shape came from, or the grip under a capo. */
  readonly notes: readonly string[];
  /** The card could not keep the user's shape. */
  readonly flagged: boolean;
}

export function toneOf({ own, degree }: CardFace): Tone {
  return own ? "own" : (degree?.role ?? "muted");
}

/** How each card of the open song is named and coloured, wherever it appears. */
export function useCardLooks(): CardLook[] {
  const { t } = useWords();
  const song = useSong("cards", "key", "setup");
  const shapes = useLibrary((library) => library.shapes);
  return useMemo(
    () =>
      song.cards.map((card) => {
        const face =
          card.type === "chord"
            ? cardFace(card, song, shapes)
            : { title: t("card.mute"), degree: null, gripName: null, own: null };
        const { own, gripName } = face;
        const notes = [
          own && own.fit !== "exact" && t(`card.${own.fit}`, { name: own.shape.name }),
          gripName && t("card.grip", { name: gripName }),
        ];
        return {
          ...face,
          card,
          tone: toneOf(face),
          notes: notes.filter((note) => typeof note === "string"),
          flagged: own?.fit === "replaced" || own?.fit === "stuck",
        };
      }),
    [song, shapes, t],
  );
}
