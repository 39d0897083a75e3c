import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { ShapeRow } from "../../components/ShapeRow";
import { Button, IconButton } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { ask } from "../../components/ui/overlays";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Sheet, type SheetProps } from "../../components/ui/Sheet";
import type { CardLook } from "../../hooks/useCardLooks";
import { useCatalogue } from "../../hooks/useCatalogue";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { voicingsOf } from "../../lib/music/search";
import { cardUses, moveCard, removeCard, revoice } from "../../lib/song/palette";
import { chordOf } from "../../lib/song/song";
import { playsShape } from "../../lib/song/voicing";
import { layout } from "../../themes/layout";

/** What a long press offers: move, edit, remove, or another voicing of the same chord. */
export function CardMenu({ look, onClose }: SheetProps & { readonly look: CardLook }): ReactNode {
  const { card, title, own } = look;
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { library } = useStores();
  const { cards, setup, chordLane } = useSong("cards", "setup", "chordLane");
  const catalogue = useCatalogue();
  const chord = chordOf(card);
  const voicings = useMemo(() => (chord ? voicingsOf(chord, catalogue) : []), [chord, catalogue]);
  const place = cards.findIndex(({ id }) => id === card.id);
  const moveTo = (to: number): void => void library.editSong((song) => moveCard(song, card.id, to));

  function edit(): void {
    if (card.type !== "chord") return;
    onClose();
    const start = own && own.fit !== "replaced" ? { shapeId: own.shape.id } : { frets: card.frets };
    navigate("ShapeEditor", { ...start, cardId: card.id });
  }

  function remove(): void {
    const count = cardUses({ chordLane }, card.id);
    onClose();
    ask({
      title: t("card.removeNamed", { name: title }),
      message: count > 0 ? t("card.inSequence", { count }) : t("card.notInSequence"),
      choices: [
        {
          label: t("card.remove"),
          look: "warning",
          onPress: () => library.editSong((song) => removeCard(song, card.id)),
        },
      ],
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {(own?.fit === "replaced" || own?.fit === "stuck") && (
        <Notice text={t(`card.why.${own.fit}`, { name: own.shape.name })} />
      )}
      <View style={layout.wrap}>
        <IconButton
          icon={ArrowLeft}
          label={t("common.moveEarlier")}
          disabled={place === 0}
          testID="card-earlier"
          onPress={() => moveTo(place - 1)}
        />
        <IconButton
          icon={ArrowRight}
          label={t("common.moveLater")}
          disabled={place === cards.length - 1}
          testID="card-later"
          onPress={() => moveTo(place + 1)}
        />
        {card.type === "chord" && (
          <Button icon={Pencil} label={t("common.edit")} testID="card-edit" onPress={edit} />
        )}
        <Button
          icon={Trash}
          label={t("card.remove")}
          look="warning"
          testID="card-remove"
          onPress={remove}
          style={layout.trailing}
        />
      </View>
      {voicings.length > 0 && <SectionLabel>{t("card.voicings")}</SectionLabel>}
      {voicings.map((shape) => {
        const use = (): void => void library.editSong((song) => revoice(song, card.id, shape));
        const inUse =
          playsShape(card, shape, setup) && (!shape.builtin || !own || own.fit === "replaced");
        return (
          <ShapeRow
            key={shape.id}
            shape={shape}
            actions={
              inUse ? (
                <IconButton icon={Check} label={t("common.inUse")} look="soft" onPress={onClose} />
              ) : (
                <Button label={t("common.use")} testID="voicing-use" onPress={use} />
              )
            }
          />
        );
      })}
    </Sheet>
  );
}
