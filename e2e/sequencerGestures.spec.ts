import { withPatterns } from "../test/arranging";
import { songIn } from "../test/songs";
import { listenFor } from "./support/audioSpy";
import { expectChords, openSequencer } from "./support/chart";
import { pointOf } from "./support/fingers";
import { expect, test } from "./support/test";

const POINTERS = {
  finger: {
    tap: (locator) => locator.tap(),
    drag: ({ fingers }, from, to) => fingers.drag(from, to),
  },
  mouse: {
    tap: (locator) => locator.click(),
    async drag({ page: { mouse } }, from, to) {
      await mouse.move(from.x, from.y);
      await mouse.down();
      await mouse.move(to.x, to.y, { steps: 12 });
      await mouse.up();
    },
  },
};

/** A point in the chord lane, a share of the way through a bar. */
const inBar = (app, bar, across = 0.5) => pointOf(app.get(`bar-${bar}`), across, 1.7);

async function expectLoop(app, bars) {
  await app.press("open-export");
  await expect(app.get("export-loop")).toContainText(`Bars ${bars}`);
  await app.closeSheet();
}

for (const [name, { tap, drag }] of Object.entries(POINTERS)) {
  test.describe(`with a ${name}`, () => {
    test("step entry writes each tapped chord, and a tap on a gap moves the cursor", async ({
      app,
    }) => {
      await openSequencer(app, songIn("Am"));
      await tap(app.named("entry-chord", "Am"));
      await tap(app.get("gap").last());
      await tap(app.named("entry-chord", "E7"));
      await tap(app.named("entry-chord", "C"));
      await expectChords(app, "Am:1 E7:4 C:5");
    });

    test("row entry places the row's chord, adds bars and moves a chord between rows", async ({
      app,
    }) => {
      await openSequencer(app, songIn("Am", "", { bars: 1 }));
      await app.press("entry-row");
      await tap(app.get("roll-0-0"));
      await tap(app.get("roll-2-1"));
      await expectChords(app, "Am:1 C:2");

      const chord = app.named("chord-event", "C");
      await tap(chord);
      await drag(app, await pointOf(chord), await pointOf(app.get("roll-3-1")));
      await expectChords(app, "Am:1 Dm:2");
    });

    test("drag entry drops chords and patterns on bars, and nothing below them", async ({
      app,
    }) => {
      await openSequencer(app, songIn("Am", "", { bars: 2 }));
      await app.press("entry-drag");
      const chord = (symbol) => pointOf(app.named("entry-chord", symbol));
      await drag(app, await chord("Am"), await inBar(app, 1));
      await drag(app, await chord("C"), await pointOf(app.get("timeline"), 0.4, 0.9));
      await drag(app, await chord("Dm"), await pointOf(app.get("spare-bar")));
      await expectChords(app, "Am:1 Dm:3");

      await drag(app, await pointOf(app.get("entry-pattern").nth(1)), await inBar(app, 2));
      await expect(app.get("pattern-event")).toHaveText(["Huayno", "Huayno with repique"]);
    });

    test("a chord is moved along its stave and to the one below, and resized", async ({ app }) => {
      await openSequencer(app, songIn("Am", "Am - C - - - G F"));
      await drag(app, await inBar(app, 1), await inBar(app, 1, 0.7));
      await expect(app.get("undo")).toBeDisabled();
      await drag(app, await inBar(app, 1), await inBar(app, 2));
      await expectChords(app, "Am:2 C:3 G:7 F:8");
      await drag(app, await inBar(app, 2), await inBar(app, 6));
      await expectChords(app, "C:3 Am:6 G:7 F:8");
      await drag(app, await pointOf(app.get("chord-resize")), await inBar(app, 8, 0));
      await expectChords(app, "C:3 Am:6 F:8");
    });

    test("a selected chord of one beat is moved by its middle", async ({ app }) => {
      await openSequencer(app, songIn("Am", "", { meter: "4/4" }));
      await app.press("entry-unit");
      await app.enterChords("Am");
      await tap(app.get("chord-event"));
      await drag(app, await pointOf(app.get("chord-event")), await inBar(app, 3));
      await expectChords(app, "Am:3");
    });

    test("a pattern switch is moved", async ({ app }) => {
      await openSequencer(app, withPatterns(songIn("Am", "Am"), { 1: "tinku-basic" }));
      await drag(app, await pointOf(app.get("pattern-bar-2")), await inBar(app, 4));
      await tap(app.get("pattern-bar-4"));
      await expect(app.get("pattern-remove")).toHaveText("Remove the pattern at bar 4");
      await app.press("pattern-remove");
      await expect(app.get("pattern-event")).toHaveText(["Huayno"]);
    });

    test("the loop's handles move along a stave and straight up to another", async ({ app }) => {
      await openSequencer(app, songIn("Am", "Am", { bars: 8 }));
      await drag(app, await pointOf(app.get("loop-start")), await inBar(app, 2, 0));
      await drag(app, await pointOf(app.get("loop-end")), await inBar(app, 4, 0.93));
      await expectLoop(app, "2–4");
      await app.press("undo");
      await expectLoop(app, "2–8");
    });
  });
}

test("a swipe that starts on a chord scrolls the chart and moves nothing", async ({ app }) => {
  await openSequencer(app, songIn("Am", "- - - - - Am", { bars: 32 }));
  await app.fingers.drag(await inBar(app, 6), await pointOf(app.get("bar-2")));
  await expect(app.page.getByTestId("bar-2")).not.toBeInViewport();
  await expect(app.get("undo")).toBeDisabled();
});

test("the chart keeps its place across tabs, and a drop there lands under the finger", async ({
  app,
}) => {
  await openSequencer(app, songIn("Am", `${"- ".repeat(40)}Am`));
  await app.enterChords("C");
  await expect(app.get("spare-bar")).toBeInViewport();
  await app.press("entry-drag", "tab-songs", "tab-sequencer");
  await app.fingers.drag(await pointOf(app.named("entry-chord", "Dm")), await inBar(app, 39));
  await expectChords(app, "Dm:39 Am:41 C:42");
});

test("the view holds still for a drag while the song plays", async ({ app, page }) => {
  await openSequencer(app, songIn("Am", "Am", { bars: 256, tempo: 300 }));
  await app.press("entry-drag");
  const finger = await app.fingers.hold(app.named("entry-chord", "C"));
  await finger.moveTo(await inBar(app, 2));
  await app.get("transport-play").press("Enter");
  await listenFor(page, 6);
  await expect(app.get("drop-mark")).toBeInViewport();
  await finger.lift();
  await expect(page.getByTestId("bar-2")).not.toBeInViewport();
});
