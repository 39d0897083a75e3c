/**
 * Stands in for the parts of react-native-audio-api that need a phone. Its answers, events and
 * messages are those of the library's Objective-C, Kotlin and C++.
 */

function freshPhone() {
  return {
    permission: "Granted",
    answer: "Granted",
    prompts: 0,
    sessionOptions: {},
    sessionActive: false,
    inCall: false,
    startError: null,
    observing: false,
    focusRequests: 0,
    devices: { availableInputs: [], currentInputs: [], availableOutputs: [], currentOutputs: [] },
    recording: new Set(),
    subscriptions: new Set(),
  };
}

export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

export function emitSystemEvent(name, event) {
  if (name === "interruption" && !phone.observing) return;
  for (const subscription of phone.subscriptions) {
    if (subscription.name === name) subscription.callback(event);
  }
}

export function emitSamples(samples, sampleRate) {
  const buffer = { sampleRate, getChannelData: () => samples };
  for (const recorder of phone.recording)
    recorder.callback?.({ buffer, numFrames: samples.length, when: 0 });
}

const AudioManager = {
  checkRecordingPermissions: async () => phone.permission,
  getDevicesInfo: async () => phone.devices,

  async requestRecordingPermissions() {
    phone.prompts++;
    if (phone.answer === "Granted") phone.permission = "Granted";
    return phone.answer;
  },

  setAudioSessionOptions(options) {
    phone.sessionOptions = options;
  },

  async setAudioSessionActivity(active) {
    if (phone.inCall) throw new Error("Failed to set audio session active state");
    phone.sessionActive = active;
  },

  observeAudioInterruptions(observing) {
    phone.observing = observing;
    if (observing) phone.focusRequests++;
  },

  addSystemEventListener(name, callback) {
    const subscription = { name, callback };
    phone.subscriptions.add(subscription);
    return { remove: () => phone.subscriptions.delete(subscription) };
  },
};

const onAnotherThread = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

class AudioRecorder {
  callback = null;

  onAudioReady(_options, callback) {
    this.callback = callback;
    return { status: "success" };
  }

  clearOnAudioReady() {
    this.callback = null;
  }

  async start() {
    await onAnotherThread(1);
    if (phone.recording.has(this))
      return { status: "error", message: "Recorder is already recording" };
    if (phone.sessionOptions.iosCategory !== "playAndRecord") {
      return { status: "error", message: "Audio input format is unavailable." };
    }
    if (phone.startError) return { status: "error", message: phone.startError };
    phone.recording.add(this);
    return { status: "success" };
  }

  /** Slower than `start`, so that a start that does not wait overtakes it. */
  async stop() {
    await onAnotherThread(5);
    return phone.recording.delete(this)
      ? { status: "success" }
      : { status: "error", message: "Recorder is not in recording state." };
  }
}

export const audioApi = { AudioManager, AudioRecorder };
