import type { Position } from '../../../journey/geodesy';
import type { TrackPoint } from '../../../journey/point';
import { WORST_ACCURACY_M } from '../../../journey/sieve';
import type { Span } from '../../../journey/span';
import type { Track } from '../../../journey/track';
import { inZones } from './zone';

/** A briefer outing from a zone is a stray fix, and those scatter around the true position. */
const LEAST_SHOWN_MS = 5000;

/** The stretches of a journey outside the zones, in order, each from a point to a point. */
export async function shownSpans({ journey, pages }: Track, zones: Position[]): Promise<Span[]> {
  const firstT = journey.start?.t ?? -Infinity;
  const lastT = journey.end?.t ?? Infinity;

  function isHidden(point: TrackPoint): boolean {
    const { t, accuracyM } = point;
    const doubtM = accuracyM !== null && accuracyM > WORST_ACCURACY_M ? accuracyM : 0;
    return t < firstT || t > lastT || inZones(zones, point, doubtM);
  }

  const spans: Span[] = [];
  let open: Span | null = null;
  for await (const { points } of pages()) {
    for (const point of points) {
      if (isHidden(point)) open = null;
      else if (open) open.to = point.t;
      else spans.push((open = { from: point.t, to: point.t }));
    }
  }
  return spans.filter(({ from, to }) => to - from >= LEAST_SHOWN_MS);
}
