import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";

type Manifest = AndroidConfig.Manifest.AndroidManifest;
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const LIBRARY_MANIFEST =
  /^(node_modules|modules)\/.*\/src\/(main|release)\/AndroidManifest\w*\.xml$/;

export async function checkAndroid(project: string, checkout: string): Promise<void> {
  const read = (sourceSet: string): Promise<Manifest> =>
    readAndroidManifestAsync(path.join(project, "app/src", sourceSet, "AndroidManifest.xml"));
  const [main, debug, release] = await Promise.all([read("main"), read("debug"), read("release")]);
  const libraries = await libraryManifests(checkout);
  assert.ok(libraries.length > 0, "No library's manifest was found");

  const asked = mergedPermissions([...libraries, main, release]);
  assert.deepEqual(
    asked,
    ["android.permission.RECORD_AUDIO"],
    `An Android release asks for: ${asked.join(", ")}`,
  );
  assert.ok(
    mergedPermissions([...libraries, main, debug]).includes("android.permission.INTERNET"),
    "An Android debug build cannot reach Metro",
  );

  const application = getMainApplicationOrThrow(main);
  assert.equal(application.$["android:allowBackup"], "false", "Android backs the data up");
  assert.equal(application.service, undefined, "The Android app declares a service");
}

/** Those of every installed package and local module. What Gradle downloads is not seen here. */
function libraryManifests(checkout: string): Promise<Manifest[]> {
  return Promise.all(
    readdirSync(checkout, { recursive: true, encoding: "utf8" })
      .filter((file) => LIBRARY_MANIFEST.test(file.replaceAll(path.sep, "/")))
      .map((file) => path.join(checkout, file))
      // Expo's reader refuses an empty manifest, which Gradle accepts.
      .filter((file) => readFileSync(file, "utf8").includes("<uses-permission"))
      .map(readAndroidManifestAsync),
  );
}

/** As Gradle merges them: each manifest adds to those before it, or removes from them. */
function mergedPermissions(manifests: readonly Manifest[]): string[] {
  const permissions = new Set<string>();
  for (const { manifest } of manifests) {
    const entries = [manifest["uses-permission"], manifest["uses-permission-sdk-23"]];
    for (const { $: attributes } of entries.flatMap((list) => list ?? [])) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions];
}
