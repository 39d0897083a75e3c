import { version } from "../package.json";
import { longProgression, songIn } from "../test/songs";
import { forgetNotes, soundedNotes } from "./support/audioSpy";
import { expect, test } from "./support/test";

const library = { songs: [songIn("Am", longProgression(64))] };

const routeSoundTo = (page, label) =>
  page.evaluate((name) => {
    navigator.mediaDevices.enumerateDevices = async () => [{ kind: "audiooutput", label: name }];
    navigator.mediaDevices.dispatchEvent(new Event("devicechange"));
  }, label);

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);

test("degree names, diagram size and the key picker apply at once and are kept", async ({
  app,
}) => {
  const box = (id) => app.get(id).first().boundingBox();
  await app.openWith(library);
  await expect(app.get("card-degree")).toHaveCount(10);
  const medium = (await box("card")).width;
  await app.press("open-settings", "size-S", "back");
  await expect.poll(async () => (await box("card")).width).toBeLessThan(medium);

  async function expectChosen() {
    await expect.poll(async () => (await box("card")).width).toBeGreaterThan(medium);
    await expect(app.get("card-degree")).toHaveCount(0);
    await app.press("open-key-picker");
    // On the circle, D stands lower than C.
    await expect
      .poll(async () => (await box("key-2-major")).y - (await box("key-0-major")).y)
      .toBe(0);
  }
  await app.press("open-settings", "degree-names", "size-L", "picker-grid", "back");
  await expectChosen();
  await app.reload();
  await expectChosen();
});

test.describe("on a German system", () => {
  test.use({ locale: "de-AT" });

  test("the app speaks German until another language is chosen", async ({ app, page }) => {
    await app.open();
    await app.press("tab-songs");
    await expect(app.get("song-name")).toHaveText("Ohne Titel");
    await app.press("open-settings", "language-en");
    await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

    await app.reload();
    await expect(app.get("open-settings")).toHaveAccessibleName("Settings");
    await app.press("open-settings", "language-system");
    await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
  });
});

test("About gives the version, the terms, the source of the sound and the licences", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 1366 });
  await app.open();
  await app.press("open-settings", "open-about");
  await expect(app.get("about-version")).toHaveText(`Version ${version}`);
  for (const fact of ["nothing is collected", "also commercially", "No real charango"])
    await expect(page.getByText(fact)).toBeVisible();
  await app.get("licence").first().click();
  await expect(app.get("sheet")).toContainText("Permission is hereby granted");
});

test("the Bluetooth banner follows the route, and can be dismissed until the next time", async ({
  app,
  page,
}) => {
  const banner = app.get("bluetooth-banner");
  await app.open();
  await routeSoundTo(page, "Bluetooth");
  await expect(banner).toContainText("Bluetooth adds a delay");
  await app.press("bluetooth-dismiss");
  await routeSoundTo(page, "Bluetooth");
  await app.press("tab-songs");
  await expect(banner).toHaveCount(0);

  await routeSoundTo(page, "Speaker");
  await routeSoundTo(page, "Bluetooth");
  await expect(banner).toBeVisible();
  await routeSoundTo(page, "Speaker");
  await expect(banner).toHaveCount(0);
});

test("a song plays on through a rotation, and stops in the background", async ({ app, page }) => {
  async function expectSound() {
    await forgetNotes(page);
    await expect.poll(() => soundedNotes(page)).not.toEqual([]);
  }
  await app.openWith(library);
  await app.press("tab-sequencer", "transport-play");
  await page.setViewportSize({ width: 844, height: 390 });
  await expectSound();
  await expect(app.get("transport-play")).toHaveAccessibleName("Stop");

  await setVisibility(page, "hidden");
  await page.waitForFunction(() => window.audioSpy.context.state === "suspended");
  await setVisibility(page, "visible");
  await expect(app.get("transport-play")).toHaveAccessibleName("Play");
  await app.press("transport-play");
  await expectSound();
});
