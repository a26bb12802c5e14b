import { createClimb } from './climb';
import { haversineM } from './geodesy';
import type { TrackPoint } from './point';
import { LONGEST_STEP_MS, pausedBetween } from './segments';
import type { Span } from './span';
import { speedBetween } from './strays';

const MOVING_ABOVE_MS = 0.5;
/** At rest, a position must drift at least this far before it counts as distance. */
const LEAST_DRIFT_M = 10;
/** The top speed is the median of this many, so that one or two wild values do not set it. */
const SPEED_WINDOW = 5;

/** The figures of a journey up to one of its counted points. */
export interface Step {
  point: TrackPoint;
  /** Counted from 0. */
  segment: number;
  /** As reported, or else from the positions. */
  speedMs: number | null;
  distanceM: number;
  movingS: number;
  maxSpeedMs: number;
  elevGainM: number;
  elevLossM: number;
}

/** Gives the function that takes each point that passed the sieve. */
export function createOdometer(pauses: readonly Span[]): (point: TrackPoint) => Step {
  const climb = createClimb();
  const recentSpeeds = new Array<number>(SPEED_WINDOW).fill(0);
  let speedCount = 0;
  let previous: TrackPoint | null = null;
  let beforePrevious: TrackPoint | null = null;
  let reportsSpeed = false;
  // Where distance was last counted. It stays put at rest, so that jitter adds nothing.
  let anchor: TrackPoint;
  let segment = -1;
  let distanceM = 0;
  let movingMs = 0;
  let maxSpeedMs = 0;

  function noteSpeed(speedMs: number): void {
    recentSpeeds[speedCount++ % SPEED_WINDOW] = speedMs;
    if (speedMs <= maxSpeedMs) return;
    const median = [...recentSpeeds].sort((a, b) => a - b)[SPEED_WINDOW >> 1]!;
    maxSpeedMs = Math.max(maxSpeedMs, median);
  }

  /** From the positions alone. A short hop there and back again is no movement. */
  function paceOf(point: TrackPoint, awayM: number, jitterM: number): number {
    const hoppedBack =
      beforePrevious &&
      awayM <= jitterM &&
      speedBetween(beforePrevious, point) <= MOVING_ABOVE_MS / 2;
    return hoppedBack ? 0 : (awayM * 1000) / (point.t - anchor.t);
  }

  /** Returns the speed at the point. */
  function travel(from: TrackPoint, point: TrackPoint): number {
    const stepMs = point.t - from.t;
    const stepM = haversineM(from, point);
    const stepSpeedMs = (stepM * 1000) / stepMs;
    const awayM = anchor === from ? stepM : haversineM(anchor, point);
    const afterGap = stepMs > LONGEST_STEP_MS;
    const jitterM = Math.max(LEAST_DRIFT_M, (point.accuracyM ?? 0) + (anchor.accuracyM ?? 0));
    // Some files give 0 for every speed. The first that is not shows that this track does not.
    reportsSpeed ||= !!point.speedMs;
    const reportedMs = reportsSpeed || stepM <= jitterM ? point.speedMs : null;
    const paceMs = afterGap ? stepSpeedMs : (reportedMs ?? paceOf(point, awayM, jitterM));
    const moving = paceMs > MOVING_ABOVE_MS;
    if (afterGap) segment++;
    if (moving) movingMs += stepMs;
    if (moving || awayM > jitterM) {
      distanceM += awayM;
      anchor = point;
    }
    const speedMs = reportedMs ?? stepSpeedMs;
    noteSpeed(speedMs);
    return speedMs;
  }

  return (point) => {
    let { speedMs } = point;
    if (previous === null || pausedBetween(pauses, previous.t, point.t)) {
      segment++;
      anchor = point;
      climb.restart();
    } else {
      speedMs = travel(previous, point);
      // Two antennas disagree by metres, which is no hill.
      if (point.source !== previous.source) climb.restart();
    }
    if (point.altM !== null) climb.smooth(point.t, point.altM);
    if (anchor === point) climb.count();
    beforePrevious = previous;
    previous = point;
    return {
      point,
      segment,
      speedMs,
      distanceM,
      movingS: movingMs / 1000,
      maxSpeedMs,
      elevGainM: climb.gainM,
      elevLossM: climb.lossM,
    };
  };
}
