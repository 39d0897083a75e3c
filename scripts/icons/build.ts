import { chromium } from "@playwright/test";
import { chromiumOptions } from "../chromium";
import { emblemSvg, type Framing } from "./emblem";

const NEAR_BLACK = "#111111";

/** No Android launcher's mask cuts into the middle 66 dp of the layer's 108. */
const SAFE_ZONE = 66 / 108;

interface Icon extends Framing {
  readonly path: string;
  readonly pixels: number;
}

const ICONS: readonly Icon[] = [
  { path: "assets/icon.png", pixels: 1024, scale: 1, stringEnds: 0.5, ground: NEAR_BLACK },
  { path: "assets/adaptive-icon.png", pixels: 1024, scale: SAFE_ZONE, stringEnds: 0 },
  { path: "assets/splash-icon.png", pixels: 1024, scale: 1, stringEnds: 0 },
  {
    path: "assets/favicon.png",
    pixels: 48,
    scale: 1.12,
    stringEnds: 0,
    ground: NEAR_BLACK,
    rounding: 0.2,
  },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const { path, pixels, ...framing } of ICONS) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.setContent(`<body style="margin: 0">${emblemSvg(framing)}</body>`);
      await page.screenshot({ path, omitBackground: true });
      console.log(`${path}: ${pixels} px`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
