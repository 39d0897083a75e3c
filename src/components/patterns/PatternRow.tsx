import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import type { Pattern } from "../../lib/rhythm/pattern";
import { openSong } from "../../lib/song/library";
import { hasSlot, toggleSlot } from "../../lib/song/songPatterns";
import { IconButton } from "../ui/Button";
import type { GlyphProps } from "../ui/Icon";
import { tell } from "../ui/overlays";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import type { TouchableProps } from "../ui/Touchable";
import { StrokeLine } from "./StrokeLine";

interface Props extends Pick<TouchableProps, "onPress" | "instant"> {
  readonly pattern: Pattern;
  readonly selected: boolean;
  readonly previewing: boolean;
  readonly onPreview: (pattern: Pattern | null) => void;
  /** A further button. */
  readonly children?: ReactNode;
}

export function PatternRow({
  pattern,
  selected,
  previewing,
  instant,
  onPress,
  onPreview,
  children,
}: Props): ReactNode {
  const { t, patternName } = useWords();
  const { library } = useStores();
  const slotted = hasSlot(useSong("focusSlots"), pattern);
  const name = patternName(pattern);
  const facts = [
    pattern.meter,
    pattern.tempo && t("tempo.value", { tempo: pattern.tempo }),
    selected && t("common.inUse"),
  ];

  function toggle(): void {
    void library.editSong((song) => toggleSlot(song, pattern));
    // Said at once, since after the save it could cover a warning about a later press.
    if (hasSlot(openSong(library.getState()), pattern) !== slotted) {
      tell({ text: t(slotted ? "patterns.unslotted" : "patterns.slotted", { name }) });
    }
  }

  return (
    <Row
      testID="pattern"
      selected={selected}
      instant={instant}
      onPress={onPress}
      actions={
        <>
          <IconButton
            icon={previewing ? Square : Play}
            label={t(previewing ? "patterns.stopPreviewOf" : "patterns.previewOf", { name })}
            look={previewing ? "solid" : "soft"}
            testID="pattern-preview"
            onPress={() => onPreview(previewing ? null : pattern)}
          />
          <IconButton
            icon={slotted ? FilledStar : Star}
            label={t("patterns.slot", { name })}
            role="checkbox"
            aria-checked={slotted}
            look="bare"
            testID="pattern-slot"
            onPress={toggle}
          />
          {children}
        </>
      }
    >
      <View style={styles.text}>
        <Text variant="row" testID="pattern-name">
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join(" · ")}
        </Text>
        <StrokeLine pattern={pattern} stepWidth={13} shrinks />
      </View>
    </Row>
  );
}

function FilledStar(props: GlyphProps): ReactNode {
  return <Star {...props} fill={props.color} />;
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2, overflow: "hidden" } });
