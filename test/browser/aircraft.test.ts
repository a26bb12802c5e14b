import { expect } from '@playwright/test';
import { destination } from '../../src/journey/geodesy';
import { gpx, trk, trkpt } from '../exchange/import/documents';
import { at, PORTVILLE } from '../support/samples';
import { test } from './support/driver';

const aircraftOf = (app) => app.role('img', /^Aircraft: .* Not a flight instrument$/);

/** At 100 knots and 3° a second to the right, for four minutes. */
function steadyTurn() {
  const speedMs = 51.44;
  const radiusM = (speedMs * 120) / (2 * Math.PI);
  const points = Array.from({ length: 240 }, (_, second) =>
    trkpt(
      { t: at(second), ...destination(PORTVILLE, 3 * second, radiusM) },
      `<course>${(3 * second + 90) % 360}</course><speed>${speedMs}</speed>`,
    ),
  );
  return Buffer.from(gpx(trk('<trkseg>', ...points, '</trkseg>')));
}

test('the aircraft banks in a balanced turn, whichever way the phone is turned', async ({
  app,
}) => {
  const file = { name: 'turn.gpx', mimeType: '', buffer: steadyTurn() };
  await app.control('GPX track or NMEA log to play').setInputFiles(file);
  await expect(app.panel).toContainText('Start plays the file');
  await app.start('Plane');
  for (const heading of ['0', '90', '-170']) {
    await app.control('Turn').fill(heading);
    await app.skip(10);
    await expect(aircraftOf(app)).toContainText('Pitch 0°, bank 15° right');
  }
});

test('calibration levels a tilted phone, refuses a shaking one, and can be reset', async ({
  app,
}) => {
  await app.openTab('Settings');
  await app.tap(/^Plane calibration/);
  const aircraft = aircraftOf(app);
  await app.control('Tilt up').fill('10');
  await app.control('Tilt right').fill('-20');
  await app.control('Shaking').check();
  await app.tap('Calibrate');
  await app.skip(10);
  await expect(app.role('alert')).toContainText('The phone was not still');
  await app.control('Shaking').uncheck();
  await app.skip(10);
  await expect(aircraft).toContainText('Pitch 10° up, bank 20° left');
  await app.expectAccessible();

  // This patch of sky holds no words, only the right wing while that is raised.
  const { x, y, width, height } = await aircraft.boundingBox();
  const clip = {
    x: x + 0.7 * width,
    y: y + 0.15 * height,
    width: 0.25 * width,
    height: 0.2 * height,
  };
  const raised = await app.page.screenshot({ clip });
  await app.tap('Calibrate');
  await app.skip(10);
  await expect(app.role('alert')).toContainText('Calibrated');
  await expect(aircraft).toContainText('Pitch 0°, bank 0°');
  await expect.poll(async () => raised.equals(await app.page.screenshot({ clip }))).toBe(false);

  await app.tap('Reset');
  await expect(aircraft).toContainText('Pitch 10° up, bank 20° left');
  await app.tap('Back');
  await app.control('No accelerometer').check();
  await app.tap(/^Plane calibration/);
  await expect(aircraft).toContainText('No accelerometer');
});
