import { useNavigation } from "@react-navigation/native";
import Music from "lucide-react-native/icons/music";
import { type ReactNode, useState } from "react";
import { TabScreen } from "../../components/Screen";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useSilenceOnLeaving } from "../../hooks/useSilenceOnLeaving";
import { useSong } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { CardGrid } from "./CardGrid";
import { ChartControls } from "./ChartControls";
import { KeyPicker } from "./KeyPicker";
import { PlayControls } from "./PlayControls";
import { StatusLine } from "./StatusLine";

export function PaletteScreen(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { name, cards } = useSong("name", "cards");
  const [pickingKey, setPickingKey] = useState(false);
  useSilenceOnLeaving();

  return (
    <TabScreen
      title={name}
      controls={
        <>
          <ChartControls onPickKey={() => setPickingKey(true)} />
          <PlayControls />
        </>
      }
    >
      <StatusLine />
      {cards.length > 0 ? (
        <CardGrid />
      ) : (
        <EmptyState
          icon={Music}
          title={t("palette.empty.title")}
          message={t("palette.empty.message")}
        >
          <Button
            label={t("palette.empty.pickKey")}
            look="solid"
            testID="empty-pick-key"
            onPress={() => setPickingKey(true)}
          />
          <Button label={t("palette.findChord")} onPress={() => navigate("Search")} />
        </EmptyState>
      )}
      {pickingKey && <KeyPicker onClose={() => setPickingKey(false)} />}
    </TabScreen>
  );
}
