import { expect } from '@playwright/test';
import { leg } from '../support/samples';
import { openImported, slide } from './support/detail';
import { test, type Driver } from './support/driver';
import { exportAs, gpxOf } from './support/files';

const drive = (name: string, startS = 0) =>
  gpxOf(leg({ seconds: 100, speedMs: 20, startS, each: () => ({ altM: null }) }), { name });

const expectDistance = (app: Driver, km: string) =>
  expect(app.figure('Distance')).toHaveAccessibleName(`Distance: ${km} kilometres`);

test('trim: shows its result first, holds for exports, and can be taken back', async ({ app }) => {
  await openImported(app, drive('Drive'));
  await app.tap(/^Trim/);
  await expect(app.figure('Result')).toContainText('2.00 km · 1:40');
  await expect(app.role('button', 'Trim journey')).toBeDisabled();
  await slide(app, 'End', 0.6);
  await app.tap('Start later');
  await expect(app.figure('Result')).toContainText('1.18 km · 0:59');
  await app.expectAccessible();
  await app.tap('Trim journey');
  await expectDistance(app, '1.18');
  expect((await exportAs(app, 'GPX')).match(/<trkpt/g)).toHaveLength(60);

  await app.tap(/^Trim/);
  await app.role('switch', 'Take the trim back').click();
  await app.tap('Restore journey');
  await expectDistance(app, '2.00');
});

test('split: makes two journeys at the cursor, and refuses the very end', async ({ app }) => {
  await openImported(app, drive('Drive'));
  await slide(app, 'Cursor', 1);
  await app.tap(/^Split/);
  await expect(app.role('alert')).toContainText('Choose a moment between the start and the end');
  await expect(app.role('button', 'Split journey')).toBeDisabled();
  await slide(app, 'Split', 0.25);
  await expect(app.figure('Result')).toContainText(['0.50 km · 0:25', '1.48 km · 1:15']);
  await app.tap('Split journey');
  await expectDistance(app, '0.50');
  await app.tap('Back');
  await app.openTab('Journeys');
  await expect(app.role('button', /^Drive/)).toContainText([/Drive \(2\).*1.48 km/, '0.50 km']);
});

test('merge: joins the journey before, and warns of what a trim hid between them', async ({
  app,
}) => {
  await openImported(app, drive('Out'));
  await app.tap(/^Merge/);
  await expect(app.text('Nothing to merge with')).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Trim/);
  await slide(app, 'End', 0.5);
  await app.tap('Trim journey');
  await expectDistance(app, '1.00');
  await app.tap('Back');

  await openImported(app, drive('Onward', 650));
  await app.tap(/^Merge/);
  await expect(app.role('radio', /^Out\. Before/)).toBeChecked();
  await expect(app.role('alert')).toContainText('A trim hides 50 s');
  await expect(app.figure('Result')).toContainText('3.00 km · 2:30');
  await app.tap('Merge journeys');
  await expect(app.role('heading', 'Out')).toBeVisible();
  await expectDistance(app, '3.00');
  await app.tap('Back');
  await app.openTab('Journeys');
  await expect(app.role('button', /^(Out|Onward),/)).toHaveCount(1);
});
