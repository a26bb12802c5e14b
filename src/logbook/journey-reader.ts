import type { Journey } from '../journey/journey';
import type { Overview } from '../journey/overview';
import type { Page } from '../journey/page';
import { ALL_TIME, overlapOf, type Span } from '../journey/span';
import type { StoredTrack } from '../journey/track';
import { readPages } from './chunks/chunk-reader';
import { decodeOverview } from './chunks/overview-codec';
import { expireSummary, findEntry, requireEntry, windowOf, type Entry } from './journey-rows';
import { readMarkers } from './markers';
import type { Store } from './store';
import { refreshSummary, summarisedJourney } from './summaries';

export interface JourneyView {
  journey: Journey;
  overview: Overview;
}

type WithTrack = <T>(id: string, use: (track: StoredTrack) => Promise<T>) => Promise<T>;

/** Figures that are missing or out of date are worked out first, so what it gives is always right. */
export interface JourneyReader {
  /** The journey being recorded has no figures here: the recorder has them. */
  get: (id: string) => Promise<Journey | null>;
  overview: (id: string) => Promise<JourneyView>;
  /** The samples of a stretch of time, within the trim. */
  pages: (id: string, window?: Span) => AsyncIterable<Page>;
  /**
   * Lends a journey whole. Changing or deleting it waits until `use` has ended, so `use` may not.
   * One being recorded comes as stored so far, with an end and figures to match.
   */
  withTrack: WithTrack;
  /** The same, with the samples and markers that a trim hides. */
  withUntrimmedTrack: WithTrack;
}

export function createJourneyReader(store: Store): JourneyReader {
  const { database, inTurn } = store;

  async function upToDate({ key, header, journey, summarised }: Entry): Promise<Journey> {
    return summarised ? journey : summarisedJourney(await refreshSummary(store, key, header));
  }

  /** Damage that the journey's figures do not know of yet puts them out of date. */
  function watchedPages(key: number, journey: Journey, window: Span): AsyncIterable<Page> {
    let damagedChunks = 0;
    return readPages(database, key, window, () => {
      if (++damagedChunks !== journey.damagedChunks + 1) return;
      database.write([expireSummary(key)]).then(store.changed, store.report);
    });
  }

  async function storedOverview({ key, summarised }: Entry): Promise<Overview | null> {
    if (!summarised) return null;
    const [row] = await database.read<{ content: unknown }>(
      'SELECT content FROM overview WHERE track = ?',
      key,
    );
    return decodeOverview(row?.content);
  }

  /** The phone writes files synchronously, so all the pages of one query would make one long task. */
  async function* oneAtATime(pages: AsyncIterable<Page>): AsyncGenerator<Page> {
    for await (const page of pages) {
      yield page;
      await database.giveWay();
    }
  }

  const lend =
    (windowFor: (journey: Journey) => Span): WithTrack =>
    (id, use) =>
      inTurn([id], async () => {
        const entry = await requireEntry(database, id);
        const journey = await upToDate(entry);
        const window = windowFor(journey);
        const markers = await readMarkers(database, entry.key, window);
        const pagesIn = (span: Span) => () => oneAtATime(watchedPages(entry.key, journey, span));
        return use({ journey, markers, pages: pagesIn(window), untrimmedPages: pagesIn(ALL_TIME) });
      });

  return {
    async get(id) {
      const entry = await findEntry(database, id);
      if (!entry || entry.summarised || entry.header.state === 'recording') {
        return entry?.journey ?? null;
      }
      return inTurn([id], async () => {
        const current = await findEntry(database, id);
        return current ? upToDate(current) : null;
      });
    },
    async overview(id) {
      const read = async (): Promise<[Entry, Overview | null]> => {
        const entry = await requireEntry(database, id);
        return [entry, await storedOverview(entry)];
      };
      const [{ journey }, overview] = await read();
      if (overview) return { journey, overview };
      return inTurn([id], async () => {
        const [entry, storedMeanwhile] = await read();
        if (storedMeanwhile) return { journey: entry.journey, overview: storedMeanwhile };
        const fresh = await refreshSummary(store, entry.key, entry.header);
        return { journey: summarisedJourney(fresh), overview: fresh.overview };
      });
    },
    async *pages(id, window = ALL_TIME) {
      const { key, journey } = await requireEntry(database, id);
      yield* watchedPages(key, journey, overlapOf(window, windowOf(journey)));
    },
    withTrack: lend(windowOf),
    withUntrimmedTrack: lend((journey) => windowOf({ ...journey, untrimmed: null })),
  };
}
