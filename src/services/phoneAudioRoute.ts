import { AppState } from "react-native";
import { AudioManager } from "react-native-audio-api";
import type { SessionListeners } from "./audioSession";

/** The values of AVAudioSession's Bluetooth port types. */
const IOS_BLUETOOTH = new Set(["BluetoothA2DPOutput", "BluetoothHFP", "BluetoothLE"]);

/**
 * The library names the older of Android's device types and numbers the rest. "Bluetooth SCO" is
 * left out: it carries only calls, and a paired watch offers it while music plays on the speaker.
 */
const ANDROID_BLUETOOTH = new Set([
  "Bluetooth A2DP",
  "Other (23)", // TYPE_HEARING_AID
  "Other (26)", // TYPE_BLE_HEADSET
  "Other (27)", // TYPE_BLE_SPEAKER
  "Other (30)", // TYPE_BLE_BROADCAST
]);
const ANDROID_HEADPHONES = new Set([
  ...ANDROID_BLUETOOTH,
  "Wired Headphones",
  "Wired Headset",
  "Other (11)", // TYPE_USB_DEVICE
  "Other (22)", // TYPE_USB_HEADSET
]);

const ANDROID_POLL_MS = 500;

/** iOS announces each change of route, and then says which outputs are in use. */
export function watchIosRoute(listeners: SessionListeners): () => void {
  const reportBluetooth = createBluetoothReporter(IOS_BLUETOOTH, listeners);
  let watching = true;

  async function read(): Promise<void> {
    const { currentOutputs } = await AudioManager.getDevicesInfo();
    if (watching) reportBluetooth(currentOutputs.map(({ category }) => category));
  }

  const changes = AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
    if (reason === "OldDeviceUnavailable") listeners.onInterrupted();
    void read();
  });
  void read();
  return () => {
    watching = false;
    changes.remove();
  };
}

/** Android announces nothing and lists only what is connected, which is where it sends music. */
export function watchAndroidRoute(listeners: SessionListeners): () => void {
  const reportBluetooth = createBluetoothReporter(ANDROID_BLUETOOTH, listeners);
  let watching = true;
  let headphones: readonly string[] = [];

  async function read(): Promise<void> {
    const { availableOutputs } = await AudioManager.getDevicesInfo();
    if (!watching) return;
    const outputs = availableOutputs.map(({ category }) => category);
    if (headphones.some((output) => !outputs.includes(output))) listeners.onInterrupted();
    headphones = outputs.filter((output) => ANDROID_HEADPHONES.has(output));
    reportBluetooth(outputs);
  }

  const poll = setInterval(() => {
    if (AppState.currentState === "active") void read();
  }, ANDROID_POLL_MS);
  void read();
  return () => {
    watching = false;
    clearInterval(poll);
  };
}

/** Reports only changes, so that a dismissed banner stays dismissed. */
function createBluetoothReporter(
  bluetooth: ReadonlySet<string>,
  listeners: SessionListeners,
): (outputs: readonly string[]) => void {
  let reported: boolean | undefined;
  return (outputs) => {
    const connected = outputs.some((output) => bluetooth.has(output));
    if (connected !== reported) listeners.onBluetooth(connected);
    reported = connected;
  };
}
