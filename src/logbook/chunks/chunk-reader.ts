import { lastTimeOf, pageWithin, sampleCount, type Page } from '../../journey/page';
import type { Span } from '../../journey/span';
import { isDamage, type Database } from '../sql/database';
import { decodeChunk, type Chunk } from './chunk-codec';

/** Few enough to decode and use between two frames, and enough to make the query's cost small. */
const CHUNKS_PER_QUERY = 8;

type ChunkRow = Omit<Chunk, 'pointCount'>;

/** The first times of the chunk that covers a moment and of the one after, from the index alone. */
async function chunksAround(
  database: Database,
  track: number,
  t: number,
): Promise<{ coveringT: number | null; nextT: number | null }> {
  const [row] = await database.read<{ coveringT: number | null; nextT: number | null }>(
    `SELECT (SELECT max(first_t) FROM chunk WHERE track = ? AND first_t <= ?) AS coveringT,
            (SELECT min(first_t) FROM chunk WHERE track = ? AND first_t > ?) AS nextT`,
    ...[track, t, track, t],
  );
  return row!;
}

/** The next rows. One that SQLite cannot read comes back with empty blobs, which do not decode. */
async function rowsAfter(
  database: Database,
  track: number,
  { from, to }: Span,
  limit: number,
): Promise<ChunkRow[]> {
  try {
    return await database.read<ChunkRow>(
      `SELECT first_t AS firstT, points, readings FROM chunk
       WHERE track = ? AND first_t > ? AND first_t <= ? ORDER BY first_t LIMIT ?`,
      ...[track, from, to, limit],
    );
  } catch (error) {
    if (!isDamage(error)) throw error;
    if (limit > 1) return rowsAfter(database, track, { from, to }, 1);
    const { nextT } = await chunksAround(database, track, from);
    const nothing = new Uint8Array();
    return nextT === null ? [] : [{ firstT: nextT, points: nothing, readings: nothing }];
  }
}

/** The one reader of stored samples: a page for each chunk. A damaged chunk costs only itself. */
export async function* readPages(
  database: Database,
  track: number,
  window: Span,
  onDamage?: () => void,
): AsyncGenerator<Page> {
  const { coveringT } = await chunksAround(database, track, window.from);
  let from = (coveringT ?? window.from) - 1;
  // A late fix can split a chunk that has been read, and its second half then turns up again.
  const unread = { ...window };
  for (;;) {
    const rows = await rowsAfter(database, track, { from, to: window.to }, CHUNKS_PER_QUERY);
    if (rows.length === 0) return;
    for (const row of rows) {
      from = row.firstT;
      const whole = decodeChunk(row);
      if (whole === null) onDamage?.();
      const page = whole && pageWithin(whole, unread);
      if (!page || sampleCount(page) === 0) continue;
      unread.from = lastTimeOf(page) + 1;
      yield page;
    }
  }
}

/** The whole chunk that covers a moment, and the last moment that it may hold. */
export async function readChunkAt(
  database: Database,
  track: number,
  t: number,
): Promise<{ firstT: number | null; untilT: number; page: Page | null }> {
  const { coveringT: firstT, nextT } = await chunksAround(database, track, t);
  const untilT = (nextT ?? Infinity) - 1;
  const [row] =
    firstT === null ? [] : await rowsAfter(database, track, { from: firstT - 1, to: firstT }, 1);
  return { firstT, untilT, page: row ? decodeChunk(row) : null };
}
