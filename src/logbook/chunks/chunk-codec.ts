import { pour, type Page, type SampleSink } from '../../journey/page';
import { openBlob, sealBlob, startBlob } from './blob';
import { createPointEncoder, decodePoints } from './point-codec';
import { createReadingEncoder, decodeReadings } from './reading-codec';

/** Sealed at this size, a chunk's row still fits one 4 KB page, so a flush writes one page. */
const FULL_CHUNK_BYTES = 3950;

/** The samples from `firstT` until the next chunk's. It decodes alone. */
export interface Chunk {
  firstT: number;
  pointCount: number;
  points: Uint8Array;
  readings: Uint8Array;
}

interface ChunkEncoder extends SampleSink {
  bytes: () => number;
  seal: () => Chunk;
}

function startChunk(firstT: number): ChunkEncoder {
  const points = startBlob();
  const readings = startBlob();
  const encodePoint = createPointEncoder(points);
  let pointCount = 0;
  return {
    addPoint(point) {
      pointCount++;
      encodePoint(point);
    },
    addReading: createReadingEncoder(readings),
    bytes: () => points.pos + readings.pos,
    seal: () => ({ firstT, pointCount, points: sealBlob(points), readings: sealBlob(readings) }),
  };
}

/** Packs a page that is in time order. The samples of one millisecond stay in one chunk. */
export function encodeChunks(page: Page, fullBytes = FULL_CHUNK_BYTES): Chunk[] {
  const encoders: ChunkEncoder[] = [];
  let open: ChunkEncoder | undefined;
  let lastT = -Infinity;

  function encoderFor(t: number): ChunkEncoder {
    if (!open || (t > lastT && open.bytes() >= fullBytes)) encoders.push((open = startChunk(t)));
    lastT = t;
    return open;
  }

  pour(page, {
    addPoint: (point) => encoderFor(point.t).addPoint(point),
    addReading: (reading) => encoderFor(reading.t).addReading(reading),
  });
  return encoders.map((encoder) => encoder.seal());
}

/** Null for a damaged chunk. */
export function decodeChunk(chunk: Pick<Chunk, 'points' | 'readings'>): Page | null {
  const points = openBlob(chunk.points);
  const readings = openBlob(chunk.readings);
  return points && readings && { points: decodePoints(points), readings: decodeReadings(readings) };
}
