import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import type { GlyphProps } from "./ui/Icon";

// Lucide has no single quarter note, so these two are drawn on its grid.

export function Quarter({
  size,
  color,
  strokeWidth,
  children,
}: GlyphProps & { readonly children?: ReactNode }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill={color}>
      <Path d="M14 3v14" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
      <Circle cx={11} cy={17.5} r={4} />
      {children}
    </Svg>
  );
}

export function DottedQuarter(props: GlyphProps): ReactNode {
  return (
    <Quarter {...props}>
      <Circle cx={19} cy={17.5} r={1.7} />
    </Quarter>
  );
}
