import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { useStores } from "../../hooks/useStores";
import { createPitchTracker } from "../../lib/sound/tuner/tuner";
import type { Listening } from "../../services/microphone";

export type Hearing = "starting" | Listening["status"];

const PERMISSION_POLL_MS = 1000;

/** Holds the microphone while mounted and in the foreground, and reports the pitch in Hz, or null. */
export function usePitch(onPitch: (hz: number | null) => void): {
  hearing: Hearing;
  retry(): void;
} {
  const { microphone } = useStores().services;
  const [hearing, setHearing] = useState<Hearing>("starting");
  const [attempt, setAttempt] = useState(0);
  const report = useEffectEvent(onPitch);

  useEffect(() => {
    const again = (): void => setAttempt(attempt + 1);
    const tracker = createPitchTracker();
    let release = (): void => {};
    let left = false;

    void microphone
      .listen((samples, sampleRate) => report(tracker.hear(samples, sampleRate)))
      .then((listening) => {
        if (listening.status === "listening") {
          // Android's permission prompt counts as the background too, so this is watched only now.
          const appState = AppState.addEventListener("change", (state) => {
            if (state === "background") listening.stop();
            if (state === "active") again();
          });
          release = () => {
            appState.remove();
            listening.stop();
            report(null);
          };
        } else if (listening.status === "denied") {
          const poll = setInterval(
            async () => (await microphone.isAllowed()) && again(),
            PERMISSION_POLL_MS,
          );
          release = () => clearInterval(poll);
        }
        if (left) release();
        else setHearing(listening.status);
      });

    return () => {
      left = true;
      release();
    };
  }, [microphone, attempt]);

  return { hearing, retry: () => setAttempt(attempt + 1) };
}
