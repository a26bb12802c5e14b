import { destination, type Position } from '../../src/journey/geodesy';
import { toTrackPoint, type Fix, type TrackPoint } from '../../src/journey/point';
import { toReading, type ReadingKind } from '../../src/journey/reading';

export const T0 = Date.UTC(2027, 0, 8, 9);
export const PORTVILLE = { lat: 48, lon: 11 };

export const at = (seconds: number) => T0 + seconds * 1000;

export function point(fields: Partial<Fix> = {}) {
  const unknown = {
    altM: null,
    speedMs: null,
    headingDeg: null,
    satellites: null,
    fixQuality: null,
  };
  return toTrackPoint({ t: T0, ...PORTVILLE, accuracyM: 5, ...unknown, ...fields }, 'internal')!;
}

interface Leg {
  seconds: number;
  speedMs: number;
  startS?: number;
  from?: Position;
  bearingDeg?: number;
  each?: (second: number) => Partial<Fix>;
}

/** A fix every second along a straight line, with both its ends. */
export function leg({ seconds, speedMs, startS = 0, from = PORTVILLE, bearingDeg = 0, each }: Leg) {
  return Array.from({ length: seconds + 1 }, (_, second) =>
    point({
      t: at(startS + second),
      ...destination(from, bearingDeg, speedMs * second),
      speedMs,
      headingDeg: bearingDeg,
      altM: 500,
      ...each?.(second),
    }),
  );
}

export function reading(kind: ReadingKind, seconds: number, ...values: (number | null)[]) {
  const [value1, value2 = null, value3 = null] = values;
  return toReading(
    { kind, value1: value1!, value2, value3, deviceId: `${kind}-sensor` },
    at(seconds),
  )!;
}

/** The same points, with one of them 500 m aside and claiming 90 m/s. */
export function withStray(points: TrackPoint[], index: number) {
  const honest = points[index]!;
  return points.with(index, point({ ...honest, ...destination(honest, 90, 500), speedMs: 90 }));
}
