import { expect } from "@playwright/test";

export async function openSequencer(app, song, library?) {
  await app.openWith({ songs: [song], ...library });
  await app.press("tab-sequencer");
  await expect(app.get("bar-1")).toBeVisible();
}

/** The chords on the timeline with the bars that they start in, as in "Am:1 C:2". */
export function expectChords(app, chords) {
  const labels = () =>
    app.get("chord-event").evaluateAll((all) => all.map((each) => each.ariaLabel));
  return expect
    .poll(async () => (await labels()).join(" ").replaceAll(" in bar ", ":"))
    .toBe(chords);
}

export async function switchPattern(app, bar, genre, name) {
  await app.press(`pattern-bar-${bar}`, `genre-${genre}`);
  await app.named("pattern", name).getByTestId("pattern-name").click();
  await expect(app.get("sheet")).toHaveCount(0);
}
