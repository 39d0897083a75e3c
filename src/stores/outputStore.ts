import { createStore, type StoreApi } from "zustand/vanilla";
import { type Instrument, INSTRUMENTS } from "../lib/music/instrument";
import type { Services } from "../services/services";

export interface OutputState {
  /** The share of each instrument's samples that has been decoded. */
  readonly loaded: Readonly<Record<Instrument, number>>;
  readonly bluetooth: "off" | "announced" | "dismissed";
}

/** The way to the speaker: the samples, the audio context and the route. */
export interface OutputStore extends StoreApi<OutputState> {
  /** Decodes every sample once, this instrument's first. */
  load(first: Instrument): Promise<void>;
  /** Runs at once if sound can be made, or else as soon as it can. Only the latest request waits. */
  whenAwake(play: () => void): void;
  wake(): Promise<void>;
  sleep(): void;
  forgetWaiting(): void;
  setBluetooth(connected: boolean): void;
}

export function createOutputStore({
  scheduler,
  audioSession,
}: Pick<Services, "scheduler" | "audioSession">): OutputStore {
  const store = createStore<OutputState>(() => ({
    loaded: { charango: 0, ronroco: 0 },
    bluetooth: "off",
  }));
  let loading: Promise<void> | undefined;
  let waiting: (() => void) | undefined;

  async function loadAll(first: Instrument): Promise<void> {
    for (const instrument of new Set([first, ...INSTRUMENTS])) {
      await scheduler.load(instrument, (fraction) =>
        store.setState(({ loaded }) => ({ loaded: { ...loaded, [instrument]: fraction } })),
      );
    }
  }

  async function wake(): Promise<void> {
    // During a call the system refuses the session. The next touch asks again.
    await audioSession
      .activate()
      .then(scheduler.wake)
      .catch(() => {});
    const play = waiting;
    waiting = undefined;
    if (scheduler.isAwake()) play?.();
  }

  return {
    ...store,
    load: (first) => (loading ??= loadAll(first)),
    wake,
    sleep: () => void scheduler.sleep(),
    whenAwake(play) {
      if (scheduler.isAwake()) return play();
      waiting = play;
      void wake();
    },
    forgetWaiting() {
      waiting = undefined;
    },
    setBluetooth(connected) {
      if (!connected) store.setState({ bluetooth: "off" });
      else if (store.getState().bluetooth === "off") store.setState({ bluetooth: "announced" });
    },
  };
}
