import { useCallback, useMemo, useState } from 'react';
import type { Mode } from '../../journey/journey';
import { localDate } from '../../journey/name';
import { periodNumberAt, periodSpan, type Period } from '../../journey/periods';
import { byPeriodNumber, tallyOf, type PeriodTotal, type Tally } from '../../journey/tally';
import { useApp } from '../state/app-context';
import { useQuery, type Query } from '../state/use-query';

export interface TotalsByPeriod {
  period: Period;
  totals: PeriodTotal[];
}

/** The answer names its own period, as the one before stays on screen while the next is read. */
export function useTotals(period: Period): Query<TotalsByPeriod> {
  return useQuery(
    useCallback(async ({ totalsBy }) => ({ period, totals: await totalsBy(period) }), [period]),
  );
}

/** The periods from the first journey's to today's, by their numbers, with one of them chosen. */
export interface Timeline {
  period: Period;
  earliest: number;
  latest: number;
  chosen: number;
  all: PeriodTotal[];
  inChosen: PeriodTotal[];
  tallyAt: (number: number) => Tally;
  choose: (number: number) => void;
}

export function useTimeline({ period, totals }: TotalsByPeriod, mode: Mode | null): Timeline {
  const { clock } = useApp();
  const [today] = useState(() => localDate(clock.now(), clock.utcOffsetMin(clock.now())));
  // A day is kept and not a number, so that going from years to months stays in the chosen year.
  const [chosenDay, setChosenDay] = useState(today);
  const all = useMemo(() => totals.filter((total) => !mode || total.mode === mode), [totals, mode]);
  const groups = useMemo(() => byPeriodNumber(period, all), [period, all]);
  const current = periodNumberAt(period, today);
  const chosen = periodNumberAt(period, chosenDay);
  return {
    period,
    earliest: Math.min(current, chosen, ...groups.keys()),
    latest: Math.max(current, chosen, ...groups.keys()),
    chosen,
    all,
    inChosen: groups.get(chosen) ?? [],
    tallyAt: (number) => tallyOf(groups.get(number)),
    choose: (number) =>
      setChosenDay(number === current ? today : new Date(periodSpan(period, number).to)),
  };
}
