import Metronome from "lucide-react-native/icons/metronome";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import SkipBack from "lucide-react-native/icons/skip-back";
import Square from "lucide-react-native/icons/square";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useFrames } from "../../hooks/useFrames";
import { usePlayer, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { barTicks } from "../../lib/rhythm/meter";
import { openSong } from "../../lib/song/library";
import { loopOf } from "../../lib/song/timeline";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS } from "../../themes/tokens";
import { useArranger } from "./useArranger";

export function TransportBar(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { player, arranger, library } = useStores();
  const { activity, ...switches } = usePlayer((state) => state);
  const unit = useArranger((state) => state.unit);
  const playing = activity === "song";
  const [countdown, setCountdown] = useState(0);
  useFrames(playing, () => setCountdown(player.songPosition()?.countdown ?? 0));

  /** From the selected bar, or else from the top of the loop or the song. */
  function play(): void {
    const song = openSong(library.getState());
    const { selection } = arranger.getState();
    const top = switches.looping ? loopOf(song).start : 0;
    player.playSong(selection?.lane === "bar" ? selection.tick / barTicks(song.meter) : top);
  }

  function rewind(): void {
    arranger.rewind();
    if (playing) play();
  }

  const toggle = (name: keyof typeof switches): ReactNode => (
    <IconButton
      icon={name === "looping" ? Repeat : Metronome}
      label={t(`sequencer.${name}`)}
      role="switch"
      aria-checked={switches[name]}
      look={switches[name] ? "solid" : "outline"}
      testID={`transport-${name}`}
      onPress={() => player.setState({ [name]: !switches[name] })}
    />
  );

  return (
    <View style={[layout.row, layout.center]}>
      <Button
        caption={t("editor.length")}
        label={t(`sequencer.unit.${unit}`)}
        testID="entry-unit"
        onPress={() => arranger.setState({ unit: unit === "bar" ? "beat" : "bar" })}
        style={styles.unit}
      />
      <IconButton
        icon={SkipBack}
        label={t("sequencer.rewind")}
        testID="transport-rewind"
        onPress={rewind}
      />
      <Touchable
        aria-label={t(playing ? "common.stop" : "common.play")}
        testID="transport-play"
        onPress={playing ? player.stop : play}
        style={[layout.center, styles.play]}
      >
        {countdown > 0 ? (
          <Text variant="large" tone="page">
            {countdown}
          </Text>
        ) : (
          <Icon glyph={playing ? Square : Play} size={22} tone="page" />
        )}
      </Touchable>
      {toggle("looping")}
      {toggle("metronome")}
    </View>
  );
}

const useStyles = themed((colors) => ({
  unit: { flexDirection: "column", flexWrap: "nowrap", minWidth: 68 },
  play: { width: 52, height: 52, borderRadius: RADIUS.capsule, backgroundColor: colors.text },
}));
