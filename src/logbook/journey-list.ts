import type { Journey, Mode } from '../journey/journey';
import { searchable, selectEntries, type Entry } from './journey-rows';
import type { Database, Statement } from './sql/database';

export type ListedJourney = Omit<Entry, 'header'>;

export interface JourneyFilter {
  /** Every word must be in the name or a place, whatever its case and accents. */
  search?: string;
  mode?: Mode | null;
}

export interface ListQuery extends JourneyFilter {
  limit: number;
  /** The last row of the page before. */
  after?: ListedJourney;
}

export interface JourneyList {
  /** Newest first. */
  list: (query: ListQuery) => Promise<ListedJourney[]>;
  /** Newest first. */
  matchingIds: (filter: JourneyFilter) => Promise<string[]>;
  /** The journeys that started just before and just after this one. */
  neighbours: (journey: Journey) => Promise<{ earlier: Journey | null; later: Journey | null }>;
}

function newestMatching({ after, search = '', mode }: Omit<ListQuery, 'limit'>): Statement {
  const words = searchable(search).split(/\s+/).filter(Boolean);
  const conditions: Statement[] = [['TRUE']];
  if (words.length > 0) {
    const everyWord = 'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)';
    conditions.push([everyWord, JSON.stringify(words)]);
  }
  if (mode) conditions.push(['mode = ?', mode]);
  if (after)
    conditions.push(['(started_at, journey.key) < (?, ?)', after.journey.startedAt, after.key]);
  return [
    `WHERE ${conditions.map(([sql]) => sql).join(' AND ')} ORDER BY started_at DESC, key DESC`,
    ...conditions.flatMap(([, ...params]) => params),
  ];
}

export function createJourneyList(database: Database): JourneyList {
  async function nearest(...clauses: Statement): Promise<Journey | null> {
    const [entry] = await selectEntries(database, ...clauses);
    return entry?.journey ?? null;
  }

  return {
    list(query) {
      const [clauses, ...params] = newestMatching(query);
      return selectEntries(database, `${clauses} LIMIT ?`, ...params, query.limit);
    },
    async matchingIds(filter) {
      const [clauses, ...params] = newestMatching(filter);
      const sql = `SELECT id FROM journey ${clauses}`;
      return (await database.read<{ id: string }>(sql, ...params)).map(({ id }) => id);
    },
    neighbours: async ({ startedAt }) => ({
      earlier: await nearest('WHERE started_at < ? ORDER BY started_at DESC LIMIT 1', startedAt),
      later: await nearest('WHERE started_at > ? ORDER BY started_at LIMIT 1', startedAt),
    }),
  };
}
