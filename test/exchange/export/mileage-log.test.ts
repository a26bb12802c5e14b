import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { UNITS } from '../../../src/journey/units';
import { at, leg } from '../../support/samples';
import { exportRig } from './export-rig';
import { csvRows } from './read-back';

const unit = UNITS.imperial.distance;

async function logOf(journeys, query = {}) {
  const { add, exporter, files } = await exportRig();
  for (const contents of journeys) await add(contents);
  await (await exporter.packMileageLog({ unit, ...query })).share();
  return csvRows(readFileSync(files.shared[0].path, 'utf8'));
}

test('a row has local times and the distance in the chosen unit', async () => {
  const places = { startPlace: 'Ayr, Scotland', endPlace: 'Troon, Scotland' };
  const journey = { points: leg({ seconds: 600, speedMs: 10 }), utcOffsetMin: -545, ...places };
  expect(await logOf([journey])).toEqual([
    {
      date: '2027-01-07',
      start: '23:55',
      end_date: '2027-01-08',
      end: '00:05',
      name: 'Ayr to Troon',
      mode: 'car',
      from: 'Ayr, Scotland',
      to: 'Troon, Scotland',
      distance_mi: '3.73',
      duration_min: '10',
      moving_min: '10',
    },
  ]);
});

test('names stay text in a spreadsheet', async () => {
  const risky = ['=1+1', '+1', '-x', '@SUM(A1)', ' =1', '=1\n+1', '007', '1/2'];
  const plain = ['A, "B"\nC', 'Ægir ⛵', '5 lakes'];
  const rows = await logOf([...risky, ...plain].map((givenName) => ({ givenName })));
  expect(rows.map(({ name }) => name).reverse()).toEqual([
    ...risky.map((name) => `'${name}`),
    ...plain,
  ]);
});

test('takes the journeys of a mode and a time span, over several pages', async () => {
  const journeys = Array.from({ length: 230 }, (_, index) => ({
    startedAt: at(index),
    givenName: `No. ${index}`,
    mode: index === 100 ? 'foot' : 'car',
  }));
  const rows = await logOf(journeys, { mode: 'car', span: { from: at(5), to: at(225) } });
  const wanted = journeys.slice(5, 226).filter(({ mode }) => mode === 'car');
  expect(rows.map(({ name }) => name).reverse()).toEqual(wanted.map(({ givenName }) => givenName));
});

test('a journey belongs to the span that its own local time lies in', async () => {
  const journeys = [-60, 0, 60].map((utcOffsetMin) => ({
    utcOffsetMin,
    givenName: `Zone ${utcOffsetMin}`,
  }));
  const rows = await logOf(journeys, { span: { from: at(1800), to: at(7200) } });
  expect(rows.map(({ name }) => name)).toEqual(['Zone 60']);
});

test('a log of no journeys is refused', async () => {
  await expect(logOf([{}], { mode: 'boat' })).rejects.toMatchObject({ reason: 'no-journeys' });
});
