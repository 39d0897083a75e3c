import fc from "fast-check";
import { fingered, gaps, ms, written } from "../../test/rhythm";
import { launchStores } from "../../test/services";
import { cardFor, songIn } from "../../test/songs";
import { changeStep } from "../lib/rhythm/editPattern";
import { savePattern } from "../lib/song/library";
import { addMute } from "../lib/song/palette";
import { choosePattern } from "../lib/song/songPatterns";

const SONG = addMute(songIn("Am"));
const settled = () => new Promise(setImmediate);

async function playing(pattern, tempo, services?) {
  const stores = await launchStores(services);
  const { library, player, scheduler } = stores;
  const choose = (chosen) => {
    library.setState((state) => savePattern(state, chosen));
    library.trySong((song) => choosePattern(song, chosen));
  };
  const setTempo = (bpm) => library.trySong((song) => ({ ...song, tempo: bpm }));
  library.trySong((song) => ({ ...song, cards: SONG.cards, tempo }));
  choose(pattern);

  const sweeps = () => scheduler.sounded().filter(({ sample }) => /down-5|up-1/.test(sample));
  const times = () => sweeps().map(({ time }) => ms(time - scheduler.voices[0].time));
  return {
    ...stores,
    advance: scheduler.advance,
    choose,
    setTempo,
    hold: (symbol) => player.hold(cardFor(SONG, symbol).id),
    /** In milliseconds from the first stroke. */
    times,
    strokes: () =>
      times()
        .map((time, index) => `${sweeps()[index].sample.split("-")[1]}@${time}`)
        .join(" "),
    /** The fret on course 5 of each downstroke: 2 for Am, 0 for C and 1 for E7. */
    frets: () =>
      sweeps()
        .map(({ sample }) => sample.at(-1))
        .join(""),
    ringing: () => scheduler.sounded().filter(({ dampedAt }) => dampedAt === null),
  };
}

describe("a held card", () => {
  it("sounds before any state changes, and loops until it is released", async () => {
    const { player, hold, advance, strokes } = await playing(written("d.u."), 60);
    const heard = [];
    player.subscribe(({ activity }) => heard.push([activity, strokes()]));
    const release = hold("Am");
    advance(1.9);
    release();
    advance(5);
    expect(heard).toEqual([
      ["held", "down@0"],
      [null, strokes()],
    ]);
    expect(strokes()).toBe("down@0 up@500 down@1000 up@1500");
  });

  it("stops within a step at 300 bpm in 16th triplets, and lets the whole chord ring", async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 600 }), async (held) => {
        const { scheduler, hold, advance, ringing } = await playing(
          written("dududu", { grid: "16tri", humanize: 100 }),
          300,
        );
        const release = hold("Am");
        advance(held / 1000);
        release();
        advance(1);
        expect(scheduler.sounded().at(-1).time - held / 1000).toBeLessThan(60 / 300 / 6);
        expect(ringing()).toEqual(scheduler.sounded().slice(-5));
      }),
      { numRuns: 20 },
    );
  });

  it("gives its first stroke even when released before the audio clock has moved", async () => {
    const { hold, advance, ringing } = await playing(written("d.u."), 60);
    hold("Am")();
    advance(2);
    expect(ringing()).toHaveLength(5);
  });

  it("plays the rhythm on muted strings if it is the Mute card", async () => {
    const { player, scheduler, advance } = await playing(written("l.h."), 60);
    player.hold(SONG.cards.at(-1).id);
    advance(0.6);
    expect(scheduler.sounded().map(({ sample }) => sample)).toEqual(
      [5, 4, 3, 1, 2, 3].map((course) => `charango-muted-${course}`),
    );
  });

  it("tells the beat and the step, in the pattern's own meter", async () => {
    const { player, hold, advance } = await playing(written("d..... d.....", { meter: "6/8" }), 60);
    const release = hold("Am");
    advance(3.4);
    expect(player.groovePosition()).toMatchObject({ beat: 1, step: 8 });
    release();
    expect(player.groovePosition()).toBeNull();
  });
});

