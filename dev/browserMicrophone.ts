import type { Microphone, OnSamples } from "../src/services/microphone";

/** A browser's voice processing takes a held note for noise, and fades it out. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

/** A worklet loads from a URL of its own, outside the bundle, so its source is given as text. */
const TAP_SOURCE = `
registerProcessor("tap", class extends AudioWorkletProcessor {
  buffer = new Float32Array(2048);
  filled = 0;

  process([[samples = []]]) {
    for (const sample of samples) {
      this.buffer[this.filled] = sample;
      this.filled = (this.filled + 1) % this.buffer.length;
      if (this.filled === 0) this.port.postMessage(this.buffer);
    }
    return true;
  }
});`;

export function createBrowserMicrophone(): Microphone {
  return {
    async listen(onSamples) {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
        return { status: "listening", stop: await tap(stream, onSamples) };
      } catch (error) {
        const refused = error instanceof DOMException && error.name === "NotAllowedError";
        return { status: refused ? "denied" : "failed" };
      }
    },

    async isAllowed() {
      const { state } = await navigator.permissions.query({ name: "microphone" });
      return state === "granted";
    },

    openSettings() {
      alert(
        "On a phone this opens the system's settings. In a browser, allow the microphone under the site icon beside the address.",
      );
    },
  };
}

/** Sends the stream's samples on, and returns the function that releases everything. */
async function tap(stream: MediaStream, onSamples: OnSamples): Promise<() => void> {
  const context = new AudioContext();
  const moduleUrl = URL.createObjectURL(new Blob([TAP_SOURCE], { type: "text/javascript" }));
  let released = false;

  function release(): void {
    if (released) return;
    released = true;
    for (const track of stream.getTracks()) track.stop();
    URL.revokeObjectURL(moduleUrl);
    void context.close();
  }

  try {
    await context.audioWorklet.addModule(moduleUrl);
    const node = new AudioWorkletNode(context, "tap", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    node.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      if (!released) onSamples(data, context.sampleRate);
    };
    context.createMediaStreamSource(stream).connect(node);
    return release;
  } catch (error) {
    release();
    throw error;
  }
}
