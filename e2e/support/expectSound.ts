import { forgetNotes, soundedSamples } from "./audioSpy";
import { expect } from "./test";

/** Checks which samples an action sends to the audio graph, and in what order. */
export async function expectSound({ page }, action, samples) {
  await forgetNotes(page);
  await action();
  await expect.poll(() => soundedSamples(page)).toEqual(samples);
}
