import type { CardKeys } from "../src/services/services";

const DIGITS = "1234567890";

/** 1 to 9 and 0 press the first ten cards, and with Shift their upstroke side. */
export const numberKeys: CardKeys = {
  watch(place, onDown) {
    const codes = [`Digit${DIGITS[place]}`, `Numpad${DIGITS[place]}`];
    const listening = new AbortController();
    let release: (() => void) | undefined;

    function lift(): void {
      release?.();
      release = undefined;
    }

    function press({ code, repeat, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent): void {
      if (!codes.includes(code) || repeat || ctrlKey || metaKey || altKey) return;
      lift();
      release = onDown(shiftKey ? "up" : "down");
    }

    const { signal } = listening;
    addEventListener("keydown", press, { signal });
    addEventListener("keyup", ({ code }) => codes.includes(code) && lift(), { signal });
    addEventListener("blur", lift, { signal });
    return () => {
      listening.abort();
      lift();
    };
  },
};
