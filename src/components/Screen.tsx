import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Gauge from "lucide-react-native/icons/gauge";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useViewport } from "../hooks/useViewport";
import { useWords } from "../hooks/useWords";
import { layout } from "../themes/layout";
import { themed } from "../themes/theme";
import { SPACE, TOUCH } from "../themes/tokens";
import { BluetoothBanner } from "./BluetoothBanner";
import { IconButton } from "./ui/Button";
import { Text, variantToFit } from "./ui/Text";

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

const WIDTH_TO_FOLD = 780;
const FOLDED_TITLE_ROOM = 120;
const TITLE_MARGINS = 2 * (SPACE.gutter + TOUCH);

function Header({ heading, controls, actions }: HeaderProps): ReactNode {
  const styles = useStyles();
  const { short, wide } = useViewport();
  const folded = useWindowDimensions().width >= WIDTH_TO_FOLD && short;
  return (
    <View style={styles.header}>
      <View style={layout.row}>
        <View style={[layout.row, styles.heading]}>{heading}</View>
        {folded && controls}
        {actions}
      </View>
      {!folded && controls && (
        <View style={wide || short ? [layout.row, styles.apart] : layout.stack}>{controls}</View>
      )}
    </View>
  );
}

/** One of the four tabs: a large title, with the tuner and the settings at its right. */
export function TabScreen({ title, controls, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { short, narrow } = useViewport();
  const { width } = useWindowDimensions();
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={layout.fill}>
      <Header
        controls={controls}
        heading={
          <Text
            role="heading"
            variant={variantToFit(
              title,
              short ? FOLDED_TITLE_ROOM : width - TITLE_MARGINS,
              short ? "heading" : narrow ? "large" : "title",
              "control",
            )}
            numberOfLines={2}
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

interface StackProps extends Props {
  readonly actions?: ReactNode;
  /** Ignores every touch. */
  readonly busy?: boolean;
}

/** A screen that opens over the tabs and has a way back. */
export function StackScreen({ title, controls, actions, busy, children }: StackProps): ReactNode {
  const { t } = useWords();
  const { goBack } = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-busy={busy}
      style={[layout.fill, busy && layout.untouchable]}
    >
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
              <Text
                role="heading"
                variant={variantToFit(title, width - TITLE_MARGINS, "heading", "control")}
                numberOfLines={3}
                style={layout.shrink}
              >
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
  const styles = useStyles();
  const { narrow, short } = useViewport();
  return (
    <View style={[layout.row, layout.shrink, (narrow || short) && styles.tight]}>{children}</View>
  );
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
  heading: { flex: 1, minWidth: 96 },
  apart: { justifyContent: "space-between" },
  tight: { gap: SPACE.tight },
  corner: { flexDirection: "row", marginRight: -SPACE.gap },
}));
