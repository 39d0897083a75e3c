import { memo, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { Unhurried } from "../../../components/ui/Unhurried";
import type { CardLook } from "../../../hooks/useCardLooks";
import type { Ticks } from "../../../lib/rhythm/meter";
import { layout } from "../../../themes/layout";
import { themed } from "../../../themes/theme";
import { SPACE } from "../../../themes/tokens";
import { ChordLane } from "./ChordLane";
import type { Stretch } from "./geometry";
import { PatternLane } from "./PatternLane";
import { Ruler } from "./Ruler";

interface Props extends Stretch {
  /** The same as `to`, less the spare bar that follows the song. */
  readonly end: Ticks;
  readonly looks: readonly CardLook[];
  /** The tick that is sounding, or −1. */
  readonly playhead: SharedValue<number>;
}

export const Stave = memo(function Stave({
  geometry,
  from,
  to,
  end,
  looks,
  playhead,
}: Props): ReactNode {
  const styles = useStyles();
  const stretch = useMemo(() => ({ geometry, from, to }), [geometry, from, to]);
  const inSong = { ...stretch, to: end };
  const { tickWidth, rows } = geometry;
  const atPlayhead = useAnimatedStyle(() => {
    const here = playhead.get() >= from && playhead.get() < end;
    return {
      opacity: here ? 1 : 0,
      transform: [{ translateX: here ? (playhead.get() - from) * tickWidth : 0 }],
    };
  });

  // The roll is tall, so there the pattern lane and its warnings go on top, in sight.
  return (
    <View
      style={[
        { width: (to - from) * tickWidth },
        rows === 0 && [styles.inChart, { height: geometry.staveSize }],
      ]}
    >
      <Unhurried>
        <Ruler stretch={inSong} />
        <View style={rows > 0 && styles.reversed}>
          <ChordLane stretch={stretch} looks={looks} />
          <PatternLane stretch={inSong} />
        </View>
      </Unhurried>
      <Animated.View testID="playhead" style={[layout.untouchable, styles.playhead, atPlayhead]} />
    </View>
  );
});

const useStyles = themed((colors) => ({
  inChart: { marginLeft: SPACE.gutter },
  reversed: { flexDirection: "column-reverse" },
  playhead: {
    position: "absolute",
    top: SPACE.gutter,
    bottom: 0,
    width: 2,
    backgroundColor: colors.text,
  },
}));
