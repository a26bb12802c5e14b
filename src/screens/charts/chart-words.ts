import { spanOf, type Journey } from '../../journey/journey';
import type { Moment } from '../../journey/moment';
import type { Overview } from '../../journey/overview';
import { HEALTH_KINDS } from '../../journey/reading';
import type { Format } from '../wording/format';
import type { Quantity } from '../wording/quantities';
import { HEALTH_LABELS, healthQuantity } from '../wording/sensors';

const CHART_KINDS = ['speed', 'altitude', ...HEALTH_KINDS] as const;
export type ChartKind = (typeof CHART_KINDS)[number];

export const CHART_LABELS: Record<ChartKind, string> = {
  speed: 'Speed',
  altitude: 'Altitude',
  ...HEALTH_LABELS,
};

/** Those that have any values, in the order that they are shown. */
export function chartKindsOf({ charts }: Overview): ChartKind[] {
  return CHART_KINDS.filter((kind) => charts[kind]);
}

export function quantityOf(format: Format, kind: ChartKind, value: number): Quantity {
  if (kind === 'speed') return format.speed(value);
  if (kind === 'altitude') return format.height(value);
  return healthQuantity(format, kind, { value1: value, value2: null });
}

export function quantityAt(format: Format, kind: ChartKind, moment: Moment): Quantity {
  if (kind === 'speed') return format.speed(moment.vertex?.speedMs ?? null);
  if (kind === 'altitude') return format.height(moment.vertex?.altM ?? null);
  return healthQuantity(format, kind, moment.readings[kind]);
}

/** A time of day in the journey's own zone, with the date if the journey passes midnight. */
export function timeWithin(
  journey: Journey,
  t: number,
  format: Format,
  style: 'time' | 'exactTime' = 'time',
): string {
  const { from, to } = spanOf(journey);
  const dayOf = (moment: number): string => format.shortDay(moment, journey.utcOffsetMin);
  const time = format[style](t, journey.utcOffsetMin);
  return dayOf(from) === dayOf(to) ? time : `${dayOf(t)} ${time}`;
}
