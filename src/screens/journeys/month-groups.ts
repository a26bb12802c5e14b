import { localDate } from '../../journey/name';
import { periodNumberAt, periodSpan } from '../../journey/periods';
import type { ListedJourney } from '../../logbook/journey-list';

export type ListItem =
  | { type: 'month'; key: string; firstDayAt: number }
  | { type: 'journey'; key: string; listed: ListedJourney };

/**
 * The list holds its topmost item still when rows are added. With one key for whichever heading
 * comes first, a new month appears in view instead of above it.
 */
const FIRST_KEY = 'first';

/** Puts each journey under the month of its own local time, even where time zones mix months up. */
export function underMonths(rows: ListedJourney[]): ListItem[] {
  const months = new Map<number, ListItem[]>();
  for (const listed of rows) {
    const { id, startedAt, utcOffsetMin } = listed.journey;
    const month = periodNumberAt('month', localDate(startedAt, utcOffsetMin));
    if (!months.has(month)) months.set(month, []);
    months.get(month)!.push({ type: 'journey', key: id, listed });
  }
  return [...months]
    .sort(([a], [b]) => b - a)
    .flatMap(([month, items], index): ListItem[] => {
      const key = index === 0 ? FIRST_KEY : String(month);
      return [{ type: 'month', key, firstDayAt: periodSpan('month', month).from }, ...items];
    });
}
