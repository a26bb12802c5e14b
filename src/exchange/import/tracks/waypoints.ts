import { RADIANS_PER_DEGREE, wrapDegrees, type Position } from '../../../journey/geodesy';
import type { Marker } from '../../../journey/journey';
import type { Vertex } from '../../../journey/line';
import { bareFix, toTrackPoint } from '../../../journey/point';
import type { Span } from '../../../journey/span';

/** Each is held against up to 1,000 vertices. */
const WAYPOINTS_PER_STEP = 20;

interface Host {
  span: Span;
  /** Costly, so asked for only when a waypoint has to be placed by position. */
  line: () => Promise<Vertex[]>;
}

interface Approach {
  t: number;
  /** In degrees of latitude, squared. */
  remoteness: number;
}

const NEVER: Approach = { t: NaN, remoteness: Infinity };

/** When a line passes closest to a position, which may be between two vertices. */
function closestApproach(line: Vertex[], { lat, lon }: Position): Approach {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let closest = NEVER;
  line.forEach((from, index) => {
    const next = line[index + 1];
    const to = next?.segment === from.segment ? next : from;
    const x = wrapDegrees(lon - from.lon) * lonScale;
    const y = lat - from.lat;
    const dx = wrapDegrees(to.lon - from.lon) * lonScale;
    const dy = to.lat - from.lat;
    const along = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    const remoteness = (x - along * dx) ** 2 + (y - along * dy) ** 2;
    if (remoteness >= closest.remoteness) return;
    closest = { t: Math.round(from.t + along * (to.t - from.t)), remoteness };
  });
  return closest;
}

/**
 * The markers of each track. A waypoint goes to the track that was under way at its time.
 * Failing that it goes to the one that passes closest, at the moment when it does.
 */
export async function markersFor(
  hosts: Host[],
  waypoints: Marker[],
  giveWay: () => Promise<void>,
): Promise<Marker[][]> {
  const placings = waypoints.flatMap(({ t, lat, lon, name }) => {
    const at = toTrackPoint(bareFix(0, lat, lon), 'internal');
    const host = hosts.findIndex(({ span }) => t >= span.from && t <= span.to);
    return at ? [{ ...NEVER, t, lat: at.lat, lon: at.lon, name, host }] : [];
  });

  const strays = placings.filter(({ host }) => host === -1);
  for (let host = 0; host < hosts.length && strays.length > 0; host++) {
    const line = await hosts[host]!.line();
    for (const [index, stray] of strays.entries()) {
      if (index % WAYPOINTS_PER_STEP === 0) await giveWay();
      const approach = closestApproach(line, stray);
      if (approach.remoteness < stray.remoteness) Object.assign(stray, approach, { host });
    }
  }

  const markers = hosts.map((): Marker[] => []);
  for (const { host, t, lat, lon, name } of placings) markers[host]?.push({ t, lat, lon, name });
  return markers;
}
