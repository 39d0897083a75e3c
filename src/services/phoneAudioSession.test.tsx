import { AppState, Platform } from "react-native";
import {
  audioApi as mockAudioApi,
  emitSystemEvent,
  phone,
  resetPhone,
} from "../../test/phoneAudio";
import { createPhoneAudioSession } from "./phoneAudioSession";

jest.mock("react-native-audio-api", () => mockAudioApi);
jest.useFakeTimers();

beforeEach(() => {
  resetPhone();
  jest.clearAllTimers();
  AppState.currentState = "active";
});

const device = (category, index = 0) => ({ id: `${index}`, name: "Device", category });
const aSecond = () => jest.advanceTimersByTimeAsync(1000);

/** iOS lists only the output in use, and announces each change. */
function connectOnIos(category) {
  const outputs = [device(category ?? "Speaker")];
  phone.devices = { ...phone.devices, availableOutputs: outputs, currentOutputs: outputs };
  emitSystemEvent("routeChange", {
    reason: category ? "NewDeviceAvailable" : "OldDeviceUnavailable",
  });
  return aSecond();
}

/** Android lists every output as available and none as current, and announces nothing. */
function connectOnAndroid(...categories) {
  const availableOutputs = ["Built-in Earpiece", "Built-in Speaker", ...categories].map(device);
  phone.devices = { ...phone.devices, availableOutputs };
  return aSecond();
}

async function watch() {
  const listeners = { onInterrupted: jest.fn(), onBluetooth: jest.fn() };
  const unwatch = createPhoneAudioSession().watch(listeners);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listeners, unwatch };
}

test("activating claims a session that sounds with the silent switch on", async () => {
  await createPhoneAudioSession().activate();
  expect(phone).toMatchObject({ sessionActive: true, sessionOptions: { iosCategory: "playback" } });
});

test("each activation asks for Android's audio focus anew", async () => {
  const session = createPhoneAudioSession();
  await session.activate();
  await session.activate();
  expect(phone.focusRequests).toBe(2);
});

test("activating rejects while a call holds the session", async () => {
  phone.inCall = true;
  await expect(createPhoneAudioSession().activate()).rejects.toThrow("audio session");
});

describe.each([
  {
    os: "ios",
    connect: connectOnIos,
    bluetooth: ["BluetoothA2DPOutput", "BluetoothHFP", "BluetoothLE"],
    wired: ["Headphones", "USBAudio"],
  },
  {
    os: "android",
    connect: connectOnAndroid,
    bluetooth: ["Bluetooth A2DP", "Other (26)"],
    wired: ["Wired Headphones", "Wired Headset", "Other (22)"],
  },
])("on $os", ({ os, connect, bluetooth, wired }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", os);
  });

  test.each(bluetooth)("%s is reported as it comes and goes", async (category) => {
    const { onBluetooth, onInterrupted } = await watch();
    await connect(category);
    expect(onInterrupted).not.toHaveBeenCalled();
    await connect();
    expect(onBluetooth.mock.calls).toEqual([[false], [true], [false]]);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  test("Bluetooth that is connected at launch is reported once", async () => {
    await connect(bluetooth[0]);
    const { onBluetooth } = await watch();
    expect(onBluetooth.mock.calls).toEqual([[true]]);
    await connect(bluetooth[0]);
    expect(onBluetooth).toHaveBeenCalledTimes(1);
  });

  test.each(wired)("pulling %s interrupts, and plugging in does not", async (category) => {
    const { onBluetooth, onInterrupted } = await watch();
    await connect(category);
    expect(onInterrupted).not.toHaveBeenCalled();
    await connect();
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    expect(onBluetooth.mock.calls).toEqual([[false]]);
  });

  test("a call interrupts as it begins and not as it ends", async () => {
    const { onInterrupted } = await watch();
    emitSystemEvent("interruption", { type: "began", shouldResume: false });
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    emitSystemEvent("interruption", { type: "ended", shouldResume: true });
    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  test("nothing is reported or left running once watching stops", async () => {
    const { onBluetooth, unwatch } = await watch();
    const connecting = connect(bluetooth[0]);
    unwatch();
    await connecting;
    expect(onBluetooth.mock.calls).toEqual([[false]]);
    expect(phone).toMatchObject({ observing: false, subscriptions: new Set() });
    expect(jest.getTimerCount()).toBe(0);
  });
});

test("the tuner's change of category on iOS is no interruption", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const { onInterrupted } = await watch();
  emitSystemEvent("routeChange", { reason: "CategoryChange" });
  await aSecond();
  expect(onInterrupted).not.toHaveBeenCalled();
});

test("a watch that takes only calls is not Bluetooth output on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const { onBluetooth } = await watch();
  await connectOnAndroid("Bluetooth SCO");
  expect(onBluetooth.mock.calls).toEqual([[false]]);
});

test("Android is polled only in the foreground", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const { onBluetooth } = await watch();
  AppState.currentState = "background";
  await connectOnAndroid("Bluetooth A2DP", "Bluetooth SCO");
  expect(onBluetooth).toHaveBeenLastCalledWith(false);
  AppState.currentState = "active";
  await aSecond();
  expect(onBluetooth).toHaveBeenLastCalledWith(true);
});
