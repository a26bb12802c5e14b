import { periodSpan, type Period } from '../../journey/periods';
import type { Tally } from '../../journey/tally';
import type { Format } from '../wording/format';

export const PERIOD_LABELS: Record<Period, string> = { week: 'Week', month: 'Month', year: 'Year' };

export const MEASURES = ['distanceM', 'durationS', 'count'] as const satisfies (keyof Tally)[];
export type Measure = (typeof MEASURES)[number];

export const MEASURE_LABELS: Record<Measure, string> = {
  distanceM: 'Distance',
  durationS: 'Time',
  count: 'Journeys',
};

/** Short enough to stand over a bar. */
export function barFigure(format: Format, tally: Tally, measure: Measure): string {
  if (measure === 'distanceM') return format.distance(tally.distanceM).figure;
  if (measure === 'count') return format.number(tally.count);
  const hours = tally.durationS / 3600;
  return `${format.number(hours, hours < 100 ? 1 : 0)} h`;
}

export function timeAndCount(format: Format, { durationS, count }: Tally): string {
  return `${format.roughDuration(durationS)} in ${format.counted(count, 'journey')}`;
}

export function spokenTally(format: Format, tally: Tally): string {
  if (tally.count === 0) return 'no journeys';
  return `${format.distance(tally.distanceM).spoken}, ${timeAndCount(format, tally)}`;
}

/** The name of one period, or of a run of them. */
export function periodName(format: Format, period: Period, first: number, last = first): string {
  const { from } = periodSpan(period, first);
  const { to } = periodSpan(period, last);
  if (period === 'week')
    return `${format.shortDay(from, 0)} – ${format.shortDay(to, 0)} ${format.year(to, 0)}`;
  const name = format[period];
  return first === last ? name(from, 0) : `${name(from, 0)} – ${name(to, 0)}`;
}

export function shortPeriodName(format: Format, period: Period, number: number): string {
  const name = { week: format.shortDay, month: format.shortMonth, year: format.year }[period];
  return name(periodSpan(period, number).from, 0);
}
