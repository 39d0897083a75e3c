import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import fc from "fast-check";
import { exportFileName } from "../lib/sound/export/format";
import { wavHeader } from "../lib/sound/export/wav";
import { exportAudio } from "./exportAudio";
import { createPhoneFiles, exportFile } from "./phoneFiles";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createPhoneFiles();

const exportWav = (songName, values = [0.5, -1]) =>
  exportAudio(
    { files },
    {
      songName,
      format: "wav",
      frames: values.length,
      blocks: [Float32Array.from(values)],
      signal: new AbortController().signal,
      onProgress() {},
    },
  );

const setFreeBytes = (bytes) =>
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(bytes);

afterEach(() => {
  jest.restoreAllMocks();
  files.clearExports();
});

test("an export is written to the cache, over an earlier one, and shared from there", async () => {
  await exportWav("Carnaval demo", [1, 1, 1, 1]);
  expect(await exportWav("Carnaval demo")).toBe("shared");
  const file = new File(Paths.cache, "exports", "Carnaval demo.wav");
  expect([...file.bytesSync()]).toEqual([...wavHeader(2), 0, 0, 0x40, 0, 0, 0x80]);
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: "audio/wav",
    UTI: "com.microsoft.waveform-audio",
  });
});

test("any name reaches the share sheet whole, in a URI that java.net.URI accepts", async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: "binary" })), async (songName) => {
      expect(await exportWav(songName)).toBe("shared");
      const segment = shareAsync.mock.lastCall[0].replace(`${Paths.cache.uri}exports/`, "");
      expect(segment).toMatch(/^([\w!.~'()*,;:$&+=@-]|%[\dA-F]{2})+$/);
      expect(decodeURIComponent(segment)).toBe(exportFileName(songName, "wav"));
    }),
    { examples: [["Take [2] ^ {live}"], ["100% F#m %20"], ["%2e%2e%2f"]] },
  );
});

test("too little free space is noticed before a file is made", async () => {
  setFreeBytes(49);
  expect(await exportWav("Huayno")).toBe("noSpace");
  expect(exportFile("Huayno.wav").exists).toBe(false);
});

test.each([
  ["Unable to write to a file handle: 'No space left on device'", 130e6, "noSpace"],
  ["Unable to write to a file handle: 'I/O error'", 130e6, "failed"],
  ["No se ha podido guardar el archivo porque no hay espacio suficiente.", 2e6, "noSpace"],
  ["No se ha podido guardar el archivo.", 9e9, "failed"],
])("%j with %d bytes free is %s", async (message, freeBytes, outcome) => {
  const close = jest.fn();
  jest.spyOn(File.prototype, "open").mockReturnValue({
    writeBytes() {
      setFreeBytes(freeBytes);
      throw new Error(message);
    },
    close,
  });
  expect(await exportWav("Huayno")).toBe(outcome);
  expect(close).toHaveBeenCalledTimes(1);
  expect(exportFile("Huayno.wav").exists).toBe(false);
});

test("a share sheet that cannot open fails the export", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed now."));
  expect(await exportWav("Huayno")).toBe("failed");
  expect(exportFile("Huayno.wav").exists).toBe(false);
});

test("clearing removes the exports alone, and may find none", async () => {
  const other = new File(Paths.cache, "font.ttf");
  other.create();
  await exportWav("Huayno");
  files.clearExports();
  expect([exportFile("Huayno.wav").exists, other.exists]).toEqual([false, true]);
  expect(files.clearExports).not.toThrow();
});
