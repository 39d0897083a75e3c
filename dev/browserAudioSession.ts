import type { AudioSession } from "../src/services/audioSession";

/** A browser gives no kind of device, only a label, and that only once the microphone is allowed. */
const BLUETOOTH_LABEL = /bluetooth|airpods/i;

export function createBrowserAudioSession(): AudioSession {
  return {
    watch(listeners) {
      const watching = new AbortController();
      let reported: boolean | undefined;

      async function read(): Promise<void> {
        const connected = await isOutputBluetooth();
        if (watching.signal.aborted || connected === reported) return;
        // As on a phone, headphones that go away stop the music.
        if (reported) listeners.onInterrupted();
        reported = connected;
        listeners.onBluetooth(connected);
      }

      navigator.mediaDevices.addEventListener("devicechange", read, { signal: watching.signal });
      void read();
      return () => watching.abort();
    },

    // A page shares the sound with everything else, so there is nothing to claim.
    activate: () => Promise.resolve(),
  };
}

async function isOutputBluetooth(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  // The default device of each kind is listed first.
  const output = devices.find(({ kind }) => kind === "audiooutput");
  return BLUETOOTH_LABEL.test(output?.label ?? "");
}
