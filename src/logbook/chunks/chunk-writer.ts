import {
  emptyPage,
  firstTimeOf,
  inTimeOrder,
  pageWithin,
  sampleCount,
  type Page,
} from '../../journey/page';
import type { Database, Statement } from '../sql/database';
import { encodeChunks, type Chunk } from './chunk-codec';
import { readChunkAt } from './chunk-reader';

/**
 * Stores samples of any order, and the `alongside` statements, all or none. A sample that is
 * stored already is ignored, so a failed call can be repeated. Calls must not overlap.
 */
export type ChunkWriter = (samples: Page, alongside?: Statement[]) => Promise<void>;

function upsert(track: number, { firstT, pointCount, points, readings }: Chunk): Statement {
  return [
    `INSERT INTO chunk (track, first_t, point_count, points, readings) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (track, first_t) DO UPDATE SET
       point_count = excluded.point_count, points = excluded.points, readings = excluded.readings`,
    ...[track, firstT, pointCount, points, readings],
  ];
}

/** Splits into equal parts, or every further late fix would split off a chunk of its own. */
function encodeEvenly(page: Page): Chunk[] {
  const chunks = encodeChunks(page);
  if (chunks.length === 1) return chunks;
  const bytes = chunks.reduce(
    (sum, { points, readings }) => sum + points.length + readings.length,
    0,
  );
  return encodeChunks(page, bytes / chunks.length);
}

export function createChunkWriter(database: Database, track: number): ChunkWriter {
  // The track's last chunk as stored, so that the usual write is one statement and no read.
  let open = emptyPage();

  return async (samples, alongside = []) => {
    const statements = [...alongside];
    let nextOpen = open;
    for (let rest = inTimeOrder(samples); sampleCount(rest) > 0;) {
      const from = firstTimeOf(rest);
      const { page, untilT } =
        from >= firstTimeOf(open)
          ? { page: open, untilT: Infinity }
          : await readChunkAt(database, track, from);
      const stored = page ?? emptyPage();
      const added = pageWithin(rest, { from, to: untilT });
      const merged = inTimeOrder({
        points: stored.points.concat(added.points),
        readings: stored.readings.concat(added.readings),
      });
      const isLast = untilT === Infinity;
      const chunks = isLast ? encodeChunks(merged) : encodeEvenly(merged);
      chunks.forEach((chunk) => statements.push(upsert(track, chunk)));
      if (isLast)
        nextOpen = pageWithin(merged, { from: chunks[chunks.length - 1]!.firstT, to: untilT });
      rest = isLast ? emptyPage() : pageWithin(rest, { from: untilT + 1, to: Infinity });
    }
    await database.write(statements);
    open = nextOpen;
  };
}
