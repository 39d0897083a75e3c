import { openStores } from "../src/stores/stores";
import { createMemoryFiles } from "./memoryFiles";
import { createRecordingScheduler } from "./recordingScheduler";
import { stamps } from "./songs";
import { openSqlite } from "./sqlite";
import { createToneMicrophone } from "./toneMicrophone";

/** Real SQLite, empty unless one is given, with stand-ins for the device. */
export async function testServices({ sqlite, ...overrides } = {}) {
  sqlite ??= await openSqlite();
  const services = {
    repository: sqlite.repository(),
    scheduler: createRecordingScheduler(),
    audioSession: { watch: () => () => {}, activate: async () => {} },
    microphone: createToneMicrophone(),
    files: createMemoryFiles(),
    stamp: stamps(),
    ...overrides,
  };
  return { sqlite, services };
}

/** The app's stores after a launch, and the problems that they have reported. */
export async function launchStores(overrides?) {
  const { sqlite, services } = await testServices(overrides);
  const problems = [];
  const stores = await openStores(services, "Untitled", (problem) => problems.push(problem));
  return { ...stores, sqlite, problems, scheduler: services.scheduler };
}
