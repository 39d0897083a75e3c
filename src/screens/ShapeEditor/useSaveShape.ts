import { ask, tell } from "../../components/ui/overlays";
import { useEditorExit } from "../../components/useEditorExit";
import { useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import type { UserShape } from "../../lib/music/shape";
import { chordName } from "../../lib/music/spelling";
import type { CardId } from "../../lib/song/song";
import { copyOfShape, placeSaved, saveShape, songsUsingShape } from "../../lib/song/userShapes";
import { tidyName } from "../../lib/text";
import type { ShapeDraft } from "./useShapeDraft";

/** Saves the draft and leaves, after putting it on the palette or on the card that it came from. */
export function useSaveShape(
  draft: ShapeDraft,
  place: boolean,
  cardId: CardId | undefined,
): { saving: boolean; save(): void } {
  const { t, nameError, usedIn } = useWords();
  const { library, services } = useStores();
  const { saving, saveAndLeave } = useEditorExit(draft.unsaved);
  const { original, chord, instrument } = draft;

  const commit = (shape: UserShape): Promise<void> =>
    saveAndLeave(async () => {
      if (!(await library.edit((state) => saveShape(state, shape)))) return false;
      // A separate edit, so that a full palette does not cost the user the shape.
      if (place)
        await library.editSong((song, { shapes }) =>
          placeSaved(song, shape, { cardId, original }, shapes),
        );
      return true;
    });

  function save(): void {
    const name = tidyName(draft.name) || (chord ? chordName(chord, draft.gripKey) : "");
    const error = draft.notes === 0 ? t("shape.allMuted") : nameError(name);
    if (error) return tell({ text: error, warning: true });

    const stamp = services.stamp();
    const id = original?.id ?? stamp.id;
    const shape: UserShape = {
      id,
      name,
      chord,
      instrument,
      frets: draft.frets.value,
      builtin: false,
      savedAt: stamp.now,
    };
    const songs = original && draft.unsaved ? songsUsingShape(library.getState(), id) : [];
    if (songs.length === 0) return void commit(shape);
    ask({
      title: t("shape.inUse"),
      message: usedIn(songs),
      choices: [
        {
          label: t("shape.saveCopy"),
          look: "outline",
          testID: "save-copy",
          onPress: () => commit(copyOfShape(library.getState(), shape, stamp)),
        },
        {
          label: t("shape.updateEverywhere"),
          testID: "save-everywhere",
          onPress: () => commit(shape),
        },
      ],
    });
  }

  return { saving, save };
}
