import type { Microphone, OnSamples } from "../src/services/microphone";
import { render, silence, tone } from "./signals";

export interface ToneMicrophone extends Microphone {
  /** The user's answer to the permission prompt. */
  allowed: boolean;
  settingsOpened: number;
  isListening(): boolean;
  /** Delivers, at once, that many seconds of a fixed frequency, or of silence for null. */
  play(hz: number | null, seconds?: number): void;
}

export function createToneMicrophone({
  allowed = true,
  sampleRate = 48_000,
  bufferLength = 2048,
} = {}): ToneMicrophone {
  const listeners = new Set<{ onSamples: OnSamples }>();
  let played = 0;

  const microphone: ToneMicrophone = {
    allowed,
    settingsOpened: 0,
    isAllowed: async () => microphone.allowed,
    isListening: () => listeners.size > 0,

    openSettings() {
      microphone.settingsOpened++;
    },

    async listen(onSamples) {
      if (!microphone.allowed) return { status: "denied" };
      const listener = { onSamples };
      listeners.add(listener);
      return { status: "listening", stop: () => void listeners.delete(listener) };
    },

    play(hz, seconds = 1) {
      const signal = hz === null ? silence : tone(hz);
      for (const end = played + seconds * sampleRate; played < end; played += bufferLength) {
        const samples = render(signal, sampleRate, bufferLength, played);
        for (const { onSamples } of listeners) onSamples(samples, sampleRate);
      }
    },
  };
  return microphone;
}
