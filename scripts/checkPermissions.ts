/** Fails unless a release build would ask for the microphone and for nothing else. */
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkAndroid } from "./permissions/android";
import { checkIos } from "./permissions/ios";
import { prebuildCopy } from "./permissions/prebuild";

async function main(): Promise<void> {
  const checkout = path.resolve(__dirname, "..");
  const copy = mkdtempSync(path.join(tmpdir(), "kirki-prebuild-"));
  try {
    prebuildCopy(checkout, copy);
    await checkAndroid(path.join(copy, "android"), checkout);
    checkIos(path.join(copy, "ios"));
    console.log("Release builds for Android and iOS ask for the microphone and nothing else.");
  } finally {
    rmSync(copy, { recursive: true });
  }
}

void main();
