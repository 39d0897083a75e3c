const light = {
  page: "#ffffff",
  card: "#ffffff",
  sheet: "#ffffff",
  fill: "#f4f4f5",
  text: "#1c1917",
  muted: "#6b645f",
  outline: "#e7e5e4",
  control: "#d6d3d1",
  tonic: "#0062cc",
  subdominant: "#15733a",
  dominant: "#a84f00",
  secondary: "#6d3fd1",
  own: "#c2186b",
};

export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  page: "#000000",
  card: "#1a1a1a",
  sheet: "#111111",
  fill: "#242424",
  text: "#f9fafb",
  muted: "#a3a3a3",
  outline: "#2a2a2a",
  control: "#525252",
  tonic: "#5aa9ff",
  subdominant: "#4cd471",
  dominant: "#ffab40",
  secondary: "#b79cff",
  own: "#ff7dbd",
};

export const COLORS = { light, dark };

export const WARNING: Tone = "dominant";
export const SUCCESS: Tone = "subdominant";
export const SCRIM = "#00000080";
export const SHADOW = "0 4px 16px #0000001f";

/** A wash of a colour, pale enough for text in that colour to stay readable on it. */
export function tint(color: string): string {
  return `${color}1f`;
}

export const SPACE = { tight: 4, gap: 8, inset: 12, gutter: 16, section: 24 } as const;
export const RADIUS = { badge: 6, block: 10, card: 16, sheet: 28, capsule: 999 } as const;
export const TOUCH = 44;
/** Lists, forms and sheets stay this narrow on a tablet. */
export const COLUMN = 720;

export const FONTS = {
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 72, lineHeight: 88 },
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  large: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: FONTS.medium, fontSize: 17 },
  row: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  fine: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 13 },
  badge: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;
