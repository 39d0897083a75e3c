import { readdirSync, readFileSync } from "node:fs";
import { dependencies } from "../package.json";
import { writeRows } from "./writeRows";

/** A package's licence file or, if it ships none, the licence that it declares. */
function licenceOf(name: string): string {
  const read = (file: string): string => readFileSync(`node_modules/${name}/${file}`, "utf8");
  const files = readdirSync(`node_modules/${name}`).filter((file) => /^licen[cs]e/i.test(file));
  const text =
    files.map(read).join("\n\n") || `${JSON.parse(read("package.json")).license} License`;
  // Hard-wrapped lines would break twice on a narrow screen.
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replaceAll(/\s+/g, " "))
    .join("\n\n");
}

const packagesByText = new Map<string, string[]>();
for (const name of Object.keys(dependencies)) {
  const text = licenceOf(name);
  packagesByText.set(text, [...(packagesByText.get(text) ?? []), name]);
}

writeRows(
  "src/data/licences.json",
  [...packagesByText].map(([text, names]) => ({ title: names.join(", "), text })),
);
