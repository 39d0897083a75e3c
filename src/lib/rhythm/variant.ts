import type { Genre, Pattern } from "./pattern";

/** What sets a preset apart within its genre. Its name is translated from the two. */
// oxfmt-ignore
export const VARIANTS = [
  "basic", "repique", "tremolo", "muted", "golpe", "light", "dance", "inThree", "fill", "ending",
] as const;
export type Variant = (typeof VARIANTS)[number];

export function presetId(genre: Genre, variant: Variant): string {
  return `${genre}-${variant}`;
}

export function variantOf({ id, genre }: Pattern): Variant | undefined {
  return genre ? VARIANTS.find((variant) => presetId(genre, variant) === id) : undefined;
}
