import { sqliteWith } from "../../test/sqlite";

/** expo-sqlite keeps a pool of files in the browser, each with its database's name in a header. */
async function swapFile(base64) {
  const HEADER = 4096;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    if (!/kirki\.db\0/.test(await file.slice(0, 512).text())) continue;
    const [header, held] = await Promise.all(
      [file.slice(0, HEADER), file.slice(HEADER)].map((part) => part.arrayBuffer()),
    );
    if (base64) {
      const writer = await handle.createWritable();
      await writer.write(
        new Blob([header, Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]),
      );
      await writer.close();
    }
    return btoa(Array.from(new Uint8Array(held), (byte) => String.fromCharCode(byte)).join(""));
  }
  throw new Error("The app has no database yet");
}

/** Closes the app and gives its database file, after putting `bytes` in its place if given. */
export async function databaseFile(page, bytes?) {
  await page.goto("/metadata.json");
  // The closed app's worker lets go of the file a moment later.
  for (let tries = 50; ; tries--) {
    try {
      return Buffer.from(
        await page.evaluate(swapFile, bytes && Buffer.from(bytes).toString("base64")),
        "base64",
      );
    } catch (error) {
      if (tries === 0) throw error;
      await page.waitForTimeout(100);
    }
  }
}

/** A database file holding these records, written by the app's own repository. */
export async function databaseWith(library) {
  return (await sqliteWith(library)).raw.export();
}
