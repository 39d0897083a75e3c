import { indices } from "../src/lib/list";
import { songIn } from "../test/songs";
import { openSqlite } from "../test/sqlite";
import { databaseFile } from "./support/database";
import { expect, test } from "./support/test";

const songs = [
  songIn("Am", "Am C E7", { name: "Cueca 10", tempo: 84 }),
  songIn("G", "G D", { name: "Zamba" }),
  songIn("Em", "Em", { name: "Ágata" }),
  songIn("C", "", { name: "cueca 2" }),
];

async function choose(app, name, action) {
  await app.named("song", name).getByTestId("song-menu").click();
  await app.press(`menu-${action}`);
}

test("acceptance 11: a deleted song leaves the list, and its events are gone", async ({
  app,
  page,
}) => {
  await app.openWith({ songs: songs.slice(0, 2) });
  await app.press("tab-songs");
  await choose(app, "Cueca 10", "delete");
  await app.press("dialog-cancel");
  await expect(app.get("song")).toHaveCount(2);

  await choose(app, "Cueca 10", "delete");
  await expect(app.get("dialog")).toContainText("Delete “Cueca 10”?");
  await app.press("dialog-confirm");
  await expect(app.get("song-name")).toHaveText(["Zamba"]);
  await app.reload();
  await expect(app.get("card-name").first()).toHaveText("G");

  const { rows } = await openSqlite(await databaseFile(page));
  expect(rows("SELECT name FROM songs")).toEqual([["Zamba"]]);
  for (const table of ["events", "cards", "focus_slots"])
    expect(rows(`SELECT DISTINCT song_id FROM ${table}`)).toEqual([[songs[1].id]]);
});

test("deleting the only song opens an empty one", async ({ app }) => {
  await app.open();
  await app.pickKey("G");
  await app.press("tab-songs", "song-menu", "menu-delete", "dialog-confirm");
  await expect(app.get("song-name")).toHaveText(["Untitled"]);
  await app.press("tab-palette");
  await expect(app.get("empty-state")).toContainText("Start with a key");
});

test("songs are listed by date or name, and one that is edited comes first", async ({ app }) => {
  await app.openWith({ songs });
  await app.press("tab-songs");
  await expect(app.get("song-name")).toHaveText(["cueca 2", "Ágata", "Zamba", "Cueca 10"]);
  await expect(app.get("song").last()).toContainText(
    /A minor · Charango · 84 bpm\sJan \d, 2027 · Open nowAmCE7/,
  );
  await app.press("order-name");
  await expect(app.get("song-name")).toHaveText(["Ágata", "cueca 2", "Cueca 10", "Zamba"]);

  await app.named("song", "Zamba").click();
  await expect(app.card("F♯dim")).toBeVisible();
  await app.pickKey("D", "transpose");
  await app.press("tab-songs");
  await expect(app.get("song").first()).toContainText("ZambaD major");
});

test("a name is checked, made unique and kept", async ({ app }) => {
  await app.open();
  await app.press("tab-songs", "new-song");
  await expect(app.get("dialog-input")).toHaveValue("Untitled (2)");
  await app.answer("   ");
  await expect(app.get("dialog")).toContainText("Enter a name.");
  await app.answer("ñ".repeat(61));
  await expect(app.get("dialog")).toContainText("up to 60 characters");
  await app.answer("  Q'ala  {{name}} 🎸");

  await expect(app.get("open-key-picker")).toBeVisible();
  await app.press("tab-songs");
  await choose(app, "Untitled", "rename");
  await app.answer("Q'ala {{name}} 🎸");
  await app.reload();
  await app.press("tab-songs");
  await expect(app.get("song-name")).toHaveText(["Q'ala {{name}} 🎸 (2)", "Q'ala {{name}} 🎸"]);
});

test("a double tap on OK makes one song", async ({ app }) => {
  await app.open();
  await app.press("tab-songs", "new-song");
  await app.get("dialog-confirm").evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(app.get("open-key-picker")).toBeVisible();
  await app.press("tab-songs");
  await expect(app.get("song-name")).toHaveText(["Untitled (2)", "Untitled"]);
});

test("a duplicate keeps its music when the original is changed and deleted", async ({ app }) => {
  await app.openWith({ songs: [songs[1]] });
  await app.press("tab-songs", "song-menu", "menu-duplicate", "tab-palette");
  await app.pickKey("A", "transpose");
  await app.press("tab-songs");
  await choose(app, "Zamba", "delete");
  await app.press("dialog-confirm");
  await app.reload();
  await app.press("tab-sequencer");
  await expect(app.get("chord-event")).toHaveText(["G", "D"]);
});

test("a duplicate made far down a long list comes into view", async ({ app, page }) => {
  await app.openWith({
    songs: indices(40).map((index) => songIn("C", "", { name: `Song ${index}` })),
  });
  await app.press("tab-songs");
  await app.get("song").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.named("song", "Song 0")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await choose(app, "Song 0", "duplicate");
  await expect(app.named("song", "Song 0 (2)")).toBeInViewport();
});
