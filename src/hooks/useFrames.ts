import { useEffect, useEffectEvent } from "react";

/** Calls `draw` on every frame while active, and once more after. It causes no render. */
export function useFrames(active: boolean, draw: () => void): void {
  const onFrame = useEffectEvent(draw);
  useEffect(() => {
    if (!active) return onFrame();
    let request = requestAnimationFrame(function frame() {
      onFrame();
      request = requestAnimationFrame(frame);
    });
    return () => cancelAnimationFrame(request);
  }, [active]);
}
