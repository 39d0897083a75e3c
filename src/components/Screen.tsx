import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Gauge from "lucide-react-native/icons/gauge";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useViewport } from "../hooks/useViewport";
import { useWords } from "../hooks/useWords";
import { layout } from "../themes/layout";
import { themed } from "../themes/theme";
import { SPACE } from "../themes/tokens";
import { BluetoothBanner } from "./BluetoothBanner";
import { IconButton } from "./ui/Button";
import { Text } from "./ui/Text";

interface Props {
  readonly title: string;
  /** Rows of capsules under the title. On a phone in landscape they share its row. */
  readonly controls?: ReactNode;
  readonly children: ReactNode;
}

interface HeaderProps extends Pick<Props, "controls"> {
  readonly heading: ReactNode;
  readonly actions: ReactNode;
}

function Header({ heading, controls, actions }: HeaderProps): ReactNode {
  const styles = useStyles();
  const { short, wide } = useViewport();
  const folded = short && wide;
  return (
    <View style={styles.header}>
      <View style={layout.row}>
        <View style={[layout.row, styles.heading]}>{heading}</View>
        {folded && controls}
        {actions}
      </View>
      {!folded && controls && <View style={wide ? layout.wrap : layout.stack}>{controls}</View>}
    </View>
  );
}

/** One of the four tabs: a large title, with the tuner and the settings at its right. */
export function TabScreen({ title, controls, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { short, narrow } = useViewport();
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={layout.fill}>
      <Header
        controls={controls}
        heading={
          <Text
            role="heading"
            variant={short || narrow ? "large" : "title"}
            numberOfLines={1}
            testID="title"
            style={layout.shrink}
          >
            {title}
          </Text>
        }
        actions={
          <View style={styles.corner}>
            <IconButton
              icon={Gauge}
              label={t("tuner.title")}
              look="bare"
              testID="open-tuner"
              onPress={() => navigate("Tuner")}
            />
            <IconButton
              icon={Settings}
              label={t("settings.title")}
              look="bare"
              testID="open-settings"
              onPress={() => navigate("Settings")}
            />
          </View>
        }
      />
      <BluetoothBanner />
      {children}
    </SafeAreaView>
  );
}

/** A screen that opens over the tabs and has a way back. */
export function StackScreen({
  title,
  controls,
  actions,
  children,
}: Props & { readonly actions?: ReactNode }): ReactNode {
  const { t } = useWords();
  const { goBack } = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <SafeAreaView style={layout.fill}>
        <Header
          controls={controls}
          actions={actions}
          heading={
            <>
              <IconButton
                icon={ChevronLeft}
                label={t("common.back")}
                look="soft"
                testID="back"
                onPress={goBack}
              />
              <Text role="heading" variant="heading" numberOfLines={2} style={layout.shrink}>
                {title}
              </Text>
            </>
          }
        />
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** One row of a header's controls. */
export function Controls({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={[layout.row, layout.shrink]}>{children}</View>;
}

/** A screen's scrolling body, kept to a readable width. */
export function Page({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.stack, layout.padded]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  header: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.gap,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  heading: { flex: 1, minWidth: 72 },
  corner: { flexDirection: "row", marginRight: -SPACE.gap },
}));
