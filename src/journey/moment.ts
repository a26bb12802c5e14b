import { BUCKET_COUNT } from './chart-buckets';
import type { Vertex } from './line';
import { READING_LASTS_MS } from './overview';
import { HEALTH_KINDS, type HealthKind, type SensorReading } from './reading';
import { pausedBetween, startsSegment } from './segments';
import { retrace, type Trace } from './trace';

/** What was last known at one moment of a journey. */
export interface Moment {
  t: number;
  /** In a gap it is where the track broke off, with no speed or altitude. */
  vertex: Vertex | null;
  readings: Partial<Record<HealthKind, SensorReading>>;
}

/** A sensor does not report in step with the fixes, so a reading just after a moment is of it. */
const READING_LEEWAY_MS = 999;

async function vertexAt(trace: Trace, t: number): Promise<Vertex | null> {
  const { line, span, pauses } = trace;
  const index = line.findLastIndex((vertex) => vertex.t <= t);
  const known = line[Math.max(0, index)];
  if (!known) return null;
  let latest = known;
  // Every bucket's first point is on the line, so there is none to find more than a bucket on.
  const untilT = Math.min(t, known.t + Math.ceil((span.to - span.from) / BUCKET_COUNT));
  await retrace(trace, known, untilT, (vertex) => {
    if (vertex.t > known.t) latest = vertex;
  });
  const inGap = startsSegment(pauses, Math.min(latest.t, t), Math.max(latest.t, t));
  return {
    ...latest,
    distanceM: Math.min(latest.distanceM, (line[index + 1] ?? known).distanceM),
    ...(inGap && { speedMs: null, altM: null }),
  };
}

async function readingsAt(
  { charts, pauses, pages }: Trace,
  t: number,
): Promise<Moment['readings']> {
  const latest: Moment['readings'] = {};
  const lastsMs = HEALTH_KINDS.filter((kind) => charts[kind]).map((kind) => READING_LASTS_MS[kind]);
  if (lastsMs.length === 0) return latest;
  for await (const page of pages({ from: t - Math.max(...lastsMs), to: t + READING_LEEWAY_MS })) {
    for (const reading of page.readings) {
      if (reading.kind === 'accel' || t - reading.t > READING_LASTS_MS[reading.kind]) continue;
      if (!pausedBetween(pauses, reading.t, t)) latest[reading.kind] = reading;
    }
  }
  return latest;
}

/** From the stored samples, of which it reads only those near the moment. */
export async function momentAt(trace: Trace, t: number): Promise<Moment> {
  const [vertex, readings] = await Promise.all([vertexAt(trace, t), readingsAt(trace, t)]);
  return { t, vertex, readings };
}
