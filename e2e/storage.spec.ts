import { readFileSync } from "node:fs";
import { longProgression, songIn } from "../test/songs";
import { openSqlite, sqliteWith } from "../test/sqlite";
import { databaseFile } from "./support/database";
import { expect, test } from "./support/test";

const firstRelease = readFileSync("test/fixtures/1.0.0.db");

async function launchOn(app, bytes) {
  await app.page.goto("/");
  await expect(app.get("open-key-picker")).toBeVisible();
  await databaseFile(app.page, bytes);
  await app.page.goto("/");
}

async function newerFile() {
  const { raw } = await openSqlite(Uint8Array.from(firstRelease));
  raw.exec("PRAGMA user_version = 999");
  return Buffer.from(raw.export());
}

test("a database from release 1.0.0 opens with its songs, shapes and patterns", async ({ app }) => {
  await launchOn(app, firstRelease);
  await expect(app.get("card-name").first()).toHaveText("Em");
  await app.press("tab-songs");
  await app.named("song", `Canción "d'or"`).click();
  await expect(app.card("Am agudo")).toBeVisible();
  await expect(app.get("open-patterns")).toContainText("Rasgueo 🎸");
});

for (const [kind, file, title] of [
  ["overwritten", () => Buffer.alloc(8192, "noise"), "Your library can’t be read"],
  ["cut short", () => firstRelease.subarray(0, 50_000), "Your library can’t be read"],
  ["newer than the app", newerFile, "Kirki needs an update"],
]) {
  test(`a database that is ${kind} is explained and left as it is`, async ({ app, page }) => {
    const bytes = await file();
    await launchOn(app, bytes);
    await expect(app.get("empty-state")).toContainText(title);
    await app.press("retry");
    await expect(app.get("empty-state")).toContainText(title);
    expect(bytes.equals(await databaseFile(page))).toBe(true);
  });
}

test("a second tab is told to wait, and has the song once the first is closed", async ({
  app,
  page,
  context,
}) => {
  await app.openWith({ songs: [songIn("G")] });
  const second = await context.newPage();
  await second.goto("/");
  await second.getByTestId("retry").click();
  await expect(second.getByText("Kirki is open in another tab")).toBeVisible();

  await page.close();
  await second.getByTestId("retry").click();
  await expect(second.getByTestId("card-name").first()).toHaveText("G");
});

test.describe("when writes fail", () => {
  test.beforeEach(async ({ app }) => {
    const sqlite = await sqliteWith({ songs: [songIn("G", "G C")] });
    sqlite.trapEveryWrite();
    await launchOn(app, sqlite.raw.export());
  });

  test("an edit is undone, and the user is told", async ({ app }) => {
    await app.pickKey("D", "transpose");
    await expect(app.get("toast")).toContainText("could not be saved");
    await expect(app.get("card-name").first()).toHaveText("G");
  });

  for (const [editor, path, field, save] of [
    ["the Shape Editor", ["open-search", "new-shape"], "shape-name-input", "shape-save"],
    ["the Pattern Editor", ["tab-patterns", "new-pattern"], "pattern-name-input", "pattern-save"],
    ["a new song's dialog", ["tab-songs", "new-song"], "dialog-input", "dialog-confirm"],
  ]) {
    test(`${editor} stays open with its text`, async ({ app }) => {
      await app.press(...path);
      await app.get(field).fill("Potosí");
      await app.press(save);
      await expect(app.get("toast")).toContainText("could not be saved");
      await expect(app.get(field)).toHaveValue("Potosí");
    });
  }
});

test("a reload in the middle of edits leaves a whole song", async ({ app, page }) => {
  await app.openWith({ songs: [songIn("Am", longProgression(8))] });
  for (let round = 0; round < 3; round++) {
    await app.press("tab-sequencer");
    const reloaded = page.waitForEvent("load");
    await app
      .get("entry-chord")
      .first()
      .evaluate((chord) => {
        let taps = 0;
        setInterval(() => {
          chord.click();
          if (++taps === 10) location.reload();
        }, 20);
      });
    await reloaded;
  }
  await expect(app.get("card-name").first()).toHaveText("Am");

  const sqlite = await openSqlite(await databaseFile(page));
  const [song] = (await sqlite.repository().load()).songs;
  expect(song.bars).toBeGreaterThan(8);
  expect(song.chordLane).toHaveLength(song.bars);
  expect(song.cards).toHaveLength(10);
});
