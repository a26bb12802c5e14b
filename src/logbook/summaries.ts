import { spanOf, type Journey, type JourneyHeader } from '../journey/journey';
import { outlineOf } from '../journey/outline';
import { lastTimeOf, reporting } from '../journey/page';
import { withPlaces } from '../journey/place-namer';
import { LONGEST_STEP_MS } from '../journey/segments';
import { END_OF_TIME } from '../journey/span';
import { journeyOf, summarise, type Summary } from '../journey/summary';
import { unwatched, type Progress } from '../time/progress';
import { readChunkAt, readPages } from './chunks/chunk-reader';
import { encodeOverview } from './chunks/overview-codec';
import { putHeader, SUMMARY_VERSION, windowOf } from './journey-rows';
import type { Database, Statement } from './sql/database';
import type { Store } from './store';

/** A track with everything worked out, and nothing of that stored yet. */
export interface Summarised extends Summary {
  key: number;
  header: JourneyHeader;
  damagedChunks: number;
}

async function lastSampleAt(database: Database, key: number): Promise<number | null> {
  for (let before = END_OF_TIME; ;) {
    const { firstT, page } = await readChunkAt(database, key, before);
    if (firstT === null) return null;
    if (page) return lastTimeOf(page);
    before = firstT - 1;
  }
}

/** A journey that was cut off ends at its last point, unless its sensors went on without a fix. */
export async function endOf(
  database: Database,
  key: number,
  header: JourneyHeader,
): Promise<number> {
  if (header.endedAt !== null) return header.endedAt;
  const to = await lastSampleAt(database, key);
  if (to === null) return header.startedAt;
  let end = to;
  for await (const { points } of readPages(database, key, { from: to - LONGEST_STEP_MS, to })) {
    end = points[points.length - 1]?.t ?? end;
  }
  return end;
}

/** One pass over a track's stored samples, as the given header shows them. */
export async function summariseTrack(
  { database, places }: Store,
  key: number,
  given: JourneyHeader,
  progress: Progress = unwatched,
): Promise<Summarised> {
  const header = { ...given, endedAt: await endOf(database, key, given) };
  let damagedChunks = 0;
  const pages = readPages(database, key, windowOf(header), () => damagedChunks++);
  const summary = await summarise(header, reporting(pages, spanOf(header), progress));
  return {
    ...summary,
    key,
    damagedChunks,
    header: await withPlaces(header, summary.totals, places),
  };
}

export function summarisedJourney({ header, totals, damagedChunks }: Summarised): Journey {
  return journeyOf(header, totals, damagedChunks);
}

export function putSummarised(summarised: Summarised): Statement[] {
  const { key, header, totals, damagedChunks, fingerprint, overview } = summarised;
  const outline = outlineOf(overview.line);
  return [
    putHeader(key, header),
    [
      `UPDATE journey
       SET summary_version = ?, totals = ?, damaged_chunks = ?, fingerprint = ?, outline = ?
       WHERE key = ?`,
      ...[SUMMARY_VERSION, JSON.stringify(totals), damagedChunks, fingerprint, outline, key],
    ],
    [
      'INSERT OR REPLACE INTO overview (track, content) VALUES (?, ?)',
      key,
      encodeOverview(overview),
    ],
  ];
}

/** Summarises and stores. The summary is only a cache, so a journey also opens on a full disk. */
export async function refreshSummary(
  store: Store,
  key: number,
  header: JourneyHeader,
  progress?: Progress,
): Promise<Summarised> {
  const summarised = await summariseTrack(store, key, header, progress);
  if (header.state !== 'recording') {
    await store.database.write(putSummarised(summarised)).then(store.changed, store.report);
  }
  return summarised;
}
