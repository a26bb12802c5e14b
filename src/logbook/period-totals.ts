import type { Period } from '../journey/periods';
import type { PeriodTotal } from '../journey/tally';
import type { Database } from './sql/database';

/** A row for each period and mode that has a journey, oldest first. */
export type PeriodTotals = (period: Period) => Promise<PeriodTotal[]>;

/** SQLite's date modifiers. Weeks start on Monday. */
const TO_FIRST_DAY: Record<Period, string> = {
  week: "'-6 days', 'weekday 1'",
  month: "'start of month'",
  year: "'start of year'",
};

export function createPeriodTotals(database: Database): PeriodTotals {
  return (period) =>
    database.read<PeriodTotal>(
      `SELECT date(local_start_s, 'unixepoch', ${TO_FIRST_DAY[period]}) AS firstDay, mode,
         count(*) AS count, total(distance_m) AS distanceM, total(duration_s) AS durationS
       FROM journey WHERE key NOT IN (SELECT key FROM journey WHERE state = 'recording')
       GROUP BY firstDay, mode ORDER BY firstDay`,
    );
}
