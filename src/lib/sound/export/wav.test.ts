import fc from "fast-check";
import { encodePcm24, wavBytes, wavHeader, wavPadding } from "./wav";

test("the header describes mono 24-bit PCM at 48 kHz", () => {
  expect(Buffer.from(wavHeader(2)).toString("latin1")).toBe(
    "RIFF\x2a\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\x80\xbb\0\0\x80\x32\x02\0\x03\0\x18\0data\x06\0\0\0",
  );
});

test("the pad byte counts towards the file and not towards the data", () => {
  fc.assert(
    fc.property(fc.nat(48_000 * 3600), (frames) => {
      const header = Buffer.from(wavHeader(frames));
      expect(wavPadding(frames)).toHaveLength(frames % 2);
      expect(wavBytes(frames)).toBe(header.length + frames * 3 + (frames % 2));
      expect(header.readUInt32LE(4)).toBe(wavBytes(frames) - 8);
      expect(header.readUInt32LE(40)).toBe(frames * 3);
    }),
  );
});

test.each([
  [0, 0],
  [0.5, 0x400000],
  [-(2 ** -23), -1],
  [1, 0x7fffff],
  [-1, -0x800000],
  [512, 0x7fffff],
  [-Infinity, -0x800000],
])("%d is encoded as %d", (value, level) => {
  const bytes = Buffer.alloc(3);
  encodePcm24(Float32Array.of(value), bytes);
  expect(bytes.readIntLE(0, 3)).toBe(level);
});

test("a block of any length is rounded and clamped at any offset, and touches nothing else", () => {
  const anyValue = fc.integer({ min: -1.5e9, max: 1.5e9 }).map((n) => Math.fround(n / 1e9));
  fc.assert(
    fc.property(fc.array(anyValue, { maxLength: 20, size: "max" }), fc.nat(8), (values, offset) => {
      const expected = Buffer.alloc(80, 0xaa);
      values.forEach((value, i) => {
        const level = Math.max(-0x800000, Math.min(0x7fffff, Math.round(value * 0x800000)));
        expected.writeIntLE(level, offset + i * 3, 3);
      });
      const bytes = Buffer.alloc(80, 0xaa);
      encodePcm24(Float32Array.from(values), bytes, offset);
      expect(bytes).toEqual(expected);
    }),
    { numRuns: 500 },
  );
});
