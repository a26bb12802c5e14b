import type { Clock } from '../../time/clock';
import type { Cancel } from '../../time/feed';

const PERIOD_MS = 1000;
/** How far ahead of its beat a value may be. The radio delays packets unevenly. */
const JITTER_MS = 500;

/** Lets one value a second through. Of those that come too soon, the latest waits for its turn. */
export function oncePerSecond<T>(clock: Clock, pass: (value: T) => void): (value: T) => void {
  let beatAt = -Infinity;
  let latest: T;
  let cancelWait: Cancel | undefined;

  function passLatest(): void {
    cancelWait?.();
    cancelWait = undefined;
    beatAt = Math.max(beatAt, clock.steadyNow()) + PERIOD_MS;
    pass(latest);
  }

  return (value) => {
    latest = value;
    const waitMs = beatAt - JITTER_MS - clock.steadyNow();
    if (waitMs <= 0) passLatest();
    else cancelWait ??= clock.after(waitMs, passLatest);
  };
}
