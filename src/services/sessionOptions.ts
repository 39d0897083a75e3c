import type { SessionOptions } from "react-native-audio-api";

/** This category sounds with the silent switch on, as an instrument should. */
export const PLAYING: SessionOptions = { iosCategory: "playback", iosMode: "default" };

/**
 * The mode turns the system's processing of the input off. Without the options, recording would
 * move the reference notes from the speaker or Bluetooth headphones to the earpiece.
 */
export const TUNING: SessionOptions = {
  iosCategory: "playAndRecord",
  iosMode: "measurement",
  iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP"],
};
