import { haversineM, type Position } from '../../../journey/geodesy';
import type { TrackPoint } from '../../../journey/point';
import { createSieve } from '../../../journey/sieve';
import type { Track } from '../../../journey/track';

/** A step this long near an end may be the GPS finding, or losing, its true position. */
const LEAP_M = 100;
/** The GPS is in doubt for this many counted points at either end, and as many leaps are heeded. */
const DOUBTFUL_POINTS = 15;

/** The first few and the last few of a series. */
function createFringes(): {
  head: TrackPoint[];
  tail: TrackPoint[];
  add: (point: TrackPoint) => void;
} {
  const head: TrackPoint[] = [];
  const tail: TrackPoint[] = [];
  function add(point: TrackPoint): void {
    if (head.length < DOUBTFUL_POINTS) head.push(point);
    if (tail.push(point) > DOUBTFUL_POINTS) tail.shift();
  }
  return { head, tail, add };
}

/**
 * Every place where a journey may really have begun or ended. Its first fix can be yesterday's
 * position and its first good one far down the road, so neither is trusted alone.
 */
export async function possibleEnds({ journey, pages }: Track): Promise<Position[]> {
  const counted = createFringes();
  const afterLeaps = createFringes();
  const beforeLeaps = createFringes();
  const sieve = createSieve(journey.pauses, counted.add);
  let previous: TrackPoint | null = null;
  for await (const { points } of pages()) {
    for (const point of points) {
      sieve.add(point);
      if (previous === null || haversineM(previous, point) > LEAP_M) {
        afterLeaps.add(point);
        if (previous) beforeLeaps.add(previous);
      }
      previous = point;
    }
  }
  sieve.finish();
  if (previous) beforeLeaps.add(previous);

  const sureFromT = counted.head[counted.head.length - 1]?.t ?? Infinity;
  const sureUntilT = counted.tail[0]?.t ?? -Infinity;
  return [
    ...afterLeaps.head.filter(({ t }) => t <= sureFromT),
    ...counted.head.slice(0, 1),
    ...counted.tail.slice(-1),
    ...beforeLeaps.tail.filter(({ t }) => t >= sureUntilT),
  ].filter((point, index, all) => all.indexOf(point) === index);
}
