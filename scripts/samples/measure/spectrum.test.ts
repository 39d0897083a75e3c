import { SAMPLE_RATE } from "../../../src/lib/sound/samples";
import { mix } from "../signal";
import { fundamentalOf, octaveShares } from "./spectrum";

function sine(frequency: number, amplitude: number) {
  return new Float32Array(SAMPLE_RATE / 2).map(
    (_, frame) => amplitude * Math.sin((2 * Math.PI * frequency * frame) / SAMPLE_RATE),
  );
}

it.each([246.1, 441.7, 1979.3])("finds %f Hz under a louder overtone, to half a cent", (hertz) => {
  const found = fundamentalOf(mix([sine(hertz, 0.1), sine(hertz * 2, 0.4)]));
  expect(Math.abs(1200 * Math.log2(found / hertz))).toBeLessThan(0.5);
});

it("shares power out among octave bands", () => {
  const shares = octaveShares(mix([sine(600, 0.3), sine(1500, 0.1)]), [500, 2000]);
  expect(shares.map((share) => 10 ** (share / 10))).toEqual([
    expect.closeTo(0.9),
    expect.closeTo(0.1),
  ]);
});
