import type { Mode } from './journey';
import { periodNumberAt, type Period } from './periods';

/** What some journeys come to together. */
export interface Tally {
  distanceM: number;
  durationS: number;
  count: number;
}

/** The journeys of one mode in one period. A journey counts on the local day that it started. */
export interface PeriodTotal extends Tally {
  /** The period's first day, as YYYY-MM-DD. */
  firstDay: string;
  mode: Mode;
}

export function tallyOf(parts: readonly Tally[] = []): Tally {
  const sum = (field: keyof Tally): number => parts.reduce((all, part) => all + part[field], 0);
  return { distanceM: sum('distanceM'), durationS: sum('durationS'), count: sum('count') };
}

export function byPeriodNumber(period: Period, totals: PeriodTotal[]): Map<number, PeriodTotal[]> {
  const groups = new Map<number, PeriodTotal[]>();
  for (const total of totals) {
    const number = periodNumberAt(period, new Date(total.firstDay));
    groups.set(number, [...(groups.get(number) ?? []), total]);
  }
  return groups;
}
