import { written } from "../../../test/rhythm";
import { resize } from "./editPattern";
import { GRIDS, METERS } from "./meter";
import { fitsMeter } from "./pattern";

it.each([
  [1, "2/4", "2/4 4/4"],
  [1, "3/4", "3/4 6/8"],
  [1, "4/4", "2/4 4/4"],
  [1, "6/8", "3/4 6/8"],
  [0.5, "2/4", "2/4 3/4 4/4 6/8"],
  [2, "3/4", "2/4 3/4 6/8"],
  [2.5, "2/4", "2/4"],
])("fits %d bars of %s to %s, on any grid", (bars, meter, lanes) => {
  for (const grid of GRIDS) {
    const pattern = resize(written("d", { meter, grid }), bars * 2);
    expect(METERS.filter((lane) => fitsMeter(pattern, lane)).join(" ")).toBe(lanes);
  }
});
