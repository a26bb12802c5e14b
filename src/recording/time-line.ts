import type { Clock } from '../time/clock';
import type { Handset } from './handset';

const DAY_MS = 86_400_000;
/** How far a GPS's time may be from the time line before it is taken to be on another clock. */
const TOLERANCE_MS = 5000;
/** Fixes that were held up come in a rush. Those of another clock stay equally far behind. */
const STEADY = { fixes: 3, forMs: 2000, withinMs: 500 };

interface Phone {
  clock: Clock;
  handset: Handset;
}

/** A journey's one time line, which never runs backwards whatever the phone's clock does. */
export interface TimeLine {
  now: () => number;
  /** Places the time stamp of one of the phone's fixes. */
  ofStamp: (stamp: number) => number;
  /** Places a receiver's time of day, on the nearest date. */
  ofTimeOfDay: (timeOfDayMs: number) => number;
}

/** Gives a function that takes each fix of one GPS, and says whether its clock runs behind. */
function watchLag(): (t: number, present: number) => boolean {
  let run = { lagMs: 0, since: 0, fixes: 0 };
  return (t, present) => {
    const lagMs = present - t;
    if (Math.abs(lagMs - run.lagMs) > STEADY.withinMs) run = { lagMs, since: present, fixes: 0 };
    run.fixes++;
    return lagMs > TOLERANCE_MS && run.fixes >= STEADY.fixes && present - run.since >= STEADY.forMs;
  };
}

function placeStamps(
  { clock, handset }: Phone,
  now: () => number,
  shiftMs: number,
): TimeLine['ofStamp'] {
  const runsBehind = watchLag();
  let steppedWhenAnchoredMs = clock.steppedBackMs();
  let aheadRunning = 0;

  return (stamp) => {
    const present = now();
    const stepMs = clock.steppedBackMs() - steppedWhenAnchoredMs;
    // Some phones stamp fixes by the wall clock and others by GPS time, which no step touches.
    const t = [stamp + shiftMs + stepMs, stamp + shiftMs].find(
      (placed) => placed <= present + TOLERANCE_MS,
    );
    aheadRunning = t === undefined ? aheadRunning + 1 : 0;
    // One wild stamp must not move those that follow it, and in the background any fix may be late.
    const onAnotherClock =
      t === undefined ? aheadRunning > 1 : handset.inFront.get() && runsBehind(t, present);
    if (!onAnotherClock) return t ?? present;
    shiftMs = present - stamp;
    steppedWhenAnchoredMs += stepMs;
    return present;
  };
}

function placeTimesOfDay(now: () => number): TimeLine['ofTimeOfDay'] {
  const runsBehind = watchLag();
  let shiftMs = 0;
  let previousT = now() - 1;

  return (timeOfDayMs) => {
    const present = now();
    const nearest = (t: number): number => t + DAY_MS * Math.round((present - t) / DAY_MS);
    const fits = (t: number): boolean => Math.abs(nearest(t) - present) <= TOLERANCE_MS;
    const t = nearest(timeOfDayMs + shiftMs);
    const wasHeldUp = !runsBehind(t, present) && t > previousT && t < present;
    if (!fits(t) && !wasHeldUp) shiftMs = fits(timeOfDayMs) ? 0 : present - nearest(timeOfDayMs);
    return (previousT = nearest(timeOfDayMs + shiftMs));
  };
}

/** It starts at the wall clock, or just after `continuesFrom` if the clock is behind that. */
export function createTimeLine(phone: Phone, continuesFrom: number): TimeLine {
  const { clock } = phone;
  const behindMs = continuesFrom - clock.now();
  const aheadOfWallMs = behindMs > 0 ? behindMs + 1 : 0;
  const originMs = aheadOfWallMs - clock.steppedBackMs();
  const now = (): number => Math.round(clock.steadyNow() + originMs);
  return {
    now,
    ofStamp: placeStamps(phone, now, aheadOfWallMs),
    ofTimeOfDay: placeTimesOfDay(now),
  };
}
