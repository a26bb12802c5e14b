import { expect } from '@playwright/test';
import { csvRows } from '../exchange/export/read-back';
import { connect, deviceRow } from './support/devices';
import { test } from './support/driver';
import { exportAs } from './support/files';

const [RECEIVER, STRAP, MONITOR] = ['Facet Rover-3A7C', 'Pulse Strap 41', 'BerryMed'];

async function setOff(app) {
  await app.openTab('Record');
  await app.start();
}

async function stopAndExport(app) {
  await app.stop();
  return JSON.parse(await exportAs(app, 'JSON'));
}

const secondsBetween = (samples) => samples.slice(1).map(({ t }, i) => (t - samples[i].t) / 1000);

test('check 4: a receiver’s satellites show on Live and are stored with its points', async ({
  app,
}) => {
  await connect(app, RECEIVER);
  await expect(deviceRow(app, RECEIVER)).toContainText(
    /Preferred.*GPS · SparkFun RTK Facet.*Fix · \d+ sats · ±\d/,
  );
  await setOff(app);
  await expect(app.figure('GPS')).toContainText(/\d+ sats/);
  await app.skip(10);

  const { journey, points } = await stopAndExport(app);
  expect(journey.source).toBe('external');
  expect(points.length).toBeGreaterThanOrEqual(40);
  expect(points.filter(({ satellites }) => !(satellites >= 4))).toEqual([]);
});

test('check 5: when the receiver is switched off, a banner shows and the phone takes over', async ({
  app,
}) => {
  await connect(app, RECEIVER);
  await setOff(app);
  await app.skip(10);
  await app.control('SparkFun receiver').uncheck();
  await expect(app.role('alert')).toContainText('Phone GPS', { timeout: 10_000 });
  await app.skip(10);

  const { points } = await stopAndExport(app);
  const lastOfReceiver = points.findLastIndex(({ source }) => source === 'external');
  expect(lastOfReceiver).toBeGreaterThan(30);
  expect(points.length - lastOfReceiver).toBeGreaterThanOrEqual(10);
  expect(Math.max(...secondsBetween(points))).toBeLessThanOrEqual(2);
});

test('check 6: two minutes with a strap give a heart rate chart and an hr column', async ({
  app,
}) => {
  await connect(app, STRAP);
  await expect(deviceRow(app, STRAP)).toContainText(/Battery 82 %.*Heart rate.*\d+ bpm/);
  await setOff(app);
  await app.skip(120);
  await expect(app.figure('Heart rate')).toContainText(/\d+/);
  await app.stop();

  await expect(app.role('img', /^Heart rate chart, from \d+ /)).toBeVisible();
  const beats = csvRows(await exportAs(app, 'CSV')).filter(({ hr }) => hr >= 70 && hr <= 106);
  expect(beats.length).toBeGreaterThanOrEqual(120);
});

test('check 7: an allowed cuff gives a reading a minute, until one tap stops it', async ({
  app,
}) => {
  await connect(app, MONITOR);
  await expect(app.role('dialog')).toContainText('The driver, rider or pilot must not wear it');
  await app.tap('Allow inflating');
  await setOff(app);
  await app.skip(300);
  await expect(app.figure('Blood pressure')).toContainText(/1\d\d\/\d\d/);

  await app.tap('Stop cuff');
  await expect(app.text('Take it off if it stays tight')).toBeVisible();
  await app.tap('Start cuff');
  await expect(app.role('dialog')).toContainText('must not wear it');
  await app.tap('Not now');
  await app.skip(120);

  const pressures = (await stopAndExport(app)).readings.filter(({ kind }) => kind === 'bp');
  expect([4, 5, 6]).toContain(pressures.length);
  for (const seconds of secondsBetween(pressures)) expect(Math.abs(seconds - 60)).toBeLessThan(1);
});

test('what prevents a scan is explained, and an unrecognised device can be reported', async ({
  app,
}) => {
  const obstacles = {
    'Bluetooth denied': 'Bluetooth is not allowed',
    'Bluetooth off': 'Bluetooth is off',
    'Scan needs location': 'Location is off',
  };
  for (const obstacle of Object.keys(obstacles)) await app.control(obstacle).check();
  await app.control('In a crowd').check();
  await app.openTab('Devices');
  await app.tap('Open settings');
  await expect(app.panel).toContainText('System settings opened: app');
  for (const [obstacle, explanation] of Object.entries(obstacles)) {
    await expect(app.role('alert')).toContainText(explanation);
    await app.control(obstacle).uncheck();
    await app.tap('Try again');
  }

  await expect(app.role('button', 'Show other devices (30)')).toBeVisible();
  await expect(app.role('button', /^Connect /)).toHaveCount(9);
  await app.tap('Connect HMSoft');
  await app.skip(20);
  await app.expectAccessible();
  await app.tap('Report HMSoft');
  await expect(app.text('0000ffe0-0000-1000-8000-00805f9b34fb')).toBeVisible();
});

test('after a relaunch, only saved devices with auto-connect rejoin', async ({ app }) => {
  for (const name of ['Oxi Clip', 'Thermo Patch']) await connect(app, name);
  await app.tap('Options for Oxi Clip');
  await app.tap('Forget');
  await app.tap('Options for Thermo Patch');
  await app.role('switch', /^Auto-connect/).uncheck();
  await app.tap('Done');
  await connect(app, STRAP);
  // Live opens once the journey is stored, and so all that was written before it is too.
  await setOff(app);

  await app.page.reload();
  await app.openTab('Devices');
  await expect(deviceRow(app, STRAP)).toContainText(/\d+ bpm/);
  await expect(deviceRow(app, 'Thermo Patch')).toContainText('Last seen');
  await expect(app.role('button', 'Connect Oxi Clip')).toBeVisible();
  await expect(app.role('button', /^Options for /)).toHaveCount(2);
});
