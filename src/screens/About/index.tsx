import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import sampleNotice from "../../../assets/samples/notice.json";
import { version } from "../../../package.json";
import { StackScreen } from "../../components/Screen";
import { List } from "../../components/ui/List";
import { Panel, Row, RowText } from "../../components/ui/Row";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import licences from "../../data/licences.json";
import { useWords } from "../../hooks/useWords";
import { layout } from "../../themes/layout";
import { RADIUS, SPACE } from "../../themes/tokens";

type Licence = typeof sampleNotice;

export function AboutScreen(): ReactNode {
  const { t } = useWords();
  const [reading, setReading] = useState<Licence | null>(null);
  const masthead = (
    <View style={[layout.row, styles.masthead]}>
      <Image aria-hidden source={require("../../../assets/icon.png")} style={styles.icon} />
      <View style={layout.fill}>
        <Text variant="large">{t("about.name")}</Text>
        <Text tone="muted">{t("about.tagline")}</Text>
        <Text variant="caption" tone="muted" testID="about-version">
          {t("about.version", { version })}
        </Text>
      </View>
    </View>
  );
  const topics = (["privacy", "terms", "samples", "presets"] as const).map((topic) => ({
    label: t(`about.${topic}.title`),
    intro: (
      <Panel>
        <Text>{t(`about.${topic}.text`)}</Text>
      </Panel>
    ),
    items: [],
  }));

  return (
    <StackScreen title={t("about.title")}>
      <List<Licence>
        sections={[
          { label: null, intro: masthead, items: [] },
          ...topics,
          { label: t("about.licences"), items: [sampleNotice, ...licences] },
        ]}
        renderItem={(licence) => (
          <Row testID="licence" onPress={() => setReading(licence)}>
            <RowText title={licence.title} trailingIcon={ChevronRight} />
          </Row>
        )}
      />
      {reading && (
        <Sheet title={t("about.licences")} onClose={() => setReading(null)}>
          <Text variant="row">{reading.title}</Text>
          <Text variant="caption" tone="muted">
            {reading.text}
          </Text>
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: SPACE.gutter, paddingTop: SPACE.gap },
  icon: { width: 72, height: 72, borderRadius: RADIUS.card },
});
