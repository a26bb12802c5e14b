import { createClimb } from './climb';
import { haversineM } from './geodesy';
import type { TrackPoint } from './point';
import { LONGEST_STEP_MS, pausedBetween } from './segments';
import type { Span } from './span';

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

  /** Returns the speed at the point. */
  function travel(from: TrackPoint, point: TrackPoint): number {
    const stepMs = point.t - from.t;
    const stepM = haversineM(from, point);
    const stepSpeedMs = (stepM * 1000) / stepMs;
    const awayM = anchor === from ? stepM : haversineM(anchor, point);
    const afterGap = stepMs > LONGEST_STEP_MS;
    const paceMs = afterGap
      ? stepSpeedMs
      : (point.speedMs ?? (awayM * 1000) / (point.t - anchor.t));
    const moving = paceMs > MOVING_ABOVE_MS;
    if (afterGap) segment++;
    if (moving) movingMs += stepMs;
    const doubtM = (point.accuracyM ?? 0) + (anchor.accuracyM ?? 0);
    if (moving || awayM > Math.max(LEAST_DRIFT_M, doubtM)) {
      distanceM += awayM;
      anchor = point;
    }
    const speedMs = point.speedMs ?? stepSpeedMs;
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
