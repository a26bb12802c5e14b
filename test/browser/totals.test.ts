import { expect } from '@playwright/test';
import Papa from 'papaparse';
import { leg, T0 } from '../support/samples';
import { test, type Driver } from './support/driver';
import { gpxOf, importFiles } from './support/files';

function tenMinutes(name: string, type: string, day: string, kilometres: number) {
  const startS = (Date.parse(`${day}T12:00Z`) - T0) / 1000;
  const points = leg({ seconds: 600, speedMs: kilometres / 0.6, startS });
  return { name: `${day}.gpx`, text: gpxOf(points, { name, type }) };
}

async function mileageLog(app: Driver, extent: RegExp) {
  await app.tap('Share mileage log');
  await app.choose(extent);
  const { buffer } = await app.shared(() => app.tap('Share'));
  const { data } = Papa.parse(buffer.toString(), { header: true, skipEmptyLines: true });
  return data.map(({ name, distance_km }) => [name, distance_km]);
}

test('totals: add up by week, month, year and mode, and go into a mileage log', async ({ app }) => {
  const total = app.role('group', /^Total for /);
  await app.openTab('Journeys');
  await app.tap('Totals');
  await expect(app.text('Nothing to add up yet')).toBeVisible();
  await app.tap('Back');
  await importFiles(app, [
    tenMinutes('Long ago', 'driving', '2012-06-01', 6),
    tenMinutes('Client', 'driving', '2024-10-15', 15),
    tenMinutes('=1+1', 'driving', '2024-12-22', 12),
    tenMinutes('Bakery', 'cycling', '2024-12-23', 3),
  ]);
  await app.openTab('Journeys');
  await app.tap('Totals');

  await app.choose('Year');
  await app.choose(/^2024: /);
  await expect(total).toHaveAccessibleName(/2024: 30.0 kilometres, 30 min in 3 journeys$/);
  await expect(app.role('group', 'Car: 27.0 kilometres, 20 min in 2 journeys')).toBeVisible();
  await expect(app.role('group', 'Bicycle: 3.00 kilometres, 10 min in 1 journey')).toBeVisible();
  await app.expectAccessible();

  await app.choose('Month');
  await expect(total).toHaveAccessibleName(/December 2024: 15.0 kilometres, 20 min in 2 journeys$/);
  await expect(app.role('radio', 'November 2024: no journeys')).toBeVisible();
  const formula = ["'=1+1", '12'];
  expect(await mileageLog(app, /^December 2024\./)).toEqual([['Bakery', '3'], formula]);

  await app.choose('Week');
  await app.choose(/^16 Dec – 22 Dec 2024: /);
  await expect(total).toHaveAccessibleName(/: 12.0 kilometres, 10 min in 1 journey$/);
  await app.choose('Car');
  await expect(app.role('radio', '23 Dec – 29 Dec 2024: no journeys')).toBeVisible();
  await app.tap('Earlier weeks');
  await expect(app.role('radio', /^14 Oct – 20 Oct 2024: 15.0 kilometres/)).toBeVisible();
  expect(await mileageLog(app, /^All time/)).toEqual([
    formula,
    ['Client', '15'],
    ['Long ago', '6'],
  ]);
});
