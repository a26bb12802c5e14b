import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { LIMITS } from '../../../src/exchange/import/limits';
import { Cancelled } from '../../../src/time/progress';
import { nodeDatabase } from '../../stand-ins/node-database';
import { leg } from '../../support/samples';
import { scratchFolder } from '../../support/scratch-folder';
import { gpx, gxTrack, kml, placemark, trk, trkpt, trkseg } from './documents';
import { fileOf, newPhone } from './phone';

const drive = leg({ seconds: 6000, speedMs: 20 });
const long = gpx(trk(trkseg(drive)));
const short = gpx(trk(trkseg(drive.slice(0, 3))), trk(trkseg(drive.slice(3, 6))));

function rowCounts(path: string) {
  const database = new Sqlite(path);
  const counts = ['journey', 'chunk'].map((table) =>
    database.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
  );
  database.close();
  return counts;
}

test.each<[string, () => string | Uint8Array]>([
  ['empty', () => ' \n'],
  ['unknown-format', () => '<html><body>Sign in, lat and all</body></html>'],
  ['fit', () => '\x0e\x10abcdef.FIT..'],
  ['tcx', () => '<?xml version="1.0"?><TrainingCenterDatabase/>'],
  ['igc', () => 'AXXX001\r\nHFDTE080127\r\n'],
  ['nmea', () => '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47'],
  ['foreign-csv', () => 'time,lat,lon,speed\n2027-01-08T09:00:00Z,48,11,50'],
  ['foreign-json', () => '{"type":"FeatureCollection"}'],
  ['utf-16', () => Buffer.from(`\ufeff${short}`, 'utf16le')],
  ['archive', () => zipSync({ 'a.gpx': strToU8(short) })],
  ['archive', () => gzipSync(strToU8(short))],
  ['no-track', () => gpx('<wpt lat="1" lon="1"/>')],
  ['no-times', () => gpx('<rte><rtept lat="1" lon="1"/></rte>')],
  ['no-times', () => gpx(trk('<trkpt lat="1" lon="1"/>'))],
  ['no-positions', () => gpx(trk(trkpt({ ...drive[0]!, lat: 99 })))],
  ['malformed', () => short.replace('</gpx>', '</trk>')],
  ['too-deep', () => gpx('<a>'.repeat(LIMITS.depth))],
  ['value-too-long', () => gpx(`<!--${'x'.repeat(LIMITS.valueChars + 200_000)}`)],
  ['too-many-waypoints', () => gpx('<wpt/>'.repeat(LIMITS.waypoints + 1))],
  ['unzips-too-large', () => zipSync({ 'doc.kml': strToU8(kml(' '.repeat(14e6))) })],
])('a file is refused as %s', async (problem, content) => {
  expect(await (await newPhone()).take(content())).toMatchObject({ problem, added: [] });
});

test('bad files cost only themselves, and every copy is discarded', async () => {
  const files = [
    fileOf(long.slice(0, -10)),
    Object.assign(fileOf(short), { sizeBytes: LIMITS.bytes + 1 }),
    Object.assign(fileOf(short), { read: () => Promise.reject(new Error('gone')) }),
    fileOf(short, 'renamed.csv'),
  ];
  const phone = await newPhone();
  const fractions: number[] = [];
  const outcomes = await phone.importFiles(files, (fraction) => fractions.push(fraction));
  expect(outcomes.map(({ problem }) => problem)).toEqual(['cut', 'too-large', 'unreadable', null]);
  expect(await phone.stored()).toHaveLength(2);
  expect(files.every(({ discarded }) => discarded)).toBe(true);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('a file that is cut anywhere adds nothing', async () => {
  const phone = await newPhone();
  for (let length = short.indexOf('<trk>'); length < short.length; length++) {
    expect((await phone.take(short.slice(0, length))).problem).toBe('cut');
  }
  expect(await phone.stored()).toEqual([]);
});

test('no damage to a file gets past the parsers as an unexplained failure', async () => {
  const phone = await newPhone();
  const track = strToU8(kml(placemark(gxTrack(drive.slice(0, 5), { hr: [1, 2, 3, 4, 5] }))));
  const originals = fc.constantFrom(strToU8(short), track, zipSync({ 'doc.kml': track }));
  await fc.assert(
    fc.asyncProperty(originals, fc.nat(), fc.nat(255), async (original, place, byte) => {
      await phone.take(original.with(place % original.length, byte));
      expect(phone.reported).toEqual([]);
    }),
    { numRuns: 400 },
  );
});

test.each([0.3, 0.8])('a cancel at %d leaves nothing', async (when) => {
  const path = join(scratchFolder(), 'journeys.db');
  const file = fileOf(long);
  const importing = (await newPhone(nodeDatabase(path))).importFiles([file], (fraction) => {
    if (fraction > when) throw new Cancelled();
  });
  await expect(importing).rejects.toThrow(Cancelled);
  expect(rowCounts(path)).toEqual([0, 0]);
  expect(file.discarded).toBe(true);
});

test('a kill leaves nothing after the next launch', async () => {
  const path = join(scratchFolder(), 'journeys.db');
  const phone = await newPhone(nodeDatabase(path));
  const file = fileOf(long);
  await new Promise<void>((kill) => {
    const read = (offset: number, length: number) =>
      offset < long.length / 2 ? file.read(offset, length) : new Promise<never>(() => kill());
    void phone.importFiles([{ ...file, read }]);
  });
  await phone.logbook.close();
  expect(rowCounts(path)[1]).toBeGreaterThan(0);
  await (await newPhone(nodeDatabase(path))).logbook.close();
  expect(rowCounts(path)).toEqual([0, 0]);
});

test('a database that takes no more is named as the cause', async () => {
  const phone = await newPhone();
  await phone.logbook.close();
  expect((await phone.take(short)).problem).toBe('not-saved');
});
