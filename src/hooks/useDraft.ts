import { useCallback, useState } from "react";
import { record, startHistory, undo } from "../lib/history";

export interface Draft<T> {
  readonly value: T;
  readonly canUndo: boolean;
  change(edit: (value: T) => T): void;
  /** Shows an edit while a finger is still down, without a step of undo. */
  attempt(edit: (value: T) => T): void;
  undo(): void;
}

/** An unsaved value with undo. */
export function useDraft<T>(initial: T): Draft<T> {
  const [state, setState] = useState({
    history: startHistory(initial),
    attempted: null as T | null,
  });
  const change = useCallback((edit: (value: T) => T) => {
    setState(({ history }) => ({
      history: record(history, edit(history.present)),
      attempted: null,
    }));
  }, []);
  const attempt = useCallback((edit: (value: T) => T) => {
    setState(({ history }) => ({ history, attempted: edit(history.present) }));
  }, []);
  return {
    value: state.attempted ?? state.history.present,
    canUndo: state.history.past.length > 0,
    change,
    attempt,
    undo: () => setState(({ history }) => ({ history: undo(history), attempted: null })),
  };
}
