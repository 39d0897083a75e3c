import { createHash } from "node:crypto";
import { readdirSync } from "node:fs";
import manifest from "../../assets/samples/manifest.json";
import notice from "../../assets/samples/notice.json";
import { INSTRUMENTS } from "../../src/lib/music/instrument";
import { CLICKS } from "../../src/lib/sound/samples";
import { BANK_FOLDER, bankEntries, CLICK_FOLDER } from "./manifest";
import { type Bank, readBank, readFlac } from "./measure/bank";
import { distanceFromReference, ringTimes, strummed, strummedShares } from "./measure/chords";
import {
  edgeLevel,
  fretSteps,
  loudness,
  onsetOf,
  pitchErrors,
  type Reading,
} from "./measure/readings";
import { centroidOf } from "./measure/spectrum";
import { peakLevel, type Signal } from "./signal";

let bank: Bank;

beforeAll(async () => {
  bank = await readBank();
});

function readEach(measure: (signal: Signal) => number) {
  return bank.map(({ id, signal }) => ({ id, value: measure(signal) }));
}

/** Names the samples that miss the limit, those that could not be measured among them. */
function expectAllBelow(readings: Reading[], limit: number) {
  expect(readings).not.toHaveLength(0);
  expect(readings.filter(({ value }) => !(value < limit))).toEqual([]);
}

describe("the manifest", () => {
  it("lists 316 samples under the ids that the app asks for", () => {
    expect(new Set(manifest.map(({ id }) => id)).size).toBe(316);
    expect(manifest).toEqual(
      bankEntries().map((entry) => ({ ...entry, file: expect.stringMatching(/\.flac$/) })),
    );
  });

  it.each(INSTRUMENTS)("has every articulation of the %s", (instrument) => {
    const counts: Record<string, number> = {};
    for (const { articulation } of manifest.filter((entry) => entry.instrument === instrument)) {
      counts[articulation] = (counts[articulation] ?? 0) + 1;
    }
    expect(counts).toEqual({ down: 100, up: 50, muted: 5, chasquido: 1, golpe: 1, tapa: 1 });
  });

  it("names every audio file in the folder", () => {
    const files = readdirSync(BANK_FOLDER).filter((file) => file.endsWith(".flac"));
    expect(files.toSorted()).toEqual(manifest.map(({ file }) => file).toSorted());
  });

  it("comes with a notice for the About screen", () => {
    expect(notice).toEqual({
      title: expect.stringMatching(/\S/),
      text: expect.stringMatching(/\S/),
    });
  });
});

describe("the files", () => {
  it("are mono at 48 kHz", () => {
    const formats = bank.map(({ channels, rate }) => `${channels} × ${rate}`);
    expect(new Set(formats)).toEqual(new Set(["1 × 48000"]));
  });

  it("take 20 MB at most", () => {
    expect(bank.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThanOrEqual(20e6);
  });

  it("all hold different audio", () => {
    const hashes = bank.map(({ signal }) => createHash("sha256").update(signal).digest("hex"));
    expect(new Set(hashes).size).toBe(316);
  });

  it("reach their attack within 2 ms", () => {
    expectAllBelow(readEach(onsetOf), 0.002);
  });

  it("start and end in silence", () => {
    expectAllBelow(readEach(edgeLevel), -70);
  });

  it("stay clear of full scale", () => {
    expectAllBelow(readEach(peakLevel), -1);
  });
});

describe("the notes", () => {
  it("are within 5 cents of their pitch", () => {
    expectAllBelow(pitchErrors(bank), 5);
  });

  it.each([
    ["loudness", loudness],
    ["peak", peakLevel],
  ])("are within 2 dB of the next fret in %s", (_, levelOf) => {
    expectAllBelow(fretSteps(bank, levelOf), 2);
  });
});

describe("chords", () => {
  it("fall 20 dB in 0.6 to 0.9 s on the charango", () => {
    const times = ringTimes(bank, "charango");
    expect(Math.min(...times)).toBeGreaterThanOrEqual(0.6);
    expect(Math.max(...times)).toBeLessThanOrEqual(0.9);
  });

  it("ring longer on the ronroco", () => {
    expect(Math.min(...ringTimes(bank, "ronroco"))).toBeGreaterThan(
      Math.max(...ringTimes(bank, "charango")),
    );
  });

  it("are darker on the ronroco, by more than its lower tuning explains", () => {
    const aFourthLower = centroidOf(strummed(bank, "charango")) * 2 ** (-5 / 12);
    expect(centroidOf(strummed(bank, "ronroco"))).toBeLessThan(aFourthLower);
  });

  it("are within 3 dB of the reference spectrum when strummed", () => {
    expect(distanceFromReference(strummedShares(bank))).toBeLessThan(3);
  });
});

it.each(Object.keys(CLICKS))("has a prompt, clean %s click", async (name) => {
  const { signal, channels, rate } = await readFlac(`${CLICK_FOLDER}/${name}.flac`);
  expect([channels, rate]).toEqual([1, 48_000]);
  expect(peakLevel(signal)).toBeGreaterThan(-12);
  expect(onsetOf(signal)).toBeLessThan(0.002);
  expect(edgeLevel(signal)).toBeLessThan(-70);
});
