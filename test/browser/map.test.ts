import { expect } from '@playwright/test';
import { DAY, NIGHT } from '../../src/screens/design/tokens';
import { shadesOf } from '../../src/screens/map/shading';
import { HOSTED_GROUND, startMapService } from '../stand-ins/map-service';
import { leg } from '../support/samples';
import {
  centreOfPin,
  csvOf,
  drawnMap,
  expectOnMap,
  openImported,
  pixelsOf,
} from './support/detail';
import { test, type Driver } from './support/driver';

async function reopen(app: Driver, theme?: string) {
  await app.tap('Back');
  if (theme) {
    await app.openTab('Settings');
    await app.choose(theme);
  }
  await app.openTab('Record');
  await app.tap(/^Last journey/);
}

test('the hosted map has its credit, and gives way to the grid when the service fails', async ({
  app,
}) => {
  const service = await startMapService();
  app.page.on('close', service.stop);
  await app.page.goto(`/?mapStyles=${service.address}`);
  await openImported(app, csvOf(leg({ seconds: 60, speedMs: 20, each: () => ({ altM: null }) })));
  await expectOnMap(app, HOSTED_GROUND.day, DAY.accent);
  await expect(app.role('link')).toHaveText(['© MapTiler', '© OpenStreetMap contributors']);
  await reopen(app, 'Night');
  await expectOnMap(app, HOSTED_GROUND.night, NIGHT.accent);
  await app.skip(10);
  await expect(app.text('Map unavailable')).toBeHidden();

  for (const fault of [
    'refuses styles',
    'refuses tiles',
    'hangs on styles',
    'hangs on tiles',
  ] as const) {
    service.fault = fault;
    const asked = app.page.waitForRequest(fault.endsWith('tiles') ? /\.pbf$/ : /night\.json$/);
    await reopen(app);
    await asked;
    if (fault.startsWith('hangs')) {
      await expect(app.role('img', 'Map of the track').locator('path')).toHaveAttribute('d', /L/);
      await app.skip(10);
    }
    await expect(app.text('Map unavailable'), fault).toBeVisible();
    await expectOnMap(app, NIGHT.raised, NIGHT.accent);
    await expect(app.role('link')).toHaveCount(0);
  }
});

test('colours: shade the track by day and night, on a grid with a scale and place names', async ({
  app,
}) => {
  const from = { lat: 52.19, lon: 0.127 };
  const each = (second: number) => ({ speedMs: second < 60 ? 20 : 30, altM: 10 + second });
  const hr = (second: number) => 100 + second / 2;
  await openImported(app, csvOf(leg({ seconds: 120, speedMs: 25, from, each }), { hr }));
  await expect(app.role('img', 'Cambridge')).toBeVisible();
  const scale = (await app.role('img', 'Scale: 1 kilometres').boundingBox())!;
  const [start, end] = [
    await centreOfPin(app, 'Start of the track'),
    await centreOfPin(app, 'End of the track'),
  ];
  expect((start.y - end.y) / scale.width).toBeCloseTo(3, 1);

  await app.choose('Speed');
  await expect(
    app.role('img', /^Speed colours, from dark at 72.0 .* light at 108.0 /),
  ).toBeVisible();
  await expectOnMap(app, shadesOf(DAY)[0]!, shadesOf(DAY).at(-1)!);
  expect(await pixelsOf(app, DAY.accent, shadesOf(DAY)[1]!)).toEqual([0, 0]);
  await app.choose('Altitude');
  await expect(app.role('img', /^Altitude colours, .* 10 metres .* 130 metres/)).toBeVisible();
  await expectOnMap(app, ...shadesOf(DAY));

  await reopen(app, 'Night');
  await app.choose('Heart rate');
  await expect(app.role('img', /^Heart rate colours, .* 100 beats .* 160 beats/)).toBeVisible();
  await expectOnMap(app, ...shadesOf(NIGHT));
  await app.expectAccessible();
});

test('zooming in brings back the corners that the overview left out', async ({ app }) => {
  const each = (second: number) => ({ lon: 11 + (second % 2) / 15_000, altM: null });
  await openImported(app, csvOf(leg({ seconds: 1500, speedMs: 2, each })));
  await app.tap('Full-screen map');
  await expect(app.role('img', 'Scale: 500 metres')).toBeVisible();
  for (let level = 0; level < 5; level++) await app.tap('Zoom in');
  const straightPixels = 4 * (await (await drawnMap(app)).boundingBox())!.height;
  await expect
    .poll(async () => (await pixelsOf(app, DAY.accent))[0])
    .toBeGreaterThan(1.5 * straightPixels);
});

test('a track over the antimeridian is a short line in a tight frame', async ({ app }) => {
  const from = { lat: -30, lon: 179.999 };
  await openImported(app, csvOf(leg({ seconds: 20, speedMs: 10, from, bearingDeg: 90 })));
  await expect(app.role('img', 'Scale: 50 metres')).toBeVisible();
  const [start, end] = [
    await centreOfPin(app, 'Start of the track'),
    await centreOfPin(app, 'End of the track'),
  ];
  expect(end.x - start.x).toBeGreaterThan(200);
  await expect.poll(async () => (await pixelsOf(app, DAY.accent))[0]).toBeGreaterThan(400);
  await expect(app.text(/^Map unavailable · [\d.]+ km NE of /)).toBeVisible();
  await expect(app.text('30.0000° S, 179.9990° E')).toBeVisible();
});
