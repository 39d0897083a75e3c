import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/chromium";

const port = process.env.PORT ?? "4173";
const url = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  // Real audio and real touches feel a busy machine. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 15_000,
    launchOptions: chromiumOptions("--use-fake-device-for-media-stream"),
    screenshot: "only-on-failure",
  },
  webServer: { command: `npm run serve -- --port ${port}`, url },
});
