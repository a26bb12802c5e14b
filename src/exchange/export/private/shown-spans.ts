import type { Position } from '../../../journey/geodesy';
import type { TrackPoint } from '../../../journey/point';
import { WORST_ACCURACY_M } from '../../../journey/sieve';
import type { Span } from '../../../journey/span';
import type { Track } from '../../../journey/track';
import { inZones } from './zone';

/** A briefer outing from a zone is a stray fix, and those scatter around the true position. */
const LEAST_SHOWN_MS = 5000;

/** Whether a poor fix is unsure enough of itself to have been taken inside a zone. */
export function mayBeInZones(zones: Position[], point: TrackPoint): boolean {
  const doubtM = point.accuracyM ?? 0;
  return doubtM > WORST_ACCURACY_M && inZones(zones, point, doubtM);
}

/** The stretches of a journey outside the zones, in order, each from a point to a point. */
export async function shownSpans({ journey, pages }: Track, zones: Position[]): Promise<Span[]> {
  const firstT = journey.start?.t ?? -Infinity;
  const lastT = journey.end?.t ?? Infinity;

  const spans: Span[] = [];
  let open: Span | null = null;
  for await (const { points } of pages()) {
    for (const point of points) {
      if (point.t < firstT || point.t > lastT || inZones(zones, point)) open = null;
      else if (mayBeInZones(zones, point)) continue;
      else if (open) open.to = point.t;
      else spans.push((open = { from: point.t, to: point.t }));
    }
  }
  return spans.filter(({ from, to }) => to - from >= LEAST_SHOWN_MS);
}
