import { haversineM, type Position } from '../../../journey/geodesy';
import type { TrackPoint } from '../../../journey/point';
import { pausedBetween } from '../../../journey/segments';
import { createSieve } from '../../../journey/sieve';
import type { Span } from '../../../journey/span';
import type { StoredTrack, Track } from '../../../journey/track';

/** A step this long near an end may be the GPS finding, or losing, its true position. */
const LEAST_LEAP_M = 100;
/** Every point is checked against every zone, so only this many of the longest pauses get one. */
const MOST_STOPS = 100;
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

function longestOf(pauses: Span[]): Span[] {
  const longestFirst = [...pauses].sort((a, b) => b.to - b.from - (a.to - a.from));
  return longestFirst.slice(0, MOST_STOPS).sort((a, b) => a.from - b.from);
}

/**
 * Every place where a journey may really have begun or ended. Its first fix can be yesterday's
 * position and its first good one far down the road, so neither is trusted alone. A pause may be
 * where it ended before it was continued or merged.
 */
async function endsOf({ journey, pages }: Track): Promise<Position[]> {
  const counted = createFringes();
  const afterLeaps = createFringes();
  const beforeLeaps = createFringes();
  const sieve = createSieve(journey.pauses, counted.add);
  // A track that is logged rarely has long steps throughout.
  const leapM = Math.max(LEAST_LEAP_M, (3 * journey.distanceM) / (journey.pointCount || 1));
  const stops = longestOf(journey.pauses);
  const aroundStops: TrackPoint[] = [];
  let previous: TrackPoint | null = null;
  for await (const { points } of pages()) {
    for (const point of points) {
      sieve.add(point);
      if (previous && pausedBetween(stops, previous.t, point.t)) aroundStops.push(previous, point);
      if (previous === null || haversineM(previous, point) > leapM) {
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
    ...aroundStops,
    ...counted.tail.slice(-1),
    ...beforeLeaps.tail.filter(({ t }) => t >= sureUntilT),
  ].filter((point, index, all) => all.indexOf(point) === index);
}

/** A trim does not make the place where a journey began any less the user's home. */
export async function possibleEnds(track: StoredTrack): Promise<Position[]> {
  const before = track.journey.untrimmed
    ? await endsOf({ ...track, pages: track.untrimmedPages })
    : [];
  return [...before, ...(await endsOf(track))];
}
