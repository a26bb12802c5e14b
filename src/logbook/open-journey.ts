import type { Journey, JourneyHeader, Marker } from '../journey/journey';
import type { Page } from '../journey/page';
import type { Span } from '../journey/span';
import type { Progress } from '../time/progress';
import { createChunkWriter } from './chunks/chunk-writer';
import { expireSummary, newTrack, putHeader, requireEntry } from './journey-rows';
import { putMarker } from './markers';
import { markInterrupted } from './recovery';
import { Refusal } from './refusal';
import type { Store } from './store';
import { refreshSummary, summarisedJourney } from './summaries';

export interface Additions extends Page {
  markers: Marker[];
  /** All the journey's pauses, when they have changed. */
  pauses: Span[] | null;
}

/** The journey being recorded. Its calls must not overlap, and a failed one can be repeated. */
export interface OpenJourney {
  id: string;
  /** All or nothing. */
  write: (additions: Additions) => Promise<void>;
  /** Marks it as saved, and then works out its figures. */
  close: (endedAt: number, progress: Progress) => Promise<Journey>;
}

export interface Recordings {
  /** Call it before the others: a launch on a full disk leaves the last recording unmarked. */
  markCutOff: () => Promise<void>;
  begin: (header: JourneyHeader) => Promise<OpenJourney>;
  /** Takes up a journey that has ended, with these pauses. */
  reopen: (id: string, pauses: Span[]) => Promise<OpenJourney>;
}

export function createRecordings(store: Store): Recordings {
  const { database, inTurn, changed } = store;

  async function open(key: number, opened: JourneyHeader): Promise<OpenJourney> {
    await database.write([putHeader(key, opened), expireSummary(key)]);
    changed();
    const writeChunks = createChunkWriter(database, key);
    let header = opened;
    return {
      id: opened.id,
      async write({ points, readings, markers, pauses }) {
        const alongside = markers.map((marker) => putMarker(key, marker));
        if (pauses) alongside.push(putHeader(key, (header = { ...header, pauses })));
        await writeChunks({ points, readings }, alongside);
      },
      close: (endedAt, progress) =>
        inTurn([header.id], async () => {
          const saved: JourneyHeader = { ...header, state: 'saved', endedAt };
          await database.write([putHeader(key, saved)]);
          const summarised = await refreshSummary(store, key, saved, progress);
          // It is saved, even if the disk had no room for its figures.
          changed();
          return summarisedJourney(summarised);
        }),
    };
  }

  return {
    markCutOff: () => database.write([markInterrupted]),
    begin: async (header) => open(await newTrack(database), header),
    reopen: (id, pauses) =>
      inTurn([id], async () => {
        const { key, header } = await requireEntry(database, id);
        if (header.untrimmed) throw new Refusal('trimmed');
        return open(key, { ...header, state: 'recording', endedAt: null, endPlace: null, pauses });
      }),
  };
}
