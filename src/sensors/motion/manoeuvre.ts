import { RADIANS_PER_DEGREE, wrapDegrees } from '../../journey/geodesy';
import type { Fix } from '../../journey/point';
import type { Clock } from '../../time/clock';
import { GRAVITY_MS2, type Force } from './accelerometer';

/** Over less time than this, the noise between fixes outweighs the change. */
const LEAST_STEP_MS = 750;
/** Over more time than this, a change says nothing about now. */
const LONGEST_STEP_MS = 3500;
/** More slowly than this, a heading is mostly noise. */
const LEAST_TURNING_SPEED_MS = 5;
/** More than this is a fault of the GPS. It would take a bank of 70°. */
const GREATEST_G = 2.75;

interface Rate {
  add: (t: number, value: number) => void;
  /** 0 when it is not known. */
  perSecond: () => number;
}

interface Manoeuvre {
  add: (fix: Fix) => void;
  /** What a level body on this track would feel: to the right, ahead and up. */
  force: () => Force;
}

function createRate(clock: Clock, difference: (to: number, from: number) => number): Rate {
  let earlier = { t: -Infinity, value: 0 };
  let perSecond = 0;
  let knownAt = -Infinity;
  return {
    add(t, value) {
      const stepMs = t - earlier.t;
      const follows = Math.abs(stepMs) <= LONGEST_STEP_MS;
      if (follows && stepMs < LEAST_STEP_MS) return;
      perSecond = follows ? (1000 * difference(value, earlier.value)) / stepMs : 0;
      knownAt = clock.steadyNow();
      earlier = { t, value };
    },
    perSecond: () => (clock.steadyNow() - knownAt > LONGEST_STEP_MS ? 0 : perSecond),
  };
}

function believableG(accelerationMs2: number): number {
  const g = accelerationMs2 / GRAVITY_MS2;
  return Math.abs(g) <= GREATEST_G ? g : 0;
}

/** Follows how the GPS track speeds up and turns. */
export function createManoeuvre(clock: Clock): Manoeuvre {
  const speeding = createRate(clock, (to, from) => to - from);
  const turning = createRate(clock, (to, from) => wrapDegrees(to - from) * RADIANS_PER_DEGREE);
  let latestSpeedMs = 0;
  return {
    add({ t, speedMs, headingDeg }) {
      if (speedMs === null) return;
      latestSpeedMs = speedMs;
      speeding.add(t, speedMs);
      if (headingDeg !== null && speedMs >= LEAST_TURNING_SPEED_MS) turning.add(t, headingDeg);
    },
    force: () => [
      believableG(latestSpeedMs * turning.perSecond()),
      believableG(speeding.perSecond()),
      1,
    ],
  };
}
