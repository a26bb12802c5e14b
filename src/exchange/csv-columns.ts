import type { ReadingKind } from '../journey/reading';

/** They follow `time` in every CSV. */
export const POINT_COLUMNS = ['lat', 'lon', 'alt_m', 'speed_ms', 'heading', 'accuracy_m', 'sats'];

/** The columns of a reading's `value1`, `value2` and `value3`. */
export const VALUE_COLUMNS: Record<ReadingKind, string[]> = {
  hr: ['hr'],
  bp: ['bp', 'bp_dia', 'bp_pulse'],
  temp: ['temp'],
  spo2: ['spo2', 'spo2_pulse'],
  accel: ['accel_x', 'accel_y', 'accel_z'],
};