describe("moving between cards", () => {
  it("follows the newest finger on the beat, and ignores an older one lifting", async () => {
    const { hold, advance, times, frets } = await playing(written("d..."), 60);
    const releaseAm = hold("Am");
    advance(0.9);
    hold("C");
    advance(0.5);
    releaseAm();
    advance(1);
    const releaseE7 = hold("E7");
    advance(1);
    releaseE7();
    advance(1);
    expect(frets()).toBe("20010");
    expect(times()).toEqual([0, 1000, 2000, 3000, 4000]);
  });

  it.each([
    [0.9, "down@0 up@1500 down@2000"],
    [1.1, "down@0 down@1300 up@1800 down@2300"],
  ])("resumes in phase only within a beat: a gap of %d", async (gap, expected) => {
    const { hold, advance, strokes } = await playing(written("d.u."), 60);
    const release = hold("Am");
    advance(0.2);
    release();
    advance(gap);
    hold("C");
    advance(1);
    expect(strokes()).toBe(expected);
  });
});

describe("a change of tempo", () => {
  it("keeps the place in the pattern", async () => {
    const { hold, advance, setTempo, strokes } = await playing(written("d.u."), 60);
    hold("Am");
    advance(0.15);
    setTempo(120);
    advance(1);
    expect(strokes()).toBe("down@0 up@500 down@750 up@1000 down@1250");
  });

  it("never repeats or drops a stroke, even inside a repique", async () => {
    const anyChanges = fc.array(fc.tuple(fc.nat(500), fc.integer({ min: 30, max: 300 })), {
      minLength: 20,
      maxLength: 30,
    });
    await fc.assert(
      fc.asyncProperty(anyChanges, async (changes) => {
        const { hold, advance, setTempo, strokes } = await playing(
          written("r.du rrdu", { swing: 100, humanize: 100 }),
          96,
        );
        hold("Am");
        for (const [wait, tempo] of changes) {
          advance(wait / 1000);
          setTempo(tempo);
        }
        expect(strokes()).not.toMatch(/(down|up)@\d+ \1/);
      }),
      { numRuns: 25 },
    );
  });

  it("stays inside a phone's queue of voices while the slider is dragged over the densest pattern", async () => {
    const { scheduler, hold, advance, setTempo } = await playing(
      written("r", { meter: "6/8", grid: "16tri" }),
      300,
    );
    hold("Am");
    for (let frame = 0; frame < 240; frame++) {
      advance(1 / 120);
      setTempo(300 - (frame % 20));
    }
    expect(scheduler.voices.length).toBeGreaterThan(900);
    expect(scheduler.voices.filter(({ cancelled }) => cancelled)).toEqual([]);
  });
});

describe("a change of pattern", () => {
  const DOWNS = written("d... d... | d... d...");
  const UPS = written("u... u...");

  it("waits for the next bar, and not for the end of the cycle", async () => {
    const { player, hold, advance, choose, strokes } = await playing(DOWNS, 60);
    hold("Am");
    advance(0.1);
    choose(UPS);
    expect(player.groovePosition().pattern).toBe(DOWNS);
    advance(3);
    expect(player.groovePosition().pattern).toBe(UPS);
    expect(strokes()).toBe("down@0 down@1000 up@2000 up@3000");
  });

  it("counts the new meter's beat and bar from there", async () => {
    const { hold, advance, choose, strokes } = await playing(
      written("d... .... ....", { meter: "3/4" }),
      60,
    );
    hold("Am");
    choose(written("u..... u.u...", { meter: "6/8" }));
    advance(3.1);
    choose(DOWNS);
    advance(3);
    expect(strokes()).toBe("down@0 up@3000 up@4000 up@4333 down@5000 down@6000");
  });

  it("leaves no trace when it is taken back at the last moment", async () => {
    const { hold, advance, choose, times } = await playing(DOWNS, 60);
    hold("Am");
    choose(written("u.....", { meter: "6/8" }));
    advance(1.99);
    choose(DOWNS);
    advance(2);
    expect(gaps(times())).toEqual([1000, 1000, 1000, 1000]);
  });

  it.each([
    [
      "the old one",
      changeStep(written("d... ...."), 0, { offsetMs: -40 }),
      UPS,
      "down@0 down@1960 up@4000",
    ],
    [
      "the new one",
      written("d... ...."),
      changeStep(UPS, 0, { offsetMs: -40 }),
      "down@0 up@2000 up@3000 up@3960",
    ],
  ])("strikes the downbeat once when %s plays it early", async (_, before, after, expected) => {
    const { hold, advance, choose, strokes } = await playing(before, 60);
    hold("Am");
    advance(1.98);
    choose(after);
    advance(2);
    expect(strokes()).toBe(expected);
  });
});

