import { placePattern } from "../src/lib/song/sequence";
import { gaps, ms } from "../test/rhythm";
import { forgetNotes, listenFor, soundedSamples, soundedStrokes } from "./support/audioSpy";
import { pointOf } from "./support/fingers";
import { plainLibrary } from "./support/grooves";
import { expect, test } from "./support/test";

const inRow = (app, name, id) => app.named("pattern", name).getByTestId(id);

async function choose(app, name, item) {
  await inRow(app, name, "pattern-menu").click();
  await app.press(`menu-${item}`);
}

async function editHuayno(app) {
  await app.open();
  await app.press("tab-patterns");
  await choose(app, "Huayno", "edit");
}

/** The bar on show, by the first letter of each stroke. A capital is an accent. */
async function expectSteps(app, line) {
  const signOf = (label) => {
    const [, stroke, accent] = label.split(", ");
    if (stroke === "Rest") return ".";
    return accent ? stroke[0] : stroke[0].toLowerCase();
  };
  const labels = () =>
    app.get("step").evaluateAll((steps) => steps.map(({ ariaLabel }) => ariaLabel));
  await expect
    .poll(async () => (await labels()).map(signOf).join(""))
    .toBe(line.replaceAll(" ", ""));
}

const expectToHear = (page, sample) =>
  expect.poll(() => soundedSamples(page)).toContain(`charango-${sample}`);

async function expectSilence(page) {
  await forgetNotes(page);
  await listenFor(page, 0.8);
  expect(await soundedSamples(page)).toEqual([]);
}

test("acceptance 8: a changed copy of a preset is saved as the user's, and the preset stays as it was", async ({
  app,
}) => {
  await app.open();
  await app.press("tab-patterns");
  await choose(app, "Huayno", "duplicate");
  await choose(app, "Huayno (2)", "edit");
  await app.get("step").nth(1).click();
  await app.press("stroke-golpe", "pattern-save");

  await app.reload();
  await app.press("tab-patterns", "shelf-mine");
  await expect(app.get("pattern-name")).toHaveText(["Huayno (2)"]);
  await choose(app, "Huayno (2)", "edit");
  await expectSteps(app, "Dgdu D.du");
  await app.press("back", "shelf-all");
  await choose(app, "Huayno", "edit");
  await expectSteps(app, "D.du D.du");
});

test.describe("the Patterns tab", () => {
  test("previews one pattern at a time, and stops on leaving", async ({ app, page }) => {
    await app.open();
    await app.press("tab-patterns");
    await inRow(app, "Huayno", "pattern-preview").click();
    await expectToHear(page, "up-2-3");
    await inRow(app, "Huayno muted", "pattern-preview").click();
    await expectToHear(page, "tapa");
    await expect(page.getByLabel(/^Stop/)).toHaveAccessibleName("Stop Huayno muted");
    await app.press("tab-songs", "tab-patterns");
    await expect(page.getByLabel(/^Stop/)).toHaveCount(0);
    await expectSilence(page);
  });

  test("stars up to six patterns for Focus, and says why not a seventh", async ({ app }) => {
    await app.open();
    await app.pickKey("Am");
    await app.press("open-patterns");
    await inRow(app, "Huayno muted", "pattern-slot").click();
    await app.closeSheet();
    await app.press("tab-patterns");
    for (const name of ["Huayno light", "Huayno fill", "Cueca"])
      await inRow(app, name, "pattern-slot").click();
    await expect(app.get("toast")).toContainText("Focus holds 6 patterns");
    await expect(inRow(app, "Cueca", "pattern-slot")).not.toBeChecked();

    for (const name of ["Huayno fill", "Cueca"]) await inRow(app, name, "pattern-slot").click();
    await app.reload();
    await app.press("open-focus");
    await expect(app.get("focus-slot")).toHaveText([
      "Huayno",
      /repique/,
      /ending/,
      /muted/,
      /light/,
      "Cueca",
    ]);
  });

  test("makes, renames and uses a pattern", async ({ app }) => {
    await app.open();
    await app.press("tab-patterns", "new-pattern");
    await expectSteps(app, "d... d...");
    await app.press("pattern-bpm-more", "pattern-save");
    await choose(app, "My pattern", "rename");
    await app.answer("  Kalampeo ");
    await choose(app, "Kalampeo", "use");
    await app.press("tab-palette");
    await expect(app.get("open-patterns")).toHaveText("Kalampeo");
    await expect(app.get("open-tempo")).toHaveText("97");
  });

  test("says where a pattern is used before deleting it, and the song plays on", async ({
    app,
    page,
  }) => {
    const { patterns, songs } = plainLibrary({ name: "Ojos azules" });
    await app.openWith({ patterns, songs: [placePattern(songs[0], patterns[0], 0)] });
    await app.press("tab-patterns", "shelf-mine");
    await choose(app, "Downs", "delete");
    await expect(app.get("dialog")).toContainText("Ojos azules");
    await app.press("dialog-confirm");
    await expect(app.get("pattern-name")).toHaveText(["Ups"]);

    await app.reload();
    await expect(app.get("open-patterns")).toHaveText("Huayno");
    await app.press("toggle-pattern", "open-focus");
    await expect(app.get("focus-slot")).toHaveText(["Ups"]);
    await app.fingers.hold(app.card("Am"));
    await expectToHear(page, "up-5-2");
  });
});

