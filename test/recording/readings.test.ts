import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { launch, range } from '../support/running-app';

async function exported(app, id: string, format: string) {
  const { path } = await app.exporter.exportJourney(id, { format });
  return readFileSync(join(app.folder, path), 'utf8');
}

const rowsOf = (csv: string) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const heartRates = (readings) => readings.filter(({ kind }) => kind === 'hr');

test('a heart rate that comes 0.4 s after each fix is on every GPX point and CSV row', async () => {
  const app = await launch();
  app.strap.automatic.set(false);
  await app.pair('strap');
  const id = await app.start();
  const rates = range(100, 129);
  for (const bpm of rates) {
    await app.wait(bpm === 100 ? 0.4 : 1);
    app.strap.beat(bpm);
  }
  await app.stop();
  expect((await exported(app, id, 'gpx')).match(/(?<=:hr>)\d+/g)?.map(Number)).toEqual(rates);
  expect(rowsOf(await exported(app, id, 'csv')).map(({ hr }) => Number(hr))).toEqual(rates);
});

test('heart rate through a two-minute tunnel is in the chart, the CSV and the JSON', async () => {
  const app = await launch();
  await app.pair('strap');
  const id = await app.start();
  await app.wait(30);
  app.gps.signal.set(false);
  await app.wait(120);
  app.gps.signal.set(true);
  await app.wait(30);
  expect((await app.stop()).points).toHaveLength(61);

  const { overview } = await app.logbook.journeys.overview(id);
  expect(overview.charts.hr.least.filter((bpm) => bpm > 0)).toHaveLength(179);
  expect(rowsOf(await exported(app, id, 'csv')).filter(({ hr }) => hr)).toHaveLength(180);
  expect(heartRates(JSON.parse(await exported(app, id, 'json')).readings)).toHaveLength(180);
});

test('a journey that is killed in a tunnel ends at its last reading', async () => {
  const app = await launch();
  const id = await app.start();
  await app.wait(10);
  app.gps.signal.set(false);
  await app.wait(60);
  expect((await (await app.relaunch()).stored(id)).journey.durationS).toBe(70);
});

test('a strap joins and rejoins by itself, and a packet after Stop is ignored', async () => {
  const app = await launch();
  app.strap.power.set(false);
  await app.pair('strap');
  await app.start();
  for (const [seconds, on] of [
    [60, false],
    [60, true],
    [180, false],
    [60.9, true],
  ]) {
    app.strap.power.set(on);
    await app.wait(seconds);
  }
  const stopped = app.stop();
  app.time.leap(1000);
  app.strap.beat(199);

  const { journey, readings } = await stopped;
  const seconds = heartRates(readings).map(({ t }) => (t - journey.startedAt) / 1000);
  expect(seconds).toEqual(expect.arrayContaining([...range(90, 120), ...range(330, 360)]));
  expect([...range(60, 120), ...range(300, 360)]).toEqual(expect.arrayContaining(seconds));
});
