import fc from "fast-check";
import { EXPORT_FORMATS, exportBytes, exportFileName } from "./format";

test.each([
  "Carnaval demo",
  "L'été à Potosí “en vivo”",
  "100% F#m %20 [2] $& ^",
  "チャランゴ：練習",
  "Y entonces...",
  "Condor",
  "COM10",
  "🎸".repeat(60),
])("%s stays as typed", (name) => {
  expect(exportFileName(name, "wav")).toBe(`${name}.wav`);
});

test.each([
  ['a<b>c:d"e/f\\g|h?i*j\0k', "a_b_c_d_e_f_g_h_i_j_k.m4a"],
  [".hidden", "_hidden.m4a"],
  ["...", "___.m4a"],
  ["../up", "___up.m4a"],
  ["CON", "_CON.m4a"],
  ["lpt1.demo", "_lpt1.demo.m4a"],
  ["half \ud83c", "half _.m4a"],
  ["", "_.m4a"],
  ["🎸".repeat(70), `${"🎸".repeat(62)}.m4a`],
  ["a".repeat(300), `${"a".repeat(251)}.m4a`],
])("%j becomes %s", (name, fileName) => {
  expect(exportFileName(name, "m4a")).toBe(fileName);
});

test("any text gives one visible file name of at most 255 bytes", () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom(".", "/", "\\", "%", "\n", "\udc00"),
  );
  const anyText = fc.string({ unit, maxLength: 200, size: "max" });
  fc.assert(
    fc.property(anyText, fc.constantFrom(...EXPORT_FORMATS), (text, format) => {
      const name = exportFileName(text, format);
      expect(name).toMatch(new RegExp(String.raw`^(?!\.)[^/\\\n\p{Cs}]+\.${format}$`, "u"));
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});

test("a minute takes 8.64 MB as WAV and just under one as M4A", () => {
  expect(exportBytes(48_000 * 60, "wav")).toBe(8_640_044);
  expect(exportBytes(48_000 * 60, "m4a") / 1e6).toBeCloseTo(0.97);
});
