import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useMemo, useState } from "react";
import { deleteItem, duplicateItem, renameItem } from "../../components/menuItems";
import { Controls, TabScreen } from "../../components/Screen";
import { Button } from "../../components/ui/Button";
import { List } from "../../components/ui/List";
import { MenuSheet } from "../../components/ui/MenuSheet";
import { askText } from "../../components/ui/overlays";
import { Segmented } from "../../components/ui/Segmented";
import { useLanguage } from "../../hooks/useLanguage";
import { useLibrary, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import {
  createSong,
  deleteSong,
  duplicateSong,
  newestFirst,
  renameSong,
} from "../../lib/song/library";
import type { Song } from "../../lib/song/song";
import { uniqueName } from "../../lib/text";
import type { Tabs } from "../../routes";
import { layout } from "../../themes/layout";
import { SongRow } from "./SongRow";

const ORDERS = ["date", "name"] as const;

export function SongsScreen({ navigation }: BottomTabScreenProps<Tabs, "songs">): ReactNode {
  const words = useWords();
  const { t } = words;
  const language = useLanguage();
  const { library, services } = useStores();
  const songs = useLibrary((state) => state.songs);
  const [order, setOrder] = useState<(typeof ORDERS)[number]>("date");
  const [menuFor, setMenuFor] = useState<Song | null>(null);

  const sorted = useMemo(() => {
    if (order === "date") return newestFirst(songs);
    const collator = new Intl.Collator(language, { numeric: true });
    return [...songs].sort((a, b) => collator.compare(a.name, b.name));
  }, [songs, order, language]);

  function open({ id }: Song): void {
    void library.edit((state) => ({ ...state, openSongId: id }));
    navigation.navigate("palette");
  }

  function create(): void {
    askText({
      title: t("songs.new"),
      initial: uniqueName(
        t("songs.untitled"),
        songs.map(({ name }) => name),
      ),
      errorOf: words.nameError,
      async submit(name) {
        const saved = await library.edit((state) => createSong(state, name, services.stamp()));
        if (saved) navigation.navigate("palette");
        return saved;
      },
    });
  }

  return (
    <TabScreen
      title={t("songs.title")}
      controls={
        <Controls>
          <Segmented
            label={t("songs.order.label")}
            options={ORDERS}
            value={order}
            onChange={setOrder}
            labelOf={(option) => t(`songs.order.${option}`)}
            testID="order"
          />
          <Button
            icon={Plus}
            label={t("songs.new")}
            look="solid"
            testID="new-song"
            onPress={create}
            style={layout.trailing}
          />
        </Controls>
      }
    >
      <List
        sections={[{ label: t("songs.count", { count: songs.length }), items: sorted }]}
        // By date, a song that is renamed or copied goes to the top, and the view goes with it.
        topic={order === "date" ? sorted[0]?.id : order}
        renderItem={(song) => (
          <SongRow song={song} onOpen={() => open(song)} onMenu={() => setMenuFor(song)} />
        )}
      />
      {menuFor && (
        <MenuSheet
          title={menuFor.name}
          onClose={() => setMenuFor(null)}
          items={[
            renameItem(words, menuFor.name, (name) =>
              library.edit((state) => renameSong(state, menuFor, name)),
            ),
            duplicateItem(words, () =>
              library.edit((state) => duplicateSong(state, menuFor, services.stamp())),
            ),
            deleteItem(words, menuFor.name, t("songs.deleteWarning"), () =>
              library.edit((state) =>
                deleteSong(state, menuFor.id, t("songs.untitled"), services.stamp()),
              ),
            ),
          ]}
        />
      )}
    </TabScreen>
  );
}
