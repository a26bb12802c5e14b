import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inTimeOrder } from '../../src/journey/page';
import { ALL_TIME } from '../../src/journey/span';
import { decodeChunk, encodeChunks } from '../../src/logbook/chunks/chunk-codec';
import { readPages } from '../../src/logbook/chunks/chunk-reader';
import { createChunkWriter } from '../../src/logbook/chunks/chunk-writer';
import { newTrack } from '../../src/logbook/journey-rows';
import { createDatabase } from '../../src/logbook/sql/database';
import { prepare } from '../../src/logbook/sql/prepare';
import { nodeDatabase } from '../stand-ins/node-database';
import { anyPage } from '../support/arbitrary-samples';
import { readAll } from '../support/logbook';
import { at, leg, point, reading } from '../support/samples';

async function emptyTrack() {
  const connection = await nodeDatabase().open();
  await prepare(connection);
  const database = createDatabase(connection);
  const key = await newTrack(database);
  return {
    database,
    write: createChunkWriter(database, key),
    read: (window = ALL_TIME) => readAll(readPages(database, key, window)),
  };
}

test('any samples come out of their chunks exactly as they went in', () => {
  fc.assert(
    fc.property(anyPage.map(inTimeOrder), (page) => {
      const decoded = encodeChunks(page).map((chunk) => decodeChunk(chunk)!);
      expect(decoded.flatMap(({ points }) => points)).toEqual(page.points);
      expect(decoded.flatMap(({ readings }) => readings)).toEqual(page.readings);
    }),
    { numRuns: 40 },
  );
});

test('any flipped bit or cut is noticed', () => {
  const [chunk] = encodeChunks({ points: leg({ seconds: 100, speedMs: 9 }), readings: [] });
  const { points, readings } = chunk!;
  fc.assert(
    fc.property(fc.nat(points.length - 1), fc.nat(7), (index, bit) => {
      expect(
        decodeChunk({ readings, points: points.with(index, points[index]! ^ (1 << bit)) }),
      ).toBeNull();
      expect(decodeChunk({ readings, points: points.slice(0, index) })).toBeNull();
    }),
  );
});

test('chunks of format 1 stay readable', () => {
  const chunk = {
    points: Buffer.from(
      '011f80eab5c8de6880e0e1c90380def3689c558012980de80710020018afdab5c8de68ffdfe1c903fd83b6860f000101003e960f2e',
      'hex',
    ),
    readings: Buffer.from(
      '0100000968722d73656e736f7280eab5c8de68900107010962702d73656e736f72d0f9b5c8de68e012c00ca00b98182d5c',
      'hex',
    ),
  };
  expect(decodeChunk(chunk)).toEqual({
    points: [
      point({ altM: 545.4, speedMs: 11.52, headingDeg: 84.4, satellites: 8, fixQuality: 1 }),
      point({ t: at(1), lon: -179.9999999 }),
    ],
    readings: [reading('hr', 0, 72), reading('bp', 1, 120, 80, 72)],
  });
});

test('batches that are late, repeated and out of order are stored once and in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyPage, { maxLength: 4 }), async (batches) => {
      const { write, read } = await emptyTrack();
      for (const batch of [...batches, ...batches.slice(0, 1)]) await write(batch);
      const all = {
        points: batches.flatMap(({ points }) => points),
        readings: batches.flatMap(({ readings }) => readings),
      };
      expect(await read()).toEqual(inTimeOrder(all));
    }),
    { numRuns: 20 },
  );
});

test('many late fixes do not shatter the chunks', async () => {
  const { database, write } = await emptyTrack();
  const points = leg({ seconds: 2000, speedMs: 9 });
  await write({ points: points.filter((_, index) => index % 10 > 0), readings: [] });
  for (let index = 2000; index > 0; index -= 10)
    await write({ points: [points[index]!], readings: [] });
  expect((await database.read('SELECT key FROM chunk')).length).toBeLessThan(14);
});

test('a window gives just its samples, both ends included', async () => {
  const { write, read } = await emptyTrack();
  const points = leg({ seconds: 5000, speedMs: 9 });
  await write({ points, readings: [] });
  expect((await read({ from: at(1234), to: at(4321) })).points).toEqual(points.slice(1234, 4322));
});
