/** The first-position grips that published charts agree on. The capo suggestion counts these. */
// oxfmt-ignore
export const OPEN_GRIPS: Record<string, string> = {
  C: "00030", D: "22202", E: "14020", F: "20101", G: "02323", A: "21000",
  Cm: "03333", Dm: "22101", Em: "04020", Fm: "10131", "F♯m": "21202", Gm: "02313", Am: "20000",
  C7: "00010", E7: "12020", F7: "23101", G7: "02123", A7: "01000",
  Am7: "00000", Cmaj7: "00020", Fmaj7: "20100", Asus4: "22000",
};

/** Every grip that ranks first for its chord because it is the one that players learn. */
// oxfmt-ignore
export const CHART_GRIPS: Record<string, string> = {
  ...OPEN_GRIPS,
  "B♭": "32111", B: "43222", Bm: "42222", D7: "22232", B7: "23222", "F♯dim": "20202",
};
