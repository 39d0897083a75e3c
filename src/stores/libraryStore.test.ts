import { setImmediate as writesSettled } from "node:timers/promises";
import fc from "fast-check";
import { everyRecord } from "../../test/everyRecord";
import { launchStores } from "../../test/services";
import { longProgression, songIn, stamps } from "../../test/songs";
import { sqliteWith } from "../../test/sqlite";
import { userActions } from "../../test/userActions";
import { cyclic, indices } from "../lib/list";
import { PRESETS } from "../lib/rhythm/presets";
import { insertBars } from "../lib/song/bars";
import { openSong } from "../lib/song/library";
import { addMute } from "../lib/song/palette";
import { toggleSlot } from "../lib/song/songPatterns";

const launchWith = async (records) =>
  launchStores({ sqlite: await sqliteWith(records), stamp: stamps(1_000_000) });

/** Screens sort shapes and patterns themselves, so the order in which they are stored means nothing. */
function sorted(library) {
  const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
  const own = library.patterns.filter(({ builtin }) => !builtin);
  return { ...library, shapes: byId(library.shapes), patterns: byId(own) };
}

/** Loading also fails if any reference dangles. */
async function expectStoredAsShown({ sqlite, library }) {
  expect(sorted(await sqlite.repository().load())).toEqual(sorted(library.getState()));
}

async function failuresOf(save) {
  const writes = await Promise.allSettled(save.mock.results.map(({ value }) => value));
  return writes.flatMap(({ reason }) => reason?.message ?? []);
}

const setTempo = (tempo) => (song) => ({ ...song, tempo });

/** Keeps the next write waiting until the returned function is called. */
function holdNextWrite({ repository }) {
  const { save } = repository;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  jest.spyOn(repository, "save").mockImplementationOnce(async (before, after) => {
    await held;
    await save(before, after);
  });
  return release;
}

test("whichever part of whichever write fails, nothing changes and the user is told", async () => {
  const records = everyRecord();
  const everSprung = new Set();
  for (const action of Object.keys(userActions(await launchWith(records), 0, 0))) {
    const stores = await launchWith(records);
    const { library, services, sqlite, problems } = stores;
    const save = jest.spyOn(services.repository, "save");
    const shown = library.getState();
    const stored = sqlite.dump();
    async function nextFailure() {
      save.mockClear();
      userActions(stores, 1, 2)[action]();
      await writesSettled();
      return (await failuresOf(save))[0];
    }

    sqlite.trapEveryWrite();
    for (let trap = await nextFailure(); trap; trap = await nextFailure()) {
      expect([action, ...problems.splice(0)]).toEqual([action, "saveFailed"]);
      expect(library.getState()).toBe(shown);
      expect(sqlite.dump()).toEqual(stored);
      sqlite.raw.exec(`DROP TRIGGER "${trap}"`);
      everSprung.add(trap);
    }
    expect(problems).toEqual([]);
    await expectStoredAsShown(stores);
  }
  // A delete and an insert on each of seven tables, and the update of the settings.
  expect(everSprung.size).toBe(15);
});

test("after any actions, with writes overlapping and failing, what reloads is what was shown", async () => {
  const step = fc.record({
    action: fc.noBias(fc.nat(1000)),
    details: fc.tuple(fc.oneof(fc.nat(2), fc.nat(1000)), fc.nat(1000)),
    hurried: fc.boolean(),
    failAfter: fc.noBias(fc.nat(12)),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 20, maxLength: 120, size: "max" }),
      async (steps) => {
        const stores = await launchWith(everyRecord());
        const save = jest.spyOn(stores.services.repository, "save");
        for (const { action, details, hurried, failAfter } of steps) {
          stores.sqlite.failAfter(failAfter);
          cyclic(Object.values(userActions(stores, ...details)), action)();
          await (hurried ? Promise.resolve() : writesSettled());
        }
        await writesSettled();
        stores.sqlite.stopFailing();

        // An edit that left something dangling would be refused for a reason of its own.
        const reasons = await failuresOf(save);
        expect(reasons.filter((reason) => !reason.includes("disk is full"))).toEqual([]);
        await expectStoredAsShown(stores);
      },
    ),
    { numRuns: 40 },
  );
});

test("an edit shows before it is written, and those made meanwhile share the next write", async () => {
  const stores = await launchStores();
  const { library, services } = stores;
  const release = holdNextWrite(services);
  const edits = [];
  for (const tempo of [100, 101, 102]) {
    edits.push(library.editSong(setTempo(tempo)));
    expect(openSong(library.getState()).tempo).toBe(tempo);
    await writesSettled();
  }
  release();
  expect(await Promise.all(edits)).toEqual([true, true, true]);
  expect(services.repository.save).toHaveBeenCalledTimes(2);
  await expectStoredAsShown(stores);
});

test("edits that wait behind a failed write are dropped, and later ones are saved", async () => {
  const stores = await launchStores();
  const { library, services, sqlite, problems } = stores;
  const before = library.getState();
  const release = holdNextWrite(services);
  const first = library.editSong(setTempo(100));
  await writesSettled();
  const queued = library.editSettings({ diagramSize: "L" });
  sqlite.failAfter(0);
  release();
  expect([await first, await queued]).toEqual([false, false]);
  expect(library.getState()).toBe(before);
  expect(problems).toEqual(["saveFailed"]);

  expect(await library.editSong(setTempo(120))).toBe(true);
  await expectStoredAsShown(stores);
});

test("an edit that was written says so, even when the one behind it fails", async () => {
  const { library, services } = await launchStores();
  const release = holdNextWrite(services);
  services.repository.save.mockRejectedValueOnce(new Error("disk I/O error"));
  const first = library.editSong(setTempo(100));
  await writesSettled();
  const second = library.editSong(setTempo(200));
  release();
  expect([await first, await second]).toEqual([true, false]);
  expect(openSong(library.getState()).tempo).toBe(100);
});

test("a slide is written only on release", async () => {
  const { library, sqlite } = await launchStores();
  library.trySong(setTempo(150));
  await writesSettled();
  expect(openSong(library.getState()).tempo).toBe(150);
  expect(sqlite.rows("SELECT tempo FROM songs")).toEqual([[96]]);
  await library.editSong(setTempo(150));
  expect(sqlite.rows("SELECT tempo FROM songs")).toEqual([[150]]);
});

test("only the song that changed gets a new date", async () => {
  const { library } = await launchWith(everyRecord());
  const [edited, other] = library.getState().songs;
  await library.editSong(setTempo(100));
  await library.edit((state) => ({ ...state, openSongId: other.id }));
  expect(library.getState().songs[0].updatedAt).toBeGreaterThan(edited.updatedAt);
  expect(library.getState().songs[1]).toBe(other);
});

test.each([
  ["paletteFull", indices(14).reduce(addMute, songIn("C")), addMute],
  ["songFull", songIn("Am", longProgression(256)), (song) => insertBars(song, 0)],
  [
    "slotsFull",
    PRESETS.slice(10, 13).reduce(toggleSlot, songIn("C")),
    (song) => toggleSlot(song, PRESETS[20]),
  ],
])("an edit past a limit is refused as %s, and loses nothing", async (reason, song, change) => {
  const { library, problems } = await launchWith({ songs: [song] });
  expect(await library.editSong(change)).toBe(false);
  expect(problems).toEqual([reason]);
  expect(openSong(library.getState())).toEqual(song);
});
