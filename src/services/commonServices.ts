import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { AudioContext } from "react-native-audio-api";
import { SAMPLE_RATE } from "../lib/sound/samples";
import { createAudioScheduler } from "./audioScheduler";
import { sampleBank } from "./sampleBank";
import type { Services } from "./services";
import { createSqliteRepository } from "./sqlite/sqliteRepository";

/** The services whose libraries work the same on phones and in a browser. */
export function createCommonServices(): Pick<Services, "repository" | "scheduler" | "stamp"> {
  return {
    repository: createSqliteRepository(() => openDatabaseAsync("kirki.db")),
    // Phones do not resample a buffer as it plays, so the context runs at the samples' own rate.
    scheduler: createAudioScheduler(new AudioContext({ sampleRate: SAMPLE_RATE }), sampleBank),
    stamp: () => ({ id: randomUUID(), now: Date.now() }),
  };
}
