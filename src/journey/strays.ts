import { haversineM } from './geodesy';
import type { TrackPoint } from './point';

/** Fewer fixes than this cannot outvote a stray among them. */
export const QUORUM = 3;

export const secondsBetween = (a: TrackPoint, b: TrackPoint): number => Math.abs(b.t - a.t) / 1000;

export const speedBetween = (a: TrackPoint, b: TrackPoint): number =>
  a === b ? 0 : haversineM(a, b) / secondsBetween(a, b);

const reachM = (seconds: number, speedMs: number): number => 50 + 2 * speedMs * seconds;

/** Further than twice the speed so far, plus an acceleration of 1 g, could have carried one. */
export function isJump(stepM: number, seconds: number, speedMs: number): boolean {
  return stepM > reachM(seconds, speedMs) + 5 * seconds * seconds;
}

/** The largest group of a segment's opening points that lie within reach of one of them. */
export function withoutStrays(opening: TrackPoint[]): TrackPoint[] {
  if (opening.length < QUORUM) return opening;
  const speeds = opening.slice(1).map((point, index) => speedBetween(opening[index]!, point));
  const usualSpeedMs = speeds.sort((a, b) => a - b)[(speeds.length - 1) >> 1]!;
  return opening
    .map((a) =>
      opening.filter((b) => !isJump(haversineM(a, b), secondsBetween(a, b), usualSpeedMs)),
    )
    .reduce((largest, group) => (group.length >= largest.length ? group : largest));
}

/** Whether the way through a fix that stands alone between gaps is too fast for the track after it. */
export function isDetour(
  before: TrackPoint | null,
  lone: TrackPoint,
  after: TrackPoint[],
): boolean {
  const [from, to] = [before ?? lone, after[0]!];
  const speedMs = Math.max(
    speedBetween(to, after[after.length - 1]!),
    before ? speedBetween(before, to) : 0,
  );
  return haversineM(from, lone) + haversineM(lone, to) > reachM(secondsBetween(from, to), speedMs);
}
