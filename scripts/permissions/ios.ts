import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "../../src/lib/language";

const MICROPHONE = "NSMicrophoneUsageDescription";
const LOCAL_NETWORK = "NSLocalNetworkUsageDescription";

export function checkIos(project: string): void {
  const read = (file: string): string => readFileSync(path.join(project, file), "utf8");
  const info = read("Kirki/Info.plist");

  // The development client finds Metro on the local network. A build phase of its own takes the
  // prompt out of a release, provided that the wording is still the client's.
  const stripsLocalNetwork =
    read("Kirki.xcodeproj/project.pbxproj").includes("Strip Local Network Keys for Release") &&
    info.includes("<string>Expo Dev Launcher ");
  const asked = keysOf(info)
    .filter((key) => key.endsWith("UsageDescription"))
    .filter((key) => !(key === LOCAL_NETWORK && stripsLocalNetwork));

  assert.deepEqual(asked, [MICROPHONE], `An iOS release asks for: ${asked.join(", ")}`);
  assert.ok(!keysOf(info).includes("UIBackgroundModes"), "The iOS app runs in the background");
  assert.deepEqual(keysOf(read("Kirki/Kirki.entitlements")), [], "The iOS app has entitlements");
  for (const language of LANGUAGES) {
    const strings = read(`Kirki/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.ok(strings.includes(MICROPHONE), `The microphone prompt is missing in "${language}"`);
  }
}

function keysOf(plist: string): string[] {
  return plist.match(/(?<=<key>)[^<]+/g) ?? [];
}
