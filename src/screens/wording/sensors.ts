import type { DeviceKind } from '../../journey/device';
import type { HealthKind, Measurement } from '../../journey/reading';
import type { IconName } from '../design/Icon';
import type { Format } from './format';
import type { Quantity } from './quantities';

export const KIND_ICONS: Record<DeviceKind, IconName> = {
  gps: 'satellite-variant',
  hr: 'heart-pulse',
  bp: 'gauge',
  temp: 'thermometer',
  spo2: 'water-percent',
};

export const KIND_LABELS: Record<DeviceKind, string> = {
  gps: 'GPS',
  hr: 'Heart rate',
  bp: 'Blood pressure',
  temp: 'Thermometer',
  spo2: 'Oximeter',
};

export const HEALTH_LABELS: Record<HealthKind, string> = {
  hr: 'Heart rate',
  spo2: 'SpO₂',
  temp: 'Temperature',
  bp: 'Blood pressure',
};

export function healthQuantity(
  format: Format,
  kind: HealthKind,
  values?: Pick<Measurement, 'value1' | 'value2'> | null,
): Quantity {
  const value = values?.value1 ?? null;
  if (kind === 'bp') return format.pressure(value, values?.value2);
  return { hr: format.pulse, spo2: format.percent, temp: format.temperature }[kind](value);
}
