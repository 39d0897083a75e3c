/** 0, 1, … up to but not including `length`. */
export function indices(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** The item at `index`, going round the list as often as needed, in either direction. */
export function cyclic<T>(items: readonly T[], index: number): T {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError("An empty list has no items to cycle through");
  return item;
}

/** Like `map`, but returns the same list when no item changed, so that nothing is saved or redrawn. */
export function mapChanged<T>(items: readonly T[], change: (item: T) => T): readonly T[] {
  const changed = items.map(change);
  return changed.every((item, index) => item === items[index]) ? items : changed;
}

/** Replaces the item that has the same id, or appends it. */
export function upsert<T extends { readonly id: unknown }>(items: readonly T[], item: T): T[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

/** An id that no item in the list has. Cards and events are numbered within their song. */
export function nextId(items: readonly { readonly id: number }[]): number {
  return items.reduce((highest, { id }) => Math.max(highest, id), 0) + 1;
}
