import { useNavigation } from "@react-navigation/native";
import Hand from "lucide-react-native/icons/hand";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import type { ViewStyle } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { MenuSheet } from "../../components/ui/MenuSheet";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { addMute } from "../../lib/song/palette";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE } from "../../themes/tokens";

export function AddTile({ style }: { readonly style: ViewStyle }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { library } = useStores();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="add-card"
        onPress={() => setOpen(true)}
        style={[layout.center, styles.tile, style]}
      >
        <Icon glyph={Plus} size={20} tone="muted" />
        <Text variant="caption" tone="muted" centered>
          {t("palette.addTile")}
        </Text>
      </Touchable>
      {open && (
        <MenuSheet
          title={t("palette.addCard")}
          onClose={() => setOpen(false)}
          items={[
            {
              icon: Search,
              label: t("palette.findChord"),
              testID: "add-chord",
              onPress: () => navigate("Search"),
            },
            {
              icon: Pencil,
              label: t("shape.new"),
              testID: "add-shape",
              onPress: () => navigate("ShapeEditor", {}),
            },
            {
              icon: Hand,
              label: t("palette.addMute"),
              testID: "add-mute",
              onPress: () => library.editSong(addMute),
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  tile: { gap: 2, padding: SPACE.tight, borderRadius: RADIUS.card, backgroundColor: colors.fill },
}));
