import { expect } from '@playwright/test';
import { DAY } from '../../src/screens/design/tokens';
import { expectOnMap } from './support/detail';
import { test, type Driver } from './support/driver';
import { exportAs } from './support/files';

async function numberIn(app: Driver, figure: string) {
  return parseFloat((await app.figure(figure).getAttribute('aria-label'))!.split(': ')[1]!);
}

test('check 1: a first recording shows its speed, and goes on when Live is left', async ({
  app,
}) => {
  await app.expectAccessible();
  await app.start();
  await expect(app.figure('Speed')).toHaveAccessibleName(/\d+ kilometres an hour/, {
    timeout: 5000,
  });
  await expect(app.panel).toContainText('The screen is kept awake.');
  await app.expectAccessible();

  await app.leaveLive();
  await app.openTab('Journeys');
  await expect(app.role('button', /, recording$/)).toHaveCount(1);
  await app.openTab('Settings');
  await expect(app.role('switch', /^Keep screen awake/)).toBeChecked();
  await expect(app.role('switch', /^Keep screen awake/)).toBeDisabled();
  await app.tap('About');
  await app.skip(60);
  await app.tap('Recording. Return to Live');
  await expect(app.figure('Elapsed')).toContainText(/^[12]:\d\d/);
});

test('check 2: a walk of 200 m is saved with its distance and its track', async ({ app }) => {
  await app.start('Foot');
  await app.skip(120);
  while ((await numberIn(app, 'Distance')) < 0.19) await app.skip(10);
  await app.control('No GPS signal').check();

  await app.role('button', 'Stop').dblclick({ delay: 50 });
  await expect(app.role('button', 'Pause'), 'two taps on one spot do not stop it').toBeVisible();
  await app.stop();

  expect(Math.abs((await numberIn(app, 'Distance')) - 0.2)).toBeLessThan(0.04);
  await expect(app.panel).toContainText('The screen may sleep.');
  await expectOnMap(app, DAY.accent);
});

test('check 3: without location, Start says why and makes no journey', async ({ app }) => {
  for (const [control, banner, page] of [
    ['Location denied', 'Location permission is denied', 'app'],
    ['Location services off', 'Location services are off', 'location'],
    ['Approximate only', 'Precise location is off', 'app'],
  ] as const) {
    await app.control(control).check();
    await app.tap('Start');
    await expect(app.role('alert')).toContainText(banner);
    await app.tap('Open settings');
    await expect(app.panel).toContainText(`System settings opened: ${page}.`);
  }
  await app.openTab('Journeys');
  await expect(app.text('No journeys yet – tap Start')).toBeVisible();
});

test('check 11: a killed recording is interrupted, and can be exported and continued', async ({
  app,
}) => {
  await app.role('button', 'Start').dblclick();
  await expect(app.figure('Speed')).toBeVisible();
  await app.skip(100);
  await app.leaveLive();
  await app.openTab('Journeys');
  // The list is read behind the writes that skipping has queued up.
  await expect(app.role('button', /, recording$/)).toHaveCount(1);
  await app.page.reload();

  await expect(app.role('alert')).toContainText('Your recording was interrupted');
  await app.openTab('Journeys');
  await app.role('button', /, interrupted$/).click();
  const before = JSON.parse(await exportAs(app, 'JSON'));
  expect(before.journey.state).toBe('interrupted');
  expect(before.points.length).toBeGreaterThanOrEqual(96);

  await app.tap('Back');
  await app.openTab('Record');
  await app.tap('Continue');
  await app.skip(10);
  await app.tap('Pause');
  await app.skip(60);
  await app.tap('Resume');
  await app.skip(10);
  await app.stop();
  const after = JSON.parse(await exportAs(app, 'JSON'));
  expect(after.journey).toMatchObject({ id: before.journey.id, state: 'saved', pauses: [{}] });
  expect(after.points.slice(0, before.points.length)).toEqual(before.points);
  expect(after.points.length).toBeGreaterThanOrEqual(before.points.length + 20);
  const [{ from, to }] = after.journey.pauses;
  expect(after.points.filter(({ t }: { t: number }) => t > from && t < to)).toEqual([]);
});

test('Live says what is wrong, and stops saying it when it is mended', async ({ app }) => {
  const banner = app.role('alert');
  await app.control('No GPS signal').check();
  await app.control('Disk nearly full').check();
  await expect(banner).toContainText('Storage is almost full');
  await app.control('Disk nearly full').uncheck();
  await app.start();
  await expect(banner).toContainText('Waiting for GPS');
  await expect(app.figure('Speed')).toHaveAccessibleName('Speed: unknown');
  await app.control('No GPS signal').uncheck();

  for (const [control, words] of [
    ['No GPS signal', 'No GPS signal'],
    ['Disk full', 'Not saving'],
    ['Battery low', 'Battery low'],
  ] as const) {
    await app.skip(10);
    await expect(banner).toBeHidden();
    await app.control(control).check();
    await app.skip(20);
    await expect(banner).toContainText(words);
    await app.control(control).uncheck();
  }

  await app.control('In the background').check();
  await expect(app.panel).toContainText('Notification: recording may pause.');
  await app.control('No GPS signal').check();
  await app.skip(600);
  await app.control('No GPS signal').uncheck();
  await app.control('In the background').uncheck();
  await app.skip(10);
  await expect(banner).toContainText('10 min missing');
});

test('a screen that throws shows a way on, and the recording continues', async ({ app }) => {
  await app.start();
  await app.leaveLive();
  await app.page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null });
  });
  await app.openTab('Journeys');
  await expect(app.text('Your journey is still being recorded.')).toBeVisible();
  await app.skip(60);
  await app.tap('Go to Home');
  await app.tap('Live');
  expect(await numberIn(app, 'Distance')).toBeGreaterThan(0.5);
});
