import { indices } from "../src/lib/list";
import { addMute } from "../src/lib/song/palette";
import { songIn } from "../test/songs";
import { strokeOf } from "./support/audioSpy";
import { expectSound } from "./support/expectSound";
import { pointOf } from "./support/fingers";
import { expect, test } from "./support/test";

const G_MAJOR = "G Am Bm C D Em F♯dim A7 B7 F".split(" ");
const C_MAJOR = "C Dm Em F G Am Bdim D7 E7 B♭".split(" ");
const D_MAJOR = "D Em F♯m G A Bm C♯dim E7 F♯7 C".split(" ");

test("acceptance 1: G major fills one screen with its chords and suggests a setup", async ({
  app,
}) => {
  await app.open();
  await expect(app.get("empty-pick-key")).toBeVisible();
  await app.pickKey("G");
  await expect(app.get("card-name")).toHaveText(G_MAJOR);
  await expect(app.get("card-degree")).toHaveText(
    "I ii iii IV V vi vii° V7/V V7/vi ♭VII".split(" "),
  );
  await expect(app.get("setup-suggestion")).toContainText("Charango, no capo");
  await expect(app.card("F")).toBeInViewport({ ratio: 1 });

  await app.reload();
  await expect(app.get("card-name")).toHaveText(G_MAJOR);
});

test("a suggestion waits to be accepted, and then changes the grips but not the chords", async ({
  app,
}) => {
  await app.open();
  await app.pickKey("Bm");
  await expect(app.get("setup-suggestion")).toContainText("Charango, capo 2");
  await expect(app.card("Bm")).toHaveAccessibleName("Bm, i, 4 2 2 2 2");
  await app.press("accept-suggestion");
  await expect(app.card("Bm")).toHaveAccessibleName("Bm, i, Am shape, 2 0 0 0 0");
  await expectSound(app, () => app.fingers.tap(app.card("Bm")), strokeOf("42222"));

  await app.press("open-setup", "instrument-ronroco", "capo-less", "capo-less");
  await app.closeSheet();
  await app.reload();
  await expectSound(
    app,
    () => app.fingers.tap(app.card("Bm")),
    strokeOf("04020", "down", "ronroco"),
  );
});

for (const [choice, preview, cards, sequence] of [
  ["transpose", "→ D Em F♯m", D_MAJOR, ["D", "G", "A"]],
  ["keep", "C Dm Em", C_MAJOR, ["C", "F", "G"]],
  ["replace", "D Em F♯m G", [...D_MAJOR, "F"], ["C", "F", "G"]],
]) {
  test(`going from C to D by "${choice}" does what its preview says`, async ({ app }) => {
    await app.openWith({ songs: [songIn("C", "C F G")] });
    await app.pickKey("D");
    await expect(app.get(`key-${choice}`)).toContainText(preview);
    await app.press(`key-${choice}`);
    await expect(app.get("card-name")).toHaveText(cards);
    await expect(app.get("open-key-picker")).toHaveText(/D$/);
    await app.press("tab-sequencer");
    await expect(app.get("chord-event")).toHaveText(sequence);
  });
}

test("closing the key picker without a choice changes nothing", async ({ app }) => {
  await app.open();
  await app.pickKey("C");
  await app.pickKey("D");
  await app.closeSheet();
  await expect(app.get("card-name")).toHaveText(C_MAJOR);
  await expect(app.get("open-key-picker")).toHaveText(/C$/);
});

test.describe("a long press", () => {
  test.beforeEach(({ app }) => app.openWith({ songs: [songIn("C", "C F C G")] }));

  test("lifts a card to drag it elsewhere", async ({ app }) => {
    const target = await pointOf(app.card("G"));
    const finger = await app.fingers.hold(app.card("C"));
    await app.page.waitForTimeout(800);
    await finger.moveTo(target);
    await expect.poll(async () => (await app.card("Dm").boundingBox()).x).toBeLessThan(50);
    await finger.lift();
    await expect(app.get("card-name").first()).toHaveText("Dm");
    await app.reload();
    await expect(app.get("card-name")).toHaveText("Dm Em F G C Am Bdim D7 E7 B♭".split(" "));
  });

  test("removes a card, after saying where the sequence plays it", async ({ app }) => {
    await app.openCardMenu("C");
    await app.press("card-remove");
    await expect(app.get("dialog")).toContainText("2 places");
    await app.press("dialog-confirm");
    await expect(app.get("card-name")).toHaveText(C_MAJOR.slice(1));
    await app.press("tab-sequencer");
    await expect(app.get("chord-event")).toHaveText(["F", "G"]);
  });

  test("changes a card's voicing, or moves it by one place", async ({ app }) => {
    await app.openCardMenu("Am");
    await app.named("result", "5 4 5 0 5").getByTestId("voicing-use").click();
    await app.closeSheet();
    await expectSound(app, () => app.fingers.tap(app.card("Am")), strokeOf("54505"));
    await app.openCardMenu("Am");
    await app.press("card-earlier");
    await expect(app.get("card-name").nth(4)).toHaveText("Am");
  });
});

test("a full palette refuses a card, but keeps a shape that was drawn for it", async ({ app }) => {
  await app.openWith({ songs: [indices(14).reduce(addMute, songIn("C"))] });
  await app.press("add-card", "add-shape");
  await app.get("frets-input").fill("00105");
  await app.press("shape-save");
  await expect(app.get("toast")).toContainText("full at 24 cards");
  await expect(app.get("card")).toHaveCount(24);
  await app.press("open-search", "filter-mine");
  await expect(app.get("result-name")).toHaveText(["Fadd9"]);
});

test("the smallest phone shows the whole standard chart, with its degrees", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.pickKey("G");
  await expect(app.get("card-degree")).toHaveCount(10);
  await expect(app.card("F")).toBeInViewport({ ratio: 1 });
});
