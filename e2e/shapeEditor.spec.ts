import { strokeOf } from "./support/audioSpy";
import { expectSound } from "./support/expectSound";
import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.press("open-search", "new-shape");
});

test("a tap frets and sounds one course, and a second tap opens it", async ({ app }) => {
  await expectSound(app, () => app.press("fret-2-3"), ["charango-down-2-3"]);
  await app.press("fret-5-x");
  await expect(app.get("frets-input")).toHaveValue("x 0 0 3 0");
  await expectSound(app, () => app.press("shape-strum"), strokeOf("00030").slice(1));
  await expectSound(app, () => app.press("fret-2-3"), ["charango-down-2-0"]);
});

test("the names follow a slide, the instrument, clearing and undo", async ({ app }) => {
  const best = app.get("suggestion-name").first();
  await app.press("fret-5-2");
  await best.click();
  await expect(app.get("slide-down")).toBeDisabled();
  await app.press("slide-up", "slide-up");
  await expect(best).toHaveText("Bm");
  await expect(app.get("shape-name-input")).toHaveValue("");
  await app.press("instrument-ronroco");
  await expect(best).toHaveText("F♯m");
  await app.press("shape-clear", "shape-clear", "fret-1-0");
  await expect(best).toHaveText("Em7");
  await app.press("undo");
  await expect(app.get("frets-input")).toHaveValue("4 2 2 2 2");
});

test("the board and the names follow typed frets key by key", async ({ app, page }) => {
  const field = app.get("frets-input");
  await field.pressSequentially("x 10");
  await expect(app.get("fret-5-x")).toBeChecked();
  await expect(app.get("fret-4-10")).toBeChecked();
  await field.pressSequentially(" 10 10 10");
  await expect(field).toHaveValue("x 10 10 10 10");
  await expect(app.get("fret-1-10")).toBeInViewport();
  await expect(app.get("suggestion-name").first()).toHaveText("Gm");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await field.fill("20000");
  await expect(app.get("fret-5-1")).toBeInViewport({ ratio: 0.9 });
});

test("a tap adds to half-typed frets, and undo takes back one step at a time", async ({ app }) => {
  const field = app.get("frets-input");
  await field.pressSequentially("22");
  await app.press("fret-3-1");
  await expect(field).toHaveValue("2 2 1 0 0");
  await field.fill("4");
  await app.press("undo");
  await expect(field).toHaveValue("2 2 1 0 0");
});

test("frets that cannot be saved get a message that names the cause", async ({ app }) => {
  for (const [frets, cause] of [
    ["200", "Found: 3"],
    ["2 0 0 0 13", "no fret 13"],
    ["2000q", "“q” is not a fret"],
    ["xxxxx", "Every course is muted"],
  ]) {
    await app.get("frets-input").fill(frets);
    await app.press("shape-save");
    await expect(app.get("toast")).toContainText(cause);
  }
});

test("a shape that fits no chord shows the nearest, and is saved once it has a name", async ({
  app,
}) => {
  await app.get("frets-input").fill("4 0 9 x x");
  await expect(app.get("nearest").first()).toContainText(/Play .+ instead of/);
  await expect(app.get("shape-remark")).toContainText("wide stretch");
  await app.press("shape-save");
  await expect(app.get("toast")).toContainText("Enter a name");
  await app.get("shape-name-input").fill("Racimo");
  await app.press("shape-save", "new-shape");
  await app.get("frets-input").fill("409xx");
  await expect(app.get("shape-remark").first()).toContainText(
    "already have these frets as “Racimo”",
  );
});

test("under a capo the editor names the grip and adds what it sounds", async ({ app }) => {
  await app.press("back", "back", "open-setup", "capo-more", "capo-more");
  await app.closeSheet();
  await app.press("open-search", "new-shape", "fret-5-2");
  await expect(app.named("suggestion", "Am")).toContainText("sounds Bm at capo 2");
  await app.get("shape-name-input").fill("Am agudo");
  await app.press("shape-save", "filter-mine", "back");
  await expect(app.card("Bm")).toContainText("from Am agudo");
});

test("leaving with unsaved changes asks first", async ({ app }) => {
  await app.press("fret-5-2", "back", "dialog-cancel");
  await expect(app.get("frets-input")).toHaveValue("2 0 0 0 0");
  await app.press("back", "dialog-confirm", "filter-mine");
  await expect(app.get("empty-new-shape")).toBeVisible();
});
