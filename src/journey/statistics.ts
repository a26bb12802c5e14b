import type { Totals } from './journey';
import { createOdometer, type Step } from './odometer';
import type { SampleSink } from './page';
import type { TimedPosition } from './point';
import { READING_KINDS, type ReadingKind } from './reading';
import { roundTo } from './rounding';
import { createSieve } from './sieve';
import type { Span } from './span';

export interface Statistics extends SampleSink {
  finish: () => Totals;
}

/** The top speed is a median, which takes this many steps to say anything. */
const STEPS_FOR_TOP_SPEED = 4;
const NO_TRAVEL = { distanceM: 0, movingS: 0, maxSpeedMs: 0, elevGainM: 0, elevLossM: 0 };

function positionOf(step: Step | null): TimedPosition | null {
  return step && { t: step.point.t, lat: step.point.lat, lon: step.point.lon };
}

/**
 * The one fold behind every figure: on Live, at Stop, in recovery, import and editing.
 * It takes samples in time order and keeps none. `onStep` hears of each point that counts.
 */
export function createStatistics(
  pauses: readonly Span[],
  onStep?: (step: Step) => void,
): Statistics {
  const advance = createOdometer(pauses);
  const kinds = new Set<ReadingKind>();
  const heartRate = { count: 0, sum: 0, greatest: 0 };
  let first: Step | null = null;
  let last: Step | null = null;
  let stepCount = 0;
  let pointCount = 0;
  let externalCount = 0;

  const sieve = createSieve(pauses, (point) => {
    last = advance(point);
    first ??= last;
    stepCount++;
    onStep?.(last);
  });

  function finish(): Totals {
    sieve.finish();
    const travel = last ?? NO_TRAVEL;
    const meanSpeedMs = travel.movingS > 0 ? travel.distanceM / travel.movingS : 0;
    const maxSpeedMs = stepCount < STEPS_FOR_TOP_SPEED ? meanSpeedMs : travel.maxSpeedMs;
    return {
      distanceM: roundTo(travel.distanceM, 100),
      movingS: travel.movingS,
      maxSpeedMs: roundTo(maxSpeedMs, 1000),
      avgSpeedMs: roundTo(Math.min(meanSpeedMs, maxSpeedMs), 1000),
      elevGainM: roundTo(travel.elevGainM, 10),
      elevLossM: roundTo(travel.elevLossM, 10),
      avgHr: heartRate.count > 0 ? Math.round(heartRate.sum / heartRate.count) : null,
      maxHr: heartRate.count > 0 ? heartRate.greatest : null,
      pointCount,
      source: externalCount * 2 > pointCount ? 'external' : 'internal',
      kinds: READING_KINDS.filter((kind) => kinds.has(kind)),
      start: positionOf(first),
      end: positionOf(last),
    };
  }

  return {
    addPoint(point) {
      pointCount++;
      if (point.source === 'external') externalCount++;
      sieve.add(point);
    },
    addReading({ kind, value1 }) {
      kinds.add(kind);
      if (kind !== 'hr') return;
      heartRate.count++;
      heartRate.sum += value1;
      heartRate.greatest = Math.max(heartRate.greatest, value1);
    },
    finish,
  };
}
