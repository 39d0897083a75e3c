import { PRESETS } from "../src/lib/rhythm/presets";
import { createStrings } from "../src/lib/sound/strings";
import { startTake, steerTake, takePosition, takeScore } from "../src/lib/sound/take";
import { createTransport } from "../src/lib/sound/transport";
import { createRecordingScheduler } from "./recordingScheduler";

/** Plays a song through the live transport, from time 0 on a clock that the test moves. */
export function playing(song, { fromBar = 0, ...switches } = {}) {
  const scheduler = createRecordingScheduler();
  const transport = createTransport(
    scheduler,
    createStrings(scheduler),
    () => (player.ended = true),
  );
  let wish = { song, patterns: PRESETS, looping: false, metronome: false, ...switches };
  let take = startTake(wish, fromBar, song.countIn, 0);
  transport.perform(takeScore(take), 0);

  const player = {
    ended: false,
    until(time) {
      scheduler.advance(time - scheduler.now());
      return player;
    },
    steer(change) {
      wish = { ...wish, ...change };
      take = steerTake(take, wish, scheduler.now());
      transport.perform(takeScore(take), scheduler.now());
      return player;
    },
    position: () => takePosition(take, scheduler.now()),
    /** The voices that have begun. */
    heard: () => scheduler.sounded().filter(({ time }) => time < scheduler.now()),
  };
  return player;
}
