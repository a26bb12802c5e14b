import { haversineM } from './geodesy';
import type { TrackPoint } from './point';
import { startsSegment } from './segments';
import type { Span } from './span';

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

const secondsBetween = (a: TrackPoint, b: TrackPoint): number => Math.abs(b.t - a.t) / 1000;
const speedBetween = (a: TrackPoint, b: TrackPoint): number =>
  haversineM(a, b) / secondsBetween(a, b);

/** Further than twice the speed so far, plus an acceleration of 1 g, could have carried one. */
function isJump(stepM: number, seconds: number, speedMs: number): boolean {
  return stepM > 50 + 2 * speedMs * seconds + 5 * seconds * seconds;
}

/** The largest group of opening points that lie within reach of one of them. */
function withoutStrays(opening: TrackPoint[]): TrackPoint[] {
  if (opening.length < 3) return opening;
  const speeds = opening.slice(1).map((point, index) => speedBetween(opening[index]!, point));
  const usualSpeedMs = speeds.sort((a, b) => a - b)[(speeds.length - 1) >> 1]!;
  return opening
    .map((a) =>
      opening.filter((b) => !isJump(haversineM(a, b), secondsBetween(a, b), usualSpeedMs)),
    )
    .reduce((largest, group) => (group.length >= largest.length ? group : largest));
}

/** Passes on, in order, the points that count for figures and for the drawn line. */
export function createSieve(
  pauses: readonly Span[],
  onPoint: (point: TrackPoint) => void,
  leastStepMs = LEAST_STEP_MS,
): Sieve {
  let opening: TrackPoint[] | null = [];
  let previous: TrackPoint | null = null;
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

  function closeOpening(): void {
    if (opening === null) return;
    const kept = withoutStrays(opening);
    opening = null;
    previous = kept[kept.length - 1] ?? null;
    previousSpeedMs = previous && kept.length > 1 ? speedBetween(kept[0]!, previous) : 0;
    jumpsRunning = 0;
    kept.forEach((point) => onPoint(point));
  }

  function follow(from: TrackPoint, point: TrackPoint): void {
    const stepM = haversineM(from, point);
    const seconds = secondsBetween(from, point);
    if (isJump(stepM, seconds, previousSpeedMs) && jumpsRunning++ < MOST_JUMPS_RUNNING) return;
    jumpsRunning = 0;
    previous = point;
    previousSpeedMs = stepM / seconds;
    onPoint(point);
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

  return { add, finish: closeOpening };
}
