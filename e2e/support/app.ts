import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { key } from "../../test/music";
import { installLibrary } from "./database";
import { fingersOn } from "./fingers";

const exactly = (text) => new RegExp(`^${text.replace(/[()/]/g, "\\$&")}$`);

/** The app as a user handles it. */
export async function appOn(page) {
  const fingers = await fingersOn(page);
  const get = (id) => page.getByTestId(id).filter({ visible: true });

  const app = {
    page,
    fingers,
    get,
    named: (id, text) => get(id).filter({ has: page.getByText(text, { exact: true }) }),
    card: (name) =>
      get("card").filter({ has: page.getByTestId("card-name").filter({ hasText: exactly(name) }) }),

    /** Presses each control in turn. */
    async press(...ids) {
      for (const id of ids) await get(id).click();
    },
    async closeSheet() {
      await app.press("sheet-close");
      await expect(get("sheet")).toHaveCount(0);
    },
    async answer(text) {
      await get("dialog-input").fill(text);
      await app.press("dialog-confirm");
    },

    async open() {
      await page.goto("/");
      await expect(get("open-key-picker")).toBeVisible();
      await expect(get("sample-progress")).toHaveCount(0, { timeout: 60_000 });
    },
    /** A user cannot reload within the few milliseconds that a write takes, but a test can. */
    async reload() {
      await page.waitForTimeout(500);
      await app.open();
    },
    async openWith(library) {
      await installLibrary(page, library);
      await app.open();
    },

    async pickKey(symbol, choice?) {
      const { tonic, mode } = key(symbol);
      await app.press("open-key-picker", `key-${tonic}-${mode}`);
      if (choice) await app.press(`key-${choice}`);
    },
    async openCardMenu(name) {
      const finger = await fingers.hold(app.card(name));
      await page.waitForTimeout(800);
      await finger.lift();
      await expect(get("card-remove")).toBeVisible();
    },
    async exportFile() {
      const [download] = await Promise.all([
        page.waitForEvent("download", { timeout: 60_000 }),
        app.press("export-start"),
      ]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
    async enterChords(progression) {
      for (const name of progression.split(" ")) await app.named("entry-chord", name).click();
    },
  };
  return app;
}
