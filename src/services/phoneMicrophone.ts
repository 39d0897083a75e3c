import { Linking } from "react-native";
import { AudioManager, AudioRecorder } from "react-native-audio-api";
import type { Listening, Microphone, OnSamples } from "./microphone";
import { PLAYING, TUNING } from "./sessionOptions";

/** Only a wish: each buffer says what the phone really gave. */
const PREFERRED_BUFFERS = { sampleRate: 48_000, bufferLength: 2048, channelCount: 1 };

export function createPhoneMicrophone(): Microphone {
  // A screen that is left and reopened at once listens twice for a moment, on the one recorder.
  const listeners = new Set<{ readonly onSamples: OnSamples }>();
  let recorder: AudioRecorder | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  /** The recorder starts and stops on a pool of threads, where one call can overtake another. */
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  async function start(): Promise<boolean> {
    recorder = new AudioRecorder();
    AudioManager.setAudioSessionOptions(TUNING);
    await AudioManager.setAudioSessionActivity(true);
    const subscription = recorder.onAudioReady(PREFERRED_BUFFERS, ({ buffer }) => {
      const samples = buffer.getChannelData(0);
      for (const { onSamples } of listeners) onSamples(samples, buffer.sampleRate);
    });
    return subscription.status === "success" && (await recorder.start()).status === "success";
  }

  async function releaseIfUnused(): Promise<void> {
    if (recorder === null || listeners.size > 0) return;
    try {
      recorder.clearOnAudioReady();
      await recorder.stop();
    } finally {
      recorder = null;
      AudioManager.setAudioSessionOptions(PLAYING);
    }
  }

  async function join(onSamples: OnSamples): Promise<Listening> {
    if (!(await obtainPermission())) return { status: "denied" };
    if (recorder === null && !(await start().catch(() => false))) {
      await releaseIfUnused();
      return { status: "failed" };
    }
    const listener = { onSamples };
    listeners.add(listener);
    return {
      status: "listening",
      stop() {
        listeners.delete(listener);
        void inTurn(releaseIfUnused);
      },
    };
  }

  return {
    listen: (onSamples) => inTurn(() => join(onSamples)).catch(() => ({ status: "failed" })),
    isAllowed,
    openSettings: () => void Linking.openSettings(),
  };
}

async function isAllowed(): Promise<boolean> {
  return (await AudioManager.checkRecordingPermissions()) === "Granted";
}

/** Only the request's answer tells a refusal: Android checks "don't ask again" as undetermined. */
async function obtainPermission(): Promise<boolean> {
  return (await isAllowed()) || (await AudioManager.requestRecordingPermissions()) === "Granted";
}
