import { registerRootComponent } from "expo";
import { App } from "../App";
import { createCommonServices } from "../src/services/commonServices";
import type { Services } from "../src/services/services";
import { createBrowserAacEncoder } from "./browserAacEncoder";
import { createBrowserAudioSession } from "./browserAudioSession";
import { createBrowserFiles } from "./browserFiles";
import { createBrowserMicrophone } from "./browserMicrophone";
import { numberKeys } from "./numberKeys";
import { forOneTab } from "./oneTab";
import { pinSheets } from "./pinSheets";

const common = createCommonServices();

const services: Services = {
  ...common,
  repository: forOneTab(common.repository),
  audioSession: createBrowserAudioSession(),
  microphone: createBrowserMicrophone(),
  files: createBrowserFiles(),
  aacEncoder: createBrowserAacEncoder(),
  cardKeys: numberKeys,
};

// A browser allows sound only after a gesture, and counts a touch only once the finger has lifted.
addEventListener("pointerup", () => void common.scheduler.wake(), { capture: true, once: true });

pinSheets();
registerRootComponent(() => <App services={services} />);
