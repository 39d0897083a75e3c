import { nativeAacEncoder } from "../../modules/aac-encoder";
import { createPhoneAacEncoder } from "./phoneAacEncoder";
import { exportFile } from "./phoneFiles";

jest.mock("../../modules/aac-encoder", () => ({
  nativeAacEncoder: Object.assign(new globalThis.expo.NativeModule(), { encode: jest.fn() }),
}));

function startEncoding() {
  const wav = exportFile("in.wav");
  wav.create({ intermediates: true, overwrite: true });
  const native = {};
  nativeAacEncoder.encode.mockReturnValue(
    new Promise((resolve, reject) => Object.assign(native, { resolve, reject })),
  );
  const controller = new AbortController();
  const onProgress = jest.fn();
  const encoding = createPhoneAacEncoder().encode({
    wavName: "in.wav",
    m4aName: "Take [2].m4a",
    signal: controller.signal,
    onProgress,
  });
  return { wav, native, controller, onProgress, encoding };
}

test("the module gets both URIs, and its progress is passed on until it ends", async () => {
  const { wav, native, onProgress, encoding } = startEncoding();
  const m4aUri = wav.uri.replace("in.wav", "Take%20%5B2%5D.m4a");
  expect(nativeAacEncoder.encode).toHaveBeenLastCalledWith(wav.uri, m4aUri, 128_000);
  nativeAacEncoder.emit("onEncodeProgress", { fraction: 0.25 });
  native.resolve();
  await encoding;
  nativeAacEncoder.emit("onEncodeProgress", { fraction: 0.5 });
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test("aborting takes the input away and waits for the module to stop", async () => {
  const { wav, native, controller, encoding } = startEncoding();
  controller.abort();
  expect(wav.exists).toBe(false);
  native.reject(new Error("The encoding was cancelled"));
  await expect(encoding).rejects.toThrow("The encoding was cancelled");
});

test("aborting after the end touches nothing", async () => {
  const { wav, native, controller, encoding } = startEncoding();
  native.resolve();
  await encoding;
  controller.abort();
  expect(wav.exists).toBe(true);
});
