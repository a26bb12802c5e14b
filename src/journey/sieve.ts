import { haversineM } from './geodesy';
import type { TrackPoint } from './point';
import { pausedBetween, startsSegment } from './segments';
import type { Span } from './span';
import { isDetour, isJump, QUORUM, secondsBetween, speedBetween, withoutStrays } from './strays';

export const WORST_ACCURACY_M = 50;
/** Closer together than this, the noise between fixes outweighs the movement. */
const LEAST_STEP_MS = 750;
const ENOUGH_SATELLITES = 5;
/** After this long with too few satellites, poor fixes are better than none. */
const SATELLITE_PATIENCE_MS = 300_000;
/** After this many, it is the earlier position that was wrong. */
const MOST_JUMPS_RUNNING = 5;
/** A segment's first fixes have no past to be judged by, so this many judge each other. */
const OPENING_POINTS = 5;

export interface Sieve {
  add: (point: TrackPoint) => void;
  /** Passes on the points that were still waiting for later ones. */
  finish: () => void;
}

/** Passes on, in order, the points that count for figures and for the drawn line. */
export function createSieve(
  pauses: readonly Span[],
  onPoint: (point: TrackPoint) => void,
  leastStepMs = LEAST_STEP_MS,
): Sieve {
  let opening: TrackPoint[] | null = [];
  let previous: TrackPoint | null = null;
  let lastPassed: TrackPoint | null = null;
  /** A segment of one fix, which only the next segment can judge. */
  let lone: TrackPoint | undefined;
  let previousSpeedMs = 0;
  let jumpsRunning = 0;
  let enoughSatellitesAt = -Infinity;

  function isPoor({ t, accuracyM, satellites }: TrackPoint): boolean {
    if (accuracyM !== null && accuracyM > WORST_ACCURACY_M) return true;
    if (satellites === null) return false;
    if (satellites < ENOUGH_SATELLITES) return t - enoughSatellitesAt <= SATELLITE_PATIENCE_MS;
    enoughSatellitesAt = t;
    return false;
  }

  function pass(point: TrackPoint): void {
    lastPassed = point;
    onPoint(point);
  }

  function settleLone(after: TrackPoint[]): void {
    if (!lone) return;
    const canJudge =
      after.length >= QUORUM && !pausedBetween(pauses, (lastPassed ?? lone).t, after[0]!.t);
    if (!canJudge || !isDetour(lastPassed, lone, after)) pass(lone);
    lone = undefined;
  }

  function closeOpening(): void {
    if (opening === null) return;
    const kept = withoutStrays(opening);
    opening = null;
    previous = kept[kept.length - 1] ?? null;
    previousSpeedMs = previous ? speedBetween(kept[0]!, previous) : 0;
    jumpsRunning = 0;
    settleLone(kept);
    if (kept.length === 1) [lone] = kept;
    else kept.forEach(pass);
  }

  function follow(from: TrackPoint, point: TrackPoint): void {
    const stepM = haversineM(from, point);
    const seconds = secondsBetween(from, point);
    if (isJump(stepM, seconds, previousSpeedMs) && jumpsRunning++ < MOST_JUMPS_RUNNING) return;
    jumpsRunning = 0;
    previous = point;
    previousSpeedMs = stepM / seconds;
    pass(point);
  }

  function add(point: TrackPoint): void {
    if (isPoor(point) || (previous && point.t - previous.t < leastStepMs)) return;
    if (previous && startsSegment(pauses, previous.t, point.t)) {
      closeOpening();
      opening = [];
    }
    if (opening) {
      previous = point;
      if (opening.push(point) === OPENING_POINTS) closeOpening();
    } else if (previous) {
      follow(previous, point);
    }
  }

  return {
    add,
    finish() {
      closeOpening();
      settleLone([]);
    },
  };
}
