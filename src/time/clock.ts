import type { Cancel } from './feed';

/** The system's clocks and timers. */
export interface TimeSource {
  /** The wall clock in epoch ms. The user or the network may step it either way. */
  now: () => number;
  /** Never steps back, but may stand still while the phone sleeps. */
  monotonicMs: () => number;
  /** Minutes east of UTC in the phone's time zone at that moment. */
  utcOffsetMin: (t: number) => number;
  /** May be frozen for as long as the app is in the background. */
  after: (delayMs: number, run: () => void) => Cancel;
}

export interface Clock extends TimeSource {
  /** The sum of the wall clock's steps back since launch. */
  steppedBackMs: () => number;
  /** The wall clock with those steps undone: for ages and deadlines. */
  steadyNow: () => number;
  /** Keeps to its beat, and does not catch up on beats that were missed. */
  every: (periodMs: number, run: () => void) => Cancel;
  /** Runs what is due. Every fix and Bluetooth packet calls it, as Android freezes timers. */
  tick: () => void;
}

/** The two system clocks are read one after the other, so small differences are no step. */
const LEAST_STEP_MS = 250;

interface Deadline {
  at: number;
  run: () => void;
  cancelTimer: Cancel;
}

export function createClock(source: TimeSource): Clock {
  const deadlines = new Set<Deadline>();
  let lastSkewMs = source.now() - source.monotonicMs();
  let steppedBackMs = 0;

  function steadyNow(): number {
    const now = source.now();
    const skewMs = now - source.monotonicMs();
    if (lastSkewMs - skewMs > LEAST_STEP_MS) steppedBackMs += Math.round(lastSkewMs - skewMs);
    lastSkewMs = skewMs;
    return now + steppedBackMs;
  }

  function withdraw(deadline: Deadline): boolean {
    deadline.cancelTimer();
    return deadlines.delete(deadline);
  }

  function fire(deadline: Deadline): void {
    if (withdraw(deadline)) deadline.run();
  }

  function after(delayMs: number, run: () => void): Cancel {
    const cancelTimer = source.after(delayMs, () => fire(deadline));
    const deadline: Deadline = { at: steadyNow() + delayMs, run, cancelTimer };
    deadlines.add(deadline);
    return () => void withdraw(deadline);
  }

  function every(periodMs: number, run: () => void): Cancel {
    let dueAt = steadyNow() + periodMs;
    let cancel = after(periodMs, function beat() {
      const now = steadyNow();
      dueAt += periodMs * (1 + Math.max(0, Math.floor((now - dueAt) / periodMs)));
      cancel = after(dueAt - now, beat);
      run();
    });
    return () => cancel();
  }

  function tick(): void {
    const now = steadyNow();
    const due: Deadline[] = [];
    deadlines.forEach((deadline) => {
      if (deadline.at <= now) due.push(deadline);
    });
    if (due.length > 0) due.sort((a, b) => a.at - b.at).forEach(fire);
  }

  return {
    ...source,
    steppedBackMs() {
      steadyNow();
      return steppedBackMs;
    },
    steadyNow,
    after,
    every,
    tick,
  };
}
