import type { Span } from './span';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

const WEEK_MS = 7 * 86_400_000;
const FIRST_YEAR = 1970;
const FIRST_MONDAY = Date.UTC(FIRST_YEAR, 0, 5);

interface Calendar {
  numberAt: (date: Date) => number;
  startOf: (number: number) => number;
}

const CALENDARS: Record<Period, Calendar> = {
  week: {
    numberAt: (date) => Math.floor((date.getTime() - FIRST_MONDAY) / WEEK_MS),
    startOf: (number) => FIRST_MONDAY + number * WEEK_MS,
  },
  month: {
    numberAt: (date) => (date.getUTCFullYear() - FIRST_YEAR) * 12 + date.getUTCMonth(),
    startOf: (number) => Date.UTC(FIRST_YEAR, number),
  },
  year: {
    numberAt: (date) => date.getUTCFullYear() - FIRST_YEAR,
    startOf: (number) => Date.UTC(FIRST_YEAR, number * 12),
  },
};

/** Periods are numbered one after another. The date's UTC fields are taken as local time. */
export function periodNumberAt(period: Period, date: Date): number {
  return CALENDARS[period].numberAt(date);
}

/** The first and last millisecond of a period, as local time written in UTC. */
export function periodSpan(period: Period, number: number): Span {
  const { startOf } = CALENDARS[period];
  return { from: startOf(number), to: startOf(number + 1) - 1 };
}
