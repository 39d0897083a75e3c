import { memo, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import type { Frets } from "../../lib/music/frets";
import { layout } from "../../themes/layout";
import { useColors } from "../../themes/theme";
import { TYPE } from "../../themes/tokens";
import { BOX, diagramPaths } from "./geometry";

interface Props {
  readonly frets: Frets;
  /** Gives the room that the drawing scales to. */
  readonly style: StyleProp<ViewStyle>;
}

export const ChordDiagram = memo(function ChordDiagram({ frets, style }: Props): ReactNode {
  const colors = useColors();
  const { firstFret, labelX, grid, nut, markers, dots } = diagramPaths(frets);
  return (
    <View aria-hidden style={[layout.untouchable, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BOX.width} ${BOX.height}`}
        style={layout.overlay}
      >
        <Path d={grid} stroke={colors.control} />
        {firstFret === 1 ? (
          <Path d={nut} stroke={colors.text} strokeWidth={3} />
        ) : (
          <Text
            x={labelX}
            y={BOX.height - 1}
            textAnchor="middle"
            fill={colors.muted}
            fontFamily={TYPE.badge.fontFamily}
            fontSize={TYPE.badge.fontSize}
          >
            {firstFret}
          </Text>
        )}
        <Path d={markers} stroke={colors.muted} strokeWidth={1.4} fill="none" />
        <Path d={dots} fill={colors.text} />
      </Svg>
    </View>
  );
});
