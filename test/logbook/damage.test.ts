import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { encodeChunks } from '../../src/logbook/chunks/chunk-codec';
import { nodeDatabase } from '../stand-ins/node-database';
import { addJourney, readAll, testLogbook } from '../support/logbook';
import { leg } from '../support/samples';
import { scratchFolder } from '../support/scratch-folder';

const points = leg({ seconds: 20_000, speedMs: 25 });
const victim = encodeChunks({ points, readings: [] })[5]!;

async function closedLogbook() {
  const folder = scratchFolder();
  const path = join(folder, 'logbook.db');
  const open = () => testLogbook(nodeDatabase(path));
  const logbook = await open();
  const { id } = await addJourney(logbook, { points, givenName: 'Secret outing' });
  await logbook.close();
  return { folder, path, open, id, tamper: (sql: string) => new Sqlite(path).exec(sql).close() };
}

test.each([
  [
    'a flipped byte',
    (file: Buffer, offset: number) => file.fill(~file[offset + 99]!, offset + 99, offset + 100),
  ],
  [
    'a page that SQLite cannot read',
    (file: Buffer, offset: number) => file.fill(0xff, offset & ~4095, offset + 99),
  ],
])('%s costs only its chunk, and the journey says so', async (_, damage) => {
  const { path, open, id } = await closedLogbook();
  const file = readFileSync(path);
  writeFileSync(path, damage(file, file.indexOf(victim.points)));

  const { journeys } = await open();
  const pointCount = points.length - victim.pointCount;
  expect((await readAll(journeys.pages(id))).points).toHaveLength(pointCount);
  expect(await journeys.get(id)).toMatchObject({
    pointCount,
    damagedChunks: 1,
    distanceM: expect.closeTo(500_000, 0),
  });
});

test('a damaged overview is made again', async () => {
  const { open, id, tamper } = await closedLogbook();
  tamper("UPDATE overview SET content = x'0102030405060708'");
  const { overview } = await (await open()).journeys.overview(id);
  expect(overview.line.at(-1)?.t).toBe(points.at(-1)?.t);
});

test('figures from an older rule are worked out again', async () => {
  const { open, id, tamper } = await closedLogbook();
  tamper("UPDATE journey SET summary_version = 0, totals = json_set(totals, '$.distanceM', 1)");
  expect((await (await open()).journeys.get(id))?.distanceM).toBeCloseTo(500_000, 0);
});

test.each([
  ['with no header', (file: Buffer) => file.fill(7, 0, 100)],
  ['with a damaged schema', (file: Buffer) => file.fill(7, 100, 4096)],
  ['with damaged tables', (file: Buffer) => file.fill(7, 8192, 40_960)],
  ['that was cut short', (file: Buffer) => file.subarray(0, 20_000)],
])('a database %s is set aside untouched, and the app starts afresh', async (_, damage) => {
  const { folder, path, open } = await closedLogbook();
  const damaged = damage(readFileSync(path));
  writeFileSync(path, damaged);

  const logbook = await open();
  expect(logbook.wasSetAside).toBe(true);
  expect(await addJourney(logbook, { points: points.slice(0, 9) })).toMatchObject({
    pointCount: 9,
  });
  const aside = readdirSync(folder).find((name) => name.includes('damaged'))!;
  expect(readFileSync(join(folder, aside)).equals(damaged)).toBe(true);
});

test('a database from a newer version is refused and left as it is', async () => {
  const { path, open, tamper } = await closedLogbook();
  tamper('PRAGMA user_version = 99');
  const before = readFileSync(path);
  await expect(open()).rejects.toThrow('newer version of the app');
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('deleting gives the space back and leaves nothing of the journey in any file', async () => {
  const { folder, path, open, id } = await closedLogbook();
  const traces = [Buffer.from(victim.points.subarray(0, 40)), 'Secret outing', 'Portville', id];
  const found = () => {
    const everything = Buffer.concat(
      readdirSync(folder).map((name) => readFileSync(join(folder, name))),
    );
    return traces.filter((trace) => everything.includes(trace));
  };
  const sizeBefore = statSync(path).size;
  expect(found()).toEqual(traces);

  await (await open()).journeys.remove(id);
  expect(found()).toEqual([]);
  expect(statSync(path).size).toBeLessThan(sizeBefore - 8 * points.length);
});
