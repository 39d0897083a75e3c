import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import ChartNoAxesGantt from "lucide-react-native/icons/chart-no-axes-gantt";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TabScreen } from "../../components/Screen";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Measured } from "../../components/ui/Measured";
import { Text } from "../../components/ui/Text";
import { useSilenceOnLeaving } from "../../hooks/useSilenceOnLeaving";
import { useLibrary } from "../../hooks/useStores";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import { openSong } from "../../lib/song/library";
import type { Tabs } from "../../routes";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { SPACE } from "../../themes/tokens";
import { Carried } from "./Carried";
import { DragTray } from "./DragTray";
import { PatternSwitchSheet } from "./PatternSwitchSheet";
import { BarTools, ChordTools } from "./SelectionTools";
import { EntryControls, SongControls } from "./SongControls";
import { StepTray } from "./StepTray";
import { Timeline } from "./Timeline";
import { TransportBar } from "./TransportBar";
import { useArranger } from "./useArranger";

const TOOLS = { chord: ChordTools, bar: BarTools, pattern: PatternSwitchSheet };

/** Tools for what is selected or, in an empty sequence, how to begin. */
function Assistant(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const mode = useArranger((state) => state.mode);
  const selection = useArranger((state) => state.selection);
  const empty = useLibrary((library) => openSong(library).chordLane.length === 0);
  if (selection) {
    const Tools = TOOLS[selection.lane];
    return <Tools tick={selection.tick} />;
  }
  if (!empty) return null;
  return (
    <View testID="empty-state" style={styles.prompt}>
      <Text variant="heading" centered>
        {t("sequencer.empty.title")}
      </Text>
      <Text variant="caption" tone="muted" centered>
        {t(`sequencer.empty.${mode}`)}
      </Text>
    </View>
  );
}

export function SequencerScreen({
  navigation,
}: BottomTabScreenProps<Tabs, "sequencer">): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { wide } = useViewport();
  const mode = useArranger((state) => state.mode);
  const hasCards = useLibrary((library) => openSong(library).cards.length > 0);
  const asRoll = mode === "row";
  // The roll needs all the height that it can get, and leaves the tray's place free.
  const assistantInDock = asRoll && wide;
  useSilenceOnLeaving();

  return (
    <TabScreen
      title={t("tabs.sequencer")}
      controls={
        <>
          <SongControls />
          <EntryControls />
        </>
      }
    >
      {hasCards ? (
        <>
          <Measured>
            {(room) => <Timeline key={String(asRoll)} room={room} asRoll={asRoll} />}
          </Measured>
          {!assistantInDock && <Assistant />}
        </>
      ) : (
        <EmptyState
          icon={ChartNoAxesGantt}
          title={t("sequencer.empty.title")}
          message={t("sequencer.empty.noCards")}
        >
          <Button
            label={t("sequencer.empty.toPalette")}
            look="solid"
            onPress={() => navigation.navigate("palette")}
          />
        </EmptyState>
      )}
      <View style={[styles.dock, wide ? layout.row : layout.stack]}>
        {hasCards && !asRoll && (
          <View style={wide && layout.fill}>{mode === "step" ? <StepTray /> : <DragTray />}</View>
        )}
        {hasCards && assistantInDock && (
          <View style={layout.fill}>
            <Assistant />
          </View>
        )}
        <TransportBar />
      </View>
      <Carried />
    </TabScreen>
  );
}

const useStyles = themed((colors) => ({
  prompt: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  dock: {
    justifyContent: "center",
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.tight,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
