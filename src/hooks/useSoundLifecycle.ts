import { useEffect } from "react";
import { AppState } from "react-native";
import { openSong } from "../lib/song/library";
import { useStores } from "./useStores";

/** Loads the samples, and falls silent for a call, the background or pulled headphones. */
export function useSoundLifecycle(): void {
  const { services, library, output, player } = useStores();
  useEffect(() => {
    function fallSilent(): void {
      player.silence();
      output.sleep();
    }
    void output.load(openSong(library.getState()).setup.instrument);
    void output.wake();
    const unwatch = services.audioSession.watch({
      onInterrupted: fallSilent,
      onBluetooth: output.setBluetooth,
    });
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "background") fallSilent();
      if (state === "active") void output.wake();
    });
    return () => {
      unwatch();
      appState.remove();
    };
  }, [services, library, output, player]);
}
