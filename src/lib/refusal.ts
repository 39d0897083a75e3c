export type RefusalReason = "paletteFull" | "slotsFull" | "songFull" | "replaceOverflows";

/** Thrown by an edit that would pass a limit. Nothing has changed, and the user is told why. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
