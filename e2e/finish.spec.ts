import { LANGUAGES } from "../src/lib/language";
import { audit } from "./support/audit";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

const SIZES = { small: [320, 568], phone: [390, 844], landscape: [844, 390], tablet: [1024, 1366] };

const EVERY_TOUR = Object.keys(SIZES).flatMap((size) =>
  ["light", "dark"].flatMap((scheme) =>
    LANGUAGES.map((language) => `${size}-${scheme}-${language}`),
  ),
);

/** Each language on the smallest phone, where text clips first, and each other size once. */
const USUAL_TOURS = [
  ...LANGUAGES.map((language, index) => `small-${index % 2 ? "dark" : "light"}-${language}`),
  "phone-light-fr",
  "landscape-dark-de",
  "tablet-light-ja",
];

// SCREENSHOTS=folder takes every tour, and saves a picture at each stop.
const folder = process.env.SCREENSHOTS;

for (const label of folder ? EVERY_TOUR : USUAL_TOURS) {
  const [size, colorScheme, locale] = label.split("-");
  test.describe(() => {
    const [width, height] = SIZES[size];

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
