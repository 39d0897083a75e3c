/** Asked wherever a spelling can mean two things, with the likelier answer. */
export type Doubt = (likely: boolean) => boolean;

/** A reading that needs more unlikely answers than this is no longer plausible. */
const MOST_UPSETS = 2;

/** Runs a reader once for each way of settling its doubts, the likeliest way first. */
export function everyReading<Reading>(read: (doubt: Doubt) => Reading | null): Reading[] {
  const readings: Reading[] = [];
  const waiting: (readonly number[])[] = [[]];
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const upsets = next;
    let doubts = 0;
    const reading = read((likely) => likely !== upsets.includes(doubts++));
    if (reading !== null) readings.push(reading);
    if (upsets.length === MOST_UPSETS) continue;
    for (let later = (upsets.at(-1) ?? -1) + 1; later < doubts; later++) {
      waiting.push([...upsets, later]);
    }
  }
  return readings;
}
