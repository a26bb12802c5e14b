import { roundWithin } from './rounding';

/** Stored chunks refer to a kind by its place here: only ever append. */
export const READING_KINDS = ['hr', 'bp', 'temp', 'spo2', 'accel'] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

/** In the order that they are shown. */
export const HEALTH_KINDS = ['hr', 'spo2', 'temp', 'bp'] as const satisfies ReadingKind[];
export type HealthKind = (typeof HEALTH_KINDS)[number];

/**
 * What a sensor reports. The values are, for
 * hr: beats a minute; bp: systolic and diastolic mmHg, pulse; temp: °C;
 * spo2: per cent, pulse; accel: x, y and z in g.
 */
export interface Measurement {
  kind: ReadingKind;
  value1: number;
  value2: number | null;
  value3: number | null;
  deviceId: string;
}

/** A measurement that is valid, rounded and placed on a journey's time line. */
export interface SensorReading extends Measurement {
  t: number;
}

interface ReadingRule {
  least: number;
  greatest: number;
  /** The precision that is kept, as steps per unit. */
  steps: number;
}

export const READING_RULES: Record<ReadingKind, ReadingRule> = {
  hr: { least: 1, greatest: 255, steps: 1 },
  bp: { least: 1, greatest: 400, steps: 10 },
  temp: { least: -50, greatest: 100, steps: 100 },
  spo2: { least: 1, greatest: 400, steps: 10 },
  accel: { least: -100, greatest: 100, steps: 1000 },
};

/** The one way into a track. Null for a measurement that cannot be true. */
export function toReading(measurement: Measurement, t: number): SensorReading | null {
  const { kind, deviceId } = measurement;
  const { least, greatest, steps } = READING_RULES[kind];
  const value1 = roundWithin(measurement.value1, least, kind === 'spo2' ? 100 : greatest, steps);
  if (value1 === null || !Number.isFinite(t)) return null;
  const value2 = roundWithin(measurement.value2, least, greatest, steps);
  const value3 = roundWithin(measurement.value3, least, greatest, steps);
  return { t: Math.round(t), kind, value1, value2, value3, deviceId };
}