test.describe("the Pattern Editor", () => {
  test("sets an offset by dragging, up to 40 ms, or by number, and undoes each in one step", async ({
    app,
  }) => {
    await editHuayno(app);
    const offset = app.get("step-offset").nth(4);
    const from = await pointOf(app.get("step").nth(4));
    await app.fingers.drag(from, { ...from, x: from.x + 24 });
    await expect(offset).toHaveText(/^\+(1\d|2[0-4])$/);
    await app.fingers.drag(from, { ...from, x: from.x - 150 });
    await expect(offset).toHaveText("-40");
    await app.press("offset-more");
    await expect(offset).toHaveText("-39");
    await app.press("offset-value");
    await app.answer("-7");
    await expect(offset).toHaveText("-7");

    await app.press("undo", "undo", "undo", "undo");
    await expect(offset).toHaveText("");
    await app.press("stroke-down");
    await expect(app.get("undo")).toBeDisabled();
  });

  test("explains a stroke, and sets its accent and its courses, keeping at least one", async ({
    app,
    page,
  }) => {
    await app.open();
    await app.press("tab-patterns", "new-pattern", "stroke-up", "step-accent");
    await expect(app.get("stroke-help")).toContainText("from course 1 to course 5");
    await expectSteps(app, "U... d...");
    await app.press("course-5", "course-4", "course-3", "course-1", "course-2");
    await expect(app.get("toast")).toContainText("at least one course");
    await app.press("preview");
    await expectToHear(page, "down-5-0");
    expect(
      new Set((await soundedSamples(page)).filter((sample) => sample.includes("-up-"))),
    ).toEqual(new Set(["charango-up-2-3"]));
  });

  test("previews in a loop that follows strokes, swing and the chosen chord", async ({
    app,
    page,
  }) => {
    await app.openWith(plainLibrary());
    await app.press("tab-patterns", "shelf-mine");
    await choose(app, "Downs", "edit");
    await app.press("preview");
    await expectToHear(page, "down-5-2");
    await app.get("step").nth(1).click();
    await app.press("stroke-up");
    await expectToHear(page, "up-5-2");

    await app.fingers.drag(
      await pointOf(app.get("swing"), 0.1),
      await pointOf(app.get("swing"), 1),
    );
    const swungStep = 167;
    await expect
      .poll(async () => gaps((await soundedStrokes(page)).map(({ time }) => time)).map(ms))
      .toContain(swungStep);

    await app.press("preview-chord");
    await app.named("preview-option", "E7").click();
    await expectToHear(page, "down-5-1");
    await app.press("undo");
    await expect(app.get("swing")).toHaveAttribute("aria-valuenow", "0");
    await app.press("pattern-save");
    await expect(app.get("preview")).toHaveCount(0);
    await expectSilence(page);
  });

  test("warns before a grid or length drops strokes, and only then", async ({ app }) => {
    await editHuayno(app);
    await app.press("grid-8tri");
    await expect(app.get("dialog")).toContainText("Drop 4 strokes?");
    await app.press("dialog-cancel");
    await expectSteps(app, "D.du D.du");
    await app.press("grid-8tri", "dialog-confirm");
    await expectSteps(app, "D.. D..");
    await app.press("undo", "meter-3/4");
    await expectSteps(app, "D.du D.du ....");
    await app.press("open-length", "length-0.5");
    await expect(app.get("dialog")).toContainText("Drop 2 strokes?");
    await app.press("dialog-confirm");
    await expectSteps(app, "D.du D.");
    await app.press("meter-2/4");
    await expect(app.get("dialog")).toContainText("Drop 1 stroke?");
  });

  test("edits a long pattern bar by bar", async ({ app }) => {
    await editHuayno(app);
    await app.press("open-length", "length-8");
    await app.get("editor-bar").nth(7).click();
    await app.press("stroke-tapa");
    await expectSteps(app, "T.du D.du");
    await app.get("editor-bar").first().click();
    await expectSteps(app, "D.du D.du");
  });

  test("asks before discarding changes, and can save them as a copy", async ({ app }) => {
    await app.openWith(plainLibrary());
    await app.press("tab-patterns", "shelf-mine");
    await choose(app, "Downs", "edit");
    await app.press("stroke-repique", "back", "dialog-cancel", "pattern-save-copy");
    await choose(app, "Downs (2)", "edit");
    await expectSteps(app, "r.d. d.d.");
    await app.press("back");
    await choose(app, "Downs", "edit");
    await expectSteps(app, "d.d. d.d.");
  });
});
