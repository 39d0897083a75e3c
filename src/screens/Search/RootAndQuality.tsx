import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Strip } from "../../components/ui/Strip";
import { useSong } from "../../hooks/useStores";
import { type Chord, sameChord } from "../../lib/music/chord";
import { PITCH_CLASSES, pitchClass } from "../../lib/music/pitch";
import { PRINTED_QUALITIES } from "../../lib/music/quality";
import { chordName } from "../../lib/music/spelling";
import { layout } from "../../themes/layout";

interface Props {
  readonly value: Chord;
  readonly onChange: (chord: Chord) => void;
}

/** Two rows to browse by: the roots from the key's tonic up, and the qualities on the chosen root. */
export const RootAndQuality = memo(function RootAndQuality({ value, onChange }: Props): ReactNode {
  const { key } = useSong("key");
  const option = (chord: Chord, label: string, testID: string): ReactNode => {
    const selected = sameChord(chord, value);
    return (
      <Button
        key={testID}
        role="radio"
        aria-checked={selected}
        look={selected ? "solid" : "outline"}
        label={label}
        testID={testID}
        onPress={() => onChange(chord)}
      />
    );
  };
  return (
    <View style={layout.stack}>
      <Strip>
        {PITCH_CLASSES.map((step) => pitchClass(key.tonic + step)).map((root) =>
          option(
            { ...value, root },
            chordName({ root, quality: "maj" }, key),
            `browse-root-${root}`,
          ),
        )}
      </Strip>
      <Strip>
        {PRINTED_QUALITIES.map((quality) =>
          option(
            { ...value, quality },
            chordName({ ...value, quality }, key),
            `browse-quality-${quality}`,
          ),
        )}
      </Strip>
    </View>
  );
});
