import type { LaunchOptions } from "@playwright/test";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** How tests, benchmarks and scripts start the system's Chromium: from `CHROMIUM`, or from the PATH. */
export function chromiumOptions(...extraArgs: string[]): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on the PATH. Set CHROMIUM to its location.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic", ...extraArgs] };
}
