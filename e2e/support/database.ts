import { expect } from "@playwright/test";
import { sqliteWith } from "../../test/sqlite";

// In a browser, expo-sqlite keeps a pool of files, each with a header that names its database.
const HEADER = 4096;
const isOurs = ({ bytes }) => bytes.slice(0, HEADER).includes("kirki.db\0");

/** Runs in the page. Bytes travel as Latin-1 text. */
async function exchangePool(replacements) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const found = [];
  for await (const [name, handle] of folder) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    found.push({ name, bytes: Array.from(bytes, (byte) => String.fromCharCode(byte)).join("") });
  }
  for (const { name, bytes } of replacements) {
    const writer = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await writer.write(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)));
    await writer.close();
  }
  return found;
}

async function closeAndExchange(page, replacements = []) {
  let found;
  await page.goto("/metadata.json");
  // The closed app's worker lets go of its files a moment later.
  await expect(async () => {
    found = await page.evaluate(exchangePool, replacements);
  }).toPass({ timeout: 30_000 });
  return found;
}

const holding = (pool, database) =>
  pool.map((file) =>
    isOurs(file)
      ? { ...file, bytes: file.bytes.slice(0, HEADER) + Buffer.from(database).toString("latin1") }
      : file,
  );

/** Closes the app and gives its database file, after putting `replacement` in its place if given. */
export async function databaseFile(page, replacement?) {
  const pool = await closeAndExchange(page);
  if (replacement) await closeAndExchange(page, holding(pool, replacement));
  return Buffer.from(pool.find(isOurs).bytes.slice(HEADER), "latin1");
}

/** A database file holding these records, written by the app's own repository. */
async function databaseWith(library) {
  return (await sqliteWith(library)).raw.export();
}

let firstPool;

/** Gives the app this library for its next launch. The pool of one real launch serves every test. */
export async function installLibrary(page, library) {
  if (!firstPool || page.url() !== "about:blank") {
    await page.goto("/");
    await expect(page.getByTestId("open-key-picker")).toBeVisible();
    firstPool = await closeAndExchange(page);
  }
  await closeAndExchange(page, holding(firstPool, await databaseWith(library)));
}
