import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { usePatternPreview } from "../../hooks/usePatternPreview";
import { useHolding } from "../../hooks/usePatterns";
import { type Pattern, samePattern } from "../../lib/rhythm/pattern";
import { layout } from "../../themes/layout";
import { Chip } from "../ui/Chip";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { PatternRow } from "./PatternRow";
import { usePatternGroups } from "./usePatternGroups";

interface Props extends SheetProps {
  readonly title: string;
  readonly current: Pattern | null;
  readonly onPick: (pattern: Pattern) => void;
  /** A further button for each row. */
  readonly actionFor?: (pattern: Pattern) => ReactNode;
  readonly children?: ReactNode;
}

export function PatternPicker({
  title,
  current,
  onPick,
  actionFor,
  onClose,
  children,
}: Props): ReactNode {
  const groups = usePatternGroups();
  const holding = useHolding();
  const [genre, setGenre] = useState(current?.genre);
  const [previewed, setPreviewed] = useState<Pattern | null>(null);
  usePatternPreview(previewed, undefined, () => setPreviewed(null));
  const shown = groups.find((group) => group.genre === genre) ?? groups[0];

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title} style={layout.wrap}>
        {groups.map((group) => (
          <Chip
            key={group.label}
            label={group.label}
            selected={group === shown}
            instant={holding}
            testID={`genre-${group.genre ?? "mine"}`}
            onPress={() => setGenre(group.genre)}
          />
        ))}
      </View>
      {shown?.items.map((pattern) => (
        <PatternRow
          key={pattern.id}
          pattern={pattern}
          selected={current !== null && samePattern(pattern, current)}
          previewing={pattern === previewed}
          instant={holding}
          onPreview={setPreviewed}
          onPress={() => {
            onPick(pattern);
            onClose();
          }}
        >
          {actionFor?.(pattern)}
        </PatternRow>
      ))}
    </Sheet>
  );
}
