import { expect } from '@playwright/test';
import { leg } from '../support/samples';
import { test } from './support/driver';
import { closeDialog, gpxOf, pickFiles } from './support/files';

/** Long enough to be stored in many chunks. */
const ride = gpxOf(leg({ seconds: 5000, speedMs: 8 }), { name: 'Lunch ride', type: 'cycling' });
const cut = gpxOf(leg({ seconds: 300, speedMs: 1, startS: 9000 })).slice(0, -500);

test('another app’s GPX imports beside a bad file, and adds nothing the second time', async ({
  app,
}) => {
  const results = app.role('dialog').getByRole('listitem');
  await app.openTab('Journeys');
  await pickFiles(app, 'Import journeys', [
    { name: 'ride.gpx', text: ride },
    { name: 'walk.gpx', text: cut },
  ]);
  await expect(app.role('dialog', '1 journey added')).toBeVisible();
  await expect(results).toHaveText([/walk\.gpx.*is cut short/, /ride\.gpx.*1 journey added$/]);
  await app.expectAccessible();
  await app.tap('Open journey');
  await expect(app.role('heading', 'Lunch ride')).toBeVisible();
  await app.tap('Back');

  await app.openTab('Settings');
  await pickFiles(app, /^Import\./, [{ name: 'again.gpx', text: ride }]);
  await expect(results).toHaveText([/again\.gpx.*1 journey already there/]);
  await closeDialog(app);
  await app.openTab('Journeys');
  await expect(app.role('button', /^Lunch ride/)).toHaveAccessibleName(/Bicycle.*40\.0 km/);
});
