import { Platform } from "react-native";
import { AudioManager } from "react-native-audio-api";
import type { AudioSession } from "./audioSession";
import { watchAndroidRoute, watchIosRoute } from "./phoneAudioRoute";
import { PLAYING } from "./sessionOptions";

export function createPhoneAudioSession(): AudioSession {
  // Set once and not on each activation, which would take the microphone from an open tuner.
  AudioManager.setAudioSessionOptions(PLAYING);

  return {
    watch(listeners) {
      AudioManager.observeAudioInterruptions(true);
      const interruptions = AudioManager.addSystemEventListener("interruption", ({ type }) => {
        if (type === "began") listeners.onInterrupted();
      });
      const unwatchRoute =
        Platform.OS === "ios" ? watchIosRoute(listeners) : watchAndroidRoute(listeners);
      return () => {
        unwatchRoute();
        interruptions.remove();
        AudioManager.observeAudioInterruptions(false);
      };
    },

    async activate() {
      // On Android this is the request for audio focus, which another app may have taken for good.
      AudioManager.observeAudioInterruptions(true);
      await AudioManager.setAudioSessionActivity(true);
    },
  };
}
