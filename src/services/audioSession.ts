export interface SessionListeners {
  /** A call came in, another app took the sound, or the headphones were pulled. */
  onInterrupted(): void;
  /** Called with the state at the start, and then whenever it changes. */
  onBluetooth(connected: boolean): void;
}

/** The app's share in the device's sound. */
export interface AudioSession {
  /** Returns the function that stops watching. */
  watch(listeners: SessionListeners): () => void;
  /**
   * Claims the sound after launch, an interruption or the background. Rejects when the system
   * refuses, as iOS does during a call.
   */
  activate(): Promise<void>;
}
