import { useNavigation } from "@react-navigation/native";
import Maximize from "lucide-react-native/icons/maximize";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { Controls } from "../../components/Screen";
import { Button, IconButton } from "../../components/ui/Button";
import { Sheet } from "../../components/ui/Sheet";
import { useSong } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { keySymbol } from "../../lib/music/spelling";
import { layout } from "../../themes/layout";
import { SetupPicker } from "./SetupPicker";

export function ChartControls({ onPickKey }: { readonly onPickKey: () => void }): ReactNode {
  const { t, capoName } = useWords();
  const { navigate } = useNavigation();
  const { key, setup, cards } = useSong("key", "setup", "cards");
  const [pickingSetup, setPickingSetup] = useState(false);
  return (
    <Controls>
      <Button
        caption={t("key.title")}
        label={keySymbol(key)}
        testID="open-key-picker"
        onPress={onPickKey}
      />
      <Button
        label={t(`instrument.${setup.instrument}`)}
        detail={capoName(setup.capo)}
        testID="open-setup"
        onPress={() => setPickingSetup(true)}
      />
      <IconButton
        icon={Search}
        label={t("palette.findChord")}
        testID="open-search"
        onPress={() => navigate("Search")}
        style={layout.trailing}
      />
      <IconButton
        icon={Maximize}
        label={t("focus.title")}
        disabled={cards.length === 0}
        testID="open-focus"
        onPress={() => navigate("Focus")}
      />
      {pickingSetup && (
        <Sheet title={t("setup.title")} onClose={() => setPickingSetup(false)}>
          <SetupPicker musicalKey={key} />
        </Sheet>
      )}
    </Controls>
  );
}
