import { expect, test } from 'vitest';
import { emptyPage, sampleCount } from '../../src/journey/page';
import { createBatch, MOST_WAITING_SAMPLES } from '../../src/recording/batch';
import { launch, range, testPhone } from '../support/running-app';
import { point, reading } from '../support/samples';

const alarm = (app) => app.recorder.alerts.get().cannotSave;

test('a disk that is full for a minute raises the alarm, is reported once, and costs nothing', async () => {
  const app = await launch();
  const id = await app.start();
  await app.wait(10);
  app.disk.space.set('full');
  await app.wait(5);
  expect(alarm(app)).toBe(true);
  app.recorder.mark();
  app.recorder.pause();
  await app.wait(5);
  app.recorder.resume();
  await app.wait(50);
  app.disk.space.set('roomy');
  await app.wait(5);
  expect(alarm(app)).toBe(false);
  expect(app.diagnostics.logText().match(/Error/g)).toHaveLength(1);

  const { journey, seconds, markers } = await (await app.relaunch()).stored(id);
  expect(seconds).toEqual([...range(0, 15), ...range(21, 75)]);
  expect([markers.length, journey.durationS]).toEqual([1, 70]);
});

test('a write that SQLite itself fails halfway for lack of room is made good', async () => {
  const phone = testPhone();
  const connection = await phone.platform.database.open();
  phone.platform.database.open = () => Promise.resolve(connection);
  const app = await launch(phone);
  await app.start();
  await connection.exec('PRAGMA max_page_count = 1');
  await app.wait(400);
  expect(alarm(app)).toBe(true);
  await connection.exec('PRAGMA max_page_count = 1000');
  expect((await app.stop()).seconds).toEqual(range(0, 400));
});

test('Stop on a full disk keeps trying, refuses a new Start, and saves all once there is room', async () => {
  const app = await launch();
  await app.start();
  app.disk.space.set('full');
  await app.wait(20);
  const stopped = app.stop();
  await app.wait(60);
  expect([app.recorder.machine.getSnapshot().value, alarm(app)]).toEqual(['saving', true]);
  expect(await app.recorder.start({ mode: 'car' })).toBe('storage-failed');
  expect(app.gps.watching.get()).toBeNull();

  app.disk.space.set('roomy');
  await app.wait(5);
  expect(await stopped).toMatchObject({
    seconds: range(0, 20),
    journey: { state: 'saved', durationS: 20 },
  });
  expect([alarm(app), app.time.timerCount()]).toEqual([false, 0]);
});

test('past the bound on memory, what waits is thinned along the whole way, but for blood pressure', async () => {
  const stored = emptyPage();
  let full = true;
  function write({ points, readings }) {
    if (full) return Promise.reject(new Error('database or disk is full'));
    stored.points.push(...points);
    stored.readings.push(...readings);
    return Promise.resolve();
  }
  const batch = createBatch(write, () => undefined);
  const [fix, beat, pressure] = [point(), reading('hr', 0, 120), reading('bp', 0, 120, 80)];
  const lastT = MOST_WAITING_SAMPLES / 2;
  for (let t = 0; t <= lastT; t++) {
    batch.addPoint({ ...fix, t });
    batch.addReading({ ...beat, t });
    if (t % 1000 > 0) continue;
    batch.addReading({ ...pressure, t });
    expect(await batch.flush()).toBe(false);
  }
  full = false;
  expect(await batch.flush()).toBe(true);

  const times = stored.points.map(({ t }) => t);
  expect(sampleCount(stored)).toBeLessThan(MOST_WAITING_SAMPLES);
  expect([times[0], times.at(-1)]).toEqual([0, lastT]);
  expect(times.filter((t, index) => t - times[index - 1]! > 2)).toEqual([]);
  expect(stored.readings.filter(({ kind }) => kind === 'bp')).toHaveLength(lastT / 1000 + 1);
});
