import { launchStores, testServices } from "../../test/services";
import { openStores } from "./stores";

test("the first launch makes an empty song, and the second finds it", async () => {
  const { library, sqlite, cardMode } = await launchStores();
  expect(cardMode.getState()).toBe("edit");
  expect(library.getState()).toMatchObject({
    songs: [
      {
        id: library.getState().openSongId,
        name: "Untitled",
        setup: { instrument: "charango", capo: 0 },
        meter: "2/4",
        tempo: 96,
        bars: 4,
        countIn: 0,
        loop: null,
        activePattern: { id: "huayno-basic" },
        cards: [],
        chordLane: [],
      },
    ],
    shapes: [],
    settings: { diagramSize: "M", keyPicker: "circle", referenceHz: 440, locale: "system" },
  });
  expect((await launchStores({ sqlite })).library.getState()).toEqual(library.getState());
});

test("whichever statement of the first launch fails, it says so, and trying again works", async () => {
  const problems = [];
  for (let statements = 0; ; statements++) {
    const { sqlite, services } = await testServices();
    const launch = () => openStores(services, "Untitled", () => {});
    sqlite.failAfter(statements);
    const { problem } = await launch().catch((error) => error);
    if (!sqlite.stopFailing()) break;
    problems.push(problem);

    await launch();
    expect(sqlite.rows("SELECT name FROM songs")).toEqual([["Untitled"]]);
    expect(sqlite.rows("SELECT count(*) FROM shapes")).toEqual([[686]]);
  }
  // Only the check of the file and the reading of the library can speak against the file.
  expect(problems.filter((problem) => problem !== "unwritable")).toEqual(["damaged", "damaged"]);
});
