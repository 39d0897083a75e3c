import { indices } from "../src/lib/list";
import { addMute } from "../src/lib/song/palette";
import { songIn } from "../test/songs";
import { soundedSamples, strokeOf } from "./support/audioSpy";
import { expectSound } from "./support/expectSound";
import { pointOf } from "./support/fingers";
import { expect, test } from "./support/test";

const G = "02323";

test.describe("in G major", () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.pickKey("G");
    await expect(app.get("sheet")).toHaveCount(0);
  });

  test("acceptance 2: a card's right half strums down and its left half up", async ({ app }) => {
    await app.press("toggle-play");
    await expectSound(app, () => app.fingers.tap(app.card("G"), 0.55), strokeOf(G, "down"));
    await expectSound(app, () => app.fingers.tap(app.card("G"), 0.45), strokeOf(G, "up"));
  });

  test("with Play off, the left half strums down too", async ({ app }) => {
    await expectSound(app, () => app.fingers.tap(app.card("G"), 0.2), strokeOf(G));
  });

  test("each of several fingers sounds as it lands, and holding edits nothing", async ({ app }) => {
    await app.press("toggle-play");
    await expectSound(app, () => app.fingers.hold(app.card("G"), 0.8), strokeOf(G));
    await expectSound(app, () => app.fingers.hold(app.card("C"), 0.2), strokeOf("00030", "up"));
    await expectSound(app, () => app.fingers.hold(app.card("G"), 0.2), strokeOf(G, "up"));
    await expect(app.get("add-card")).toHaveCount(0);
  });

  test("a Mute card strums muted strings", async ({ app }) => {
    await app.press("add-card", "add-mute");
    await expect(app.get("sheet")).toHaveCount(0);
    await expectSound(
      app,
      () => app.fingers.tap(app.card("Mute")),
      [5, 4, 3, 2, 1].map((course) => `charango-muted-${course}`),
    );
  });

  test("the number keys follow the mode and the key, and strum nothing from another screen", async ({
    app,
    page,
  }) => {
    await expectSound(app, () => page.keyboard.press("1"), strokeOf(G));
    await expectSound(app, () => page.keyboard.press("0"), strokeOf("20101"));
    await app.press("toggle-play");
    await expectSound(app, () => page.keyboard.press("Shift+Digit2"), strokeOf("20000", "up"));
    await app.pickKey("A", "transpose");
    await expect(app.get("sheet")).toHaveCount(0);
    await expectSound(app, () => page.keyboard.press("1"), strokeOf("21000"));
    await app.press("open-search");
    await expectSound(app, () => app.get("search-input").pressSequentially("20000"), []);
  });
});

test("a missing sample skips only its own note", async ({ app, page }) => {
  await page.route(/charango-down-3-3\./, (route) => route.fulfill({ status: 404 }));
  await app.openWith({ songs: [songIn("G")] });
  await expectSound(app, () => app.fingers.tap(app.card("G")), strokeOf(G).toSpliced(2, 1));
});

test.describe("a palette longer than the screen", () => {
  test.beforeEach(({ app }) => app.openWith({ songs: [indices(14).reduce(addMute, songIn("G"))] }));

  test("scrolls under a swipe while editing", async ({ app }) => {
    await app.fingers.drag(await pointOf(app.card("F")), await pointOf(app.card("G")));
    await expect(app.card("G")).not.toBeInViewport();
  });

  test("stays still under a drifting finger in play mode", async ({ app }) => {
    await app.press("toggle-play");
    await app.fingers.drag(await pointOf(app.card("F"), 0.8), await pointOf(app.card("G")));
    expect(await soundedSamples(app.page)).toEqual(strokeOf("20101"));
    await expect(app.get("palette-scroll")).toHaveJSProperty("scrollTop", 0);
  });

  test("turns its pages silently in play mode", async ({ app }) => {
    const turnTo = (card, button) =>
      expect(async () => {
        await app.press(button);
        await expect(card).toBeInViewport({ ratio: 0.99, timeout: 1_000 });
      }).toPass();
    await app.press("toggle-play");
    await expect(app.get("card").last()).not.toBeInViewport();
    await turnTo(app.get("card").last(), "page-down");
    await turnTo(app.card("G"), "page-up");
    expect(await soundedSamples(app.page)).toEqual([]);
  });
});
