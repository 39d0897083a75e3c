import fc from "fast-check";
import { createMemoryAacEncoder, createMemoryFiles } from "../../test/memoryFiles";
import { EXPORT_FORMATS, exportBytes } from "../lib/sound/export/format";
import { wavHeader } from "../lib/sound/export/wav";
import { exportAudio } from "./exportAudio";

const FRAMES = 600_001;

/** Each frame holds its own number, in one reused array. */
function* ramp(frames, blockSize = 1000) {
  const block = new Float32Array(blockSize);
  for (let first = 0; first < frames; first += blockSize) {
    for (let i = 0; i < blockSize; i++) block[i] = (first + i) / 0x800000;
    yield block.subarray(0, frames - first);
  }
}

function setUp() {
  const files = createMemoryFiles();
  const aacEncoder = createMemoryAacEncoder(files);
  const controller = new AbortController();
  const run = (job) =>
    exportAudio(
      { files, aacEncoder },
      {
        songName: "Cueca 6/8",
        format: "wav",
        frames: FRAMES,
        blocks: ramp(FRAMES),
        signal: controller.signal,
        onProgress() {},
        ...job,
      },
    );
  return { files, aacEncoder, run, cancel: () => controller.abort() };
}

function expectNothingLeft({ stored, open, shared }) {
  expect([...stored.keys(), ...open, ...shared.map(({ name }) => name)]).toEqual([]);
}

afterEach(() => jest.restoreAllMocks());

test("the WAV holds every frame in order, whatever the length and the block size", async () => {
  const data = Buffer.alloc(FRAMES * 3);
  for (let frame = 0; frame < FRAMES; frame++) data.writeIntLE(frame, frame * 3, 3);
  const anyCount = fc.integer({ min: 100, max: FRAMES });
  await fc.assert(
    fc.asyncProperty(anyCount, anyCount, async (frames, blockSize) => {
      const { files, run } = setUp();
      await run({ frames, blocks: ramp(frames, blockSize) });
      const parts = [wavHeader(frames), data.subarray(0, frames * 3), Buffer.alloc(frames % 2)];
      expect(files.shared[0].bytes.equals(Buffer.concat(parts))).toBe(true);
    }),
    { numRuns: 20, examples: [[2 ** 19, 4096]] },
  );
});

test.each([
  ["wav", { mimeType: "audio/wav", uti: "com.microsoft.waveform-audio" }],
  ["m4a", { mimeType: "audio/mp4", uti: "com.apple.m4a-audio" }],
])("%s is shared under the song's name, and kept for whoever receives it", async (format, type) => {
  const { files, run } = setUp();
  const name = `Cueca 6_8.${format}`;
  expect(await run({ format })).toBe("shared");
  expect(files.shared).toMatchObject([{ name, type }]);
  expect([...files.stored.keys()]).toEqual([name]);
});

test.each([
  ["wav", exportBytes(FRAMES, "wav")],
  ["m4a", exportBytes(FRAMES, "wav") + exportBytes(FRAMES, "m4a")],
])("%s is not begun with less than %d bytes free", async (format, needed) => {
  const { files, run } = setUp();
  const onProgress = jest.fn();
  files.capacity = needed - 1;
  expect(await run({ format, onProgress })).toBe("noSpace");
  expect(onProgress).not.toHaveBeenCalled();
  expectNothingLeft(files);
  files.capacity = needed;
  expect(await run({ format })).toBe("shared");
});

test("the export that is being replaced does not count against the free space", async () => {
  const { files, run } = setUp();
  files.capacity = exportBytes(FRAMES, "wav");
  expect([await run(), await run()]).toEqual(["shared", "shared"]);
});

describe.each(EXPORT_FORMATS)("as %s", (format) => {
  test("a second export replaces the first", async () => {
    const { files, run } = setUp();
    await run({ format });
    await run({ format, frames: 10, blocks: ramp(10) });
    expect(files.shared[1].bytes).toHaveLength(exportBytes(10, format));
    expect(files.stored.size).toBe(1);
  });

  test("progress rises to 1 in at most 100 reports", async () => {
    const reports = [];
    await setUp().run({ format, onProgress: (fraction) => reports.push(fraction) });
    expect(reports).toEqual([...new Set(reports)].toSorted((a, b) => a - b));
    expect(reports.length).toBeLessThanOrEqual(100);
    expect([reports[0], reports.at(-1)]).toEqual([0.01, 1]);
  });

  test.each([0.01, 0.3, 0.6, 1])("cancelling at %d leaves nothing", async (point) => {
    const { files, run, cancel } = setUp();
    const onProgress = (fraction) => fraction >= point && cancel();
    expect(await run({ format, onProgress })).toBe("cancelled");
    expectNothingLeft(files);
  });

  test.each([0.1, 0.6])("storage that fills at %d leaves nothing", async (point) => {
    const { files, run } = setUp();
    const onProgress = (fraction) => {
      if (fraction >= point) files.capacity = 0;
    };
    expect(await run({ format, onProgress })).toBe("noSpace");
    expectNothingLeft(files);
  });

  test.each(["freeBytes", "create", "remove", "share"])(
    "a failing %s leaves nothing",
    async (step) => {
      const { files, run } = setUp();
      jest.spyOn(files, step).mockRejectedValue(new Error("Refused"));
      expect(await run({ format })).toBe("failed");
      expectNothingLeft(files);
    },
  );

  test("a render that throws leaves nothing", async () => {
    const { files, run } = setUp();
    function* broken() {
      yield* ramp(5000);
      throw new Error("Broken");
    }
    expect(await run({ format, blocks: broken() })).toBe("failed");
    expectNothingLeft(files);
  });

  test.each([99, 101])("%d frames are not shared as a file of 100", async (rendered) => {
    const { files, run } = setUp();
    expect(await run({ format, frames: 100, blocks: ramp(rendered) })).toBe("failed");
    expectNothingLeft(files);
  });
});

test("after an encoder fails, the storage is judged with the files still on it", async () => {
  const { files, aacEncoder, run } = setUp();
  jest.spyOn(aacEncoder, "encode").mockRejectedValue(new Error("Failed to stop the muxer"));
  files.isStorageFull = () => files.stored.size > 0;
  expect(await run({ format: "m4a" })).toBe("noSpace");
  expectNothingLeft(files);
});

test("a slow render lets other tasks in, and stops when one of them cancels it", async () => {
  const { run, cancel } = setUp();
  let elapsedMs = 0;
  jest.spyOn(Date, "now").mockImplementation(() => elapsedMs);
  function* slow() {
    for (const block of ramp(FRAMES)) {
      elapsedMs += 2;
      yield block;
    }
  }
  setTimeout(cancel, 0);
  expect(await run({ blocks: slow() })).toBe("cancelled");
  expect(elapsedMs).toBeLessThanOrEqual(16);
});
