import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "../../hooks/useBackButton";
import { useHolding } from "../../hooks/usePatterns";
import { useWords } from "../../hooks/useWords";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { COLUMN, RADIUS, SPACE, TOUCH } from "../../themes/tokens";
import { IconButton } from "./Button";
import { useOverlays } from "./overlays";
import { Text } from "./Text";
import { Unhurried } from "./Unhurried";

export interface SheetProps {
  /** The sheet is open for as long as it is mounted. This asks its owner to unmount it. */
  readonly onClose: () => void;
}

interface Props extends SheetProps {
  readonly title: string;
  readonly children: ReactNode;
}

const SLIDE = { duration: 220 };

// The library's own parts carry English labels and a slider's role, so each is replaced or silenced.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden style={layout.overlay}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        accessibilityHint={null}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, layout.untouchable, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Mounted afresh each time, since the library's modal cannot reopen after a stray dismiss. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const sheet = useRef<BottomSheet>(null);
  const holding = useHolding();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const slideAway = (): void => sheet.current?.forceClose();
  useBackButton(slideAway);
  useEffect(() => {
    Keyboard.dismiss();
    useOverlays.setState(({ openSheets }) => ({ openSheets: openSheets + 1 }));
    return () => useOverlays.setState(({ openSheets }) => ({ openSheets: openSheets - 1 }));
  }, []);

  return (
    <Portal>
      <Unhurried>
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          topInset={insets.top + SPACE.gap}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(insets.left, insets.right, (width - COLUMN) / 2) }}
        >
          <BottomSheetScrollView
            role="dialog"
            aria-modal
            aria-label={title}
            testID="sheet"
            stickyHeaderIndices={[0]}
          >
            <View>
              <View style={[layout.row, styles.header]}>
                <IconButton
                  icon={X}
                  label={t("common.close")}
                  look="soft"
                  instant={holding}
                  testID="sheet-close"
                  onPress={slideAway}
                />
                <Text
                  role="heading"
                  variant="heading"
                  centered
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </Text>
              </View>
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.gutter }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Unhurried>
    </Portal>
  );
}

const useStyles = themed((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: SPACE.gap,
    marginBottom: 3,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.control,
  },
  header: {
    marginHorizontal: SPACE.gutter,
    paddingBottom: SPACE.gap,
    backgroundColor: colors.sheet,
  },
  title: { flex: 1, marginRight: TOUCH + SPACE.gap },
  content: { gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
}));
