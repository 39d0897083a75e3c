import { Linking } from "react-native";
import { audioApi as mockAudioApi, emitSamples, phone, resetPhone } from "../../test/phoneAudio";
import { createPhoneAudioSession } from "./phoneAudioSession";
import { createPhoneMicrophone } from "./phoneMicrophone";

jest.mock("react-native-audio-api", () => mockAudioApi);
jest.useFakeTimers();
beforeEach(resetPhone);

const samples = new Float32Array(941);

async function listen(microphone = createPhoneMicrophone(), onSamples = jest.fn()) {
  const listening = microphone.listen(onSamples);
  await jest.runAllTimersAsync();
  return { ...(await listening), onSamples };
}

async function expectReleased() {
  await jest.runAllTimersAsync();
  expect(phone.recording.size).toBe(0);
  expect(phone.sessionOptions.iosCategory).toBe("playback");
}

test("it hands on each buffer at the rate that the phone gave, until stopped", async () => {
  const { onSamples, stop } = await listen();
  emitSamples(samples, 44_100);
  stop();
  emitSamples(samples, 44_100);
  expect(onSamples.mock.calls).toEqual([[samples, 44_100]]);
  await expectReleased();
});

test("it records unprocessed and plays on the speaker, even when the session is activated", async () => {
  const session = createPhoneAudioSession();
  await listen();
  await session.activate();
  expect(phone.sessionOptions).toEqual({
    iosCategory: "playAndRecord",
    iosMode: "measurement",
    iosOptions: expect.arrayContaining(["defaultToSpeaker"]),
  });
});

test.each([
  ["allowed before", "Granted", "Granted", "listening", 0],
  ["allowed now", "Undetermined", "Granted", "listening", 1],
  ["allowed at Android's second asking", "Denied", "Granted", "listening", 1],
  ["refused before", "Denied", "Denied", "denied", 1],
  ["refused for good on Android", "Undetermined", "Denied", "denied", 1],
  ["Android's prompt cancelled", "Undetermined", "Undetermined", "denied", 1],
])("permission: %s", async (_, permission, answer, status, prompts) => {
  Object.assign(phone, { permission, answer });
  expect(await listen()).toMatchObject({ status });
  expect(phone.prompts).toBe(prompts);
  expect(phone.recording.size).toBe(status === "listening" ? 1 : 0);
});

test("a change made in the system's settings is seen without a prompt", async () => {
  const microphone = createPhoneMicrophone();
  phone.permission = "Denied";
  expect(await microphone.isAllowed()).toBe(false);
  microphone.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  phone.permission = "Granted";
  expect(await microphone.isAllowed()).toBe(true);
  expect(phone.prompts).toBe(0);
});

test.each([
  [
    "the recorder resolves to an error",
    { startError: "Failed to open audio stream: ErrorInternal" },
  ],
  ["a call holds the session", { inCall: true }],
])("it fails cleanly when %s, and can try again", async (_, trouble) => {
  const microphone = createPhoneMicrophone();
  Object.assign(phone, trouble);
  expect(await listen(microphone)).toMatchObject({ status: "failed" });
  await expectReleased();
  resetPhone();
  expect(await listen(microphone)).toMatchObject({ status: "listening" });
});

test("listening again straight after a stop is not undone by that stop", async () => {
  const microphone = createPhoneMicrophone();
  const first = await listen(microphone);
  first.stop();
  const second = await listen(microphone);
  first.stop();
  await jest.runAllTimersAsync();

  emitSamples(samples, 48_000);
  expect(first.onSamples).not.toHaveBeenCalled();
  expect(second.onSamples).toHaveBeenCalledTimes(1);
  expect(phone.sessionOptions.iosCategory).toBe("playAndRecord");
});

test("overlapping listeners share one recorder, which the last releases", async () => {
  const microphone = createPhoneMicrophone();
  const onSamples = jest.fn();
  const [first, second] = await Promise.all([
    listen(microphone, onSamples),
    listen(microphone, onSamples),
  ]);
  expect(phone.recording.size).toBe(1);

  first.stop();
  await jest.runAllTimersAsync();
  emitSamples(samples, 48_000);
  expect(onSamples).toHaveBeenCalledTimes(1);
  second.stop();
  await expectReleased();
});
