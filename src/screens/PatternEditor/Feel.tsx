import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Slider } from "../../components/ui/Slider";
import { Text } from "../../components/ui/Text";
import type { Draft } from "../../hooks/useDraft";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { canSwing } from "../../lib/rhythm/meter";
import type { Pattern } from "../../lib/rhythm/pattern";
import { layout } from "../../themes/layout";

export function Feel({ draft }: { readonly draft: Draft<Pattern> }): ReactNode {
  const { t } = useWords();
  return (
    <>
      <SectionLabel>{t("editor.feel")}</SectionLabel>
      {(["swing", "humanize"] as const).map((setting) => (
        <View key={setting} style={layout.row}>
          <Text style={styles.label}>{t(`editor.${setting}`)}</Text>
          <Slider
            label={t(`editor.${setting}`)}
            value={draft.value[setting]}
            range={LIMITS.feel}
            onSlide={(value) => draft.attempt((pattern) => ({ ...pattern, [setting]: value }))}
            onChange={(value) => draft.change((pattern) => ({ ...pattern, [setting]: value }))}
            testID={setting}
          />
          <Text variant="row" style={styles.value}>
            {draft.value[setting]}
          </Text>
        </View>
      ))}
      {!canSwing(draft.value) && (
        <Text variant="caption" tone="muted">
          {t("editor.noSwing")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 96 },
  value: { minWidth: 30, textAlign: "right" },
});
