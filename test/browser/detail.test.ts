import { expect } from '@playwright/test';
import { at, leg, point, withStray } from '../support/samples';
import { centreOfPin, csvOf, openImported, slide } from './support/detail';
import { test } from './support/driver';
import { exportAs } from './support/files';

test('cursor: reads out a moment on every chart, and moves a dot on the map', async ({ app }) => {
  const points = leg({ seconds: 100, speedMs: 10, each: (second) => ({ altM: 500 + second }) });
  const rarely = (value: number) => (second: number) =>
    second % 20 === 0 ? value + second / 20 : null;
  const readings = {
    hr: (second: number) => 100 + second,
    spo2: rarely(94),
    temp: rarely(35),
    bp: rarely(120),
    bp_dia: rarely(80),
  };
  await openImported(app, csvOf(withStray(points, 70), readings));
  await expect(app.role('img', / chart, /)).toHaveCount(6);
  await expect(app.role('img', /^Speed chart, .* to 36.0 /)).toBeVisible();
  await expect(app.role('img', /^Blood pressure chart, from 80 .* to 125 /)).toBeVisible();

  await slide(app, 'Cursor', 0.5);
  for (const value of [
    '9:00:50 · 0.50 km',
    /^36.0 km\/h$/,
    '550 m',
    '150 bpm',
    '96 %',
    '37.0 °C',
    '122/82 mmHg',
  ])
    await expect(app.text(value)).toBeVisible();
  const [start, end] = [
    await centreOfPin(app, 'Start of the track'),
    await centreOfPin(app, 'End of the track'),
  ];
  expect((await centreOfPin(app, 'Position at the cursor')).y).toBeCloseTo(
    (start.y + end.y) / 2,
    0,
  );

  await app.tap('Full-screen map');
  await app.tap('Cursor later');
  await expect(app.role('slider', 'Cursor')).toHaveAttribute(
    'aria-valuetext',
    /^0?9:00:51, 0.51 kilometres, .*Altitude 551 metres, Heart rate 151 /,
  );
  await expect(app.role('img', 'Scale: 200 metres')).toBeVisible();
  await app.tap('Zoom in');
  await expect(app.role('img', 'End of the track')).toBeHidden();
  await slide(app, 'Cursor', 1);
  await expect(app.role('img', 'End of the track')).toBeVisible();
  await app.tap('Back');
  await expect(app.figure('Distance')).toBeVisible();
  await app.expectAccessible();
});

test('splits: follow the units, and give the pace on foot', async ({ app }) => {
  const out = leg({ seconds: 250, speedMs: 4 });
  const on = leg({
    seconds: 300,
    speedMs: 5,
    startS: 250,
    from: out.at(-1),
    each: (second) => ({ altM: 500 - Math.min(second, 40) }),
  });
  const points = [...out, ...on.slice(1)].filter((_, second) => second % 5 === 0);
  await openImported(app, csvOf(points, { hr: (index) => (index === 9 ? 170 : 140) }));
  await expect(app.figure('Moving time')).toContainText('9:10');
  await expect(app.figure('Descent')).toHaveAccessibleName('Descent: 40 metres');
  await expect(app.figure('Average heart rate')).toContainText('140');
  await expect(app.figure('Highest heart rate')).toContainText('170');
  const splits = app.role('group', /^To /);
  await expect(splits).toHaveCount(3);
  await expect(splits.nth(1)).toHaveAccessibleName(
    'To 2.00 kilometres, Time 3 minutes 20 seconds, Speed 18.0 kilometres an hour, Rise -40 metres',
  );

  await app.tap(/^Change mode/);
  await app.choose('Foot');
  await expect(splits.last()).toHaveAccessibleName(
    /^To 2.50 kilometres, .* 40 seconds, Pace 3 minutes 20 /,
  );
  await app.tap('Back');
  await app.choose(/^Imperial/);
  await app.openTab('Record');
  await app.tap(/^Last journey/);
  await expect(splits).toHaveCount(2);
  await expect(splits.first()).toHaveAccessibleName(/^To 1.00 miles, .* Pace 6 minutes 12 /);
});

test('markers: are set on Live, named and deleted afterwards, drawn and exported', async ({
  app,
}) => {
  await app.start();
  for (let count = 0; count < 2; count++) {
    await app.skip(10);
    await app.tap('Mark');
  }
  await app.stop();
  await app.tap('Name Marker 2');
  await app.role('textbox', 'Name').fill('Fish & chips');
  await app.tap('Save');
  await expect(app.role('img', 'Fish & chips')).toBeVisible();
  await expect(app.role('img', 'Marker 1')).toBeVisible();
  await app.tap('Delete Marker 1');
  await app.tap('Delete');
  await expect(app.role('img', 'Marker 1')).toBeHidden();

  await app.tap(/^Continue/);
  await app.stop();
  expect((await exportAs(app, 'GPX')).match(/<wpt.*?<\/wpt>/gs)).toEqual([
    expect.stringContaining('<name>Fish &amp; chips</name>'),
  ]);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('journeys of one fix, of poor fixes and of none open, in their own local time', async ({
    app,
  }) => {
    await openImported(app, csvOf([point({ altM: 500 })]).replace('Z,', '+01:00,'));
    await expect(app.text(/8 Jan 2027 · 0?9:00 · /)).toBeVisible();
    await expect(app.role('img', 'Start of the track')).toBeVisible();
    await slide(app, 'Cursor', 0.5);
    await expect(app.role('img', 'Position at the cursor')).toBeVisible();
    expect(await app.screen.innerHTML()).not.toMatch(/NaN|Infinity/);
    await app.tap('Back');

    await openImported(
      app,
      csvOf([60, 61].map((second) => point({ t: at(second), accuracyM: 900 }))),
    );
    await expect(app.text('No position was accurate enough')).toBeVisible();
    await app.tap('Back');

    await app.control('No GPS signal').check();
    await app.openTab('Record');
    await app.start();
    await app.stop();
    await expect(app.text('No position was recorded')).toBeVisible();
    await expect(app.figure('Top speed')).toHaveAccessibleName('Top speed: unknown');
    expect(await app.screen.innerHTML()).not.toMatch(/NaN|Infinity/);
  });
});
