import { audit } from "./support/audit";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

const SIZES = { small: [320, 568], phone: [390, 844], landscape: [844, 390], tablet: [1024, 1366] };
const LANGUAGES = ["en", "de", "ja", "fr", "es", "pt"];

// Each language on the smallest phone and one other size. SCREENSHOTS=folder tours and saves them all.
const folder = process.env.SCREENSHOTS;
const tours = LANGUAGES.flatMap((locale, row) =>
  Object.keys(SIZES).flatMap((size, column) =>
    ["light", "dark"]
      .filter(
        (_, shade) =>
          folder ||
          ([0, (row % 3) + 1].includes(column) && shade === (row + Math.sign(column)) % 2),
      )
      .map((colorScheme) => ({ locale, size, colorScheme })),
  ),
);

for (const { locale, size, colorScheme } of tours) {
  test.describe(() => {
    const [width, height] = SIZES[size];
    const label = `${size}-${colorScheme}-${locale}`;
    test.use({
      locale,
      colorScheme,
      viewport: { width, height },
      contextOptions: { reducedMotion: "reduce" },
    });

    test(`nothing is clipped, unnamed, tiny or faint: ${label}`, async ({ app, page }) => {
      test.slow();
      const faults = [];
      await tour(app, async (name) => {
        await page.waitForTimeout(250);
        if (folder) await page.screenshot({ path: `${folder}/${label}/${name}.png` });
        faults.push(...(await page.evaluate(audit)).map((fault) => `${name}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  });
}
