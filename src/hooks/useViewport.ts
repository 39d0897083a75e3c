import { createContext, useContext } from "react";

export interface Viewport {
  /** The smallest phones. */
  readonly narrow: boolean;
  /** A phone on its side. */
  readonly short: boolean;
  /** Room for two panes. */
  readonly wide: boolean;
}

export function viewportOf(width: number, height: number): Viewport {
  return { narrow: width < 375, short: height < 500, wide: width >= 640 };
}

export const ViewportContext = createContext<Viewport>({
  narrow: false,
  short: false,
  wide: false,
});

export function useViewport(): Viewport {
  return useContext(ViewportContext);
}
