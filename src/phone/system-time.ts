import type { TimeSource } from '../time/clock';

export const systemTime: TimeSource = {
  now: () => Date.now(),
  monotonicMs: () => performance.now(),
  utcOffsetMin: (t) => 0 - new Date(t).getTimezoneOffset(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
