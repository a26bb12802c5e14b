import { expect } from '@playwright/test';
import { haversineM } from '../../src/journey/geodesy';
import { contentsOf, csvRows, gpxPositions, kmlCoordinates } from '../exchange/export/read-back';
import { leg, PORTVILLE } from '../support/samples';
import { test } from './support/driver';
import {
  closeDialog,
  exportFromSheet,
  gpxOf,
  importAndOpen,
  textOf,
  unzipped,
} from './support/files';

const HOME = PORTVILLE;
const points = leg({ seconds: 200, speedMs: 12.5 });
const commute = gpxOf(points, {
  name: 'Elm Street to work',
  type: 'driving',
  heartRate: () => 131,
});

test('check 8: with imperial units, CSV and GPX have the same speeds in m/s', async ({ app }) => {
  await app.openTab('Settings');
  await app.choose('Imperial');
  await importAndOpen(app, commute);
  await app.tap('Export');
  await expect(app.text('Exports always use m/s and metres.')).toBeVisible();
  const csv = textOf(await exportFromSheet(app, 'CSV'));
  const gpx = textOf(await exportFromSheet(app, 'GPX'));

  const speeds = csvRows(csv).map((row) => row.speed_ms);
  expect(speeds).toEqual(points.map(() => '12.5'));
  expect(contentsOf(gpx, 'gpxtpx:speed')).toEqual(speeds);
  await expect(app.role('button', /^Share 2027/)).toHaveCount(2);
  await app.expectAccessible();
});

test('check 9: a KMZ has a valid doc.kml with as many coordinates as pointCount', async ({
  app,
}) => {
  await app.start();
  await app.skip(20);
  await app.stop();
  await app.tap('Export');
  const entries = unzipped((await exportFromSheet(app, 'KMZ')).buffer);
  const { journey } = JSON.parse(textOf(await exportFromSheet(app, 'JSON')));

  expect(Object.keys(entries)).toEqual(['doc.kml']);
  const parsed = await app.page.evaluate((kml) => {
    const { documentElement: root } = new DOMParser().parseFromString(kml, 'text/xml');
    return { namespace: root.namespaceURI, error: root.querySelector('parsererror')?.textContent };
  }, entries['doc.kml']);
  expect(parsed).toEqual({ namespace: 'http://www.opengis.net/kml/2.2' });
  expect(journey.pointCount).toBeGreaterThanOrEqual(15);
  expect(kmlCoordinates(entries['doc.kml']).flat()).toHaveLength(journey.pointCount);
});

test('check 10: the export of a deleted journey stays, under Orphan exports', async ({ app }) => {
  await importAndOpen(app, commute);
  await app.tap('Export');
  const exported = await exportFromSheet(app, 'GPX');
  expect(exported.name).toBe('2027-01-08-Elm-Street-to-work.gpx');
  await closeDialog(app);
  await app.tap('Delete');
  await app.role('dialog').getByRole('button', { name: 'Delete' }).click();
  await app.openTab('Journeys');
  await expect(app.text('No journeys yet – tap Start')).toBeVisible();

  await app.openTab('Settings');
  await app.tap(/^Orphan exports/);
  expect(await app.shared(() => app.tap(`Share ${exported.name}`))).toEqual(exported);
  await app.expectAccessible();
  await app.tap(`Delete ${exported.name}`);
  await app.tap('Delete');
  await expect(app.text('No orphan exports')).toBeVisible();
});

test('an export to a full disk says so, lists no file, and works once there is room', async ({
  app,
}) => {
  await importAndOpen(app, commute);
  await app.tap('Export');
  await app.control('Disk full').check();
  await app.tap('Export GPX');
  await expect(app.text('Export failed – free some space')).toBeVisible();

  await app.control('Disk full').uncheck();
  const exported = await exportFromSheet(app, 'GPX');
  expect(gpxPositions(textOf(exported))).toHaveLength(points.length);
  // Had the failure left a file, this name would be numbered.
  expect(exported.name).toBe('2027-01-08-Elm-Street-to-work.gpx');
  await expect(app.role('button', /^Share 2027/)).toHaveCount(1);
});

test('a private export has nothing near home, and no heart rate, in any format', async ({
  app,
}) => {
  const positionsIn = {
    KMZ: (kml) =>
      kmlCoordinates(kml)
        .flat()
        .map(([lon, lat]) => ({ lat, lon })),
    GPX: gpxPositions,
    CSV: (csv) => csvRows(csv).map(({ lat, lon }) => ({ lat: Number(lat), lon: Number(lon) })),
    JSON: (json) => JSON.parse(json).points,
  };
  await importAndOpen(app, commute);
  await app.tap('Export');
  const plain = JSON.parse(textOf(await exportFromSheet(app, 'JSON')));
  expect(plain.points[0]).toMatchObject(HOME);
  expect(plain.readings).toHaveLength(points.length);
  const [town] = plain.journey.startPlace.split(',');

  for (const format of ['KMZ', 'GPX', 'CSV', 'JSON'] as const) {
    const file = await exportFromSheet(app, format, { endsHidden: true, healthLeftOut: true });
    const positions = positionsIn[format](textOf(file));
    expect(positions.length).toBeGreaterThan(100);
    for (const end of [HOME, points.at(-1)])
      expect(Math.min(...positions.map((each) => haversineM(end, each)))).toBeGreaterThan(200);
    expect(file.name + textOf(file)).not.toMatch(new RegExp(`Elm|${town}|\\bhr\\b`));
  }
  await expect(app.text('Start and end hidden No health readings')).toHaveCount(4);
});
