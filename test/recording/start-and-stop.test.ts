import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { EXPORT_FORMATS } from '../../src/journey/export-file';
import { launch, range, testPhone } from '../support/running-app';
import { at, leg, point } from '../support/samples';

test('a drive shows on Live as it goes, and is saved with the same figures', async () => {
  const app = await launch();
  const fixes = leg({ seconds: 600, speedMs: 25 });
  app.follow(fixes);
  await app.start();
  expect(app.recorder.figures.get().signal).toBe('waiting');
  await app.wait(600);
  const distanceM = expect.closeTo(15_000, 0);
  expect(app.recorder.figures.get()).toMatchObject({
    signal: 'found',
    speedMs: 25,
    elapsedS: 600,
    distanceM,
  });

  const { journey, points } = await app.stop();
  expect(points).toEqual(fixes);
  expect(journey).toMatchObject({
    state: 'saved',
    durationS: 600,
    distanceM,
    endPlace: 'Highmoor, Freedonia',
  });
});

test('without fixes the values become dashes, and later the signal is called lost', async () => {
  const app = await launch();
  app.follow(leg({ seconds: 10, speedMs: 25 }));
  await app.start();
  await app.wait(16);
  expect(app.recorder.figures.get()).toMatchObject({ signal: 'found', speedMs: null, altM: null });
  await app.wait(10);
  expect(app.recorder.figures.get()).toMatchObject({ signal: 'lost', elapsedS: 26 });
});

test('an old first fix from far away and a fix at 0°, 0° are ignored', async () => {
  const app = await launch();
  const fixes = leg({ seconds: 20, speedMs: 25 });
  app.follow(fixes.with(10, { ...fixes[10]!, lat: 0, lon: 0 }));
  await app.start();
  const old = point({ t: at(-7200), lat: 48.27 });
  for (let second = 0; second < 20; second++) {
    app.gps.send(old);
    await app.wait(1);
  }
  const { journey, points } = await app.stop();
  expect(points).toEqual(fixes.toSpliced(10, 1));
  expect(journey).toMatchObject({
    startPlace: 'Portville, Freedonia',
    distanceM: expect.closeTo(500, 0),
  });
});

test.each([0, 1])('a journey of %i fixes is saved, opens and exports', async (pointCount) => {
  const app = await launch();
  app.follow([point()].slice(0, pointCount));
  const id = await app.start();
  await app.wait(3);
  await app.stop();

  const { journey } = await app.logbook.journeys.overview(id);
  expect(journey).toMatchObject({ state: 'saved', pointCount, durationS: 3, distanceM: 0 });
  expect(Object.values(journey)).not.toContain(NaN);
  for (const format of EXPORT_FORMATS) {
    const { path } = await app.exporter.exportJourney(id, { format });
    expect(readFileSync(join(app.folder, path), 'utf8')).not.toMatch(
      /^$|\bNaN\b|Infinity|undefined/,
    );
  }
});

test.each([
  ['denied', ({ gps }) => gps.access.set('denied')],
  ['approximate', ({ gps }) => gps.access.set('approximate')],
  ['services-off', ({ gps }) => gps.access.set('services-off')],
  ['gps-failed', ({ gps }) => (gps.requestAccess = () => Promise.reject(new Error('No prompt')))],
  ['gps-failed', ({ gps }) => (gps.watch = () => Promise.reject(new Error('No provider')))],
  ['storage-failed', ({ disk }) => disk.space.set('full')],
])('a Start refused as %s leaves no journey and nothing running', async (obstacle, arrange) => {
  const app = await launch();
  const working = { ...app.gps };
  arrange(app);
  expect(await app.recorder.start({ mode: 'car' })).toBe(obstacle);
  expect(await app.journeys()).toEqual([]);
  expect([app.gps.watching.get(), app.time.timerCount(), app.handset.signs.get().awake]).toEqual([
    null,
    0,
    false,
  ]);

  Object.assign(app.gps, working).access.set('granted');
  app.disk.space.set('roomy');
  await app.start();
});

test('Start or Stop given twice makes one journey', async () => {
  const app = await launch();
  const [id, sameId] = await Promise.all([app.start(), app.start()]);
  await app.wait(3);
  expect([sameId, await app.start({ mode: 'boat' })]).toEqual([id, id]);
  const stops = await Promise.all([app.recorder.stop(), app.recorder.stop()]);
  expect(stops).toMatchObject([{ id }, { id }]);
  expect(await app.recorder.stop()).toBeNull();
  expect(await app.journeys()).toMatchObject([{ id, mode: 'car', pointCount: 4 }]);
});

test('a Start while the last journey is being saved waits for that, and then records', async () => {
  const app = await launch();
  await app.start();
  await app.wait(3);
  await Promise.all([app.recorder.stop(), app.start()]);
  expect(await app.journeys()).toMatchObject([{ state: 'recording' }, { state: 'saved' }]);
});

test('fixes that come before the journey exists, or as the GPS is stopped, are kept', async () => {
  const phone = testPhone();
  const { watch } = phone.gps;
  phone.gps.watch = (mode, onFixes) => {
    onFixes([point()]);
    return watch(mode, onFixes);
  };
  const app = await launch(phone);
  app.follow([]);
  await app.start();
  app.handset.inFront.set(false);
  await app.wait(1);
  app.gps.send(point({ t: at(1) }));
  expect((await app.stop()).seconds).toEqual(range(0, 1));
});

test('a marker takes the latest position, needs one, and survives a kill', async () => {
  const app = await launch();
  const fixes = leg({ seconds: 9, speedMs: 25 });
  app.follow(fixes);
  expect(app.recorder.mark()).toBe(false);
  const id = await app.start();
  expect(app.recorder.mark()).toBe(false);
  await app.wait(2.5);
  expect(app.recorder.mark()).toBe(true);
  await app.wait(0);

  const { lat, lon } = fixes[2]!;
  const { markers } = await (await app.relaunch()).stored(id);
  expect(markers).toEqual([{ t: at(2.5), lat, lon, name: null }]);
});

test('no marker is set where the signal was lost long ago', async () => {
  const app = await launch();
  await app.start();
  await app.wait(5);
  app.gps.signal.set(false);
  await app.wait(20);
  expect(app.recorder.mark()).toBe(false);
});

test('deleting is refused for the journey being recorded, and waits for an export', async () => {
  const app = await launch();
  const { journeys, exportFiles } = app.logbook;
  const id = await app.start();
  await app.wait(20);
  await expect(journeys.remove(id)).rejects.toThrow('still being recorded');
  await app.stop();

  const [file] = await Promise.all([
    app.exporter.exportJourney(id, { format: 'gpx' }),
    journeys.remove(id),
  ]);
  expect(readFileSync(join(app.folder, file.path), 'utf8').match(/<trkpt/g)).toHaveLength(21);
  expect(await exportFiles.of(null)).toMatchObject([{ id: file.id }]);
  expect(await app.journeys()).toEqual([]);
});
