import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";
import { version } from "./package.json";
import english from "./src/locales/native/en.json";

const APP_ID = "app.kirki.charango";
const ICON_GROUND = "#111111";
const NATIVE_LOCALES = "src/locales/native";

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

/**
 * A debug build needs these permissions for Metro and its overlays, so `blockedPermissions` will not
 * do. Gradle merges this manifest into release builds alone, over the app's and every library's.
 */
function withOfflineRelease(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/release");
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return mod;
    },
  ]);
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const languages = readdirSync(path.join(projectRoot, NATIVE_LOCALES))
    .filter((file) => file.endsWith(".json"))
    .map((file) => path.basename(file, ".json"));

  return withOfflineRelease({
    name: "Kirki",
    slug: "kirki",
    version,
    icon: "./assets/icon.png",
    orientation: "default",
    userInterfaceStyle: "automatic",
    locales: Object.fromEntries(
      languages.map((language) => [language, `${NATIVE_LOCALES}/${language}.json`]),
    ),
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: ICON_GROUND },
      allowBackup: false,
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.VIBRATE",
      ],
    },
    web: { name: "Kirki: Charango Chord Palette", favicon: "./assets/favicon.png" },
    plugins: [
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: ICON_GROUND },
      ],
      ["expo-localization", { supportedLocales: languages }],
      [
        "react-native-audio-api",
        {
          iosMicrophonePermission: english.ios.NSMicrophoneUsageDescription,
          iosBackgroundMode: false,
          androidPermissions: ["android.permission.RECORD_AUDIO"],
          androidForegroundService: false,
          disableFFmpeg: true,
          disableStaticExternalLibs: true,
        },
      ],
    ],
  });
}
