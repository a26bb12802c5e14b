import type { Clock } from './clock';
import type { Cancel } from './feed';

interface MachineClock {
  setTimeout: (run: () => void, delayMs: number) => Cancel;
  clearTimeout: (cancel: Cancel) => void;
}

/** The `clock` option of an XState actor, so that its `after` delays survive frozen timers. */
export function machineClock(clock: Clock): MachineClock {
  return {
    setTimeout: (run, delayMs) => clock.after(delayMs, run),
    clearTimeout: (cancel) => cancel(),
  };
}
