import { type ReactNode, useDeferredValue } from "react";

/** Builds its content in slices of background work, between which strokes are still scheduled. */
export function Unhurried({ children }: { readonly children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
