import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, View } from "react-native";
import { setUpTests } from "react-native-reanimated";
import { App } from "./App";
import { KeepAwake } from "./src/components/KeepAwake";
import { useOverlays } from "./src/components/ui/overlays";
import { LANGUAGES } from "./src/lib/language";
import { STRINGS } from "./src/locales/i18n";
import { everyRecord } from "./test/everyRecord";
import { testServices } from "./test/services";
import { songIn } from "./test/songs";
import { sqliteWith } from "./test/sqlite";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.useFakeTimers();
setUpTests();

const PHONE = { x: 0, y: 0, width: 390, height: 640 };
const appStateListeners = new Set();

// The sheet looks for its scroll view's native handle, and Jest has no native views.
const { warn } = console;
console.warn = (...parts) => /scrollable (component|node)/.test(parts[0]) || warn(...parts);

beforeEach(() => {
  useOverlays.setState(useOverlays.getInitialState());
  View.prototype.measureLayout.mockImplementation((_, done) => done(...Object.values(PHONE)));
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const nativeViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");

/** Lets something happen, and then lets the app draw, measure and animate what follows from it. */
async function happen(event) {
  await act(async () => void event());
  await act(async () => {
    for (const { props } of nativeViews()) {
      props.onLayout?.({ nativeEvent: { layout: PHONE }, persist() {} });
      props.onContentSizeChange?.(PHONE.width, PHONE.height);
    }
  });
  await act(() => jest.advanceTimersByTimeAsync(400));

  // A browser draws a string that is outside Text, but a phone refuses it.
  const outsideText = nativeViews().flatMap(({ type, children }) =>
    type === "Text" ? [] : children,
  );
  expect(outsideText.filter((child) => typeof child === "string")).toEqual([]);
}

const shows = (id) => screen.queryAllByTestId(id).length > 0;
const keptAwake = () => screen.UNSAFE_queryAllByType(KeepAwake).length > 0;
const goBack = () => happen(() => DeviceEventEmitter.emit("hardwareBackPress"));
const becomes = (state) => happen(() => appStateListeners.forEach((listener) => listener(state)));

async function press(...ids) {
  for (const id of ids) await happen(() => fireEvent.press(screen.getAllByTestId(id)[0]));
}

async function launch(records = everyRecord()) {
  const audioSession = { watch: jest.fn(() => () => {}), activate: async () => {} };
  const { services } = await testServices({ sqlite: await sqliteWith(records), audioSession });
  render(<App services={services} />);
  await happen(() => {});
  return { ...services, session: audioSession.watch.mock.lastCall[0] };
}

test.each([
  ["open-key-picker key-7-major", "key-transpose"],
  ["open-setup", "instrument-ronroco"],
  ["open-tempo", "tempo-slider"],
  ["open-patterns", "pattern-name"],
  ["toggle-pattern open-focus", "stroke-guide"],
  ["open-search", "result"],
  ["open-search new-shape", "suggestion-name"],
  ["tab-sequencer entry-drag entry-row", "chord-event"],
  ["tab-sequencer open-bars", "sheet"],
  ["tab-sequencer open-export export-loop", "export-start"],
  ["tab-patterns pattern-menu menu-edit", "pattern-save"],
  ["tab-songs song-menu menu-rename", "dialog-input"],
  ["open-settings picker-grid back open-key-picker", "key-7-major"],
  ["open-settings open-about", "about-version"],
])("after %s, React Native draws %s", async (path, id) => {
  await launch();
  await press(...path.split(" "));
  expect(shows(id)).toBe(true);
});

test("Android's back button closes a dialog, then the sheet under it", async () => {
  await launch();
  await press("tab-sequencer", "open-tempo", "tempo-value");
  await goBack();
  expect(["dialog", "sheet"].filter(shows)).toEqual(["sheet"]);
  await goBack();
  expect(["sheet", "transport-play"].filter(shows)).toEqual(["transport-play"]);
});

test.each(["open-focus", "open-tuner"])(
  "%s keeps the screen awake until the back button",
  async (id) => {
    await launch();
    await press(id);
    expect([shows(id), keptAwake()]).toEqual([false, true]);
    await goBack();
    expect([shows(id), keptAwake()]).toEqual([true, false]);
  },
);

test.each([
  ["an interruption", ({ session }) => happen(session.onInterrupted)],
  ["going to the background", () => becomes("background")],
])("%s stops the song and lets the screen sleep, and it can be played again", async (_, stop) => {
  const phone = await launch();
  const { scheduler } = phone;
  await press("tab-sequencer", "transport-play");
  scheduler.advance(2);
  expect(keptAwake()).toBe(true);

  await stop(phone);
  scheduler.advance(2);
  expect(scheduler.sounded().at(-1).time).toBeLessThan(2.1);
  expect([scheduler.isAwake(), keptAwake()]).toEqual([false, false]);

  await press("transport-play");
  scheduler.advance(1);
  expect(scheduler.sounded().at(-1).time).toBeGreaterThan(4);
});

describe("the tuner", () => {
  test("lets go of the microphone in the background, and listens afresh on return", async () => {
    const { microphone } = await launch();
    await press("open-tuner");
    await happen(() => microphone.play(442.5));
    expect(screen.getByTestId("tuner-note")).toHaveTextContent("A4");
    await becomes("background");
    expect(microphone.isListening()).toBe(false);
    await becomes("active");
    expect([microphone.isListening(), shows("tuner-note")]).toEqual([true, false]);
  });

  test("does not listen for as long as its own note sounds", async () => {
    const { microphone, scheduler } = await launch();
    await press("open-tuner", "tuner-string");
    scheduler.advance(scheduler.voices[0].dampedAt - 0.1);
    await happen(() => microphone.play(294));
    expect(shows("tuner-note")).toBe(false);
    scheduler.advance(0.1);
    await happen(() => microphone.play(294));
    expect(screen.getByTestId("tuner-note")).toHaveTextContent("D4");
  });
});

test.each(LANGUAGES)("plurals in %s need no Intl.PluralRules", async (locale) => {
  await launch({ songs: [songIn("C")], settings: { locale } });
  await press("tab-songs");
  const { count_one, count_other } = STRINGS[locale].songs;
  expect(screen.getByText((count_one ?? count_other).replace("{{count}}", "1"))).toBeOnTheScreen();
});

test("a crash while drawing stops the sound, and trying again brings the app back", async () => {
  const { scheduler } = await launch();
  await press("tab-sequencer", "transport-play", "tab-songs");
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  const broken = jest.spyOn(Intl, "Collator").mockImplementation(() => {
    throw new Error("No collation data");
  });
  await press("order-name");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  scheduler.advance(2);
  expect(scheduler.sounded()).toEqual([]);

  for (const spy of [logged, broken]) spy.mockRestore();
  await press("retry");
  expect(shows("card")).toBe(true);
});
