import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { deleteItem, duplicateItem, editItem, renameItem } from "../../components/menuItems";
import { MenuSheet } from "../../components/ui/MenuSheet";
import type { SheetProps } from "../../components/ui/Sheet";
import { useFreePatternName } from "../../hooks/usePatterns";
import { useLibrary, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { copyOfPattern } from "../../lib/rhythm/editPattern";
import type { Pattern } from "../../lib/rhythm/pattern";
import { deletePattern, savePattern } from "../../lib/song/library";
import { choosePatternAndTempo, usesPattern } from "../../lib/song/songPatterns";

export function PatternMenu({
  pattern,
  onClose,
}: SheetProps & { readonly pattern: Pattern }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { library, services } = useStores();
  const freeName = useFreePatternName();
  const songs = useLibrary((state) => state.songs).filter((song) => usesPattern(song, pattern));
  const title = words.patternName(pattern);
  const { builtin, tempo } = pattern;
  const copy = (): Pattern => copyOfPattern(pattern, services.stamp().id, freeName(title));
  const consequence =
    words.usedIn(songs) + (songs.length > 0 ? `\n${t("patterns.deleteInUse")}` : "");

  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        {
          icon: Check,
          label: tempo === null ? t("common.use") : t("patterns.useAt", { tempo }),
          testID: "menu-use",
          onPress: () => library.editSong((song) => choosePatternAndTempo(song, pattern)),
        },
        editItem(t(builtin ? "patterns.editCopy" : "common.edit"), () =>
          navigate("PatternEditor", { pattern: builtin ? copy() : pattern }),
        ),
        duplicateItem(words, () => library.edit((state) => savePattern(state, copy()))),
        !builtin &&
          renameItem(words, title, (name) =>
            library.edit((state) => savePattern(state, { ...pattern, name })),
          ),
        !builtin &&
          deleteItem(words, title, consequence, () =>
            library.edit((state) => deletePattern(state, pattern)),
          ),
      ]}
    />
  );
}
