import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

const INPUTS = ["package.json", "app.config.ts", "assets", "src/locales/native"];

/** Prebuild rewrites package.json and the native folders, so it runs on a copy of its inputs. */
export function prebuildCopy(checkout: string, copy: string): void {
  for (const input of INPUTS) {
    cpSync(path.join(checkout, input), path.join(copy, input), { recursive: true });
  }
  symlinkSync(path.join(checkout, "node_modules"), path.join(copy, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: copy,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
}
