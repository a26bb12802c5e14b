import type { TimeSource } from '../../src/time/clock';
import type { Cancel } from '../../src/time/feed';

/** Time as simulated hardware has it: true, never stepped and never frozen. */
export type WorldTime = Pick<TimeSource, 'now' | 'after'>;

export interface VirtualTime {
  world: WorldTime;
  /** Time as the app has it. */
  phone: TimeSource;
  /** Moves on, running every timer on the way at its own moment. */
  advance: (ms: number) => void;
  /** Moves on with everything asleep. What fell due runs, once, at the next `advance`. */
  leap: (ms: number) => void;
  /** Holds the phone's timers, as Android does in the background; the world's go on. */
  freezeTimers: (frozen: boolean) => void;
  /** Steps the phone's wall clock. */
  stepWallClock: (ms: number) => void;
  /** How many timers the app has set. */
  timerCount: () => number;
}

interface Timer {
  at: number;
  run: () => void;
  freezes: boolean;
}

const localOffsetMin = (t: number): number => 0 - new Date(t).getTimezoneOffset();

export function createVirtualTime(startAt: number, utcOffsetMin = localOffsetMin): VirtualTime {
  const timers = new Set<Timer>();
  let now = startAt;
  let wallStepMs = 0;
  let frozen = false;

  const scheduler =
    (freezes: boolean) =>
    (delayMs: number, run: () => void): Cancel => {
      const timer = { at: now + Math.max(0, Math.round(delayMs)), run, freezes };
      timers.add(timer);
      return () => void timers.delete(timer);
    };

  function nextDue(until: number): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (timer.at > until || (frozen && timer.freezes)) continue;
      if (!next || timer.at < next.at) next = timer;
    }
    return next;
  }

  function advance(ms: number): void {
    const until = now + Math.round(ms);
    for (let timer = nextDue(until); timer; timer = nextDue(until)) {
      timers.delete(timer);
      now = Math.max(now, timer.at);
      timer.run();
    }
    now = until;
  }

  return {
    world: { now: () => now, after: scheduler(false) },
    phone: {
      now: () => now + wallStepMs,
      monotonicMs: () => now - startAt,
      utcOffsetMin,
      after: scheduler(true),
    },
    advance,
    leap(ms) {
      now += ms;
    },
    freezeTimers(value) {
      frozen = value;
      advance(0);
    },
    stepWallClock(ms) {
      wallStepMs += ms;
    },
    timerCount: () => [...timers].filter(({ freezes }) => freezes).length,
  };
}
