import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { createCommonServices } from "./src/services/commonServices";
import { createPhoneAacEncoder } from "./src/services/phoneAacEncoder";
import { createPhoneAudioSession } from "./src/services/phoneAudioSession";
import { createPhoneFiles } from "./src/services/phoneFiles";
import { createPhoneMicrophone } from "./src/services/phoneMicrophone";
import type { Services } from "./src/services/services";

const services: Services = {
  audioSession: createPhoneAudioSession(),
  microphone: createPhoneMicrophone(),
  files: createPhoneFiles(),
  aacEncoder: createPhoneAacEncoder(),
  ...createCommonServices(),
};

registerRootComponent(() => createElement(App, { services }));
