import { addShape } from "../src/lib/song/palette";
import { ownShape, songIn } from "../test/songs";
import { strokeOf } from "./support/audioSpy";
import { expectSound } from "./support/expectSound";
import { expect, test } from "./support/test";

function openWithCard(app, shape) {
  return app.openWith({ songs: [addShape(songIn("C"), shape)], shapes: [shape] });
}

test("acceptance 5: the frets of A minor are named Am, and the saved shape is found", async ({
  app,
}) => {
  await app.open();
  await app.press("open-search", "new-shape", "fret-5-2");
  await expect(app.get("suggestion-name").first()).toHaveText("Am");
  await app.press("shape-save");
  await app.get("search-input").fill("Am");
  await expect(app.get("search-reading")).toHaveText("Read as Am");
  await expect(app.get("result").first()).toContainText(/Am.*Mine.*2 0 0 0 0/);
  await app.press("back");
  await expect(app.get("card-name")).toHaveText(["Am"]);
});

test("a shape's whole life", async ({ app }) => {
  const card = app.get("card").nth(10);
  await app.open();
  await app.pickKey("C");

  await test.step("draw, name and save", async () => {
    await app.press("add-card", "add-shape", "fret-3-1", "fret-1-5");
    await app.named("suggestion", "Fadd9").click();
    await expect(app.get("shape-name-input")).toHaveValue("Fadd9");
    await app.get("shape-name-input").fill("Potosí");
    await app.press("shape-place", "shape-save");
    await expect(app.get("card")).toHaveCount(10);
  });

  await test.step("find, hear and place", async () => {
    await app.press("open-search");
    await app.get("search-input").fill("Fa add9");
    await expect(app.get("search-reading")).toHaveText("Read as Fadd9");
    await expect(app.get("result-name").first()).toHaveText("Potosí");
    await app.get("search-input").fill("TOSI");
    await expect(app.get("result-name")).toHaveText(["Potosí"]);
    await expectSound(app, () => app.press("result-name"), strokeOf("00105"));
    await app.press("result-add");
    await expect(app.get("result-add")).toHaveAccessibleName("Potosí is on the palette");
    await app.press("back");
    await expect(card).toBeInViewport();
    await expectSound(app, () => app.fingers.tap(card), strokeOf("00105"));
  });

  await test.step("transpose, off the neck and back across a reload", async () => {
    await app.pickKey("D", "transpose");
    await expect(card).toHaveAccessibleName("Gadd9, IV, from Potosí, 2 2 3 2 7");
    await app.pickKey("B", "transpose");
    await expect(card).toHaveAccessibleName(/^Eadd9, IV, in place of Potosí/);
    await app.reload();
    await app.pickKey("C", "transpose");
    await expect(card).toHaveAccessibleName("Potosí, IV, 0 0 1 0 5");
  });

  await test.step("edit", async () => {
    await app.openCardMenu("Potosí");
    await app.press("card-edit", "fret-5-2", "shape-save");
    await expect(app.get("dialog")).toContainText("Used in Untitled");
    await app.press("save-everywhere");
    await expect(card).toHaveAccessibleName("Potosí, IV, 2 0 1 0 5");
  });

  await test.step("delete", async () => {
    await app.press("open-search", "filter-mine", "result-menu", "menu-delete");
    await expect(app.get("dialog")).toContainText("Used in Untitled");
    await app.press("dialog-confirm");
    await expect(app.get("empty-new-shape")).toBeVisible();
    await app.reload();
    await expect(card).toHaveAccessibleName("F, IV, 2 0 1 0 1");
  });
});

test("any name is stored, shown and found as typed", async ({ app }) => {
  const names = [
    `"d'Oruro"; --`,
    "100%_",
    "{{name}} {{x}}",
    "$t(common.ok) $&",
    "<b>&amp;</b>",
    "🦙 👩‍🎤",
  ];
  await app.open();
  await app.press("open-search");
  for (const name of names) {
    await app.press("new-shape");
    await app.get("shape-name-input").fill(name);
    await app.press("shape-save");
  }
  await expect(app.get("search-input")).toBeVisible();
  await app.reload();
  await expect(app.get("card-name")).toHaveText(names);
  await app.press("open-search");
  for (const name of names) {
    await app.get("search-input").fill(name);
    await expect(app.get("result-name")).toHaveText([name]);
    await expect(app.get("result-add")).toHaveAttribute("aria-label", `${name} is on the palette`);
  }
});

test("editing a built-in card makes a shape of the same chord in its place", async ({ app }) => {
  await app.openWith({ songs: [songIn("C", "Am7")] });
  await app.openCardMenu("Am7");
  await app.press("card-edit", "fret-1-3", "shape-save");
  await expect(app.get("card")).toHaveCount(11);
  await expect(app.card("Am7")).toHaveAccessibleName("Am7, vi7, 0 0 0 0 3");
  await app.press("open-search");
  await app.get("search-input").fill("Am7");
  await expect(app.get("result-frets")).toContainText(["0 0 0 0 3", "0 0 0 0 0"]);
});

test("a copy saved from a transposed card stays in the key, and spares the original", async ({
  app,
}) => {
  await openWithCard(app, ownShape("Potosí", "00105", "Fadd9"));
  await app.pickKey("D", "transpose");
  await app.openCardMenu("Gadd9");
  await app.press("card-edit", "fret-5-2", "shape-save", "save-copy");
  await expect(app.get("card").last()).toHaveAccessibleName("G, IV, from Potosí (2), 4 2 3 2 7");
  await app.press("open-search", "filter-mine");
  await expect(app.get("result-frets")).toHaveText(["2 0 1 0 5", "0 0 1 0 5"]);
});

test("Mine renames and duplicates, and tells where each shape is used", async ({ app }) => {
  await openWithCard(app, ownShape("Agudo", "99878", "Am"));
  await app.press("open-search", "filter-mine", "result-menu", "menu-rename");
  await app.answer("Alto");
  await app.press("result-menu", "menu-duplicate");
  await expect(app.get("result-name")).toHaveText(["Alto (2)", "Alto"]);
  await expect(app.get("result-usage")).toHaveText(["Not used in any song", "Used in Song"]);
  await app.press("back");
  await expect(app.card("Alto")).toBeVisible();
});

test("search offers what the key lacks, browsing, and a new shape when nothing is found", async ({
  app,
}) => {
  await app.openWith({ songs: [songIn("C")] });
  await app.press("open-search", "filter-open", "browse-root-2", "browse-quality-m");
  await expect(app.get("result-name")).toHaveText(["G7", "Dm"]);
  await app.get("search-input").fill("z".repeat(101));
  await expect(app.page.getByRole("alert")).toContainText("up to 100 characters");
  await app.get("search-input").fill("Kirkincho");
  await app.press("empty-new-shape");
  await expect(app.get("shape-name-input")).toHaveValue("Kirkincho");
});

test("a shape that is opened and saved untouched keeps its chord, whatever its name", async ({
  app,
}) => {
  await openWithCard(app, ownShape("Am7 open", "00000", "C6"));
  await app.press("open-search", "filter-mine", "result-menu", "menu-edit", "shape-save");
  await expect(app.get("result")).toContainText("C6 · C E G A");
});
