import type { Clock } from '../time/clock';

const DAY_MS = 86_400_000;
/** How far a GPS's time may be from the time line before it is taken to be on another clock. */
const TOLERANCE_MS = 5000;

/** A journey's one time line, which never runs backwards whatever the phone's clock does. */
export interface TimeLine {
  now: () => number;
  /** Places the time stamp of one of the phone's fixes. */
  ofStamp: (stamp: number) => number;
  /** Places a receiver's time of day, on the nearest date. */
  ofTimeOfDay: (timeOfDayMs: number) => number;
}

/** It starts at the wall clock, or at `notBefore` when a journey that is continued ended later. */
export function createTimeLine(clock: Clock, notBefore = -Infinity): TimeLine {
  const originMs = Math.max(0, notBefore - clock.now()) - clock.steppedBackMs();
  const aheadOfWallMs = (): number => originMs + clock.steppedBackMs();
  const now = (): number => Math.round(clock.steadyNow() + originMs);
  let stampsAheadMs = 0;
  let receiverShiftMs = 0;

  function ofStamp(stamp: number): number {
    const present = now();
    // Some phones stamp fixes by the wall clock and others by GPS time, which no step touches.
    const placed = [stamp + aheadOfWallMs(), stamp, stamp - stampsAheadMs].find(
      (t) => t <= present + TOLERANCE_MS,
    );
    if (placed !== undefined) return placed;
    stampsAheadMs = stamp - present;
    return present;
  }

  function ofTimeOfDay(timeOfDayMs: number): number {
    const present = now();
    const nearest = (t: number): number => t + DAY_MS * Math.round((present - t) / DAY_MS);
    const fits = (t: number): boolean => Math.abs(nearest(t) - present) <= TOLERANCE_MS;
    if (!fits(timeOfDayMs + receiverShiftMs)) {
      receiverShiftMs = fits(timeOfDayMs) ? 0 : present - nearest(timeOfDayMs);
    }
    return nearest(timeOfDayMs + receiverShiftMs);
  }

  return { now, ofStamp, ofTimeOfDay };
}
