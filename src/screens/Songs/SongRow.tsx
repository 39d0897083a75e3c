import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/ui/Badge";
import { IconButton } from "../../components/ui/Button";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { toneOf } from "../../hooks/useCardLooks";
import { useLibrary } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { cardFace } from "../../lib/song/cardFace";
import { openingCards } from "../../lib/song/palette";
import type { Song } from "../../lib/song/song";
import { layout } from "../../themes/layout";
import { SPACE } from "../../themes/tokens";

interface Props {
  readonly song: Song;
  readonly onOpen: () => void;
  readonly onMenu: () => void;
}

const CHORDS_SHOWN = 6;

export function SongRow({ song, onOpen, onMenu }: Props): ReactNode {
  const { t, keyName } = useWords();
  const open = useLibrary(({ openSongId }) => openSongId === song.id);
  const shapes = useLibrary((library) => library.shapes);
  const faces = openingCards(song, CHORDS_SHOWN).map((card) => cardFace(card, song, shapes));
  const facts = [
    keyName(song.key),
    t(`instrument.${song.setup.instrument}`),
    t("tempo.value", { tempo: song.tempo }),
  ];
  return (
    <Row
      testID="song"
      selected={open}
      onPress={onOpen}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t("common.optionsFor", { name: song.name })}
          look="bare"
          testID="song-menu"
          onPress={onMenu}
        />
      }
    >
      <View style={[layout.fill, styles.close]}>
        <Text variant="heading" testID="song-name">
          {song.name}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.join(" · ")}
          {"\n"}
          {t(open ? "songs.changedAndOpen" : "songs.changed", { date: song.updatedAt })}
        </Text>
        {faces.length > 0 && (
          <View style={[layout.wrap, styles.close]}>
            {faces.map((face, index) => (
              <Badge key={index} label={face.title} tone={toneOf(face)} />
            ))}
          </View>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ close: { gap: SPACE.tight } });
