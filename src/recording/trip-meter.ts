import type { Journey } from '../journey/journey';
import type { Step } from '../journey/odometer';
import type { Page } from '../journey/page';
import { bareFix, type TrackPoint } from '../journey/point';
import type { Span } from '../journey/span';
import { createStatistics } from '../journey/statistics';

interface Count {
  /** Takes points in time order. */
  add: (point: TrackPoint) => void;
  distanceM: () => number;
  speedMs: () => number | null;
}

/** The distance so far, by the same fold as the one that is saved. */
export interface TripMeter extends Count {
  /** Counts anew from the stored points up to now, which include those that came late. */
  recount: (pages: AsyncIterable<Page>) => Promise<void>;
}

function startCount(pauses: readonly Span[], before: Journey | null): Count {
  let step: Step | null = null;
  const { addPoint } = createStatistics(pauses, (counted) => (step = counted));
  if (before?.end)
    addPoint({ ...bareFix(before.end.t, before.end.lat, before.end.lon), source: before.source });
  return {
    add: addPoint,
    distanceM: () => (before?.distanceM ?? 0) + (step?.distanceM ?? 0),
    speedMs: () => step?.speedMs ?? null,
  };
}

/** `before` is what a journey that is continued had come to. */
export function createTripMeter(pauses: readonly Span[], before: Journey | null): TripMeter {
  let count = startCount(pauses, before);
  let duringRecount: TrackPoint[] | null = null;

  return {
    add(point) {
      count.add(point);
      duringRecount?.push(point);
    },
    distanceM: () => count.distanceM(),
    speedMs: () => count.speedMs(),
    async recount(pages) {
      const fresh = startCount(pauses, null);
      duringRecount = [];
      try {
        for await (const { points } of pages) points.forEach(fresh.add);
        duringRecount.forEach(fresh.add);
        count = fresh;
      } finally {
        duringRecount = null;
      }
    },
  };
}
