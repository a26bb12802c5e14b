import { bucketAt, createBucketFiller, type BucketFiller, type Buckets } from './chart-buckets';
import { createLineSimplifier, type Vertex } from './line';
import type { Step } from './odometer';
import type { HealthKind, SensorReading } from './reading';
import { LONGEST_STEP_MS, pausedBetween } from './segments';
import type { Span } from './span';

/** `bp` is the systolic pressure. */
export const SERIES = ['speed', 'altitude', 'hr', 'spo2', 'temp', 'bp', 'diastolic'] as const;
type Series = (typeof SERIES)[number];

/** All that Journey Detail draws at first. Its size does not grow with the journey. */
export interface Overview {
  /** It has the first counted point of every chart bucket, so a fold can be taken up from there. */
  line: Vertex[];
  /** Over the journey's span. A series with no values is left out. */
  charts: Partial<Record<Series, Buckets>>;
}

export interface OverviewBuilder {
  addStep: (step: Step) => void;
  addReading: (reading: SensorReading) => void;
  finish: (maxSpeedMs: number) => Overview;
}

const MOST_VERTICES = 1000;

/** How long a reading speaks for. Cuffs and thermometers report rarely. */
export const READING_LASTS_MS: Record<HealthKind, number> = {
  hr: LONGEST_STEP_MS,
  spo2: LONGEST_STEP_MS,
  temp: 300_000,
  bp: 300_000,
};

export function vertexOf(step: Step, latestHr: SensorReading | undefined): Vertex {
  const { point, segment, distanceM, speedMs } = step;
  const { t, lat, lon, altM } = point;
  const hr = latestHr && Math.abs(t - latestHr.t) <= READING_LASTS_MS.hr ? latestHr.value1 : null;
  return { t, lat, lon, segment, distanceM, speedMs, altM, hr };
}

export function createOverviewBuilder(span: Span, pauses: readonly Span[]): OverviewBuilder {
  const line = createLineSimplifier(MOST_VERTICES);
  const fillers: Partial<Record<Series, BucketFiller>> = {};
  const latest: Partial<Record<HealthKind, SensorReading>> = {};
  const chartedSegment = { speed: -1, altitude: -1 };
  let bucket = -1;

  const filler = (series: Series): BucketFiller => (fillers[series] ??= createBucketFiller(span));

  function chart(series: 'speed' | 'altitude', step: Step, value: number | null): void {
    if (value === null) return;
    filler(series).add(step.point.t, value, step.segment === chartedSegment[series]);
    chartedSegment[series] = step.segment;
  }

  return {
    addStep(step) {
      const previousBucket = bucket;
      bucket = bucketAt(span, step.point.t);
      line.add(vertexOf(step, latest.hr), bucket !== previousBucket);
      chart('speed', step, step.speedMs);
      chart('altitude', step, step.point.altM);
    },
    addReading(reading) {
      const { t, kind, value1, value2 } = reading;
      if (kind === 'accel') return;
      const previousT = latest[kind]?.t ?? -Infinity;
      const joined =
        t - previousT <= READING_LASTS_MS[kind] && !pausedBetween(pauses, previousT, t);
      latest[kind] = reading;
      filler(kind).add(t, value1, joined);
      if (kind === 'bp' && value2 !== null) filler('diastolic').add(t, value2, joined);
    },
    finish(maxSpeedMs) {
      const charts: Overview['charts'] = Object.fromEntries(
        Object.entries(fillers).map(([series, { buckets }]) => [series, buckets]),
      );
      if (charts.speed) charts.speed = cappedAt(maxSpeedMs, charts.speed);
      return { line: line.finish(), charts };
    },
  };
}

/** A spike that the top speed ignores must not tower over it in the chart. */
function cappedAt(cap: number, { least, greatest }: Buckets): Buckets {
  const capped = (value: number | null): number | null => value && Math.min(cap, value);
  return { least: least.map(capped), greatest: greatest.map(capped) };
}
