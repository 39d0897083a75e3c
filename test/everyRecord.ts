import { shapesFor } from "../src/lib/music/builtinShapes";
import { blankPattern, changeStep } from "../src/lib/rhythm/editPattern";
import { addMute, addShape } from "../src/lib/song/palette";
import { placePattern } from "../src/lib/song/sequence";
import { choosePattern, toggleSlot } from "../src/lib/song/songPatterns";
import { chord } from "./music";
import { ownShape, preset, songIn } from "./songs";

/** Every kind of record, with each optional field both set and unset, and no setting at its default. */
export function everyRecord() {
  const shapes = [
    ownShape("Am agudo", "99878", "Am"),
    ownShape("謎 'x'", "061xx", null, "ronroco"),
  ];
  const pattern = {
    ...changeStep(blankPattern("own-pattern", "Rasgueo 🎸", "3/4"), 1, {
      stroke: "repique",
      strings: 0b00111,
      accent: true,
      offsetMs: -12,
    }),
    tempo: 72,
    swing: 30,
    humanize: 45,
  };

  const oruro = songIn("Em", "Em G - B7 Em", {
    name: "Oruro",
    meter: "6/8",
    tempo: 132,
    countIn: 2,
    loop: { start: 1, end: 3 },
    setup: { instrument: "ronroco", capo: 2 },
  });
  const diablada = { ...placePattern(oruro, preset("diablada-basic", 1), 0), bars: 4 };

  const plain = songIn("Am", "Am E7", { name: 'Canción "d\'or"', meter: "3/4" });
  const chosen = [...shapes, shapesFor(chord("Am"), plain.setup)[1]];
  const carded = addMute(chosen.reduce(addShape, plain));
  const own = toggleSlot(choosePattern(placePattern(carded, pattern, 36), pattern), pattern);

  return {
    songs: [diablada, own],
    shapes,
    patterns: [pattern],
    settings: {
      degreeNames: false,
      diagramSize: "L",
      keyPicker: "grid",
      referenceHz: 442.5,
      locale: "en",
    },
  };
}
