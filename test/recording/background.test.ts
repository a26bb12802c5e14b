import { expect, test } from 'vitest';
import { destination } from '../../src/journey/geodesy';
import { readAll } from '../support/logbook';
import { launch, range } from '../support/running-app';
import { leg, PORTVILLE } from '../support/samples';

/** Once round a circle in ten minutes, so that a straight line across a hole is far too short. */
const circuit = leg({
  seconds: 700,
  speedMs: 10,
  each: (second) => destination(PORTVILLE, second * 0.6, 955),
});

test('with timers frozen, fixes that are late, twice and out of order are stored once, as they come', async () => {
  const app = await launch();
  const id = await app.start();
  app.handset.inFront.set(false);
  for (let elapsedS = 120; elapsedS <= 600; elapsedS += 120) {
    await app.wait(120);
    // The system itself is still holding two.
    expect((await app.stored(id)).points).toHaveLength(elapsedS + 1 - 2);
  }
  app.handset.inFront.set(true);
  await app.wait(5);
  expect(app.recorder.alerts.get().missingS).toBe(0);
  const { distanceM } = app.recorder.figures.get();
  const { journey, seconds } = await app.stop();
  expect(seconds).toEqual(range(0, 605));
  expect(journey.distanceM).toBeCloseTo(distanceM, 1);
});

test("Live's distance takes in ten minutes of fixes that arrive after newer ones", async () => {
  const app = await launch();
  app.follow(circuit.toSpliced(10, 600));
  await app.start();
  await app.wait(9);
  app.handset.inFront.set(false);
  await app.wait(600);
  app.handset.inFront.set(true);
  await app.wait(1);
  circuit.slice(10, 610).forEach(app.gps.send);
  await app.wait(20);

  expect(app.recorder.alerts.get().missingS).toBe(0);
  const { distanceM } = app.recorder.figures.get();
  expect(distanceM).toBeCloseTo(6300, -1);
  expect((await app.stop()).journey.distanceM).toBeCloseTo(distanceM, 1);
});

test('when the system stops the fixes, a new segment begins and the app says how much is missing', async () => {
  const app = await launch();
  app.follow(circuit.toSpliced(11, 600));
  const id = await app.start();
  await app.wait(10);
  app.handset.inFront.set(false);
  await app.wait(600);
  app.handset.inFront.set(true);
  await app.wait(3);
  expect(app.recorder.alerts.get().missingS).toBe(600);
  await app.wait(60);
  expect(app.recorder.alerts.get().missingS).toBe(0);
  await app.stop();
  const { overview } = await app.logbook.journeys.overview(id);
  expect(overview.line.at(-1)?.segment).toBe(1);
});

test('time in a pause is not called missing', async () => {
  const app = await launch();
  await app.start();
  app.recorder.pause();
  app.gps.signal.set(false);
  app.handset.inFront.set(false);
  await app.wait(100);
  app.handset.inFront.set(true);
  await app.wait(3);
  expect(app.recorder.alerts.get().missingS).toBe(0);
});

test('Live is told when the system will give fixes only in front', async () => {
  const app = await launch();
  const { watch } = app.gps;
  app.gps.watch = async (...given) => ({ ...(await watch(...given)), worksInBackground: false });
  await app.start();
  expect(app.recorder.alerts.get().frontOnly).toBe(true);
});

test('a journey that is read while late fixes split its chunks gives no point twice', async () => {
  const app = await launch();
  const fixes = leg({ seconds: 400, speedMs: 25 });
  app.accelerometer.controls.set({ ...app.accelerometer.controls.get(), available: false });
  app.follow(fixes);
  const id = await app.start();
  await app.wait(400);
  const pages = app.logbook.journeys.pages(id)[Symbol.asyncIterator]();
  expect((await pages.next()).value.points).toEqual(fixes);
  fixes.slice(1).forEach((fix) => app.gps.send({ ...fix, t: fix.t - 500 }));
  await app.wait(5);
  expect((await readAll(pages)).points).toEqual([]);
});

test('fixes that all come equally late in the background keep their own times', async () => {
  const app = await launch();
  app.follow(circuit.slice(0, 10));
  await app.start();
  await app.wait(9);
  app.handset.inFront.set(false);
  await app.wait(20);
  for (const fix of circuit.slice(10, 60)) {
    await app.wait(1);
    app.gps.deliver([fix]);
  }
  app.handset.inFront.set(true);
  expect((await app.stop()).seconds).toEqual(range(0, 59));
});
