import { writeFileSync } from "node:fs";

/** Writes a JSON array with one item a line, so that a regenerated file gives a readable diff. */
export function writeRows(path: string, rows: readonly unknown[]): void {
  writeFileSync(path, `[\n${rows.map((row) => JSON.stringify(row)).join(",\n")}\n]\n`);
  console.log(`${path}: ${rows.length} rows`);
}
