import { type ComponentType, memo, type ReactNode } from "react";
import { useColors } from "../../themes/theme";
import type { Tone } from "../../themes/tokens";

export interface GlyphProps {
  readonly size: number;
  readonly color: string;
  readonly strokeWidth: number;
}

export type Glyph = ComponentType<GlyphProps>;

interface Props {
  readonly glyph: Glyph;
  readonly size?: number;
  readonly tone?: Tone;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 18,
  tone = "text",
}: Props): ReactNode {
  return <Drawing size={size} color={useColors()[tone]} strokeWidth={2} aria-hidden />;
});
