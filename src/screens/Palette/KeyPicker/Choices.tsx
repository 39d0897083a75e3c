import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Row, RowText } from "../../../components/ui/Row";
import { useLibrary, useStores } from "../../../hooks/useStores";
import { useWords } from "../../../hooks/useWords";
import type { Key } from "../../../lib/music/key";
import { cardFace } from "../../../lib/song/cardFace";
import { replaceWithStandard, standardCards, transposeSong } from "../../../lib/song/keyChange";
import { openSong } from "../../../lib/song/library";
import type { Card, Song } from "../../../lib/song/song";

interface Props {
  readonly to: Key;
  readonly onDone: () => void;
}

/** The three ways to move a palette into another key, each with a glimpse of its result. */
export function Choices({ to, onDone }: Props): ReactNode {
  const { t } = useWords();
  const { library } = useStores();
  const song = useLibrary(openSong);
  const shapes = useLibrary((state) => state.shapes);

  function glimpse(cards: readonly Card[], key: Key, count: number): string {
    const titles = cards.flatMap((card) =>
      card.type === "chord" ? cardFace(card, { key, setup: song.setup }, shapes).title : [],
    );
    return titles.slice(0, count).join(" ") + (titles.length > count ? " …" : "");
  }

  const choice = (
    name: "transpose" | "keep" | "replace",
    preview: string,
    change: (song: Song) => Song,
  ): ReactNode => (
    <Row
      testID={`key-${name}`}
      onPress={() => {
        void library.editSong(change);
        onDone();
      }}
    >
      <RowText title={t(`key.${name}`)} detail={preview} trailingIcon={ChevronRight} />
    </Row>
  );

  const transposed = transposeSong(song, to, shapes).cards;
  return (
    <>
      {choice(
        "transpose",
        `${glimpse(song.cards, song.key, 3)} → ${glimpse(transposed, to, 3)}`,
        (current) => transposeSong(current, to, shapes),
      )}
      {choice("keep", t("key.keepPreview", { chords: glimpse(song.cards, to, 3) }), (current) => ({
        ...current,
        key: to,
      }))}
      {choice("replace", glimpse(standardCards(song, to), to, 7), (current) =>
        replaceWithStandard(current, to),
      )}
    </>
  );
}
