import { type Key, type Mode, relativeMajor } from "../../../lib/music/key";
import { pitchClass } from "../../../lib/music/pitch";

/** Radii, where the whole circle has a radius of 1. */
const RINGS: Record<Mode, { inner: number; outer: number }> = {
  major: { inner: 0.715, outer: 0.99 },
  minor: { inner: 0.43, outer: 0.705 },
};

const SLICE = Math.PI / 6;
const SEAM = 0.006;

/** The key's hour on the circle: C and A minor at twelve, and each fifth up an hour later. */
export function hourOf(key: Key): number {
  return pitchClass(relativeMajor(key) * 7);
}

function pointAt(angle: number, radius: number, size: number): { x: number; y: number } {
  return {
    x: (size / 2) * (1 + radius * Math.sin(angle)),
    y: (size / 2) * (1 - radius * Math.cos(angle)),
  };
}

export function centreOf(key: Key, size: number): { x: number; y: number } {
  const { inner, outer } = RINGS[key.mode];
  return pointAt(hourOf(key) * SLICE, (inner + outer) / 2, size);
}

export function wedgePath(key: Key, size: number): string {
  const { inner, outer } = RINGS[key.mode];
  const corner = (side: 1 | -1, radius: number): string => {
    const { x, y } = pointAt(
      hourOf(key) * SLICE + side * (SLICE / 2 - SEAM / radius),
      radius,
      size,
    );
    return `${x} ${y}`;
  };
  const arc = (radius: number): string => `A${(radius * size) / 2} ${(radius * size) / 2} 0 0`;
  return `M${corner(-1, outer)}${arc(outer)} 1 ${corner(1, outer)}L${corner(1, inner)}${arc(inner)} 0 ${corner(-1, inner)}Z`;
}
