import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { deleteItem, duplicateItem, editItem, renameItem } from "../../components/menuItems";
import { MenuSheet } from "../../components/ui/MenuSheet";
import type { SheetProps } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { useLibrary, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import type { UserShape } from "../../lib/music/shape";
import { copyOfShape, deleteShape, saveShape, songsUsingShape } from "../../lib/song/userShapes";

export function ShapeMenu({
  shape,
  onClose,
}: SheetProps & { readonly shape: UserShape }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { library, services } = useStores();
  const songs = songsUsingShape({ songs: useLibrary((state) => state.songs) }, shape.id);
  const usage = words.usedIn(songs);
  const consequence =
    songs.length > 0
      ? `${usage}\n${t(shape.chord ? "shape.deleteKeepsCards" : "shape.deleteRemovesCards")}`
      : usage;

  return (
    <MenuSheet
      title={shape.name}
      onClose={onClose}
      items={[
        editItem(t("common.edit"), () => navigate("ShapeEditor", { shapeId: shape.id })),
        renameItem(words, shape.name, (name) =>
          library.edit((state) => saveShape(state, { ...shape, name })),
        ),
        duplicateItem(words, () =>
          library.edit((state) => saveShape(state, copyOfShape(state, shape, services.stamp()))),
        ),
        deleteItem(words, shape.name, consequence, () =>
          library.edit((state) => deleteShape(state, shape.id)),
        ),
      ]}
    >
      <Text variant="caption" tone="muted" centered>
        {usage}
      </Text>
    </MenuSheet>
  );
}
