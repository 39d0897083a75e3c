import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { InstrumentPicker } from "../../components/InstrumentPicker";
import { Button } from "../../components/ui/Button";
import { Labelled, Panel, RowText } from "../../components/ui/Row";
import { Stepper } from "../../components/ui/Stepper";
import { Text } from "../../components/ui/Text";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { sameSetup } from "../../lib/music/instrument";
import type { Key } from "../../lib/music/key";
import { layout } from "../../themes/layout";
import { useSetup } from "./useSetup";

/** The suggestion, the best capo for the other instrument, and both settings by hand. */
export function SetupPicker({ musicalKey }: { readonly musicalKey: Key }): ReactNode {
  const { t, setupName } = useWords();
  const { setup, total, choose, ...suggestions } = useSetup(musicalKey);
  return (
    <>
      <Panel style={layout.stack}>
        <Text variant="section" tone="muted">
          {t("setup.suggested")}
        </Text>
        {(["best", "other"] as const).map((rank) => {
          const suggestion = suggestions[rank];
          const inUse = sameSetup(suggestion.setup, setup);
          return (
            <View key={rank} testID={`suggestion-${rank}`} style={layout.row}>
              <RowText
                title={setupName(suggestion.setup)}
                detail={t("setup.openCount", { open: suggestion.open, total })}
              />
              <Button
                icon={inUse ? Check : undefined}
                label={t(inUse ? "common.inUse" : "common.use")}
                look={rank === "best" && !inUse ? "solid" : "outline"}
                testID={`accept-${rank}`}
                onPress={() => choose(suggestion.setup)}
              />
            </View>
          );
        })}
      </Panel>
      <InstrumentPicker
        value={setup.instrument}
        onChange={(instrument) => choose({ ...setup, instrument })}
      />
      <Labelled label={t("setup.capo")}>
        <Stepper
          label={t("setup.capo")}
          value={setup.capo}
          range={LIMITS.capo}
          onChange={(capo) => choose({ ...setup, capo })}
          testID="capo"
        />
      </Labelled>
    </>
  );
}
