import { songIn, stamps } from "../../../test/songs";
import {
  changeOpenSong,
  createSong,
  deleteSong,
  duplicateSong,
  openSong,
  renameSong,
} from "./library";
import { removeCard } from "./palette";

const stamp = stamps();
const names = ({ songs }) => songs.map(({ name }) => name);

function libraryOf(...titles) {
  const songs = titles.map((name) => songIn("Am", "Am E7", { name }));
  return { songs, openSongId: songs[0].id };
}

describe("names", () => {
  test.each([
    [["Cueca"], "Zamba", "Zamba"],
    [["Cueca"], "Cueca", "Cueca (2)"],
    [["Cueca"], "  cueca ", "cueca (2)"],
    [["Cueca", "Cueca (2)"], "Cueca", "Cueca (3)"],
    [["Cueca", "Cueca (2)"], "Cueca (2)", "Cueca (3)"],
    [["Cueca", "Cueca (3)"], "Cueca", "Cueca (2)"],
    [["Oruro (1998)"], "Oruro (1998)", "Oruro (1998) (2)"],
    [["🎸".repeat(60)], "🎸".repeat(60), `${"🎸".repeat(56)} (2)`],
  ])("beside %j, a song made or renamed as %j is %j", (taken, wanted, given) => {
    const library = libraryOf("Other", ...taken);
    expect(openSong(createSong(library, wanted, stamp())).name).toBe(given);
    expect(openSong(renameSong(library, openSong(library), wanted)).name).toBe(given);
  });

  test("a song does not clash with itself", () => {
    const library = libraryOf("cueca");
    expect(names(renameSong(library, openSong(library), "Cueca"))).toEqual(["Cueca"]);
  });
});

test("a duplicate has the same music and seed, and then goes its own way", () => {
  const library = libraryOf("Cueca");
  const original = structuredClone(openSong(library));
  const { id, now } = stamp();
  const both = duplicateSong(library, openSong(library), { id, now });
  expect(both.songs[1]).toEqual({ ...original, id, name: "Cueca (2)", createdAt: now });

  const edited = changeOpenSong({ ...both, openSongId: id }, (song) =>
    removeCard(song, song.chordLane[0].cardId),
  );
  expect(edited.songs[1].chordLane).toHaveLength(1);
  expect(edited.songs[0]).toEqual(original);
});

describe("deleting", () => {
  const without = (library, index) =>
    deleteSong(library, library.songs[index].id, "Untitled", stamp());

  test("another song leaves the open one open", () => {
    const library = without(libraryOf("Open", "Older", "Newer"), 1);
    expect(names(library)).toEqual(["Open", "Newer"]);
    expect(openSong(library).name).toBe("Open");
  });

  test("the open song opens the one that was changed last", () => {
    expect(openSong(without(libraryOf("Open", "Older", "Newer"), 0)).name).toBe("Newer");
  });

  test("the only song opens a new, empty one", () => {
    const library = without(libraryOf("Untitled"), 0);
    expect(names(library)).toEqual(["Untitled"]);
    expect(openSong(library).cards).toEqual([]);
  });
});
