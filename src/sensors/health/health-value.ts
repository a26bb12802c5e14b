import type { HealthKind, Measurement } from '../../journey/reading';

/** A measurement as a decoder knows it. */
export interface HealthValue extends Omit<Measurement, 'deviceId'> {
  kind: HealthKind;
}

export function healthValue(
  kind: HealthKind,
  value1: number,
  value2: number | null = null,
  value3: number | null = null,
): HealthValue {
  return { kind, value1, value2, value3 };
}

/** Devices mark a missing pulse with 0 or 255, and one cuff swaps its bytes. */
export function believablePulse(pulse: number | null): number | null {
  return pulse !== null && pulse >= 25 && pulse <= 250 ? pulse : null;
}

/** Null for a saturation that is a device's mark for none, such as 0 or 127. */
export function oximetry(percent: number | null, pulse: number | null): HealthValue | null {
  if (percent === null || percent < 35 || percent > 100) return null;
  return healthValue('spo2', percent, believablePulse(pulse));
}
