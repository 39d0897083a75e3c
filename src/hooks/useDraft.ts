import { useCallback, useState } from "react";
import { type History, record, startHistory, undo } from "../lib/history";

export interface Draft<T> {
  readonly value: T;
  readonly canUndo: boolean;
  change(edit: (value: T) => T): void;
  /** Shows an edit that is still under way, without a step of undo. */
  attempt(edit: (value: T) => T): void;
  undo(): void;
}

function showing<T>(history: History<T>): { history: History<T>; value: T } {
  return { history, value: history.present };
}

/** An edit that changes nothing is no step of undo. */
function keep<T>(history: History<T>, value: T): History<T> {
  return value === history.present ? history : record(history, value);
}

/** An unsaved value with undo. Edits and undo both start from what is shown. */
export function useDraft<T>(initial: T): Draft<T> {
  const [state, setState] = useState(() => showing(startHistory(initial)));
  const change = useCallback((edit: (value: T) => T) => {
    setState(({ history, value }) => showing(keep(history, edit(value))));
  }, []);
  const attempt = useCallback((edit: (value: T) => T) => {
    setState(({ history, value }) => ({ history, value: edit(value) }));
  }, []);
  return {
    value: state.value,
    canUndo: state.history.past.length > 0 || state.value !== state.history.present,
    change,
    attempt,
    undo: () => setState(({ history, value }) => showing(undo(keep(history, value)))),
  };
}
