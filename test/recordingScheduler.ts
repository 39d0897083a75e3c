/** A phone's audio graph stalls its caller at about this many pending voices. */
const QUEUE_LIMIT = 255;

/**
 * A scheduler on a clock that the test moves. It records every voice, and throws on what would go
 * wrong on a phone without showing in a browser.
 */
export function createRecordingScheduler({ missing = [] } = {}) {
  const voices = [];
  const timers = new Set();
  let pending = [];
  let now = 0;
  let awake = true;

  return {
    voices,
    /** The voices that were not cancelled, in time order. */
    sounded: () => voices.filter(({ cancelled }) => !cancelled).sort((a, b) => a.time - b.time),

    /** Lets time pass, with timers firing as they fall due. */
    advance(seconds) {
      const until = now + seconds;
      for (;;) {
        const [timer] = [...timers].filter(({ due }) => due <= until).sort((a, b) => a.due - b.due);
        if (!timer) break;
        now = Math.max(now, timer.due);
        timer.due = now + timer.period;
        timer.task();
      }
      now = until;
    },
    /** Lets time pass while the JavaScript thread is stuck. */
    stall: (seconds) => void (now += seconds),

    now: () => now,
    every(period, task) {
      const timer = { period, task, due: now + period };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    isAwake: () => awake,
    wake: async () => void (awake = true),
    sleep: async () => void (awake = false),
    load: async (_instrument, onProgress) => onProgress(1),
    samplesOf: () => undefined,

    play(sample, time, gain = 1, rate = 1) {
      if (!awake) throw new Error("A note was scheduled into a suspended context");
      if (missing.includes(sample)) return null;
      const voice = { sample, time, gain, rate, queuedAt: now, dampedAt: null, cancelled: false };
      voices.push(voice);
      pending = [...pending.filter((other) => other.time > now), voice];
      if (pending.length >= QUEUE_LIMIT) throw new Error("The queue of pending voices is full");
      return {
        damp(atTime) {
          if (voice.dampedAt !== null) throw new Error("A second fade would undo the first");
          voice.dampedAt = atTime;
        },
        sustain: () => void (voice.dampedAt = null),
        cancel() {
          if (time < now) throw new Error("Cancelling a sounding voice would click");
          voice.cancelled = true;
        },
      };
    },
  };
}
