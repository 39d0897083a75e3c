import { addMute, addShape } from "../../src/lib/song/palette";
import { placePattern } from "../../src/lib/song/sequence";
import { ownShape, preset, songIn } from "../../test/songs";

function demoLibrary() {
  const shapes = [ownShape("Fa potosí", "00105", "Fadd9"), ownShape("Am agudo", "99878", "Am")];
  let song = songIn("Am", "Am C E7 Am F G C E7 Am Dm", {
    name: "Ojos azules",
    bars: 12,
    countIn: 1,
    loop: { start: 0, end: 8 },
  });
  song = placePattern(addShape(song, shapes[0]), preset("huayno-repique"), 6 * 24);
  song = placePattern(song, preset("cueca-basic"), 8 * 24);
  const others = [
    songIn("Em", "Em G Em C G", {
      name: "El cóndor pasa",
      tempo: 84,
      setup: { instrument: "ronroco", capo: 0 },
    }),
    addMute(songIn("Am", "E7 Am A7 Dm", { name: "Luna tucumana", tempo: 52, meter: "6/8" })),
  ];
  return { songs: [song, ...others], shapes };
}

/** Walks through every screen, sheet and empty state, and calls `look` at each. */
export async function tour(app, look) {
  const { get, press, closeSheet } = app;
  async function sheet(name, ...ids) {
    await press(...ids);
    await look(name);
    await closeSheet();
  }
  async function screen(name, ...ids) {
    await press(...ids);
    await look(name);
  }

  await app.open();
  await look("palette-empty");
  await screen("search-no-shapes", "open-search", "filter-mine");
  await screen("sequencer-no-cards", "back", "tab-sequencer");
  await screen("patterns-empty", "tab-patterns", "shelf-mine");
  await press("tab-palette");
  await app.pickKey("Bm");
  await look("palette-suggestion");
  await screen("palette-capo", "accept-suggestion", "toggle-play");
  await screen("sequencer-empty", "tab-sequencer");
  await sheet("export-empty", "open-export");

  await app.openWith(demoLibrary());
  await look("palette");
  await sheet("key-picker", "open-key-picker", "key-7-major");
  await sheet("setup", "open-setup");
  await sheet("tempo", "open-tempo");
  await sheet("add-card", "add-card");
  await app.openCardMenu("Dm");
  await sheet("card-menu");
  await screen("pattern-picker", "open-patterns", "genre-chuntunqui");
  await get("pattern-name").last().click();
  await screen("palette-pattern", "toggle-pattern");
  await screen("focus", "open-focus");

  await screen("search-ideas", "back", "open-search");
  await get("search-input").fill("zzz");
  await look("search-nothing");
  await get("search-input").fill("Lam");
  await look("search");
  await sheet("shape-menu", "result-menu");
  await press("new-shape");
  await get("frets-input").fill("00105");
  await look("shape-editor");

  await get("frets-input").fill("0 6 1 x x");
  await get("frets-input").fill("0 6 1 x");
  await look("shape-editor-unnamed");
  await screen("discard-dialog", "back");

  await screen("sequencer", "dialog-confirm", "back", "tab-sequencer");
  await get("chord-event").nth(1).click();
  await screen("sequencer-drag", "entry-drag");
  await screen("sequencer-row", "entry-row", "bar-2");
  await sheet("song-form", "open-bars");
  await sheet("export", "open-export", "export-loop");

  await screen("patterns", "tab-patterns");
  await get("pattern-menu").nth(1).click();
  await screen("pattern-editor", "menu-edit");
  await sheet("pattern-length", "open-length");
  await screen("songs", "back", "tab-songs");
  await screen("name-dialog", "new-song");
  await screen("tuner", "dialog-cancel", "open-tuner");
  await screen("settings", "back", "open-settings");
  await screen("about", "picker-grid", "open-about");
  await sheet("key-grid", "back", "back", "tab-palette", "open-key-picker");
}
