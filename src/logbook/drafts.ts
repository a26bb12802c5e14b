import type { Journey, JourneyHeader, Marker } from '../journey/journey';
import type { Page } from '../journey/page';
import type { Progress } from '../time/progress';
import { createQueue } from '../time/queue';
import { createChunkWriter } from './chunks/chunk-writer';
import { knownMarks } from './identity';
import { newTrack } from './journey-rows';
import { putMarker } from './markers';
import type { Statement } from './sql/database';
import type { Store } from './store';
import { putSummarised, summarisedJourney, summariseTrack, type Summarised } from './summaries';

/** Its header may still be changed in ways that leave the figures alone, such as the mode. */
export interface FinishedDraft extends Summarised {
  markers: Marker[];
}

/** A journey in the making. It is written in many short transactions, and nobody sees it. */
export interface Draft {
  /** Takes samples in any order, a few thousand at a time. Calls must not overlap. */
  write: (samples: Page) => Promise<void>;
  /** Works out the figures, and the end and place names where the header has none. */
  finish: (header: JourneyHeader, markers: Marker[], progress?: Progress) => Promise<FinishedDraft>;
}

export interface Drafts {
  /** However `work` ends, the drafts that it made and did not publish are removed. */
  using: <T>(work: (newDraft: () => Promise<Draft>) => Promise<T>) => Promise<T>;
  /**
   * Turns drafts into journeys, all in one step, and gives those. One whose id or points the
   * logbook has, or had before an edit, is left out; with `byIdAlone`, only one whose id it has.
   */
  publish: (drafts: FinishedDraft[], options?: { byIdAlone: boolean }) => Promise<Journey[]>;
}

const UNPUBLISHED = 'key NOT IN (SELECT key FROM journey)';

export const sweepDrafts: Statement = [`DELETE FROM track WHERE ${UNPUBLISHED}`];

export function putDraft(draft: FinishedDraft): Statement[] {
  return [...putSummarised(draft), ...draft.markers.map((marker) => putMarker(draft.key, marker))];
}

export function createDrafts(store: Store): Drafts {
  const { database, changed, report } = store;
  // Or two imports of one file would both add it.
  const enqueue = createQueue();

  return {
    async using(work) {
      const keys: number[] = [];
      try {
        return await work(async () => {
          const key = await newTrack(database);
          keys.push(key);
          return {
            write: createChunkWriter(database, key),
            finish: async (header, markers, progress) => ({
              ...(await summariseTrack(store, key, header, progress)),
              markers,
            }),
          };
        });
      } finally {
        const sql = `DELETE FROM track WHERE key IN (SELECT value FROM json_each(?)) AND ${UNPUBLISHED}`;
        await database.write([[sql, JSON.stringify(keys)]]).catch(report);
      }
    },
    publish: (drafts, options) =>
      enqueue(async () => {
        const marksOf = ({ header: { id }, fingerprint }: FinishedDraft): string[] =>
          options?.byIdAlone || fingerprint === null ? [id] : [id, fingerprint];
        const seen = await knownMarks(database, drafts.flatMap(marksOf));
        const fresh: FinishedDraft[] = [];
        for (const draft of drafts) {
          if (marksOf(draft).some((mark) => seen.has(mark))) continue;
          marksOf(draft).forEach((mark) => seen.add(mark));
          fresh.push(draft);
        }
        await database.write(fresh.flatMap(putDraft));
        changed();
        return fresh.map(summarisedJourney);
      }),
  };
}
