import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Chip } from "../../components/ui/Chip";
import { ask } from "../../components/ui/overlays";
import { Panes } from "../../components/ui/Panes";
import { Segmented } from "../../components/ui/Segmented";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import type { Draft } from "../../hooks/useDraft";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { halfBarsOf, LENGTHS, redivide, resize, strokeCount } from "../../lib/rhythm/editPattern";
import { GRIDS, isCompound, METERS } from "../../lib/rhythm/meter";
import type { Pattern } from "../../lib/rhythm/pattern";
import { layout } from "../../themes/layout";

/** Meter, length and grid: the choices that can cost strokes, and so ask first. */
export function Frame({ draft }: { readonly draft: Draft<Pattern> }): ReactNode {
  const { t } = useWords();
  const [choosingLength, setChoosingLength] = useState(false);
  const pattern = draft.value;

  function reshape(next: Pattern): void {
    const count = strokeCount(pattern) - strokeCount(next);
    const apply = (): void => draft.change(() => next);
    if (count <= 0) return apply();
    ask({
      title: t("editor.drop.title", { count }),
      message: t("editor.drop.message"),
      choices: [{ label: t("editor.drop.confirm"), look: "warning", onPress: apply }],
    });
  }

  const lengthName = (halfBars: number): string =>
    t("editor.bars", {
      count: Math.ceil(halfBars / 2),
      length: `${halfBars >> 1 || ""}${halfBars % 2 ? "½" : ""}`,
    });

  return (
    <Panes
      first={
        <View style={layout.row}>
          <Segmented
            label={t("sequencer.meter")}
            options={METERS}
            value={pattern.meter}
            onChange={(meter) => reshape(redivide(pattern, { ...pattern, meter }))}
            testID="meter"
          />
          <Button
            caption={t("editor.length")}
            label={lengthName(halfBarsOf(pattern))}
            testID="open-length"
            onPress={() => setChoosingLength(true)}
            style={layout.trailing}
          />
        </View>
      }
    >
      <Segmented
        fills
        label={t("editor.grid.label")}
        options={GRIDS}
        value={pattern.grid}
        onChange={(grid) => reshape(redivide(pattern, { ...pattern, grid }))}
        // Three steps to a dotted quarter are plain eighths.
        labelOf={(grid) =>
          t(`editor.grid.${grid === "8tri" && isCompound(pattern.meter) ? "8th" : grid}`)
        }
        testID="grid"
      />
      {choosingLength && (
        <Sheet title={t("editor.length")} onClose={() => setChoosingLength(false)}>
          <Text variant="caption" tone="muted" centered>
            {t("editor.lengthRange", { max: LIMITS.patternBars })}
          </Text>
          <View style={[layout.wrap, layout.center]}>
            {LENGTHS.map((halfBars) => (
              <Chip
                key={halfBars}
                label={lengthName(halfBars)}
                selected={halfBars === halfBarsOf(pattern)}
                testID={`length-${halfBars / 2}`}
                onPress={() => {
                  setChoosingLength(false);
                  reshape(resize(pattern, halfBars));
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Panes>
  );
}
