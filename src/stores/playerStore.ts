import { createStore, type StoreApi } from "zustand/vanilla";
import type { Seconds } from "../lib/rhythm/meter";
import {
  ALL_COURSES,
  type CourseMask,
  plainStep,
  patternAt,
  samePattern,
  type Step,
} from "../lib/rhythm/pattern";
import { type Library, openSong } from "../lib/song/library";
import type { CardId } from "../lib/song/song";
import {
  type Groove,
  type GroovePosition,
  groovePosition,
  grooveScore,
  type GrooveWish,
  startGroove,
  steerGroove,
} from "../lib/sound/groove";
import { type Direction, SAMPLE_RATE } from "../lib/sound/samples";
import { createStrings } from "../lib/sound/strings";
import { type Fingering, fingeringOf, notesOf } from "../lib/sound/stroke";
import {
  startTake,
  steerTake,
  type Take,
  type TakePosition,
  takePosition,
  takeScore,
  type TakeWish,
} from "../lib/sound/take";
import { createTransport } from "../lib/sound/transport";
import type { Scheduler } from "../services/scheduler";
import type { OutputStore } from "./outputStore";

export interface PlayerState {
  /** Only one thing plays at a time. */
  readonly activity: "held" | "preview" | "song" | null;
  readonly looping: boolean;
  readonly metronome: boolean;
}

/** Every method reaches the sound before it changes any state. */
export interface PlayerStore extends StoreApi<PlayerState> {
  strum(fingering: Fingering, direction?: Direction, strings?: CourseMask): void;
  /** Loops the song's pattern on a card until the returned function is called. The newest hold wins. */
  hold(cardId: CardId): () => void;
  /** Loops a pattern. An edit of the one that is playing keeps the beat, and another starts at once. */
  preview(wish: GrooveWish): void;
  /** After the count-in, unless the song is already playing. */
  playSong(fromBar: number): void;
  /** Cancels what is queued and lets the last chord ring. */
  stop(): void;
  /** Stops the strings too, so that nothing resumes ringing when the sound comes back. */
  silence(): void;
  groovePosition(): GroovePosition | null;
  songPosition(): TakePosition | null;
}

/** Time for notes to reach the audio thread, so that the first ones are not late. */
const TOUCH_LEAD: Seconds = 0.005;
const SONG_LEAD: Seconds = 0.06;

export function createPlayerStore(
  scheduler: Scheduler,
  output: OutputStore,
  library: StoreApi<Library>,
): PlayerStore {
  const store = createStore<PlayerState>(() => ({
    activity: null,
    looping: false,
    metronome: false,
  }));
  const strings = createStrings(scheduler);
  const transport = createTransport(scheduler, strings, () => store.setState({ activity: null }));
  const soon = (): Seconds => scheduler.now() + TOUCH_LEAD;
  const activity = (): PlayerState["activity"] => store.getState().activity;

  let groove: Groove | null = null;
  let take: Take | null = null;
  let holds: { readonly cardId: CardId }[] = [];
  /** Until then, holding a card again carries on in phase. */
  let inPhaseUntil: Seconds = -Infinity;
  let strums = 0;

  function strike(step: Step, fingering: Fingering): void {
    strings.sound(
      notesOf({ step, fingering, time: soon(), room: Infinity, roomy: true, seed: ++strums }),
    );
  }

  function loop(kind: "held" | "preview", wish: GrooveWish, inPhase: boolean): void {
    const time = soon();
    const { seed } = openSong(library.getState());
    groove = groove && inPhase ? steerGroove(groove, wish, time) : startGroove(wish, time, seed);
    transport.perform(grooveScore(groove), time);
    inPhaseUntil = -Infinity;
    store.setState({ activity: kind });
  }

  function followHolds(): void {
    const { cards, setup, tempo, activePattern } = openSong(library.getState());
    const card = cards.find(({ id }) => id === holds.at(-1)?.cardId);
    if (card) {
      const pattern = patternAt(library.getState().patterns, activePattern);
      const wish = { pattern, tempo, fingering: fingeringOf(card, setup) };
      output.whenAwake(() => loop("held", wish, activity() === "held" || soon() < inPhaseUntil));
    } else {
      const sounded = activity() === "held";
      stop();
      if (sounded) inPhaseUntil = soon() + 60 / tempo;
    }
  }

  function takeWish(): TakeWish {
    const { looping, metronome } = store.getState();
    return {
      song: openSong(library.getState()),
      patterns: library.getState().patterns,
      looping,
      metronome,
    };
  }

  function followSong(): void {
    if (!take || activity() !== "song") return;
    const time = soon();
    take = steerTake(take, takeWish(), time);
    transport.perform(takeScore(take), time);
  }

  function stop(): void {
    // A frame later, so that a press that is over before the clock has moved keeps its stroke.
    transport.perform(null, soon() + 1 / SAMPLE_RATE);
    output.forgetWaiting();
    holds = [];
    inPhaseUntil = -Infinity;
    store.setState({ activity: null });
  }

  library.subscribe((now, before) => {
    if (now.openSongId !== before.openSongId) stop();
    else if (holds.length > 0) followHolds();
    else followSong();
  });
  store.subscribe((now, before) => {
    if (now.looping !== before.looping || now.metronome !== before.metronome) followSong();
  });

  return {
    ...store,
    stop,

    silence() {
      stop();
      strike(plainStep("rest"), { setup: openSong(library.getState()).setup, frets: null });
    },

    strum: (fingering, direction = "down", courses = ALL_COURSES) =>
      output.whenAwake(() => {
        if (activity()) stop();
        strike({ ...plainStep(direction), strings: courses }, fingering);
      }),

    hold(cardId) {
      const hold = { cardId };
      holds.push(hold);
      followHolds();
      return () => {
        const wasNewest = holds.at(-1) === hold;
        holds = holds.filter((other) => other !== hold);
        if (wasNewest) followHolds();
      };
    },

    preview: (wish) =>
      output.whenAwake(() => {
        holds = [];
        const previewed = activity() === "preview" ? groove?.playing.pattern : undefined;
        loop("preview", wish, previewed !== undefined && samePattern(previewed, wish.pattern));
      }),

    playSong: (fromBar) =>
      output.whenAwake(() => {
        const wish = takeWish();
        const countIn = activity() === "song" ? 0 : wish.song.countIn;
        stop();
        take = startTake(wish, fromBar, countIn, scheduler.now() + SONG_LEAD);
        transport.perform(takeScore(take), soon());
        store.setState({ activity: "song" });
      }),

    groovePosition: () =>
      groove && (activity() === "held" || activity() === "preview")
        ? groovePosition(groove, scheduler.now())
        : null,
    songPosition: () =>
      take && activity() === "song" ? takePosition(take, scheduler.now()) : null,
  };
}
