import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { type History, record, redo, startHistory, undo } from "../lib/history";
import { barTicks, type Ticks } from "../lib/rhythm/meter";
import { type Library, openSong } from "../lib/song/library";
import { reshapeChord } from "../lib/song/sequence";
import type { ChordEvent, Song } from "../lib/song/song";
import { endOf, songTicks, visibleChords } from "../lib/song/timeline";
import type { LibraryStore } from "./libraryStore";

export const ENTRY_MODES = ["row", "drag", "step"] as const;
export const ENTRY_UNITS = ["bar", "beat"] as const;

export interface Selection {
  readonly lane: "chord" | "pattern" | "bar";
  /** Where the selected chord or bar starts. */
  readonly tick: Ticks;
}

type Arrangement = Pick<Song, "bars" | "meter" | "loop" | "chordLane" | "patternLane">;

interface Snapshot {
  readonly arrangement: Arrangement;
  readonly cursor: Ticks;
}

export interface ArrangerState {
  readonly mode: (typeof ENTRY_MODES)[number];
  /** How long a new chord is. */
  readonly unit: (typeof ENTRY_UNITS)[number];
  /** Where step entry writes. */
  readonly cursor: Ticks;
  readonly selection: Selection | null;
  /** The first bar in view, counted from 0. */
  readonly firstBar: number;
  /** A place for the timeline to bring into view. Each request is a new object. */
  readonly sought: { readonly tick: Ticks };
  readonly history: History<Snapshot>;
}

/** The sequencer's working state. It outlives the tab, and is not stored. */
export interface ArrangerStore extends StoreApi<ArrangerState> {
  /** Edits the open song as one step of undo, and moves the cursor if that worked. */
  arrange(change: (song: Song) => Song, cursor?: Ticks): void;
  /** Saves a moved or resized chord, and selects it if that worked. */
  reshape(event: ChordEvent): void;
  /** Selects it and moves the cursor there. Selecting it again lets it go. */
  select(selection: Selection): void;
  rewind(): void;
  undo(): void;
  redo(): void;
}

function arrangementOf({ bars, meter, loop, chordLane, patternLane }: Song): Arrangement {
  return { bars, meter, loop, chordLane, patternLane };
}

function lostSomething(before: Library, now: Library): boolean {
  const { cards } = openSong(now);
  return (
    now.patterns.length < before.patterns.length ||
    openSong(before).cards.some(({ id }) => !cards.some((card) => card.id === id))
  );
}

/** A chord is let go once the cursor moves on. A bar stays selected, as the place to play from. */
function staysSelected({ lane, tick }: Selection, { arrangement, cursor }: Snapshot): boolean {
  return lane === "chord"
    ? tick === cursor && visibleChords(arrangement).some(({ start }) => start === tick)
    : tick < songTicks(arrangement);
}

export function createArrangerStore(library: LibraryStore): ArrangerStore {
  const afresh = (
    song: Song,
  ): Pick<ArrangerState, "cursor" | "selection" | "firstBar" | "history"> => {
    const last = visibleChords(song).at(-1);
    const cursor = last ? endOf(last) : 0;
    return {
      cursor,
      selection: null,
      firstBar: 0,
      history: startHistory({ arrangement: arrangementOf(song), cursor }),
    };
  };
  const store = createStore<ArrangerState>(() => ({
    mode: "step",
    unit: "bar",
    sought: { tick: 0 },
    ...afresh(openSong(library.getState())),
  }));

  // After a change from elsewhere, undoing could bring back events whose card or pattern is gone.
  library.subscribe((now, before) => {
    const song = openSong(now);
    const known = shallow(arrangementOf(song), store.getState().history.present.arrangement);
    if (!known || now.openSongId !== before.openSongId || lostSomething(before, now)) {
      store.setState(afresh(song));
    }
  });

  function travel(
    step: (history: History<Snapshot>, song: Song) => History<Snapshot>,
    selection = store.getState().selection,
  ): void {
    void library.editSong((song) => {
      const before = store.getState();
      const present = { ...before.history.present, cursor: before.cursor };
      const history = step({ ...before.history, present }, song);
      const { arrangement, cursor } = history.present;
      const kept =
        selection && arrangement.meter === song.meter && staysSelected(selection, history.present);
      const stepped = before.mode === "step" && cursor !== before.cursor;
      const written = cursor > before.cursor ? cursor - 1 : cursor;
      store.setState({
        history,
        cursor,
        selection: kept ? selection : null,
        sought: stepped ? { tick: written } : before.sought,
      });
      return { ...song, ...arrangement };
    });
  }

  function arrange(
    change: (song: Song) => Song,
    cursor = store.getState().cursor,
    selection?: Selection,
  ): void {
    travel((history, song) => {
      const changed = change(song);
      const sameBar = Math.floor(cursor / barTicks(song.meter)) * barTicks(changed.meter);
      const place = changed.meter === song.meter ? cursor : sameBar;
      return record(history, {
        arrangement: arrangementOf(changed),
        cursor: Math.min(place, songTicks(changed)),
      });
    }, selection);
  }

  return {
    ...store,
    arrange,
    reshape: (event) =>
      arrange((song) => reshapeChord(song, event), event.start, {
        lane: "chord",
        tick: event.start,
      }),
    select: (wanted) =>
      store.setState(({ selection, cursor }) => ({
        selection: shallow(selection, wanted) ? null : wanted,
        cursor: wanted.lane === "pattern" ? cursor : wanted.tick,
      })),
    rewind: () => store.setState({ cursor: 0, selection: null, sought: { tick: 0 } }),
    undo: () => travel(undo),
    redo: () => travel(redo),
  };
}
