import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import BetweenVerticalStart from "lucide-react-native/icons/between-vertical-start";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/ui/Button";
import { MenuSheet } from "../../components/ui/MenuSheet";
import { Text } from "../../components/ui/Text";
import { useCardLooks } from "../../hooks/useCardLooks";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { barTicks, beatTicks, type Ticks } from "../../lib/rhythm/meter";
import { deleteBar, duplicateBars, insertBars, moveLoopEdge } from "../../lib/song/bars";
import { removeChord } from "../../lib/song/sequence";
import { loopOf, visibleChords } from "../../lib/song/timeline";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE } from "../../themes/tokens";

function Toolbar({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View role="toolbar" aria-label={title} style={useStyles().toolbar}>
      <Text variant="control" numberOfLines={2} style={layout.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Everything that dragging a chord does, as buttons. */
export function ChordTools({ tick }: { readonly tick: Ticks }): ReactNode {
  const { t } = useWords();
  const { arrange, reshape } = useStores().arranger;
  const form = useSong("chordLane", "meter", "bars");
  const event = visibleChords(form).find(({ start }) => start === tick);
  const look = useCardLooks().find(({ card }) => card.id === event?.cardId);
  if (!event || !look) return null;

  const beat = beatTicks(form.meter);
  const { start, length } = event;
  return (
    <Toolbar title={look.title}>
      <IconButton
        icon={ArrowLeft}
        label={t("common.moveEarlier")}
        look="soft"
        disabled={start < beat}
        testID="chord-earlier"
        onPress={() => reshape({ ...event, start: start - beat })}
      />
      <IconButton
        icon={ArrowRight}
        label={t("common.moveLater")}
        look="soft"
        testID="chord-later"
        onPress={() => reshape({ ...event, start: start + beat })}
      />
      <IconButton
        icon={Minus}
        label={t("sequencer.shorter")}
        look="soft"
        disabled={length <= beat}
        testID="chord-shorter"
        onPress={() => reshape({ ...event, length: length - beat })}
      />
      <IconButton
        icon={Plus}
        label={t("sequencer.longer")}
        look="soft"
        testID="chord-longer"
        onPress={() => reshape({ ...event, length: length + beat })}
      />
      <IconButton
        icon={Trash}
        label={t("common.delete")}
        look="soft"
        testID="chord-delete"
        onPress={() => arrange((song) => removeChord(song, event.id))}
      />
    </Toolbar>
  );
}

export function BarTools({ tick }: { readonly tick: Ticks }): ReactNode {
  const { t } = useWords();
  const { arrange } = useStores().arranger;
  const form = useSong("meter", "bars", "loop");
  const [more, setMore] = useState(false);
  const bar = tick / barTicks(form.meter);
  const title = t("sequencer.bar", { number: bar + 1 });
  const loop = loopOf(form);
  return (
    <Toolbar title={title}>
      <IconButton
        icon={Copy}
        label={t("sequencer.duplicateBar")}
        look="soft"
        testID="bar-duplicate"
        onPress={() => arrange((song) => duplicateBars(song, { start: bar, end: bar + 1 }))}
      />
      <IconButton
        icon={BetweenVerticalStart}
        label={t("sequencer.insertBar")}
        look="soft"
        testID="bar-insert"
        onPress={() => arrange((song) => insertBars(song, bar))}
      />
      <IconButton
        icon={Trash}
        label={t("sequencer.deleteBar")}
        look="soft"
        testID="bar-delete"
        onPress={() => arrange((song) => deleteBar(song, bar))}
      />
      <IconButton
        icon={Ellipsis}
        label={t("common.optionsFor", { name: title })}
        look="soft"
        testID="bar-menu"
        onPress={() => setMore(true)}
      />
      {more && (
        <MenuSheet
          title={title}
          onClose={() => setMore(false)}
          items={[
            {
              icon: ArrowLeftToLine,
              label: t("sequencer.loopFrom"),
              testID: "loop-from",
              onPress: () => arrange((song) => moveLoopEdge(song, "start", bar)),
            },
            {
              icon: ArrowRightToLine,
              label: t("sequencer.loopTo"),
              testID: "loop-to",
              onPress: () => arrange((song) => moveLoopEdge(song, "end", bar + 1)),
            },
            {
              icon: Copy,
              label: t("sequencer.duplicateLoop", { first: loop.start + 1, last: loop.end }),
              testID: "loop-duplicate",
              onPress: () => arrange((song) => duplicateBars(song, loop)),
            },
          ]}
        />
      )}
    </Toolbar>
  );
}

const useStyles = themed((colors) => ({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACE.gutter,
    marginVertical: SPACE.tight,
    paddingLeft: SPACE.inset,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.fill,
  },
}));
