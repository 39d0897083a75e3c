import { type ReactNode, useState } from "react";
import { Panes } from "../../../components/ui/Panes";
import { Sheet, type SheetProps } from "../../../components/ui/Sheet";
import { useLibrary, useSong, useStores } from "../../../hooks/useStores";
import { useWords } from "../../../hooks/useWords";
import type { Key } from "../../../lib/music/key";
import { replaceWithStandard } from "../../../lib/song/keyChange";
import { SetupPicker } from "../SetupPicker";
import { Choices } from "./Choices";
import { KeyCircle, KeyGrid } from "./Keys";

export function KeyPicker({ onClose }: SheetProps): ReactNode {
  const { t } = useWords();
  const { library } = useStores();
  const { key, cards } = useSong("key", "cards");
  const Keys = useLibrary(({ settings }) => settings.keyPicker) === "circle" ? KeyCircle : KeyGrid;
  const [chosen, setChosen] = useState(key);
  const hasChords = cards.some(({ type }) => type === "chord");

  function choose(next: Key): void {
    if (hasChords) return setChosen(next);
    void library.editSong((song) => replaceWithStandard(song, next));
    onClose();
  }

  return (
    <Sheet title={t("key.title")} onClose={onClose}>
      <Panes first={<Keys value={chosen} onChange={choose} />}>
        {hasChords && <Choices to={chosen} onDone={onClose} />}
        <SetupPicker musicalKey={chosen} />
      </Panes>
    </Sheet>
  );
}