describe("a preview", () => {
  const wish = (pattern) => ({ pattern, tempo: 60, fingering: fingered("20000") });

  it("follows an edit in time, and starts another pattern at once", async () => {
    const pattern = written("d... ....");
    const { player, advance, strokes } = await playing(pattern, 96);
    player.preview(wish(pattern));
    advance(0.9);
    player.preview(wish(changeStep(pattern, 4, { stroke: "up" })));
    advance(0.4);
    player.preview(wish(written("u... ....")));
    advance(1);
    expect(strokes()).toBe("down@0 up@1000 up@1300");
  });

  it("takes over from a held card, and gives way to a strum", async () => {
    const { player, hold, advance, strokes } = await playing(written("d..."), 60);
    const release = hold("Am");
    advance(0.3);
    player.preview(wish(written("u...")));
    release();
    advance(1.2);
    player.strum(fingered("00030"));
    advance(3);
    expect(strokes()).toBe("down@0 up@300 up@1300 down@1500");
  });
});

describe("a suspended context", () => {
  it("is woken before a held card sounds", async () => {
    const { output, hold, strokes } = await playing(written("d..."), 60);
    output.sleep();
    hold("Am");
    expect(strokes()).toBe("");
    await settled();
    expect(strokes()).toBe("down@0");
  });

  it("starts no loop for a finger that has left by then", async () => {
    const { output, player, hold, strokes } = await playing(written("d..."), 60);
    output.sleep();
    hold("Am")();
    await settled();
    expect([player.getState().activity, strokes()]).toEqual([null, ""]);
  });

  it("gets no notes when the chord changes in the middle of a hold", async () => {
    const { output, hold, advance, frets } = await playing(written("d..."), 60);
    hold("Am");
    advance(0.9);
    const releaseC = hold("C");
    output.sleep();
    releaseC();
    await settled();
    expect(frets()).toBe("22");
  });

  it("drops a strum that a call refuses, and plays the next", async () => {
    const activate = jest.fn().mockRejectedValueOnce(new Error("In a call")).mockResolvedValue();
    const { output, player, frets } = await playing(written("d..."), 60, {
      audioSession: { activate },
    });
    output.sleep();
    for (const grip of ["20000", "00030"]) {
      player.strum(fingered(grip));
      await settled();
    }
    expect(frets()).toBe("0");
  });

  it("has nothing left ringing or looping after an interruption", async () => {
    const { player, hold, advance, ringing, strokes } = await playing(written("d..."), 60);
    hold("Am");
    advance(0.9);
    player.silence();
    advance(2);
    expect([strokes(), ringing()]).toEqual(["down@0", []]);
  });
});

test("jumping to a bar while the song plays does not count in again", async () => {
  const { library, player, scheduler } = await launchStores();
  await library.editSong((song) => ({ ...song, countIn: 1 }));
  player.playSong(0);
  scheduler.advance(2);
  player.playSong(2);
  scheduler.advance(2);
  expect(scheduler.sounded().map(({ sample }) => sample)).toEqual(["click-downbeat", "click-beat"]);
});
