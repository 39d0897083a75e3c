import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardLook } from "../../hooks/useCardLooks";
import type { Size } from "../../hooks/useSize";
import { useLibrary } from "../../hooks/useStores";
import { ALL_MUTED } from "../../lib/music/frets";
import { layout } from "../../themes/layout";
import { SPACE, WARNING } from "../../themes/tokens";
import { ChordDiagram } from "../ChordDiagram";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { Text, variantToFit } from "../ui/Text";

interface Props extends Size {
  readonly look: CardLook;
  readonly sides: boolean;
}

/** The name grows with the card, so that it reads from a music stand. */
const LARGEST_TITLES = [
  [230, "title"],
  [160, "large"],
] as const;
const CORNER = { badge: 28, icon: 12 };

export function Face({ look, sides, width, height }: Props): ReactNode {
  const { card, title, degree, own, notes, flagged } = look;
  // On a tiny card the degree would take a line of its own, and leave no room for the diagram.
  const degreeNames =
    useLibrary(({ settings }) => settings.degreeNames) && (width >= 84 || height >= 80);
  const roomy = width >= 104 && height >= 104;
  // A low card has no height for a line of text over its diagram, so they share a row.
  const cramped = height < 84 && notes.length > 0;
  const padding = roomy ? 10 : 5;
  const ownName = title === own?.shape.name;
  const variant = variantToFit(
    title,
    width - 2 * padding - (ownName ? CORNER.icon : CORNER.badge),
    LARGEST_TITLES.find(([least]) => Math.min(width, height * 1.2) >= least)?.[1] ?? "heading",
  );

  return (
    <View style={[layout.fill, { paddingHorizontal: padding, paddingVertical: padding - 2 }]}>
      <View style={[styles.top, !ownName && styles.wrapping]}>
        <Text
          variant={variant}
          tone={own ? "own" : "text"}
          numberOfLines={roomy ? 2 : 1}
          testID="card-name"
          style={layout.shrink}
        >
          {title}
        </Text>
        <View>
          {flagged || ownName ? (
            <Icon
              glyph={flagged ? TriangleAlert : UserRound}
              size={14}
              tone={flagged ? WARNING : "own"}
            />
          ) : (
            degreeNames &&
            degree && <Badge label={degree.label} tone={degree.role} testID="card-degree" />
          )}
        </View>
      </View>
      <View style={[layout.fill, cramped && styles.beside]}>
        {notes.slice(0, roomy ? 2 : 1).map((note) => (
          <Text
            key={note}
            variant="fine"
            tone="muted"
            numberOfLines={2}
            testID="card-note"
            style={cramped && styles.besideNote}
          >
            {note}
          </Text>
        ))}
        <ChordDiagram
          frets={card.type === "chord" ? card.frets : ALL_MUTED}
          style={roomy ? styles.diagram : layout.fill}
        />
      </View>
      {sides && !cramped && (
        <View style={[styles.sides, roomy && styles.underDiagram]}>
          <Icon glyph={ArrowUp} size={12} tone="muted" />
          <Icon glyph={ArrowDown} size={12} tone="muted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 2,
  },
  beside: { flexDirection: "row" },
  besideNote: { alignSelf: "center", maxWidth: "46%" },
  wrapping: { flexWrap: "wrap" },
  diagram: { flex: 1, marginTop: 2, marginBottom: SPACE.inset },
  sides: {
    position: "absolute",
    left: 3,
    right: 3,
    bottom: 6,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  underDiagram: { justifyContent: "space-around" },
});
