import type { Size } from "../../hooks/useSize";
import { indices } from "../../lib/list";
import { SPACE } from "../../themes/tokens";

/** A card reads best a little wider than it is tall. */
const ASPECT = 1.2;

/** The card size at which every card fits the room and each is as large as it can be. */
export function fittedCard(room: Size, cards: number): Size {
  const scale = ({ width, height }: Size): number => Math.min(width / ASPECT, height);
  return indices(Math.max(1, cards))
    .map((index) => {
      const columns = index + 1;
      const rows = Math.max(1, Math.ceil(cards / columns));
      return {
        width: Math.floor((room.width + SPACE.gap) / columns - SPACE.gap),
        height: Math.floor((room.height + SPACE.gap) / rows - SPACE.gap),
      };
    })
    .reduce((best, size) => (scale(size) > scale(best) ? size : best));
}
