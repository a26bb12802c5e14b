import type { JourneyFilter, JourneyList, ListedJourney } from '../../logbook/journey-list';
import { createLive, type Live } from '../../time/live';
import type { Query } from '../state/use-query';

export const PAGE_ROWS = 40;

export interface Found {
  /** What these rows were found by, which lags behind what is being typed. */
  filter: JourneyFilter;
  rows: ListedJourney[];
}

/** As much of the list as has been scrolled to. Nothing is read while it is hidden. */
export interface Listing {
  query: Live<Query<Found>>;
  show: (filter: JourneyFilter) => void;
  hide: () => void;
  readMore: () => void;
  /** Has the rows read again, as many as there were, so that the list keeps its place. */
  expire: () => void;
}

export function createListing(list: JourneyList['list']): Listing {
  const query = createLive<Query<Found>>({ retry: expire });
  let found: Found = { filter: {}, rows: [] };
  let wanted = { filter: found.filter, count: PAGE_ROWS };
  let shown = false;
  let expired = true;
  let complete = false;
  let reading = false;

  const isBehind = (): boolean => expired || (!complete && found.rows.length < wanted.count);

  async function readMissing(): Promise<void> {
    const { filter, count } = wanted;
    const kept = expired ? [] : found.rows;
    expired = false;
    const page = await list({ ...filter, limit: count - kept.length, after: kept.at(-1) });
    found = { filter, rows: kept.concat(page) };
    complete = found.rows.length < count;
    query.set({ value: found, retry: expire });
  }

  async function catchUp(): Promise<void> {
    if (reading) return;
    reading = true;
    try {
      while (shown && isBehind()) await readMissing();
    } catch (error) {
      expired = true;
      query.set({ failure: { error }, retry: expire });
    }
    reading = false;
  }

  function expire(): void {
    expired = true;
    void catchUp();
  }

  return {
    query,
    expire,
    show(filter) {
      shown = true;
      if (filter !== wanted.filter) {
        wanted = { filter, count: PAGE_ROWS };
        expired = true;
      }
      void catchUp();
    },
    hide() {
      shown = false;
    },
    readMore() {
      if (found.filter === wanted.filter) wanted.count = found.rows.length + PAGE_ROWS;
      void catchUp();
    },
  };
}
