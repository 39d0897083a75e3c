import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Page, StackScreen } from "../../components/Screen";
import { Labelled, Panel, Row, RowText } from "../../components/ui/Row";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Segmented } from "../../components/ui/Segmented";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useLibrary, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { type Language, LANGUAGES } from "../../lib/language";
import { DIAGRAM_SIZES, KEY_PICKERS } from "../../lib/song/library";
import { layout } from "../../themes/layout";

/** Each in its own words, so that anyone can find the way back to theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ja: "日本語",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
};

export function SettingsScreen(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { editSettings } = useStores().library;
  const settings = useLibrary((library) => library.settings);
  return (
    <StackScreen title={t("settings.title")}>
      <Page>
        <SectionLabel>{t("tabs.palette")}</SectionLabel>
        <Panel style={layout.stack}>
          <SwitchRow
            label={t("settings.degreeNames")}
            on={settings.degreeNames}
            onChange={(degreeNames) => editSettings({ degreeNames })}
            testID="degree-names"
          />
          <Labelled label={t("settings.diagramSize")}>
            <Segmented
              label={t("settings.diagramSize")}
              options={DIAGRAM_SIZES}
              value={settings.diagramSize}
              onChange={(diagramSize) => editSettings({ diagramSize })}
              testID="size"
            />
          </Labelled>
          <Labelled label={t("settings.keyPicker.label")}>
            <Segmented
              label={t("settings.keyPicker.label")}
              options={KEY_PICKERS}
              value={settings.keyPicker}
              onChange={(keyPicker) => editSettings({ keyPicker })}
              labelOf={(option) => t(`settings.keyPicker.${option}`)}
              testID="picker"
            />
          </Labelled>
        </Panel>
        <SectionLabel>{t("settings.language")}</SectionLabel>
        <View role="radiogroup" aria-label={t("settings.language")} style={layout.stack}>
          {(["system", ...LANGUAGES] as const).map((locale) => {
            const chosen = locale === settings.locale;
            return (
              <Row
                key={locale}
                role="radio"
                aria-checked={chosen}
                selected={chosen}
                testID={`language-${locale}`}
                onPress={() => editSettings({ locale })}
              >
                <RowText
                  title={
                    locale === "system" ? t("settings.systemLanguage") : LANGUAGE_NAMES[locale]
                  }
                  trailingIcon={chosen ? Check : undefined}
                />
              </Row>
            );
          })}
        </View>
        <SectionLabel>{t("about.name")}</SectionLabel>
        <Row testID="open-about" onPress={() => navigate("About")}>
          <RowText
            title={t("about.title")}
            detail={t("about.summary")}
            trailingIcon={ChevronRight}
          />
        </Row>
      </Page>
    </StackScreen>
  );
}
