import { launchStores } from "../../test/services";
import { cardFor, lane, songIn } from "../../test/songs";
import { changeMeter, deleteBar } from "../lib/song/bars";
import { openSong } from "../lib/song/library";
import { placeChord, removeChord } from "../lib/song/sequence";

async function arranging(progression = "", fields?) {
  const stores = await launchStores();
  const { library, arranger } = stores;
  await library.editSong(({ id }) => ({ ...songIn("Am", progression, fields), id }));
  return {
    ...stores,
    song: () => openSong(library.getState()),
    write(symbol, start = arranger.getState().cursor) {
      const span = { start, length: 24 };
      arranger.arrange((song) => placeChord(song, cardFor(song, symbol).id, span), start + 24);
    },
  };
}

test("the cursor starts after the last chord", async () => {
  expect((await arranging("Am C")).arranger.getState().cursor).toBe(48);
});

test("undo and redo bring back the chords, the bars and the cursor, and are saved", async () => {
  const { arranger, library, sqlite, song, write } = await arranging("Am", { bars: 1 });
  write("C");
  arranger.undo();
  expect([lane(song()), song().bars, arranger.getState().cursor]).toEqual(["Am@0+24", 1, 24]);
  arranger.redo();
  expect([lane(song()), song().bars, arranger.getState().cursor]).toEqual([
    "Am@0+24 C@24+24",
    2,
    48,
  ]);
  await library.edit((same) => same);
  expect(openSong(await sqlite.repository().load())).toEqual(song());
});

test("undoing the first chord takes its pattern along and leaves the tempo", async () => {
  const { arranger, library, song, write } = await arranging();
  write("Am");
  await library.editSong((current) => ({ ...current, tempo: 120 }));
  arranger.undo();
  expect(song()).toMatchObject({ chordLane: [], patternLane: [], tempo: 120 });
});

test("chords hidden by fewer bars come back with more", async () => {
  const { arranger, song } = await arranging("Am C E7");
  arranger.arrange((current) => ({ ...current, bars: 1 }));
  expect(arranger.getState().cursor).toBe(24);
  arranger.arrange((current) => ({ ...current, bars: 3 }));
  expect(lane(song())).toBe("Am@0+24 C@24+24 E7@48+24");
});

test("a meter change keeps the cursor in its bar", async () => {
  const { arranger } = await arranging("Am C");
  arranger.arrange((song) => changeMeter(song, "6/8"));
  expect(arranger.getState().cursor).toBe(2 * 36);
});

test("a refused edit changes neither the song, the cursor, the selection nor the history", async () => {
  const { arranger, problems, song, write } = await arranging("Am");
  arranger.select({ lane: "chord", tick: 0 });
  const before = [song(), arranger.getState()];
  write("C", 256 * 24);
  arranger.reshape({ ...song().chordLane[0], start: 256 * 24 });
  expect([song(), arranger.getState()]).toEqual(before);
  expect(problems).toEqual(["songFull", "songFull"]);
});

describe("the selection", () => {
  test("follows a moved chord, and goes with a deleted one", async () => {
    const { arranger, song } = await arranging("Am");
    arranger.reshape({ ...song().chordLane[0], start: 12 });
    expect(arranger.getState()).toMatchObject({
      selection: { lane: "chord", tick: 12 },
      cursor: 12,
    });
    arranger.arrange((current) => removeChord(current, current.chordLane[0].id));
    expect(arranger.getState().selection).toBeNull();
  });

  test("leaves a chord once the cursor has moved on", async () => {
    const { arranger, write } = await arranging("Am");
    arranger.select({ lane: "chord", tick: 0 });
    write("C");
    expect(arranger.getState().selection).toBeNull();
  });

  test("stays on a bar for as long as the song has it", async () => {
    const { arranger } = await arranging("Am");
    arranger.select({ lane: "bar", tick: 48 });
    arranger.arrange((song) => deleteBar(song, 2));
    expect(arranger.getState().selection).toEqual({ lane: "bar", tick: 48 });
    arranger.arrange((song) => deleteBar(song, 2));
    expect(arranger.getState().selection).toBeNull();
  });
});

describe("the history is forgotten", () => {
  test("when a card that it could bring back is removed", async () => {
    const { arranger, library, song, write } = await arranging("Am");
    write("C", 0);
    await library.editSong((current) => ({ ...current, cards: [cardFor(current, "C")] }));
    arranger.undo();
    expect(lane(song())).toBe("C@0+24");
  });

  test("when another song is opened, even a copy of this one", async () => {
    const { arranger, library, song, write } = await arranging();
    write("Am");
    const copy = { ...song(), id: "copy", name: "Copy" };
    await library.edit((all) => ({ ...all, songs: [...all.songs, copy], openSongId: copy.id }));
    arranger.undo();
    expect(library.getState().songs.map(lane)).toEqual(["Am@0+24", "Am@0+24"]);
  });

  test("when a save fails and the song goes back", async () => {
    const { arranger, library, services, song, write } = await arranging("Am");
    jest.spyOn(services.repository, "save").mockRejectedValueOnce(new Error("Disk full"));
    write("C");
    await library.edit((same) => same);
    expect(lane(song())).toBe("Am@0+24");
    expect(arranger.getState()).toMatchObject({ cursor: 24, history: { past: [] } });
  });
});
