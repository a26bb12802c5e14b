import { expect, type Locator } from '@playwright/test';
import { leg } from '../support/samples';
import { test, type Driver } from './support/driver';
import { closeDialog, exportFromSheet, gpxOf, pickFiles, unzipped } from './support/files';

const DAY_S = 86_400;
const ZURICH = { lat: 47.3667, lon: 8.55 };
const ROW = /, \d+:\d\d, [A-Z]/;

function tenMinutes(name: string, type: string, daysBefore: number, from?: typeof ZURICH) {
  const points = leg({ seconds: 600, speedMs: 5, startS: -daysBefore * DAY_S, from });
  return { name: `${daysBefore}.gpx`, text: gpxOf(points, { name, type }) };
}

async function swipe({ page }: Driver, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('search: finds journeys by name or place, whatever the case and accents, and by mode', async ({
  app,
}) => {
  const rows = app.role('button', ROW);
  const search = app.role('searchbox');
  await app.openTab('Journeys');
  await expect(app.text('No journeys yet – tap Start')).toBeVisible();
  await pickFiles(app, 'Import journeys', [
    tenMinutes('Café run', 'cycling', 30),
    tenMinutes('Errand', 'driving', 31, ZURICH),
    tenMinutes('Lakeside', 'cycling', 60, ZURICH),
  ]);
  await expect(app.role('dialog', '3 journeys added')).toBeVisible();
  await closeDialog(app);
  await expect(app.role('heading', /2026$/)).toHaveText(['December 2026', 'November 2026']);
  await expect(
    app.role('button', /^Café run, Wed 9 Dec, 0?9:00, Bicycle, 10 min, 3.00 km$/),
  ).toBeVisible();

  await search.pressSequentially('CAFE');
  await expect(rows).toHaveText([/Café run/]);
  await search.fill('zürich');
  await expect(rows).toHaveCount(2);
  await app.choose('Bicycle');
  await expect(rows).toHaveText([/Lakeside/]);
  await app.choose('Plane');
  await expect(app.text('No journeys match')).toBeVisible();
  await app.tap('Show all journeys');
  await expect(rows).toHaveCount(3);
  await expect(search).toHaveValue('');
  await app.expectAccessible();
});

test('a swipe deletes after confirmation, but not the journey being recorded', async ({ app }) => {
  const row = app.role('button', ROW);
  await app.start();
  await app.leaveLive();
  await app.openTab('Journeys');
  await app.skip(60);
  await expect(row).toHaveAccessibleName(/, Car, [12]:\d\d, (?!0\.00)[\d.]+ km, recording$/);
  await row.click();
  await app.leaveLive();
  await swipe(app, row);
  await expect(app.text('This journey is still being recorded. Stop it first.')).toBeVisible();

  await app.page.reload();
  await app.openTab('Journeys');
  await expect(row).toHaveAccessibleName(/ km, interrupted$/);
  await swipe(app, row);
  await app.tap('Cancel');
  await expect(row).toBeVisible();
  await swipe(app, row);
  await app.tap('Delete');
  await expect(app.text('No journeys yet – tap Start')).toBeVisible();
});

test('a long list exports all that match, pages in, and keeps its place', async ({ app }) => {
  await app.openTab('Journeys');
  await pickFiles(app, 'Import journeys', [
    tenMinutes('Old regatta', 'sailing', 4000),
    tenMinutes('Oldest regatta', 'sailing', 4001),
  ]);
  await closeDialog(app);
  await app.panel.getByRole('button', { name: 'Add 50 journeys' }).click();
  await expect(app.panel.getByText('Added 50 journeys.')).toBeVisible({ timeout: 60_000 });

  await app.tap('Select');
  await app.tap('Select all');
  await expect(app.role('heading', '52 selected')).toBeVisible();
  await app.tap('Stop selecting');
  await app.choose('Boat');
  await app.tap('Select');
  await app.tap('Select all');
  await expect(app.role('heading', '9 selected')).toBeVisible();
  await app
    .role('checkbox', /, Boat, /)
    .first()
    .uncheck();
  await app.tap('Export');
  const { buffer } = await exportFromSheet(app, 'GPX');
  expect(Object.values(unzipped(buffer))).toEqual(Array(8).fill(expect.stringContaining('<trkpt')));
  await app.tap('Stop selecting');
  await app.choose('All modes');
  await expect(app.role('button', /, Car, /).first()).toBeVisible();

  const oldest = app.role('button', /^Oldest regatta/);
  await app.screen.hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 10_000);
    await expect(oldest).toBeInViewport({ ratio: 0.9, timeout: 300 });
  }).toPass({ intervals: [0] });
  await swipe(app, app.role('button', /^Old regatta/));
  await app.tap('Delete');
  await expect(app.role('button', /^Old regatta/)).toBeHidden();
  await app.openTab('Record');
  await app.openTab('Journeys');
  await expect(oldest).toBeInViewport();
  await app.tap('Totals');
  await app.tap('Back');
  await expect(oldest).toBeInViewport();
});
