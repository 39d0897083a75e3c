import Bluetooth from "lucide-react-native/icons/bluetooth";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useStores } from "../hooks/useStores";
import { useWords } from "../hooks/useWords";
import { SPACE } from "../themes/tokens";
import { IconButton } from "./ui/Button";
import { Notice } from "./ui/Notice";

export function BluetoothBanner(): ReactNode {
  const { t } = useWords();
  const { output } = useStores();
  const shown = useStore(output, ({ bluetooth }) => bluetooth === "announced");
  if (!shown) return null;
  return (
    <View style={styles.banner}>
      <Notice icon={Bluetooth} text={t("bluetooth.delay")} testID="bluetooth-banner">
        <IconButton
          icon={X}
          label={t("common.close")}
          look="bare"
          testID="bluetooth-dismiss"
          onPress={() => output.setState({ bluetooth: "dismissed" })}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gap },
});
